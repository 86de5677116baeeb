// Decides which items are prepared or sent now, and what a failure means for an item.
import { getDeviceTime } from '../../../../../common/clock';
import { SENT_EVENTS } from '../../../../../common/events';
import i18n from '../../../locales/i18n';
import { reachServer } from '../../../services/forumSocket';
import { describeFailure, Failure, isTransient } from '../../../utils/failures';
import { selectConnectionStatus, selectHasNetwork } from '../../connectionSlice';
import { noticeShown } from '../../noticeSlice';
import { flushStoredState } from '../../persistence';
import { returnText } from '../roomDraft';

import { deliverItem } from './outboxDelivery';
import {
    CORRECTION,
    getLane,
    hasOnlyBacklogTexts,
    hasRetryButton,
    isOutage,
    isRefused,
    listNextItems,
    NEWS_EVENTS,
    PICTURE_EVENTS,
    SAFETY_EVENTS,
} from './outboxItems';
import { amendItem, findItem, listItems, removeItem, withItemLock } from './outboxRecords';
import { clearOutageFailures, prepareItem } from './outboxUploads';

// These end the sign-in, and the item waits for the member's return.
const SIGN_IN_CODES = ['unauthenticated', 'suspended'];

// For these, `not_found` leaves nothing to do: the message, member, gathering or news item is gone.
const DONE_IF_NOT_FOUND = [
    SENT_EVENTS.deleteMessage,
    SAFETY_EVENTS.block,
    PICTURE_EVENTS.coverage,
    ...Object.values(NEWS_EVENTS),
];

const toFailure = (error) => (error instanceof Failure ? error : new Failure({ code: 'internal' }));

const isWorthRetrying = (item, failure) => {
    if (failure.reason === 'upload_allowance') return false;
    // The server's disk will not have room within the retries.
    if (failure.reason === 'disk_full') return !hasRetryButton(item) && !item.attachment;
    return SIGN_IN_CODES.includes(failure.code) || isTransient(failure);
};

const needsPreparing = ({ attachment }) => Boolean(attachment?.needsPreparing);

// The member may be on any screen by then, so these notices say what they are about.
const REFUSAL_NOTICES = {
    [SAFETY_EVENTS.report]: 'safety.reportRefused',
    [PICTURE_EVENTS.coverage]: 'gatherings.photoRefused',
};

const announceRefusal = ({ store }, phrase, failure) => {
    const why = describeFailure(i18n.t, failure);
    store.dispatch(noticeShown(phrase ? i18n.t(phrase, { why }) : why));
};

const getEditedText = ({ event, payload }) =>
    [SENT_EVENTS.editMessage, CORRECTION].includes(event) && payload.text;

const failItem = async (outbox, item, failure) => {
    const { code, reason, kind, maxMb, maxSeconds } = failure;
    if (code === 'not_found' && DONE_IF_NOT_FOUND.includes(item.event)) {
        return removeItem(outbox, item);
    }
    const phrase = REFUSAL_NOTICES[item.event];
    if (hasRetryButton(item)) {
        if (phrase && !isOutage(failure)) announceRefusal(outbox, phrase, failure);
        return amendItem(outbox, item.id, { failure: { code, reason, kind, maxMb, maxSeconds } });
    }
    const text = getEditedText(item);
    if (text) {
        outbox.store.dispatch(returnText(text));
        await flushStoredState();
    }
    await removeItem(outbox, item);
    announceRefusal(outbox, text ? 'chat.edit.refused' : phrase, failure);
};

const spendRetry = async (outbox, id, failure) => {
    const item = findItem(outbox, id);
    if (!item || !selectHasNetwork(outbox.store.getState())) return;
    if (outbox.schedule.spendRetry(id) || !hasRetryButton(item)) return;
    if (!item.failure || !isOutage(failure)) await failItem(outbox, item, failure);
};

const trySending = async (outbox, item, signal) => {
    const { schedule } = outbox;
    const isEarly = !schedule.isDue(item.id);
    try {
        await deliverItem(outbox, item, signal);
        clearOutageFailures(outbox);
    } catch (error) {
        if (signal.aborted || !findItem(outbox, item.id)) return;
        const failure = toFailure(error);
        if (!isWorthRetrying(item, failure)) await failItem(outbox, item, failure);
        else if (failure.code === 'rate_limited') {
            schedule.postpone(item.id, failure.retryAfterMs ?? 1000);
        } else if (!isEarly) await spendRetry(outbox, item.id, failure);
    }
};

const tryPreparing = (outbox, item, signal) =>
    prepareItem(outbox, item, signal).catch(
        (error) => signal.aborted || failItem(outbox, item, toFailure(error))
    );

const startJob = (outbox, { lane, item, work, skipsLock }) => {
    const cancellation = new AbortController();
    const run = (current) => isRefused(current) || work(outbox, current, cancellation.signal);
    outbox.jobs.set(lane, { id: item.id, cancellation });
    (skipsLock ? run(item) : withItemLock(outbox, lane, item.id, run))
        // The device's storage could not be read.
        .catch((error) =>
            needsPreparing(item)
                ? failItem(outbox, item, toFailure(error))
                : spendRetry(outbox, item.id, toFailure(error))
        )
        .finally(() => {
            outbox.jobs.delete(lane);
            sendDueItems(outbox);
        });
};

// One of each kind at a time, so that no picture waits for a video.
const startPreparing = (outbox, items) => {
    for (const item of items.filter(needsPreparing)) {
        const lane = `preparing:${item.attachment.kind}`;
        if (!outbox.jobs.has(lane)) startJob(outbox, { lane, item, work: tryPreparing });
    }
};

const startSending = (outbox, nextItems, newId) => {
    const { jobs, schedule } = outbox;
    for (const item of nextItems) {
        const lane = getLane(item);
        if (jobs.has(lane) || needsPreparing(item)) continue;
        if (!schedule.takeEarlyTry(item.id) && !schedule.isDue(item.id)) continue;
        // Waiting for the lock would put a new text behind its own render. If another tab sends it
        // too, the server keeps one copy.
        const skipsLock = lane === 'texts' && item.id === newId;
        startJob(outbox, { lane, item, work: trySending, skipsLock });
    }
};

// With no connection, one try at making it counts as a try for every item that is due.
const tryConnecting = async (outbox, items) => {
    const isDue = (item) =>
        outbox.schedule.isDue(item.id) && !needsPreparing(item) && !outbox.jobs.has(getLane(item));
    const due = items.filter(isDue);
    if (outbox.isConnecting || due.length === 0) return;
    outbox.isConnecting = true;
    if (!(await reachServer())) {
        const failure = new Failure({ code: 'unreachable' });
        await Promise.all(due.map(({ id }) => spendRetry(outbox, id, failure)));
    }
    outbox.isConnecting = false;
    sendDueItems(outbox);
};

/** Starts all that can start now, and runs again when a wait ends. `newId` was queued this instant. */
export const sendDueItems = (outbox, newId) => {
    clearTimeout(outbox.timer);
    const { store, schedule } = outbox;
    const now = getDeviceTime();
    const items = listItems(outbox).filter((item) => !isRefused(item));
    const times = items.map(({ id }) => schedule.getDueAt(id));
    const status = selectConnectionStatus(store.getState());

    startPreparing(outbox, items);
    if (status === 'connected') {
        const textsWaitUntil = hasOnlyBacklogTexts(items) ? schedule.startBacklogWait() : 0;
        times.push(textsWaitUntil);
        startSending(outbox, listNextItems(items, textsWaitUntil > now), newId);
    } else if (status === 'unreachable') tryConnecting(outbox, items);
    else return;

    const later = times.filter((time) => time > now);
    if (later.length > 0) outbox.timer = setTimeout(sendDueItems, Math.min(...later) - now, outbox);
};
