import { useMemo } from 'react';
import { useStore } from 'react-redux';

import {
    replyEnded,
    replyStarted,
    selectDraftText,
    selectRepliedQuote,
    textChanged,
} from '../../store/room/roomDraft';

import { useRoomActions } from './useRoomActions';

/**
 * What the member is writing and answering. Each is cleared only once the outbox has stored it.
 * Sending gives 'reply' or 'message', or nothing if there was nothing to send.
 */
export const useRoomDraft = () => {
    const store = useStore();
    const actions = useRoomActions();

    return useMemo(() => {
        const { dispatch, getState } = store;
        const setText = (value) => dispatch(textChanged(value));
        const cancelReply = () => dispatch(replyEnded());

        const asReply = (send) => async (content) => {
            const replyToId = selectRepliedQuote(getState())?.id ?? null;
            await send({ ...content, replyToId });
            cancelReply();
            return replyToId ? 'reply' : 'message';
        };

        const storeText = async () => {
            const text = selectDraftText(getState());
            if (!text.trim()) return;
            const sent = await asReply(actions.sendText)({ text });
            // The member may have typed on in the meantime.
            const latest = selectDraftText(getState());
            if (latest.startsWith(text)) setText(latest.slice(text.length));
            return sent;
        };

        // One at a time, so that a double tap finds the field already empty.
        let storing = Promise.resolve();
        return {
            setText,
            cancelReply,
            replyTo: (row) => dispatch(replyStarted(row.id)),
            sendText: () => (storing = storing.then(storeText, storeText)),
            sendPoll: asReply(actions.sendPoll),
            sendAttachment: asReply(actions.sendAttachment),
        };
    }, [actions, store]);
};
