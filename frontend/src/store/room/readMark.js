import { putReadMark } from '../../services/api/roomService';
import { selectAccountId } from '../account/accountSlice';
import { isFromBlocked, selectBlockedById } from '../safety/blockSelectors';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

import { applyUpdates } from './roomFeed';
import { selectIsCaughtUp, selectRoom } from './roomSlice';
import { findBySeq, listMessages } from './roomTables';

const SHARING_PAUSE_MS = 1000;

export const isUnreadBeyondTail = ({ lastReadSeq, tailStart }) => lastReadSeq + 1 < tailStart;

const canBeUnread = (message, accountId, blocked) =>
    !message.deletedAt && message.senderId !== accountId && !isFromBlocked(blocked, message);

export const countUnread = (room, accountId, blocked) => {
    if (room.lastReadSeq === null) return 0;
    const { count, upToSeq } = isUnreadBeyondTail(room)
        ? room.unread
        : { count: 0, upToSeq: room.lastReadSeq };
    const isUnread = (message) => canBeUnread(message, accountId, blocked);
    return count + listMessages(room, upToSeq + 1).filter(isUnread).length;
};

/** The first seq from this one on that is not known to be the member's own, removed or blocked. */
export const selectFirstToRead = (state, fromSeq) => {
    const isPassedOver = (message) =>
        message && !canBeUnread(message, selectAccountId(state), selectBlockedById(state));
    let seq = fromSeq;
    while (isPassedOver(findBySeq(selectRoom(state), seq))) seq += 1;
    return seq;
};

export const selectFirstUnread = (state) =>
    selectFirstToRead(state, selectRoom(state).lastReadSeq + 1);

/** Whether the unread messages start in a part of the room that has not been fetched. */
export const selectLacksFirstUnread = (state) => {
    const room = selectRoom(state);
    const isLoaded = findBySeq(room, room.lastReadSeq + 1);
    return isUnreadBeyondTail(room) && room.unread.count > 0 && !isLoaded;
};

export const markRead = (seq) => (dispatch, getState) => {
    if (seq > selectRoom(getState()).lastReadSeq) {
        applyUpdates({ dispatch, getState }, [{ kind: 'read', seq }]);
    }
};

// Until it has caught up, the device may have a mark from before the room was restored.
const selectUnsharedMark = (state) => {
    const { lastReadSeq, sharedReadSeq } = selectRoom(state);
    return selectIsCaughtUp(state) && lastReadSeq > sharedReadSeq ? lastReadSeq : null;
};

export const shareReadMark = (store) => {
    let pause = null;
    const work = async () => {
        const seq = selectUnsharedMark(store.getState());
        if (seq === null) return;
        await putReadMark(seq);
        applyUpdates(store, [{ kind: 'read', seq, isShared: true }]);
        await new Promise((resolve) => (pause = setTimeout(resolve, SHARING_PAUSE_MS)));
    };
    return stopAll([
        startServerJob(store, { work, dueWhen: [selectUnsharedMark] }).stop,
        () => clearTimeout(pause),
    ]);
};
