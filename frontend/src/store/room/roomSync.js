import { RECEIVED_EVENTS } from '../../../../common/events';
import { checkRoom, fetchChanges, fetchMessages } from '../../services/api/roomService';
import { watchForeground } from '../../services/device/foreground';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { onServerEvent } from '../../services/forumSocket';
import { selectIsConnected } from '../connectionSlice';
import { loadBlocks, selectBlockList } from '../safety/safetySlice';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

import { followLiveEvents } from './liveEvents';
import { isUnreadBeyondTail } from './readMark';
import { applyUpdates, askAndApply, replayOnAnswers, ignoreAwaitedAnswers } from './roomFeed';
import { caughtUp, fellBehind, selectRoom, syncFailed } from './roomSlice';
import { followSaves } from './savedSync';

// Further behind than this, the latest page is quicker to fetch than the changes.
const LONGEST_CATCH_UP = 2000;

const toUnreadUpdate = ({ lastReadSeq, unreadCount }, upToSeq) => ({
    kind: 'unread',
    lastReadSeq,
    count: unreadCount,
    upToSeq,
});

// A new device shows no message before it knows whose to hide.
const fetchFirstPage = async (store) => {
    const lacksBlocks = selectBlockList(store.getState()) === null;
    const [page] = await Promise.all([
        fetchMessages({ withPins: true }),
        lacksBlocks && store.dispatch(loadBlocks()),
    ]);
    return page;
};

const startAfresh = (store) =>
    askAndApply(
        store,
        () => fetchFirstPage(store),
        (page) => {
            ignoreAwaitedAnswers();
            return [{ ...page, kind: 'freshStart' }, toUnreadUpdate(page, page.items[0]?.seq ?? 0)];
        }
    );

const toChangeUpdates = (changes, epoch) =>
    changes?.epoch === epoch ? replayOnAnswers([{ ...changes, kind: 'changes' }]) : [];

const applyChanges = async (store, { epoch, rev }) => {
    const changes = await askAndApply(
        store,
        () => fetchChanges(rev),
        (answer) => toChangeUpdates(answer, epoch)
    );
    if (changes.epoch !== epoch) return false;
    return !changes.more || applyChanges(store, changes);
};

/** Gives false where the loaded messages cannot be brought up to date. */
const catchUp = async (store) => {
    const getRoom = () => selectRoom(store.getState());
    const { rev, epoch, pins } = getRoom();
    // A cache from 0.2.0 has no pins, and that release did not follow edits.
    if (rev === null || pins === null) return false;

    const latest = await askAndApply(
        store,
        () => checkRoom(rev),
        ({ changes }) => toChangeUpdates(changes, epoch)
    );
    const behind = latest.rev - getRoom().rev;
    if (latest.epoch !== getRoom().epoch || behind > LONGEST_CATCH_UP) return false;
    if (behind > 0 && !(await applyChanges(store, getRoom()))) return false;
    applyUpdates(store, [toUnreadUpdate(latest, latest.seq)]);
    return true;
};

const selectRevPastGap = (state) => {
    const { rev, heardRev } = selectRoom(state);
    return rev !== null && heardRev > rev ? heardRev : null;
};

export const keepRoomInStep = (store) => {
    const getRoom = () => selectRoom(store.getState());
    const saved = followSaves(store);
    // A catch-up does not count if the socket reconnected meanwhile: events may have been missed.
    let isOnSameConnection = false;
    const work = async () => {
        isOnSameConnection = selectIsConnected(store.getState());
        try {
            if (!(await catchUp(store))) {
                await startAfresh(store);
                saved.request();
            }
            if (isOnSameConnection) store.dispatch(caughtUp());
        } catch (failure) {
            if (failure.code !== 'cancelled') store.dispatch(syncFailed({ code: failure.code }));
            throw failure;
        }
    };
    const sync = startServerJob(store, { work, dueWhen: [selectRevPastGap] });
    const recountUnread = () => isUnreadBeyondTail(getRoom()) && sync.request();

    forgetCachedMedia(getRoom().trimmedUrls);
    return stopAll([
        sync.stop,
        saved.stop,
        followLiveEvents(store),
        watchForeground((isInFront) => isInFront && sync.request()),
        onServerEvent('disconnect', () => {
            isOnSameConnection = false;
            store.dispatch(fellBehind());
        }),
        onServerEvent(RECEIVED_EVENTS.readChanged, recountUnread),
        onServerEvent(RECEIVED_EVENTS.messageDeleted, recountUnread),
        onServerEvent(RECEIVED_EVENTS.blocksChanged, recountUnread),
        ignoreAwaitedAnswers,
    ]);
};
