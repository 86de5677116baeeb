import { createSelector } from '@reduxjs/toolkit';

import { queueStoredPictures } from '../storedPictures';

import { heardElsewhere, heardNotesSlice, selectHeardNotes, trackHeardNotes } from './heardNotes';
import { isPictureItem, isReaderItem, PICTURE_EVENTS } from './outbox/outboxItems';
import { outboxSlice, selectItems, selectSafetyItems } from './outbox/outboxSlice';
import { runOutbox } from './outbox/outboxTask';
import { shareReadMark } from './readMark';
import { trimRoom } from './roomCache';
import { selectAnsweredIds } from './roomDraft';
import { selectUnreadCount, selectUnsentCount } from './roomSelectors';
import { roomSlice, roomSyncSlice, selectRoom } from './roomSlice';
import { keepRoomInStep } from './roomSync';
import { selectionSlice } from './selectionSlice';

const selectCached = createSelector(
    [selectRoom, selectUnreadCount, selectAnsweredIds],
    (room, unreadCount, answeredIds) => ({ room, unreadCount, answeredIds })
);

const selectSafetyCount = (state) => selectSafetyItems(state).length;

// A news picture counts as part of its draft.
const selectPhotoCount = (state) =>
    selectItems(state).filter((item) => isPictureItem(item) && item.event !== PICTURE_EVENTS.news)
        .length;

// The rest of the outbox, so that a new kind of item counts too. The news counts its own.
const selectChangeCount = (state) =>
    selectItems(state).filter((item) => !isPictureItem(item) && !isReaderItem(item)).length -
    selectUnsentCount(state) -
    selectSafetyCount(state);

const startOutbox = (store) => {
    const stop = runOutbox(store);
    queueStoredPictures(store);
    return stop;
};

export const roomFeature = {
    slices: [roomSlice, roomSyncSlice, outboxSlice, heardNotesSlice, selectionSlice],
    stored: [
        { name: 'room', select: selectCached, trim: trimRoom, isCache: true },
        {
            name: 'heardNotes',
            select: selectHeardNotes,
            changedInOtherTab: heardElsewhere,
            isCache: true,
        },
    ],
    unsent: [
        { name: 'messages', selectCount: selectUnsentCount },
        { name: 'safety', selectCount: selectSafetyCount },
        { name: 'photos', selectCount: selectPhotoCount },
        { name: 'chatChanges', selectCount: selectChangeCount },
    ],
    tasks: [keepRoomInStep, shareReadMark, startOutbox, trackHeardNotes],
};
