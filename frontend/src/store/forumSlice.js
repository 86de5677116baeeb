import { createSlice } from '@reduxjs/toolkit';

import { fetchForum, patchForum } from '../services/api/forumService';
import { passOnCurrent } from '../utils/failures';

export const forumSlice = createSlice({
    name: 'forum',
    initialState: {
        name: null,
        // Null is the server's word for the built-in rules.
        rules: undefined,
        contact: null,
        registrationOpen: true,
        mailEnabled: true,
        needsEditor: false,
        mapsKey: null,
    },
    reducers: { forumLoaded: (state, { payload }) => ({ ...state, ...payload }) },
    selectors: {
        selectForum: (state) => state,
        selectIsForumKnown: (state) => state.rules !== undefined,
    },
});

export const { forumLoaded } = forumSlice.actions;
export const { selectForum, selectIsForumKnown } = forumSlice.selectors;

export const loadForum = () => async (dispatch) => dispatch(forumLoaded(await fetchForum()));

export const saveForum = (changes) => async (dispatch) => {
    const take = (forum) => dispatch(forumLoaded(forum));
    await patchForum(changes).then(take, passOnCurrent(take));
};
