import { createSlice } from '@reduxjs/toolkit';

import { watchState } from './watching';

const findTopLayer = (state) => ['plain', 'offer'].find((layer) => state[layer]) ?? 'lasting';

export const noticeSlice = createSlice({
    name: 'notice',
    // A `plain` notice covers an `offer` to undo, and both cover the `lasting` one, which gathers
    // lines until it is closed. `undone` is the last offer whose Undo was pressed.
    initialState: { plain: null, offer: null, lasting: null, undone: null },
    reducers: {
        noticeShown: (state, { payload: text }) => ({ ...state, plain: { text } }),
        lastingNoticeShown: (state, { payload: line }) => {
            const lines = new Set([...(state.lasting?.text.split('\n') ?? []), line]);
            state.lasting = { text: [...lines].join('\n'), isLasting: true };
        },
        undoOffered: (state, { payload: text }) => ({
            ...state,
            plain: null,
            offer: { text, hasUndo: true },
            undone: null,
        }),
        noticeDismissed: (state) => ({ ...state, [findTopLayer(state)]: null }),
        offerWithdrawn: (state, { payload: text }) => {
            if (state.offer?.text === text) state.offer = null;
        },
        undoPressed: (state) => ({ ...state, offer: null, undone: state.offer }),
    },
    selectors: {
        selectShownNotice: (state) => state[findTopLayer(state)],
        selectNotice: (state) => state[findTopLayer(state)]?.text ?? null,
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
