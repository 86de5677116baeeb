import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { draftChanged, draftDiscarded, selectDraft } from '../store/draftsSlice';
import { selectRowById } from '../store/room/roomSelectors';

import { useRoomActions } from './useRoomActions';

const TEXT = 'roomText';
const REPLY = 'roomReplyToId';

export const selectDraftText = (state) => selectDraft(state, TEXT) ?? '';

export const selectRepliedRow = (state) => {
    const row = selectRowById(state, selectDraft(state, REPLY));
    return row?.deletedAt || row?.isBlocked ? undefined : row;
};

/** What the member is writing and answering. Each is cleared only once the outbox has stored it. */
export const useRoomDraft = () => {
    const store = useStore();
    const actions = useRoomActions();

    return useMemo(() => {
        const { dispatch, getState } = store;
        const setText = (value) => dispatch(draftChanged({ name: TEXT, value }));
        const cancelReply = () => dispatch(draftDiscarded(REPLY));

        const asReply = (send) => async (content) => {
            await send({ ...content, replyToId: selectRepliedRow(getState())?.id ?? null });
            cancelReply();
        };

        const storeText = async () => {
            const text = selectDraftText(getState());
            if (!text.trim()) return;
            await asReply(actions.sendText)({ text });
            // The member may have typed on in the meantime.
            const latest = selectDraftText(getState());
            if (latest.startsWith(text)) setText(latest.slice(text.length));
        };

        // One at a time, so that a double tap finds the field already empty.
        let storing = Promise.resolve();
        return {
            setText,
            cancelReply,
            replyTo: (row) => dispatch(draftChanged({ name: REPLY, value: row.id })),
            sendText: () => (storing = storing.then(storeText, storeText)),
            sendPoll: asReply(actions.sendPoll),
            sendAttachment: asReply(actions.sendAttachment),
        };
    }, [actions, store]);
};
