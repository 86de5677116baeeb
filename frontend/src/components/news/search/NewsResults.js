import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { foldText } from '../../../../../common/folding';
import { toSearchText } from '../../../../../common/newsSearch';
import { useList } from '../../../hooks/useList';
import { selectHasNetwork } from '../../../store/connectionSlice';
import { foundNews, newsList } from '../../../store/news/newsList';
import { styles } from '../../../styles/screens/news/NewsListScreenStyles';
import CardList from '../../lists/CardList';
import Callout from '../../ui/Callout';
import NewsCard from '../NewsCard';

const getSearchText = weakMapMemoize(toSearchText);

/** The server's matches, and until they come those on the device. `isPartial` if they cannot come. */
const useNewsSearch = (query) => {
    const hasNetwork = useSelector(selectHasNetwork);
    const found = useList(foundNews, query);
    const { items: kept } = useList(newsList);
    const items = useMemo(() => {
        if (found.isLoaded) return found.items;
        const wanted = foldText(query).trim();
        return kept.filter((item) => getSearchText(item).includes(wanted));
    }, [found.isLoaded, found.items, kept, query]);

    return { ...found, items, isPartial: !found.isLoaded && (!hasNetwork || !found.isLoading) };
};

const NewsResults = ({ query }) => {
    const { t } = useTranslation();
    const results = useNewsSearch(query);

    return (
        <CardList
            testID="news-results"
            list={results}
            renderItem={({ item }) => <NewsCard item={item} query={query} />}
            initialNumToRender={7}
            windowSize={7}
            ItemSeparatorComponent={null}
            ListHeaderComponent={
                results.isPartial && results.items.length > 0 ? (
                    <Callout text={t('chat.partialResults')} style={styles.offer} />
                ) : null
            }
            empty={{
                icon: 'text-search',
                title: t('chat.noMatches'),
                help: t('newsSearch.noMatchesHelp'),
            }}
            contentContainerStyle={styles.content}
        />
    );
};

export default NewsResults;
