import { useCallback, useEffect, useRef, useState } from 'react';

import { onServerEvent } from '../services/forumSocket';

import { useLatest } from './useLatest';

// Sorts as the server's lists do.
const toPlace = ({ createdAt, id }) => `${createdAt} ${id}`;

/** The page at `cursor`, joined with as many more as it takes to reach the item `oldest`. */
const fetchPages = async (fetchPage, { cursor, oldest }) => {
    const page = await fetchPage(cursor);
    if (!oldest || !page.nextCursor || toPlace(page.items.at(-1)) <= toPlace(oldest)) return page;
    const rest = await fetchPages(fetchPage, { cursor: page.nextCursor, oldest });
    return { ...rest, items: [...page.items, ...rest.items] };
};

/**
 * An uncached list from the server, newest first. `fetchPage(cursor)` must keep its identity between
 * renders. `reload` reads as far back as the list had come, so that no row on screen drops out.
 */
export const usePagedList = (fetchPage) => {
    const [list, setList] = useState({
        items: [],
        nextCursor: null,
        isLoading: true,
        failure: null,
    });
    const latestRequest = useRef(0);

    const load = useCallback(
        async ({ cursor, oldest } = {}) => {
            const request = ++latestRequest.current;
            const update = (change) =>
                request === latestRequest.current && setList((old) => ({ ...old, ...change(old) }));
            update(() => ({ isLoading: true, failure: null }));
            try {
                const { items, nextCursor } = await fetchPages(fetchPage, { cursor, oldest });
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
    const reload = useLatest(() => load({ oldest: list.items.at(-1) }));

    useEffect(() => {
        load();
    }, [load]);
    useEffect(() => {
        if (list.failure) return onServerEvent('connect', reload);
    }, [list.failure, reload]);

    return {
        ...list,
        reload,
        loadMore: () => list.nextCursor && !list.isLoading && load({ cursor: list.nextCursor }),
        replaceItem: (item) =>
            setList((old) => ({
                ...old,
                items: old.items.map((each) => (each.id === item.id ? item : each)),
            })),
        dropItems: (isGone) =>
            setList((old) => ({ ...old, items: old.items.filter((each) => !isGone(each)) })),
    };
};
