// Every list that the app reads from the server is an RTK Query infinite query made by `defineList`.
// A page is `{ items, nextCursor }`. The first also has the list's `version` and `updatedAt`.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { getNow } from '../../../../common/clock';
import { PAGE_SIZES } from '../../../../common/limits';
import { accountOpened } from '../account/accountActions';

import { selectListVersion } from './listVersionsSlice';

const FIRST_PAGE = '';

const toCacheKey = (name, arg) => `${name}(${JSON.stringify(arg) ?? ''})`;

/** A whole list as the data of its query. */
export const toQueryData = (list) => ({ pages: [list], pageParams: [FIRST_PAGE] });

/** A query's pages as one list. */
export const joinPages = ({ pages }) => {
    const byId = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
    return { ...pages[0], items: [...byId.values()], nextCursor: pages.at(-1).nextCursor };
};

const toCacheEntry = ({ name, arg, ...list }) => [
    toCacheKey(name, arg),
    {
        status: 'fulfilled',
        endpointName: name,
        originalArgs: arg,
        data: toQueryData(list),
        fulfilledTimeStamp: list.updatedAt,
    },
];

export const listsApi = createApi({
    reducerPath: 'lists',
    baseQuery: fakeBaseQuery(),
    serializeQueryArgs: ({ endpointName, queryArgs }) => toCacheKey(endpointName, queryArgs),
    extractRehydrationInfo: (action) =>
        accountOpened.match(action) && action.payload.stored.lists
            ? {
                  queries: Object.fromEntries(action.payload.stored.lists.map(toCacheEntry)),
                  mutations: {},
                  provided: { tags: {}, keys: {} },
              }
            : undefined,
    endpoints: () => ({}),
});

/** What `defineList` gave, by name. */
export const DEFINITIONS = new Map();

/** The list as far as it has been read, if it has been. */
export const selectList = (state, { endpoint }, arg) => {
    const { data } = endpoint.select(arg)(state);
    return data && joinPages(data);
};

const indexItems = weakMapMemoize(
    (data) => new Map(joinPages(data).items.map((item) => [item.id, item]))
);

export const selectItem = (state, { endpoint }, id, arg) => {
    const { data } = endpoint.select(arg)(state);
    return data && indexItems(data).get(id);
};

/** Whether `item` comes before `other` in the list, which is newest first as on the server. */
export const comesBefore = ({ sortBy }, item, other) =>
    `${item[sortBy]} ${item.id}` > `${other[sortBy]} ${other.id}`;

// Reads as far as the list had come, in as few calls as it can, so that no row drops out.
const readFromStart = async (definition, arg, knownItems) => {
    const { fetchPage, pageSize, needsMore } = definition;
    const oldest = knownItems.at(-1);
    const items = [];
    let page;
    do {
        const missing = knownItems.length - items.length;
        const limit = Math.min(Math.max(missing, pageSize), PAGE_SIZES.max);
        page = await fetchPage({ cursor: page?.nextCursor, limit }, arg);
        items.push(...page.items);
    } while (
        page.nextCursor &&
        ((oldest && comesBefore(definition, items.at(-1), oldest)) || (await needsMore?.(items)))
    );
    return { ...page, items };
};

const readAgain = async (definition, arg, { dispatch, getState }) => {
    // Taken before the read: a change in between then costs one more read, and is not missed.
    const version = selectListVersion(getState(), definition.subject);
    const knownItems = selectList(getState(), definition, arg)?.items ?? [];
    const list = await readFromStart(definition, arg, knownItems);
    const ids = new Set(list.items.map(({ id }) => id));
    for (const { id } of knownItems) {
        if (!ids.has(id) && definition.onRemoved) dispatch(definition.onRemoved(id));
    }
    return { ...list, version, updatedAt: getNow() };
};

/**
 * `subject`       the name of its version in `listVersionsSlice`
 * `fetchPage`     `({ cursor, limit }, arg) => page`
 * `sortBy`        the time that the server orders it by; a list that comes whole has none
 * `needsMore`     `async (items) =>` whether a read from the start must go on
 * `isStored`      whether the device keeps it; others are forgotten when their screen closes
 * `listPictures`  `(item) =>` the Media that leave the picture cache with the item
 * `onRemoved`     `(id) =>` an action for an item that a read no longer brings, before it is dropped
 */
export const defineList = (name, options) => {
    const definition = { name, pageSize: PAGE_SIZES.standard, ...options };
    const read = ({ queryArg: arg, pageParam: cursor }, store) =>
        cursor === FIRST_PAGE
            ? readAgain(definition, arg, store)
            : definition.fetchPage({ cursor, limit: definition.pageSize }, arg);

    const { endpoints } = listsApi.injectEndpoints({
        endpoints: (build) => ({
            [name]: build.infiniteQuery({
                queryFn: async (...args) => {
                    try {
                        return { data: await read(...args) };
                    } catch (error) {
                        return { error };
                    }
                },
                infiniteQueryOptions: {
                    initialPageParam: FIRST_PAGE,
                    getNextPageParam: ({ nextCursor }) => nextCursor,
                    // `readAgain` brings all pages as the first.
                    refetchCachedPages: false,
                },
                keepUnusedDataFor: definition.isStored ? Infinity : 0,
            }),
        }),
    });
    definition.endpoint = endpoints[name];
    DEFINITIONS.set(name, definition);
    return definition;
};
