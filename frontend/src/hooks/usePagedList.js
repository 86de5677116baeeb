import { useCallback, useEffect, useRef, useState } from 'react';

import { onServerEvent } from '../services/forumSocket';

/** An uncached list from the server. `fetchPage(cursor)` must keep its identity between renders. */
export const usePagedList = (fetchPage) => {
    const [list, setList] = useState({
        items: [],
        nextCursor: null,
        isLoading: true,
        failure: null,
    });
    const latestRequest = useRef(0);

    const load = useCallback(
        async (cursor) => {
            const request = ++latestRequest.current;
            const update = (change) =>
                request === latestRequest.current && setList((old) => ({ ...old, ...change(old) }));
            update(() => ({ isLoading: true, failure: null }));
            try {
                const { items, nextCursor } = await fetchPage(cursor);
                update((old) => ({
                    items: cursor ? [...old.items, ...items] : items,
                    nextCursor,
                    isLoading: false,
                }));
            } catch (failure) {
                update(() => ({ isLoading: false, failure }));
            }
        },
        [fetchPage]
    );
    const reload = useCallback(() => load(), [load]);

    useEffect(() => {
        reload();
    }, [reload]);
    useEffect(() => {
        if (list.failure) return onServerEvent('connect', reload);
    }, [list.failure, reload]);

    return {
        ...list,
        reload,
        loadMore: () => list.nextCursor && !list.isLoading && load(list.nextCursor),
        replaceItem: (item) =>
            setList((old) => ({
                ...old,
                items: old.items.map((each) => (each.id === item.id ? item : each)),
            })),
    };
};
