import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { MOST_PINS } from '../../../../common/limits';
import i18n from '../../locales/i18n';
import {
    discardMessage,
    forgetDiscarded,
    queueAttachment,
    queueEdit,
    queuePin,
    queuePoll,
    queuePollClosing,
    queueReaction,
    queueRemoval,
    queueSaving,
    queueText,
    queueVote,
    restoreMessage,
    retryAllMessages,
    retryMessage,
    sendAsFile,
} from '../../store/room/outbox/outboxTask';
import { markRead } from '../../store/room/readMark';
import { selectPins } from '../../store/room/roomSelectors';
import { Failure } from '../../utils/failures';
import { useNotices } from '../useNotices';

/** Those that send or edit reject with a Failure, so that the draft can be kept. The rest never do. */
export const useRoomActions = () => {
    const { dispatch, getState } = useStore();
    const { attempt, notifyFailure, notifyWithUndo } = useNotices();

    return useMemo(() => {
        const bind =
            (thunk) =>
            (...args) =>
                dispatch(thunk(...args));
        const bindWithNotice =
            (thunk) =>
            (...args) =>
                attempt(thunk(...args));
        const queueSavings = (ids, isSaved) =>
            Promise.all(ids.map((id) => dispatch(queueSaving(id, isSaved))));
        const setSaved = async (ids, isSaved) => {
            await queueSavings(ids, isSaved);
            if (isSaved) return;
            notifyWithUndo(i18n.t('common.undoable.save'), {
                onUndo: () => queueSavings(ids, true),
            });
        };
        const setPinned = async (id, isPinned) => {
            if (isPinned && selectPins(getState()).length >= MOST_PINS) {
                throw new Failure({ code: 'conflict', reason: 'too_many_pins' });
            }
            await dispatch(queuePin(id, isPinned));
            if (isPinned) return;
            notifyWithUndo(i18n.t('chat.pins.unpinned'), {
                onUndo: () => dispatch(queuePin(id, true)),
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
            edit: bind(queueEdit),
            setPinned: (id, isPinned) => setPinned(id, isPinned).catch(notifyFailure),
            closePoll: bindWithNotice(queuePollClosing),
            vote: bindWithNotice(queueVote),
            react: bindWithNotice(queueReaction),
            setSaved: (id, isSaved) => setSaved([id], isSaved).catch(notifyFailure),
            setAllSaved: (ids, isSaved) => setSaved(ids, isSaved).catch(notifyFailure),
            remove: bindWithNotice(queueRemoval),
            retry: bindWithNotice(retryMessage),
            sendAsFile: bindWithNotice(sendAsFile),
            retryAll: bindWithNotice(retryAllMessages),
            discard: (clientId) => discard(clientId).catch(notifyFailure),
            markRead: bind(markRead),
        };
    }, [attempt, dispatch, getState, notifyFailure, notifyWithUndo]);
};
