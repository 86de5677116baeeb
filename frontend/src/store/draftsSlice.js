import { createSlice } from '@reduxjs/toolkit';

import { accountOpened } from './accountActions';

export const draftsSlice = createSlice({
    name: 'drafts',
    initialState: {},
    reducers: {
        draftChanged: (state, { payload: { name, value } }) => {
            state[name] = value;
        },
        draftDiscarded: (state, { payload: name }) => {
            delete state[name];
        },
        draftsReplaced: (_, { payload }) => payload ?? {},
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (_, { payload }) => payload.stored.drafts ?? {}),
    selectors: { selectDraft: (state, name) => state[name] },
});

export const { draftChanged, draftDiscarded, draftsReplaced } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
