import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { foldText } from '../../../../common/folding';
import { toSearchText } from '../../../../common/newsSearch';
import { selectHasNetwork } from '../../store/connectionSlice';
import { foundNews, newsList } from '../../store/news/newsList';
import { useList } from '../useList';

const getSearchText = weakMapMemoize(toSearchText);

/** The server's matches, and until they come those on the device. `isPartial` if they cannot come. */
export const useNewsSearch = (query) => {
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
