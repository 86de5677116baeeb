// The present version of each subject of lists. A list that was read at another one is outdated.
// The server gives versions once on each connection, and the device makes one up for each live
// change. RTK Query's tags would not do: they delete an unused list, which is needed offline.
import { createSlice, nanoid } from '@reduxjs/toolkit';

import { socketChanged } from '../connectionSlice';

export const SUBJECTS = ['news', 'gatherings', 'members', 'reports', 'invitations'];

const toVersions = (subjects, given = {}) => ({
    payload: Object.fromEntries(subjects.map((name) => [name, given[name] ?? nanoid()])),
});

export const listVersionsSlice = createSlice({
    name: 'listVersions',
    initialState: {},
    reducers: {
        // A live change that came first is newer than the summary.
        versionsReceived: {
            prepare: (versions) => toVersions(SUBJECTS, versions),
            reducer: (state, { payload }) => ({ ...payload, ...state }),
        },
        subjectsChanged: {
            prepare: (subjects) => toVersions(subjects),
            reducer: (state, { payload }) => ({ ...state, ...payload }),
        },
    },
    extraReducers: (builder) => builder.addCase(socketChanged, () => ({})),
    selectors: {
        /** Undefined while it is not known. */
        selectListVersion: (state, subject) => state[subject],
    },
});

export const { versionsReceived, subjectsChanged } = listVersionsSlice.actions;
export const { selectListVersion } = listVersionsSlice.selectors;
