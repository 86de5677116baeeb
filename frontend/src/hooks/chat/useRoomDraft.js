import pLimit from 'p-limit';
import { useMemo } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import {
    editChanged,
    editEnded,
    editStarted,
    mentionsChanged,
    replyEnded,
    replyStarted,
    selectDraftMentions,
    selectDraftText,
    selectEdit,
    selectRepliedQuote,
    textChanged,
} from '../../store/room/roomDraft';
import { selectRowById } from '../../store/room/roomSelectors';
import { isTooOldToEdit } from '../../utils/chat/editing';
import { Failure } from '../../utils/failures';
import { keepNamed } from '../../utils/text/mentions';

import { useRoomActions } from './useRoomActions';

/**
 * What the member is writing, answering and editing. Each is cleared only once the outbox has stored it.
 * Sending gives 'reply' or 'message', or nothing if no new message was sent.
 */
export const useRoomDraft = () => {
    const store = useStore();
    const actions = useRoomActions();

    return useMemo(() => {
        const { dispatch, getState } = store;
        const setText = (text, added = []) => {
            const edit = selectEdit(getState());
            const before = selectDraftMentions(getState());
            const mentions = keepNamed(text, [...before, ...added]);
            if (edit) return void dispatch(editChanged({ ...edit, text, mentions }));
            dispatch(textChanged(text));
            if (!shallowEqual(mentions, before)) dispatch(mentionsChanged(mentions));
        };
        const listMentionIds = () => selectDraftMentions(getState()).map(({ id }) => id);
        const cancelEdit = () => selectEdit(getState()) && dispatch(editEnded());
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
            const sent = await asReply(actions.sendText)({ text, mentionIds: listMentionIds() });
            // The member may have typed on in the meantime.
            const latest = selectDraftText(getState());
            if (latest.startsWith(text)) setText(latest.slice(text.length));
            return sent;
        };

        // What the server would refuse is refused here, where the new text can still be copied.
        const storeEdit = async () => {
            const edit = selectEdit(getState());
            if (!edit) return;
            const { message, text, keptIds } = edit;
            const isRemoved = selectRowById(getState(), message.id)?.deletedAt;
            if (isRemoved || isTooOldToEdit(message)) {
                const reason = isRemoved ? 'message_removed' : 'edit_expired';
                throw new Failure({ code: 'conflict', reason });
            }
            // With no "@" left, even the mentions that cannot be found are gone.
            const mentionIds = text.includes('@') ? [...keptIds, ...listMentionIds()] : [];
            if (text.trim() !== (message.text ?? ''))
                await actions.edit(message, { text, mentionIds });
            cancelEdit();
        };

        // One at a time, so that a double tap finds the field already empty.
        const inTurn = pLimit(1);
        return {
            setText,
            cancelReply,
            cancelEdit,
            replyTo: (row) => {
                cancelEdit();
                dispatch(replyStarted(row.id));
            },
            startEdit: (row) => dispatch(editStarted(row)),
            saveEdit: () => inTurn(storeEdit),
            sendText: () => inTurn(storeText),
            sendPoll: asReply(actions.sendPoll),
            sendAttachment: asReply(actions.sendAttachment),
        };
    }, [actions, store]);
};
