import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsConnected } from '../store/connectionSlice';
import { joinPages } from '../store/lists/listsApi';
import { selectListVersion } from '../store/lists/listVersionsSlice';
import { isTransient } from '../utils/failures';

import { useLatest } from './useLatest';

const RETRY_DELAY_MS = 5000;
const NO_ITEMS = [];

/**
 * A list from `defineList`: at once if the device has it, and read again whenever it is outdated.
 * `failure` is that of a list with nothing to show, and `moreFailure` that of its next page.
 */
export const useList = (definition, arg, { skip = false } = {}) => {
    const query = definition.endpoint.useInfiniteQuery(arg, { skip });
    const { currentData, isFetching, isFetchNextPageError, refetch, fetchNextPage } = query;
    const list = useMemo(() => currentData && joinPages(currentData), [currentData]);
    const version = useSelector((state) => selectListVersion(state, definition.subject));
    const isConnected = useSelector(selectIsConnected);
    const [isMoreWanted, setMoreWanted] = useState(false);

    const error = isFetching || skip ? undefined : query.error;
    const hasMore = Boolean(list?.nextCursor);
    const isOutdated = Boolean(list && version) && list.version !== version;

    // RTK Query drops a request made during another, so these wait for it to end.
    useEffect(() => {
        if (isFetching) return;
        if (isOutdated && !error) {
            refetch();
        } else if (isMoreWanted) {
            setMoreWanted(false);
            if (hasMore) fetchNextPage();
        }
    }, [error, fetchNextPage, hasMore, isFetching, isMoreWanted, isOutdated, refetch, list]);

    const retry = useLatest(() => error && (isFetchNextPageError ? fetchNextPage() : refetch()));
    useEffect(() => {
        if (isConnected) retry();
    }, [isConnected, retry, version]);
    useEffect(() => {
        if (!isConnected || !error || !isTransient(error)) return;
        const timer = setTimeout(retry, RETRY_DELAY_MS);
        return () => clearTimeout(timer);
    }, [error, isConnected, retry]);

    return {
        ...list,
        items: list?.items ?? NO_ITEMS,
        isLoaded: Boolean(list),
        isLoading: !list && !error,
        failure: list ? undefined : error,
        retry,
        /** Rejects with the failure. */
        refresh: () => refetch().unwrap(),
        hasMore,
        isLoadingMore: isMoreWanted || query.isFetchingNextPage,
        moreFailure: error && isFetchNextPageError ? error : undefined,
        loadMore: () => setMoreWanted(hasMore && !query.isFetchingNextPage),
    };
};
