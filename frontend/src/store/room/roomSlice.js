import { createSlice } from '@reduxjs/toolkit';

import { accountOpened } from '../account/accountActions';

import { restoreRoom } from './roomCache';
import { applyUpdate, createEmptyRoom } from './roomUpdates';

export const roomSlice = createSlice({
    name: 'room',
    initialState: createEmptyRoom,
    reducers: {
        roomUpdated: (room, { payload }) => {
            for (const update of payload.updates) applyUpdate(room, update);
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (room, { payload }) => {
            if (payload.stored.room) restoreRoom(room, payload.stored.room);
        }),
});

export const roomSyncSlice = createSlice({
    name: 'roomSync',
    initialState: { isCaughtUp: false, failure: null },
    reducers: {
        fellBehind: () => ({ isCaughtUp: false, failure: null }),
        caughtUp: () => ({ isCaughtUp: true, failure: null }),
        syncFailed: (state, { payload }) => ({ ...state, failure: payload }),
    },
    selectors: {
        selectIsCaughtUp: (state) => state.isCaughtUp,
        selectSyncFailure: (state) => state.failure,
    },
});

export const { roomUpdated } = roomSlice.actions;
export const { fellBehind, caughtUp, syncFailed } = roomSyncSlice.actions;
export const selectRoom = roomSlice.selectSlice;
export const { selectIsCaughtUp, selectSyncFailure } = roomSyncSlice.selectors;
export const selectHasRoom = (state) => selectRoom(state).rev !== null;
