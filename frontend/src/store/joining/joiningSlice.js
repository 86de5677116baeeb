import { createSlice } from '@reduxjs/toolkit';

import { accountOpened } from '../account/accountActions';
import { setField } from '../setField';

/** Kept on the device, whoever is signed in. */
export const joiningSlice = createSlice({
    name: 'joining',
    initialState: {
        // The code that a visitor came with, until they are in.
        invitation: null,
        // By name, the offers that are not to be made again.
        settled: {},
    },
    reducers: {
        joiningRestored: (state, { payload }) => ({ ...state, ...payload }),
        invitationReceived: setField('invitation'),
        offerSettled: (state, { payload }) => {
            state.settled[payload] = true;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (state) => {
            state.invitation = null;
        }),
    selectors: {
        selectVisitorInvitation: (state) => state.invitation,
        selectIsOfferSettled: (state, name) => Boolean(state.settled[name]),
    },
});

export const { joiningRestored, invitationReceived, offerSettled } = joiningSlice.actions;
export const { selectVisitorInvitation, selectIsOfferSettled } = joiningSlice.selectors;
