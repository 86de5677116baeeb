import { createSlice } from '@reduxjs/toolkit';

import { watchState } from './watching';

export const noticeSlice = createSlice({
    name: 'notice',
    // A `plain` notice covers an `offer` to undo, which then comes back. `undone` is the last offer
    // whose Undo was pressed. A notice that `isLasting` does not go by itself.
    initialState: { plain: null, offer: null, undone: null },
    reducers: {
        noticeShown: (state, { payload: text }) => ({ ...state, plain: { text } }),
        lastingNoticeShown: (state, { payload: text }) => ({
            ...state,
            plain: { text, isLasting: true },
        }),
        undoOffered: (_, { payload: text }) => ({
            plain: null,
            offer: { text, hasUndo: true },
            undone: null,
        }),
        noticeDismissed: (state) => ({ ...state, [state.plain ? 'plain' : 'offer']: null }),
        offerWithdrawn: (state, { payload: text }) => {
            if (state.offer?.text === text) state.offer = null;
        },
        undoPressed: (state) => ({ ...state, offer: null, undone: state.offer }),
    },
    selectors: {
        selectShownNotice: ({ plain, offer }) => plain ?? offer,
        selectNotice: ({ plain, offer }) => (plain ?? offer)?.text ?? null,
        selectOffer: (state) => state.offer,
        selectUndoneOffer: (state) => state.undone,
    },
});

export const { noticeShown, lastingNoticeShown, noticeDismissed, offerWithdrawn, undoPressed } =
    noticeSlice.actions;
export const { selectShownNotice, selectNotice } = noticeSlice.selectors;
const { selectOffer, selectUndoneOffer } = noticeSlice.selectors;

/** Shows `text` beside Undo. Resolves when the offer ends, to whether that was pressed. */
export const offerUndo =
    (text) =>
    (dispatch, getState, { subscribe }) =>
        new Promise((resolve) => {
            dispatch(noticeSlice.actions.undoOffered(text));
            const stop = watchState({ getState, subscribe }, selectOffer, (_, offer) => {
                stop();
                resolve(selectUndoneOffer(getState()) === offer);
            });
        });
