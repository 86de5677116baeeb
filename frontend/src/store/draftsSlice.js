import { createSlice } from '@reduxjs/toolkit';

import { getDeviceTime } from '../../../common/clock';

import { accountOpened } from './account/accountActions';

const stamp = (name, value) => ({ payload: { name, value, changedAt: getDeviceTime() } });

const setDraft = (state, { payload: { name, ...draft } }) => {
    state[name] = draft;
};

export const draftsSlice = createSlice({
    name: 'drafts',
    // By name, `{ value, changedAt }`. A discarded one keeps its time, so that no tab brings it back.
    initialState: {},
    reducers: {
        draftChanged: { prepare: ({ name, value }) => stamp(name, value), reducer: setDraft },
        draftDiscarded: { prepare: (name) => stamp(name), reducer: setDraft },
        draftsChangedElsewhere: (state, { payload }) => {
            for (const [name, draft] of Object.entries(payload ?? {})) {
                if (draft.changedAt > (state[name]?.changedAt ?? 0)) state[name] = draft;
            }
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (_, { payload }) => payload.stored.drafts ?? {}),
    selectors: {
        selectDraft: (state, name) => state[name]?.value,
        /** The names of those that have not been discarded. */
        selectDraftNames: (state) => Object.keys(state).filter((name) => state[name].value),
    },
});

export const { draftChanged, draftDiscarded, draftsChangedElsewhere } = draftsSlice.actions;
export const { selectDraft, selectDraftNames } = draftsSlice.selectors;
