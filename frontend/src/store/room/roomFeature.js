import { createSelector } from '@reduxjs/toolkit';

import { outboxSlice, selectItems, selectSafetyItems } from './outbox/outboxSlice';
import { runOutbox } from './outbox/outboxTask';
import { shareReadMark } from './readMark';
import { trimRoom } from './roomCache';
import { selectAnsweredIds } from './roomDraft';
import { selectUnreadCount, selectUnsentCount } from './roomSelectors';
import { roomSlice, roomSyncSlice, selectRoom } from './roomSlice';
import { keepRoomInStep } from './roomSync';

const selectCached = createSelector(
    [selectRoom, selectUnreadCount, selectAnsweredIds],
    (room, unreadCount, answeredIds) => ({ room, unreadCount, answeredIds })
);

const selectSafetyCount = (state) => selectSafetyItems(state).length;

// The rest of the outbox, so that a new kind of item counts too.
const selectChangeCount = (state) =>
    selectItems(state).length - selectUnsentCount(state) - selectSafetyCount(state);

export const roomFeature = {
    slices: [roomSlice, roomSyncSlice, outboxSlice],
    stored: [{ name: 'room', select: selectCached, trim: trimRoom, isCache: true }],
    unsent: [
        { name: 'messages', selectCount: selectUnsentCount },
        { name: 'safety', selectCount: selectSafetyCount },
        { name: 'chatChanges', selectCount: selectChangeCount },
    ],
    tasks: [keepRoomInStep, shareReadMark, runOutbox],
};
