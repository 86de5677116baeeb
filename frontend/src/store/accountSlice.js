import { createSlice } from '@reduxjs/toolkit';

import { accountClosed, accountOpened, accountUpdated } from './accountActions';

export const accountSlice = createSlice({
    name: 'account',
    initialState: { user: null, closedBecause: null },
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(accountOpened, (_, { payload }) => ({
                user: payload.account,
                closedBecause: null,
            }))
            .addCase(accountClosed, (_, { payload }) => ({
                user: null,
                closedBecause: payload.reason,
            }))
            .addCase(accountUpdated, (state, { payload }) => {
                if (state.user?.id === payload.id) state.user = payload;
            }),
    selectors: {
        selectAccount: (state) => state.user,
        selectAccountId: (state) => state.user?.id,
        selectIsEditor: (state) => state.user?.role === 'editor',
        selectClosedBecause: (state) => state.closedBecause,
    },
});

export const { selectAccount, selectAccountId, selectIsEditor, selectClosedBecause } =
    accountSlice.selectors;
