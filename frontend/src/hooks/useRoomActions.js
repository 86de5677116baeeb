import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import {
    discardMessage,
    queueAttachment,
    queuePoll,
    queueReaction,
    queueRemoval,
    queueSaving,
    queueText,
    queueVote,
    retryAllMessages,
    retryMessage,
} from '../store/room/outbox/outboxTask';
import { markRead } from '../store/room/readMark';

import { useNotices } from './useNotices';

/** The three that send reject with a Failure, so that the draft can be kept. The rest never do. */
export const useRoomActions = () => {
    const dispatch = useDispatch();
    const { notifyFailure } = useNotices();

    return useMemo(() => {
        const bind =
            (thunk) =>
            (...args) =>
                dispatch(thunk(...args));
        const bindWithNotice =
            (thunk) =>
            (...args) =>
                dispatch(thunk(...args)).catch(notifyFailure);
        return {
            sendText: bind(queueText),
            sendPoll: bind(queuePoll),
            sendAttachment: bind(queueAttachment),
            vote: bindWithNotice(queueVote),
            react: bindWithNotice(queueReaction),
            setSaved: bindWithNotice(queueSaving),
            remove: bindWithNotice(queueRemoval),
            retry: bindWithNotice(retryMessage),
            retryAll: bindWithNotice(retryAllMessages),
            discard: bindWithNotice(discardMessage),
            markRead: bind(markRead),
        };
    }, [dispatch, notifyFailure]);
};
