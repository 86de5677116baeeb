import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import Passages from '../../components/common/Passages';
import NewsDate from '../../components/news/NewsDate';
import NewsGallery from '../../components/news/NewsGallery';
import NewsItemActions from '../../components/news/NewsItemActions';
import NewsItemPlaceholder from '../../components/news/NewsItemPlaceholder';
import WrittenText from '../../components/ui/WrittenText';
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
                <View style={styles.head}>
                    <WrittenText role="heading" text={item.title} variant="heading" selectable />
                    <NewsDate item={item} showsEdit />
                </View>
                <NewsGallery pictures={item.images} />
                <Passages text={item.body} style={styles.body} textStyle={styles.text} />
            </ScrollView>
        </View>
    );
};

export default NewsItemScreen;
