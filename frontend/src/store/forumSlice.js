import { createSlice } from '@reduxjs/toolkit';

import { fetchForum, patchForum } from '../services/api/organiserService';
import { passOnCurrent } from '../utils/failures';

export const forumSlice = createSlice({
    name: 'forum',
    initialState: {
        rules: null,
        contact: null,
        registrationOpen: true,
        mailEnabled: true,
        needsEditor: false,
        mapsKey: null,
    },
    reducers: { forumLoaded: (state, { payload }) => ({ ...state, ...payload }) },
    selectors: { selectForum: (state) => state },
});

export const { forumLoaded } = forumSlice.actions;
export const { selectForum } = forumSlice.selectors;

/** What was last known stands while the server is out of reach. */
export const loadForum = () => (dispatch) =>
    fetchForum().then(
        (forum) => dispatch(forumLoaded(forum)),
        () => {}
    );

export const saveForum = (changes) => async (dispatch) => {
    const take = (forum) => dispatch(forumLoaded(forum));
    await patchForum(changes).then(take, passOnCurrent(take));
};
