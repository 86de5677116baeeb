import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectAccount, selectAccountId } from '../accountSlice';
import { selectConnectionStatus } from '../connectionSlice';
import { selectBlockedById } from '../safety/safetySlice';

import { isMessageItem } from './outbox/outboxItems';
import { selectItems, selectLocalAttachments } from './outbox/outboxSlice';
import { countUnread } from './readMark';
import { isSameList, toBucketRows, toRow, toUnsentRow } from './roomRows';
import { selectRoom, selectSyncFailure } from './roomSlice';
import { findById, listMessages } from './roomTables';
import { findRange } from './roomViews';

export { selectUploadProgress } from './outbox/outboxSlice';
export { selectIsCaughtUp } from './roomSlice';

const selectChangesById = createSelector(selectItems, (items) => {
    const changes = {};
    for (const item of items) {
        if (!isMessageItem(item)) (changes[item.payload.messageId] ??= []).push(item);
    }
    return changes;
});

const selectContext = createSelector(
    [selectRoom, selectAccount, selectBlockedById, selectChangesById],
    (room, account, blocked, changes) => ({ room, account, blocked, changes })
);

const selectUnsentRows = createSelector(
    [selectContext, selectItems, selectLocalAttachments],
    (context, items, attachments) =>
        items.filter(isMessageItem).map((item) => toUnsentRow(context, item, attachments[item.id]))
);

// A selector that gives its last result again while `isSame` says that the new one is no different.
const keepingLast = (isSame) => ({
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isSame },
});

const isSameRange = (one, other) => one?.from === other?.from && one?.to === other?.to;

const narrow = (rows, narrowing) => (narrowing ? rows.filter(narrowing.matches) : rows);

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
            return narrow(isWindow ? rows : rows.concat(unsent), view.narrowing);
        },
        keepingLast(isSameList)
    );
    return { selectRange, selectRows };
};

/** A selector of the saved rows, latest saved first. */
export const createSavedSelector = (narrowing) =>
    createSelector(
        selectContext,
        (context) => {
            const ids = new Set([context.room.savedAt, context.changes].flatMap(Object.keys));
            const rows = [...ids]
                .flatMap((id) => findById(context.room, id) ?? [])
                .map((message) => toRow(context, message))
                .filter(({ saved }) => saved)
                .sort((one, other) => Date.parse(other.savedAt) - Date.parse(one.savedAt));
            return narrow(rows, narrowing);
        },
        keepingLast(isSameList)
    );

export const selectRowById = (state, id) => {
    const message = id ? findById(selectRoom(state), id) : undefined;
    return message && toRow(selectContext(state), message);
};

export const selectUnreadCount = createSelector(
    [selectRoom, selectAccountId, selectBlockedById],
    countUnread
);

export const selectLastReadSeq = (state) => selectRoom(state).lastReadSeq;

export const selectUnsentCount = (state) => selectUnsentRows(state).length;

const UNREACHABLE = { code: 'unreachable' };

/** Why the device cannot get the room from the server just now, or null. */
export const selectRoomFailure = (state) =>
    ['offline', 'unreachable'].includes(selectConnectionStatus(state))
        ? UNREACHABLE
        : selectSyncFailure(state);
