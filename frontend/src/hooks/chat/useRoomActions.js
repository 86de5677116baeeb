import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import i18n from '../../locales/i18n';
import {
    discardMessage,
    forgetDiscarded,
    queueAttachment,
    queuePoll,
    queueReaction,
    queueRemoval,
    queueSaving,
    queueText,
    queueVote,
    restoreMessage,
    retryAllMessages,
    retryMessage,
} from '../../store/room/outbox/outboxTask';
import { markRead } from '../../store/room/readMark';
import { useNotices } from '../useNotices';

/** The three that send reject with a Failure, so that the draft can be kept. The rest never do. */
export const useRoomActions = () => {
    const dispatch = useDispatch();
    const { notifyFailure, notifyWithUndo } = useNotices();

    return useMemo(() => {
        const bind =
            (thunk) =>
            (...args) =>
                dispatch(thunk(...args));
        const bindWithNotice =
            (thunk) =>
            (...args) =>
                dispatch(thunk(...args)).catch(notifyFailure);
        const setSaved = async (id, isSaved) => {
            await dispatch(queueSaving(id, isSaved));
            if (isSaved) return;
            notifyWithUndo(i18n.t('common.undoable.save'), {
                onUndo: () => dispatch(queueSaving(id, true)),
            });
        };
        const discard = async (clientId) => {
            const item = await dispatch(discardMessage(clientId));
            if (!item) return;
            notifyWithUndo(i18n.t('common.undoable.message'), {
                onUndo: () => dispatch(restoreMessage(item)),
                onLapse: () => dispatch(forgetDiscarded(item)),
            });
        };
        return {
            sendText: bind(queueText),
            sendPoll: bind(queuePoll),
            sendAttachment: bind(queueAttachment),
            vote: bindWithNotice(queueVote),
            react: bindWithNotice(queueReaction),
            setSaved: (id, isSaved) => setSaved(id, isSaved).catch(notifyFailure),
            remove: bindWithNotice(queueRemoval),
            retry: bindWithNotice(retryMessage),
            retryAll: bindWithNotice(retryAllMessages),
            discard: (clientId) => discard(clientId).catch(notifyFailure),
            markRead: bind(markRead),
        };
    }, [dispatch, notifyFailure, notifyWithUndo]);
};
