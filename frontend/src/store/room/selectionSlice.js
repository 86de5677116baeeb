import { createSelector, createSlice } from '@reduxjs/toolkit';

import { keepingLastList } from '../memoizing';

import { selectRowById } from './roomSelectors';

export const selectionSlice = createSlice({
    name: 'selection',
    // `lastId` is the message that was last chosen or let go, whose row gets the focus.
    initialState: { isOn: false, ids: [], lastId: null },
    reducers: {
        messagesSelected: ({ ids }, { payload }) => ({
            isOn: true,
            ids: [...new Set([...ids, ...payload])],
            lastId: payload[0],
        }),
        messagesDeselected: ({ ids }, { payload }) => ({
            isOn: true,
            ids: ids.filter((id) => !payload.includes(id)),
            lastId: payload[0],
        }),
        selectionEnded: (selection) => ({ ...selection, isOn: false, ids: [] }),
    },
    selectors: {
        selectIsSelecting: ({ isOn }) => isOn,
        selectIsSelected: ({ ids }, id) => ids.includes(id),
        selectLastTouchedId: ({ lastId }) => lastId,
    },
});

export const { messagesSelected, messagesDeselected, selectionEnded } = selectionSlice.actions;
export const { selectIsSelecting, selectIsSelected, selectLastTouchedId } =
    selectionSlice.selectors;

export const canBeSelected = (row) => Boolean(row?.id) && !row.deletedAt && !row.isBlocked;

/** Oldest first, and without those that have since been removed or blocked. */
export const selectSelectedRows = createSelector(
    (state) => state,
    (state) =>
        selectionSlice
            .selectSlice(state)
            .ids.map((id) => selectRowById(state, id))
            .filter(canBeSelected)
            .sort((one, other) => one.seq - other.seq),
    { ...keepingLastList, devModeChecks: { identityFunctionCheck: 'never' } }
);
