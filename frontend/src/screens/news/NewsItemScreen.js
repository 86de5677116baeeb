import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import NewsArticle from '../../components/news/NewsArticle';
import NewsItemActions from '../../components/news/NewsItemActions';
import NewsItemPlaceholder from '../../components/news/NewsItemPlaceholder';
import { useNewsItem } from '../../hooks/news/useNewsItem';
import { styles } from '../../styles/screens/news/NewsItemScreenStyles';

const NewsItemScreen = ({ navigation, route }) => {
    const { item, updatedAt, ...loading } = useNewsItem(route.params.id);

    useLayoutEffect(() => {
        navigation.setOptions({ headerRight: () => item && <NewsItemActions item={item} /> });
    }, [item, navigation]);

    if (!item) return <NewsItemPlaceholder {...loading} />;
    return (
        <View style={styles.screen}>
            <ConnectionStrip updatedAt={updatedAt} />
            <ScrollView contentContainerStyle={styles.article}>
                <NewsArticle item={item} />
            </ScrollView>
        </View>
    );
};

export default NewsItemScreen;
