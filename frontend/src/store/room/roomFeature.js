import { createSelector } from '@reduxjs/toolkit';

import { outboxSlice } from './outbox/outboxSlice';
import { runOutbox } from './outbox/outboxTask';
import { shareReadMark } from './readMark';
import { trimRoom } from './roomCache';
import { selectAnsweredIds } from './roomDraft';
import { selectUnreadCount } from './roomSelectors';
import { roomSlice, roomSyncSlice, selectRoom } from './roomSlice';
import { keepRoomInStep } from './roomSync';

const selectCached = createSelector(
    [selectRoom, selectUnreadCount, selectAnsweredIds],
    (room, unreadCount, answeredIds) => ({ room, unreadCount, answeredIds })
);

export const roomFeature = {
    slices: [roomSlice, roomSyncSlice, outboxSlice],
    stored: [{ name: 'room', select: selectCached, trim: trimRoom, isCache: true }],
    tasks: [keepRoomInStep, shareReadMark, runOutbox],
};
