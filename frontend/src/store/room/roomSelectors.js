import { createSelector } from '@reduxjs/toolkit';

import { selectAccount, selectAccountId } from '../account/accountSlice';
import { selectConnectionStatus } from '../connectionSlice';
import { keepingLast, keepingLastList } from '../memoizing';
import { selectBlockedById } from '../safety/blockSelectors';

import { isMessageItem } from './outbox/outboxItems';
import { selectItems, selectLocalAttachments } from './outbox/outboxSlice';
import { changesMessage, withPendingChanges } from './pendingChanges';
import { countUnread } from './readMark';
import { toBucketRows, toQuote, toRow, toUnsentRow } from './roomRows';
import { selectRoom, selectSyncFailure } from './roomSlice';
import { byLatestSave, findById, listMessages, listPinnedIds } from './roomTables';
import { findRange } from './roomViews';

const selectChangesById = createSelector(selectItems, (items) => {
    const changes = {};
    for (const item of items) {
        const { messageId, clientId } = item.payload;
        if (changesMessage(item)) (changes[messageId ?? clientId] ??= []).push(item);
    }
    return changes;
});

export const selectContext = createSelector(
    [selectRoom, selectAccount, selectBlockedById, selectChangesById],
    (room, account, blocked, changes) => ({ room, account, blocked, changes })
);

const selectUnsentRows = createSelector(
    [selectContext, selectItems, selectLocalAttachments],
    (context, items, attachments) =>
        items.filter(isMessageItem).map((item) => toUnsentRow(context, item, attachments[item.id]))
);

const isSameRange = (one, other) => one?.from === other?.from && one?.to === other?.to;

const keepMatches = (rows, criteria) => (criteria ? rows.filter(criteria.matches) : rows);

/** Selectors for one view of the room: its `range`, and its `rows`, oldest first. */
export const createViewSelectors = (view) => {
    const selectRange = createSelector(
        selectRoom,
        (room) => findRange(room, view),
        keepingLast(isSameRange)
    );
    const selectRows = createSelector(
        [selectContext, selectRange, selectUnsentRows],
        (context, range, unsent) => {
            const toRows = (bucket) => toBucketRows(context, bucket);
            const rows = range ? listMessages(context.room, range.from, range.to, toRows) : [];
            const isWindow = range ? range.to !== undefined : view.aroundSeq !== null;
            return keepMatches(isWindow ? rows : rows.concat(unsent), view.criteria);
        },
        keepingLastList
    );
    return { selectRange, selectRows };
};

const toSavedEntry = (context, id) => {
    const { room } = context;
    const message = findById(room, id);
    if (message) return toRow(context, message);
    return { id, savedAt: room.savedAt[id], ...room.savedKinds[id], isLacking: true };
};

/** A selector of the saved rows, latest saved first. One that `isLacking` has yet to be fetched. */
export const createSavedSelector = (criteria) =>
    createSelector(
        selectContext,
        (context) => {
            const ids = new Set([context.room.savedAt, context.changes].flatMap(Object.keys));
            const entries = [...ids]
                .map((id) => toSavedEntry(context, id))
                .filter(({ savedAt }) => savedAt)
                .sort(byLatestSave);
            return keepMatches(entries, criteria);
        },
        keepingLastList
    );

export const selectRowById = (state, id) => {
    const message = id ? findById(selectRoom(state), id) : undefined;
    return message && toRow(selectContext(state), message);
};

export const selectQuoteById = (state, id) => toQuote(selectContext(state), id);

const isPinned = ({ room, changes }, id) => {
    const known = { pinnedAt: room.pins?.[id]?.pinnedAt, reactions: [] };
    return withPendingChanges(known, changes[id] ?? []).pinnedAt;
};

/** The quotes of the pinned messages, latest first. */
export const selectPins = createSelector(
    selectContext,
    (context) =>
        [...new Set([...listPinnedIds(context.room), ...Object.keys(context.changes)])]
            .filter((id) => isPinned(context, id))
            .flatMap((id) => toQuote(context, id) ?? [])
            .sort((one, other) => other.seq - one.seq),
    keepingLastList
);

export const selectUnreadCount = createSelector(
    [selectRoom, selectAccountId, selectBlockedById],
    countUnread
);

export const selectLastReadSeq = (state) => selectRoom(state).lastReadSeq;

export const selectLastSeq = (state) => selectRoom(state).lastSeq;

export const selectUnsentCount = (state) => selectUnsentRows(state).length;

const UNREACHABLE = { code: 'unreachable' };

/** Why the device cannot get the room from the server just now, or null. */
export const selectRoomFailure = (state) =>
    ['offline', 'unreachable'].includes(selectConnectionStatus(state))
        ? UNREACHABLE
        : selectSyncFailure(state);
