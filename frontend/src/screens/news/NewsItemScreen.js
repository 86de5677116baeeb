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
import { splitByDirection } from '../../utils/textParts';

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
                    {splitByDirection(item.body).map((passage, index) => (
                        <LinkedText key={index} text={passage} selectable style={styles.text} />
                    ))}
                </View>
            </ScrollView>
        </View>
    );
};

export default NewsItemScreen;
