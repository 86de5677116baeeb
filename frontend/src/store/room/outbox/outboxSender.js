import { getDeviceTime } from '../../../../../common/clock';
import { SENT_EVENTS } from '../../../../../common/events';
import i18n from '../../../locales/i18n';
import { watchForeground } from '../../../services/device/foreground';
import { reachServer } from '../../../services/forumSocket';
import { describeFailure, Failure, isTransient } from '../../../utils/failures';
import { selectConnectionStatus, selectHasNetwork } from '../../connectionSlice';
import { noticeShown } from '../../noticeSlice';
import { stopAll, watchState } from '../../watching';

import { deliver } from './outboxDelivery';
import { getLane, isMessageItem, listNextItems, SAFETY_EVENTS } from './outboxItems';
import { selectItems } from './outboxSlice';
import { createRetryClock } from './retryClock';

// These end the sign-in, and the item waits for the member's return.
const SIGN_IN_CODES = ['unauthenticated', 'suspended'];

const isPacing = ({ code, reason }) => code === 'rate_limited' && reason !== 'upload_allowance';

const mayPass = (failure) =>
    SIGN_IN_CODES.includes(failure.code) ||
    (isTransient(failure) && failure.reason !== 'upload_allowance');

// Room will not come within the retries, and each would send the file again.
const lacksRoom = (item, { reason }) => reason === 'disk_full' && isMessageItem(item);

const toStoredFailure = ({ code, reason, kind, maxMb, maxSeconds }) => ({
    code,
    reason,
    kind,
    maxMb,
    maxSeconds,
});

// The message to remove, or the member to block, is gone already.
const isAsWished = ({ event }, { code }) =>
    code === 'not_found' && [SENT_EVENTS.deleteMessage, SAFETY_EVENTS.block].includes(event);

// A report has no mark on the screen, so its notice must say what it is about.
const describeRefusal = ({ event }, failure) => {
    const why = describeFailure(i18n.t, failure);
    return event === SAFETY_EVENTS.report ? i18n.t('safety.reportRefused', { why }) : why;
};

/** Sends the queue's items as the connection allows. Gives a function that stops. */
export const startSender = (store, queue) => {
    const clock = createRetryClock();
    const busyLanes = new Set();
    let isKnocking = false;
    let isStopped = false;
    let timer = null;

    const listWaiting = () => selectItems(store.getState()).filter(({ failure }) => !failure);

    const refuse = async (item, failure) => {
        if (isMessageItem(item)) return queue.amend(item.id, { failure: toStoredFailure(failure) });
        await queue.remove(item.id);
        if (!isAsWished(item, failure)) store.dispatch(noticeShown(describeRefusal(item, failure)));
    };

    // Only a message has a Retry button, so nothing else runs out of retries.
    const spendRetry = async (item, failure) => {
        if (!selectHasNetwork(store.getState())) return;
        if (!clock.spendRetry(item) && isMessageItem(item)) await refuse(item, failure);
    };

    const tryItem = async (item) => {
        const wasDue = clock.isDue(item);
        clock.noteTry(item);
        try {
            await deliver(store, queue, item);
        } catch (error) {
            const failure = error instanceof Failure ? error : new Failure({ code: 'internal' });
            if (!queue.find(item.id)) return;
            if (isPacing(failure)) clock.pace(item, failure.retryAfterMs ?? 1000);
            else if (!mayPass(failure) || lacksRoom(item, failure)) await refuse(item, failure);
            else if (wasDue) await spendRetry(item, failure);
        }
    };

    const sendNext = () => {
        for (const item of listNextItems(selectItems(store.getState()))) {
            const lane = getLane(item);
            if (busyLanes.has(lane) || !(clock.isDue(item) || clock.mayGoEarly(item))) continue;
            busyLanes.add(lane);
            tryItem(item).finally(() => {
                busyLanes.delete(lane);
                proceed();
            });
        }
    };

    // With no connection, one try at making it counts for every item whose time has come.
    const knock = async () => {
        const due = listWaiting().filter(
            (item) => clock.isDue(item) && !busyLanes.has(getLane(item))
        );
        if (isKnocking || due.length === 0) return;
        isKnocking = true;
        if (!(await reachServer()) && !isStopped) {
            const failure = new Failure({ code: 'unreachable' });
            await Promise.all(due.map((item) => spendRetry(item, failure)));
        }
        isKnocking = false;
        proceed();
    };

    const proceed = () => {
        clearTimeout(timer);
        if (isStopped) return;
        const now = getDeviceTime();
        const status = selectConnectionStatus(store.getState());
        if (status === 'connected') sendNext();
        else if (status === 'unreachable') knock();
        else return;

        const later = listWaiting()
            .map(clock.getDueAt)
            .filter((dueAt) => dueAt > now);
        if (later.length > 0) timer = setTimeout(proceed, Math.min(...later) - now);
    };

    // Time spent with no network, or frozen in the background, is not held against the server.
    const startOver = () => {
        clock.startOver();
        proceed();
    };

    return stopAll([
        watchState(store, selectItems, proceed),
        watchState(store, selectHasNetwork, startOver),
        watchState(store, selectConnectionStatus, (status) => {
            if (status === 'connected') clock.allowEarlyTries();
            proceed();
        }),
        watchForeground((isInFront) => isInFront && startOver()),
        () => {
            isStopped = true;
            clearTimeout(timer);
        },
    ]);
};
