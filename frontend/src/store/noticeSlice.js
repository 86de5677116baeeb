import { createSlice } from '@reduxjs/toolkit';

import { watchState } from './watching';

export const noticeSlice = createSlice({
    name: 'notice',
    // `undone` is the last notice whose Undo was pressed.
    initialState: { shown: null, undone: null },
    reducers: {
        noticeShown: (_, { payload: text }) => ({ shown: { text }, undone: null }),
        undoOffered: (_, { payload: text }) => ({ shown: { text, hasUndo: true }, undone: null }),
        noticeDismissed: () => ({ shown: null, undone: null }),
        undoPressed: ({ shown }) => ({ shown: null, undone: shown }),
    },
    selectors: {
        selectShownNotice: (state) => state.shown,
        selectNotice: (state) => state.shown?.text ?? null,
        selectUndoneNotice: (state) => state.undone,
    },
});

export const { noticeShown, noticeDismissed, undoPressed } = noticeSlice.actions;
export const { selectShownNotice, selectNotice } = noticeSlice.selectors;

/** Shows `text` beside Undo. Resolves when the notice goes, to whether that was pressed. */
export const offerUndo =
    (text) =>
    (dispatch, getState, { subscribe }) =>
        new Promise((resolve) => {
            dispatch(noticeSlice.actions.undoOffered(text));
            const stop = watchState({ getState, subscribe }, selectShownNotice, (_, offer) => {
                stop();
                resolve(noticeSlice.selectors.selectUndoneNotice(getState()) === offer);
            });
        });
