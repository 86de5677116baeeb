// The news that the member has not read: what the server last said, less what the outbox will tell it.
import { createSelector, createSlice } from '@reduxjs/toolkit';

import { RECEIVED_EVENTS } from '../../../../common/events';
import { fetchUnreadNews } from '../../services/api/newsService';
import { accountOpened } from '../account/accountActions';
import { socketChanged } from '../connectionSlice';
import { keepingLastList } from '../memoizing';
import { NEWS_EVENTS } from '../room/outbox/outboxItems';
import { selectItems } from '../room/outbox/outboxSlice';
import { startServerJob } from '../serverJob';

const withoutRead = (items, { id, upTo }) =>
    items.filter((item) => (id ? item.id !== id : item.publishedAt > upTo));

export const unreadNewsSlice = createSlice({
    name: 'unreadNews',
    // `delivered` are the readings of this connection, which a slower list must not bring back.
    initialState: { items: [], delivered: [] },
    reducers: {
        unreadNewsListed: (state, { payload }) => {
            state.items = state.delivered.reduce(withoutRead, payload);
        },
        readingDelivered: (state, { payload }) => {
            state.items = withoutRead(state.items, payload);
            state.delivered.push(payload);
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountOpened, (state, { payload }) => {
                state.items = payload.stored.unreadNews ?? [];
            })
            .addCase(socketChanged, (state) => {
                state.delivered = [];
            }),
    selectors: { selectListedUnread: (state) => state.items },
});

export const { readingDelivered } = unreadNewsSlice.actions;
const { unreadNewsListed } = unreadNewsSlice.actions;
export const { selectListedUnread } = unreadNewsSlice.selectors;

/** `{ id, publishedAt }` of each, newest first. */
export const selectUnreadNews = createSelector(
    [selectListedUnread, selectItems],
    (items, queued) =>
        queued
            .filter(({ event }) => event === NEWS_EVENTS.read)
            .reduce((left, { payload }) => withoutRead(left, payload), items),
    keepingLastList
);

export const selectUnreadNewsCount = (state) => selectUnreadNews(state).length;

export const selectIsNewsUnread = (state, id) =>
    selectUnreadNews(state).some((item) => item.id === id);

export const followUnreadNews = (store) => {
    const take = ({ items }) => store.dispatch(unreadNewsListed(items));
    return startServerJob(store, {
        work: async () => take(await fetchUnreadNews()),
        events: [RECEIVED_EVENTS.newsChanged, RECEIVED_EVENTS.unreadNewsChanged],
        takeSummary: ({ unreadNews }) => take(unreadNews),
    }).stop;
};
