// Which voice notes the member has played. Only this device knows: the server is never told.
import { createSlice } from '@reduxjs/toolkit';

import { getPlayback, watchPlayback } from '../../services/voicePlayback';
import { accountOpened } from '../account/accountActions';
import { stopAll, watchState } from '../watching';

import { selectRoom } from './roomSlice';

export const MOST_HEARD = 500;

const isHeard = ({ upToSeq, seqs }, seq) => seq <= upToSeq || seqs.includes(seq);

const addHeard = (heard, seq) => {
    if (isHeard(heard, seq)) return;
    heard.seqs.push(seq);
    heard.seqs.sort((one, other) => one - other);
    if (heard.seqs.length > MOST_HEARD) heard.upToSeq = heard.seqs.shift();
};

export const heardNotesSlice = createSlice({
    name: 'heardNotes',
    // Every note up to `upToSeq` counts as heard, and of the later ones those in `seqs`.
    initialState: { epoch: null, upToSeq: 0, seqs: [] },
    reducers: {
        listeningBegan: (_, { payload }) => ({ ...payload, seqs: [] }),
        noteHeard: (heard, { payload }) => addHeard(heard, payload),
        heardElsewhere: (heard, { payload }) => {
            if (payload?.epoch === heard.epoch) payload.seqs.forEach((seq) => addHeard(heard, seq));
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (heard, { payload }) => payload.stored.heardNotes ?? heard),
});

export const { listeningBegan, noteHeard, heardElsewhere } = heardNotesSlice.actions;
export const selectHeardNotes = heardNotesSlice.selectSlice;

export const selectIsUnheard = (state, { seq, isOwn }) => {
    const heard = selectHeardNotes(state);
    return Boolean(seq && heard.epoch) && !isOwn && !isHeard(heard, seq);
};

// A restore gives the room a new epoch, in which a seq may name another message.
const selectNewEpoch = (state) => {
    const { epoch, lastReadSeq } = selectRoom(state);
    return lastReadSeq !== null && epoch !== selectHeardNotes(state).epoch ? epoch : null;
};

export const trackHeardNotes = (store) => {
    // What the member had read by then, they may have played on another device.
    const begin = (epoch) => {
        const upToSeq = selectRoom(store.getState()).lastReadSeq;
        if (epoch) store.dispatch(listeningBegan({ epoch, upToSeq }));
    };
    const notePlaying = () => {
        const { note, isPlaying, isWaiting } = getPlayback();
        if (isPlaying && !isWaiting && selectIsUnheard(store.getState(), note)) {
            store.dispatch(noteHeard(note.seq));
        }
    };
    begin(selectNewEpoch(store.getState()));
    return stopAll([watchState(store, selectNewEpoch, begin), watchPlayback(notePlaying)]);
};
