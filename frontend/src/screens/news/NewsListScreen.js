import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { foldText } from '../../../../common/folding';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import InstallOffer from '../../components/joining/InstallOffer';
import ListFoot from '../../components/lists/ListFoot';
import RefreshableList from '../../components/lists/RefreshableList';
import DraftsRow from '../../components/news/editor/DraftsRow';
import OrphanedDrafts from '../../components/news/editor/OrphanedDrafts';
import NewsCard from '../../components/news/NewsCard';
import NoNews from '../../components/news/NoNews';
import NewsHeading from '../../components/news/search/NewsHeading';
import NewsResults from '../../components/news/search/NewsResults';
import AddButton from '../../components/ui/buttons/AddButton';
import PillButton from '../../components/ui/buttons/PillButton';
import { useIsWide } from '../../hooks/useIsWide';
import { useList } from '../../hooks/useList';
import { useSettledValue } from '../../hooks/useSettledValue';
import { selectIsEditor } from '../../store/account/accountSlice';
import { createDraftKey } from '../../store/news/newsDraftsSlice';
import { newsList } from '../../store/news/newsList';
import { styles } from '../../styles/screens/news/NewsListScreenStyles';

const NEAR_TOP = 80;

// Further down, the card being read stays in place when one is added above it.
const KEEP_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_TOP };

/** Whether a newer item than `newest` came while the list was scrolled away from its top. */
const useUnseenNews = (newest) => {
    const publishedAt = newest?.publishedAt ?? '';
    const [isNearTop, setNearTop] = useState(true);
    const [seenUpTo, setSeenUpTo] = useState(publishedAt);
    useEffect(() => {
        if (isNearTop) setSeenUpTo(publishedAt);
    }, [isNearTop, publishedAt]);
    return {
        hasUnseen: !isNearTop && publishedAt > seenUpTo,
        // On the web, a list that another screen covers reports no size and no offset.
        onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
            layoutMeasurement.height > 0 && setNearTop(contentOffset.y <= NEAR_TOP),
    };
};

const NewsListScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { items, updatedAt, refresh, ...news } = useList(newsList);
    const isEditor = useSelector(selectIsEditor);
    const isWide = useIsWide();
    const { hasUnseen, onScroll } = useUnseenNews(items[0]);
    const [search, setSearch] = useState(null);
    const query = useSettledValue(search?.trim() ?? '');
    const showsResults = Boolean(search && foldText(query));
    const list = useRef(null);
    useScrollToTop(list);

    const renderCard = useCallback(
        ({ item }) => <NewsCard item={item} isWide={isWide} />,
        [isWide]
    );

    return (
        <View style={styles.screen}>
            <NewsHeading search={search} onSearch={setSearch} onRefresh={refresh} />
            <ConnectionStrip updatedAt={updatedAt} />
            <InstallOffer />
            {showsResults && <NewsResults key={query} query={query} />}
            <View style={[styles.screen, showsResults && styles.hidden]}>
                <RefreshableList
                    ref={list}
                    testID="news-list"
                    data={items}
                    renderItem={renderCard}
                    initialNumToRender={5}
                    windowSize={7}
                    maintainVisibleContentPosition={items.length > 0 ? KEEP_POSITION : undefined}
                    onRefresh={refresh}
                    onScroll={onScroll}
                    scrollEventThrottle={50}
                    onEndReached={news.hasMore ? news.loadMore : undefined}
                    ListHeaderComponent={
                        isEditor ? (
                            <>
                                <DraftsRow style={styles.offer} />
                                <OrphanedDrafts style={styles.offer} />
                            </>
                        ) : null
                    }
                    ListEmptyComponent={<NoNews list={news} />}
                    ListFooterComponent={<ListFoot list={news} />}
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
            {isEditor && search === null && (
                <AddButton
                    label={t('news.add')}
                    onPress={() => navigation.navigate('newsEditor', { draft: createDraftKey() })}
                />
            )}
        </View>
    );
};

export default NewsListScreen;
