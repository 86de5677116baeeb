import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import DiscussButton from '../../components/news/DiscussButton';
import NewsArticle from '../../components/news/NewsArticle';
import NewsItemActions from '../../components/news/NewsItemActions';
import NewsItemPlaceholder from '../../components/news/NewsItemPlaceholder';
import NewsReactions from '../../components/news/NewsReactions';
import { useNewsItem } from '../../hooks/news/useNewsItem';
import { useReading } from '../../hooks/news/useReading';
import { styles } from '../../styles/screens/news/NewsItemScreenStyles';

const NewsItemScreen = ({ navigation, route }) => {
    const { item, updatedAt, ...loading } = useNewsItem(route.params.id);
    useReading(item);

    useLayoutEffect(() => {
        navigation.setOptions({ headerRight: () => item && <NewsItemActions item={item} /> });
    }, [item, navigation]);

    if (!item) return <NewsItemPlaceholder {...loading} />;
    return (
        <View style={styles.screen}>
            <ConnectionStrip updatedAt={updatedAt} />
            <ScrollView contentContainerStyle={styles.article}>
                <NewsArticle item={item} />
                {!item.publishAt && (
                    <View style={styles.responses}>
                        <NewsReactions item={item} style={styles.reactions} />
                        <DiscussButton item={item} />
                    </View>
                )}
            </ScrollView>
        </View>
    );
};

export default NewsItemScreen;
