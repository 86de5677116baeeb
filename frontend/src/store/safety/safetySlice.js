import { createSelector, createSlice } from '@reduxjs/toolkit';

import { accountOpened } from '../accountActions';

export const safetySlice = createSlice({
    name: 'safety',
    // `blocked` is null until the device has the list. `reportsVersion` counts changes to reports.
    initialState: { blocked: null, openReportCount: 0, reportsVersion: 0 },
    reducers: {
        blocksLoaded: (state, { payload }) => {
            state.blocked = payload;
        },
        memberBlocked: (state, { payload: person }) => {
            state.blocked = [person, ...(state.blocked ?? []).filter(({ id }) => id !== person.id)];
        },
        memberUnblocked: (state, { payload: memberId }) => {
            state.blocked = state.blocked?.filter(({ id }) => id !== memberId) ?? null;
        },
        reportsCounted: (state, { payload }) => {
            state.openReportCount = payload;
            state.reportsVersion += 1;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (state, { payload }) => {
            state.blocked = payload.stored.blocked ?? null;
        }),
    selectors: {
        selectBlocked: (state) => state.blocked,
        selectOpenReportCount: (state) => state.openReportCount,
        selectReportsVersion: (state) => state.reportsVersion,
    },
});

export const { blocksLoaded, memberBlocked, memberUnblocked, reportsCounted } = safetySlice.actions;
export const { selectBlocked, selectOpenReportCount, selectReportsVersion } = safetySlice.selectors;

export const selectBlockedById = createSelector(selectBlocked, (people) =>
    Object.fromEntries((people ?? []).map((person) => [person.id, person]))
);
