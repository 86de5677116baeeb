import { useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import LinkedText from '../../components/common/LinkedText';
import NewsDate from '../../components/news/NewsDate';
import NewsGallery from '../../components/news/NewsGallery';
import NewsItemActions from '../../components/news/NewsItemActions';
import NewsItemStandIn from '../../components/news/NewsItemStandIn';
import WrittenText from '../../components/ui/WrittenText';
import { useNewsItem } from '../../hooks/useNewsItem';
import { selectNewsUpdatedAt } from '../../store/news/newsSlice';
import { styles } from '../../styles/screens/news/NewsItemScreenStyles';

// Each takes its own direction, so an item can be written in both languages.
const splitParagraphs = (body) => body.split(/\n\s*\n/);

const NewsItemScreen = ({ navigation, route }) => {
    const { item, ...loading } = useNewsItem(route.params.id);
    const updatedAt = useSelector(selectNewsUpdatedAt);

    useLayoutEffect(() => {
        navigation.setOptions({ headerRight: () => item && <NewsItemActions item={item} /> });
    }, [item, navigation]);

    if (!item) return <NewsItemStandIn {...loading} />;
    return (
        <View style={styles.screen}>
            <ConnectionStrip updatedAt={updatedAt} />
            <ScrollView contentContainerStyle={styles.article}>
                <View style={styles.head}>
                    <WrittenText role="heading" text={item.title} variant="heading" selectable />
                    <NewsDate item={item} showsEdit />
                </View>
                <NewsGallery pictures={item.images} />
                <View style={styles.body}>
                    {splitParagraphs(item.body).map((paragraph, index) => (
                        <LinkedText key={index} text={paragraph} selectable style={styles.text} />
                    ))}
                </View>
            </ScrollView>
        </View>
    );
};

export default NewsItemScreen;
