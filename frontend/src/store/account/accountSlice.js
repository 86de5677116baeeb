import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened, accountUpdated } from './accountActions';

const initialState = { user: null, unsentProfile: null, closedBecause: null };

export const accountSlice = createSlice({
    name: 'account',
    // `user` already shows the changes in `unsentProfile`.
    initialState,
    reducers: {
        profileQueued: (state, { payload: changes }) => {
            Object.assign(state.user, changes);
            state.unsentProfile = { ...state.unsentProfile, ...changes };
        },
        profileDelivered: (state) => {
            state.unsentProfile = null;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountOpened, (_, { payload: { account, stored } }) => ({
                ...initialState,
                user: { ...account, ...stored.unsentProfile },
                unsentProfile: stored.unsentProfile ?? null,
            }))
            .addCase(accountClosed, (_, { payload }) => ({
                ...initialState,
                closedBecause: payload.reason,
            }))
            .addCase(accountUpdated, (state, { payload }) => {
                if (state.user?.id === payload.id)
                    state.user = { ...payload, ...state.unsentProfile };
            }),
    selectors: {
        selectAccount: (state) => state.user,
        selectAccountId: (state) => state.user?.id,
        selectIsEditor: (state) => state.user?.role === 'editor',
        selectUnsentProfile: (state) => state.unsentProfile,
        selectClosedBecause: (state) => state.closedBecause,
    },
});

export const { profileQueued, profileDelivered } = accountSlice.actions;
export const {
    selectAccount,
    selectAccountId,
    selectIsEditor,
    selectUnsentProfile,
    selectClosedBecause,
} = accountSlice.selectors;
