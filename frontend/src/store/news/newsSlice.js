import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

import { accountOpened } from '../account/accountActions';

const CACHED_ITEMS = 40;

/** Compares as the server orders news. */
export const getRank = ({ publishedAt, id }) => `${publishedAt} ${id}`;

/** The rank down to which pages that end with this one hold every item. */
export const getReach = ({ items, nextCursor }) => (nextCursor ? getRank(items.at(-1)) : '');

const adapter = createEntityAdapter({
    sortComparer: (one, other) => (getRank(one) < getRank(other) ? 1 : -1),
});
const { selectAll, selectById } = adapter.getSelectors();

// An item that a link opened may lie beyond `reach`. Listing it would leave a hole above it.
const selectListed = createSelector([selectAll, (state) => state.reach], (items, reach) =>
    reach === null ? [] : items.filter((item) => getRank(item) >= reach)
);

const addPage = (state, page) => {
    adapter.setMany(state, page.items);
    state.reach = getReach(page);
    state.nextCursor = page.nextCursor;
};

export const newsSlice = createSlice({
    name: 'news',
    initialState: adapter.getInitialState({
        reach: null,
        nextCursor: null,
        updatedAt: null,
        failure: null,
    }),
    reducers: {
        newsRefreshStarted: (state) => {
            state.failure = null;
        },
        newsRefreshed: (state, { payload: { page, at } }) => {
            addPage(state, page);
            state.updatedAt = at;
        },
        newsRefreshFailed: (state, { payload }) => {
            state.failure = payload;
        },
        olderNewsLoaded: (state, { payload }) => addPage(state, payload),
        newsItemLoaded: adapter.setOne,
        newsItemsRemoved: adapter.removeMany,
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (state, { payload }) => {
            if (!payload.stored.news) return;
            const { items, reach, updatedAt } = payload.stored.news;
            adapter.setAll(state, items);
            Object.assign(state, { reach, updatedAt });
        }),
    selectors: {
        selectKnownNews: selectAll,
        selectListedNews: selectListed,
        selectNewsItem: selectById,
        selectNewsCursor: (state) => state.nextCursor,
        selectHasOlderNews: (state) => Boolean(state.reach),
        selectNewsUpdatedAt: (state) => state.updatedAt,
        selectNewsFailure: (state) => state.failure,
    },
});

/** What the device keeps: `{ items, reach, updatedAt }`. */
export const toNewsCache = (state) => {
    const all = selectAll(state);
    const items = all.slice(0, CACHED_ITEMS);
    const cut = all.length > items.length ? getRank(items.at(-1)) : '';
    const reach = state.reach !== null && cut > state.reach ? cut : state.reach;
    return { items, reach, updatedAt: state.updatedAt };
};

export const {
    newsRefreshStarted,
    newsRefreshed,
    newsRefreshFailed,
    olderNewsLoaded,
    newsItemLoaded,
    newsItemsRemoved,
} = newsSlice.actions;

export const {
    selectKnownNews,
    selectListedNews,
    selectNewsItem,
    selectNewsCursor,
    selectHasOlderNews,
    selectNewsUpdatedAt,
    selectNewsFailure,
} = newsSlice.selectors;
