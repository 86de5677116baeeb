import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import TabHeading from '../../components/common/TabHeading';
import RefreshableList from '../../components/lists/RefreshableList';
import RefreshButton from '../../components/lists/RefreshButton';
import NewsCard from '../../components/news/NewsCard';
import NewsListFoot from '../../components/news/NewsListFoot';
import NoNews from '../../components/news/NoNews';
import OrphanedDrafts from '../../components/news/OrphanedDrafts';
import AddButton from '../../components/ui/buttons/AddButton';
import PillButton from '../../components/ui/buttons/PillButton';
import { SCREENS } from '../../constants/screens';
import { useOlderNews } from '../../hooks/news/useOlderNews';
import { useIsWide } from '../../hooks/useIsWide';
import { selectIsEditor } from '../../store/account/accountSlice';
import { getRank, selectListedNews, selectNewsUpdatedAt } from '../../store/news/newsSlice';
import { refreshNews } from '../../store/news/newsThunks';
import { styles } from '../../styles/screens/news/NewsListScreenStyles';

const NEAR_TOP = 80;

// Further down, the card being read stays in place when one is added above it.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_TOP };

/** Whether a newer item than `newest` came while the list was scrolled away from its top. */
const useUnseenNews = (newest) => {
    const rank = newest ? getRank(newest) : '';
    const [isNearTop, setNearTop] = useState(true);
    const [seenRank, setSeenRank] = useState(rank);
    useEffect(() => {
        if (isNearTop) setSeenRank(rank);
    }, [isNearTop, rank]);
    return {
        hasUnseen: !isNearTop && rank > seenRank,
        // On the web, a list that another screen covers reports no size and no offset.
        onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
            layoutMeasurement.height > 0 && setNearTop(contentOffset.y <= NEAR_TOP),
    };
};

const NewsListScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const items = useSelector(selectListedNews);
    const updatedAt = useSelector(selectNewsUpdatedAt);
    const isEditor = useSelector(selectIsEditor);
    const isWide = useIsWide();
    const older = useOlderNews();
    const { hasUnseen, onScroll } = useUnseenNews(items[0]);
    const list = useRef(null);
    useScrollToTop(list);

    const refresh = () => dispatch(refreshNews());
    const renderCard = useCallback(
        ({ item }) => <NewsCard item={item} isWide={isWide} />,
        [isWide]
    );

    return (
        <View style={styles.screen}>
            <TabHeading
                title={t('common.tabs.news')}
                actions={<RefreshButton onRefresh={refresh} />}
            />
            <ConnectionStrip updatedAt={updatedAt} />
            <View style={styles.screen}>
                <RefreshableList
                    ref={list}
                    testID="news-list"
                    data={items}
                    renderItem={renderCard}
                    initialNumToRender={5}
                    windowSize={7}
                    maintainVisibleContentPosition={items.length > 0 ? HOLD_POSITION : undefined}
                    onRefresh={refresh}
                    onScroll={onScroll}
                    scrollEventThrottle={50}
                    onEndReached={older.hasOlder ? older.load : undefined}
                    ListHeaderComponent={isEditor ? <OrphanedDrafts style={styles.offer} /> : null}
                    ListEmptyComponent={NoNews}
                    ListFooterComponent={
                        older.hasOlder ? (
                            <NewsListFoot failure={older.failure} onRetry={older.load} />
                        ) : null
                    }
                    contentContainerStyle={[styles.content, isEditor && styles.clearOfButton]}
                />
                {hasUnseen && (
                    <PillButton
                        icon="arrow-up"
                        label={t('news.showLatest')}
                        onPress={() => list.current.scrollToOffset({ offset: 0 })}
                        style={styles.latest}
                    />
                )}
            </View>
            {isEditor && (
                <AddButton
                    label={t('news.add')}
                    onPress={() => navigation.navigate(SCREENS.newsEditor)}
                />
            )}
        </View>
    );
};

export default NewsListScreen;
