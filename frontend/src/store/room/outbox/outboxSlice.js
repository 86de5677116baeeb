import { createSelector, createSlice } from '@reduxjs/toolkit';

import { keepingLastList } from '../../memoizing';
import { roomUpdated } from '../roomSlice';

import { byOrder, isMessageItem, isSafetyItem, PICTURE_EVENTS } from './outboxItems';

const drop = (state, ids) => {
    if (!state.items.some(({ id }) => ids.has(id))) return;
    state.items = state.items.filter(({ id }) => !ids.has(id));
    for (const id of ids) {
        delete state.attachments[id];
        delete state.progress[id];
    }
};

export const outboxSlice = createSlice({
    name: 'outbox',
    // `attachments` are the messages' kept files, opened for showing. Only `items` are stored.
    initialState: { items: [], attachments: {}, progress: {} },
    reducers: {
        itemsStored: (state, { payload: { items, attachments } }) => {
            const ids = new Set(items.map(({ id }) => id));
            state.items = [...state.items.filter(({ id }) => !ids.has(id)), ...items].sort(byOrder);
            Object.assign(state.attachments, attachments);
        },
        itemDropped: (state, { payload: id }) => drop(state, new Set([id])),
        uploadProgressed: (state, { payload: { id, progress } }) => {
            if (progress === null) delete state.progress[id];
            else state.progress[id] = progress;
        },
    },
    // However a message arrives, its row takes the place of the unsent one in the same render.
    extraReducers: (builder) =>
        builder.addCase(roomUpdated, (state, { payload: { deliveredIds } }) => {
            if (deliveredIds.length > 0) drop(state, new Set(deliveredIds));
        }),
    selectors: {
        selectItems: (state) => state.items,
        selectItem: (state, id) => state.items.find((item) => item.id === id),
        selectFailedCount: (state) =>
            state.items.filter((item) => isMessageItem(item) && item.failure).length,
        selectIsAvatarQueued: (state) =>
            state.items.some(({ event }) => event === PICTURE_EVENTS.avatar),
        selectProgressById: (state) => state.progress,
        selectLocalAttachments: (state) => state.attachments,
        selectUploadProgress: (state, id) => state.progress[id] ?? null,
    },
});

export const { itemsStored, itemDropped, uploadProgressed } = outboxSlice.actions;
export const {
    selectItems,
    selectItem,
    selectFailedCount,
    selectIsAvatarQueued,
    selectProgressById,
    selectLocalAttachments,
    selectUploadProgress,
} = outboxSlice.selectors;

/** Keeps its identity while other items come and go: each row of the chat depends on it. */
export const selectSafetyItems = createSelector(
    selectItems,
    (items) => items.filter(isSafetyItem),
    keepingLastList
);
