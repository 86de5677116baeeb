import { SENT_EVENTS } from '../../../../../common/events';
import { uploadAttachment } from '../../../services/api/mediaService';
import { fetchMessages } from '../../../services/api/roomService';
import { destroyBlock, postReport, putBlock } from '../../../services/api/safetyService';
import { withTabLock } from '../../../services/device/storage/otherTabs';
import { sendToServer } from '../../../services/forumSocket';
import { Failure } from '../../../utils/failures';
import { blockDelivered } from '../../safety/safetySlice';
import { watchState } from '../../watching';
import { toAcknowledgedUpdate } from '../liveEvents';
import { askAndApply } from '../roomFeed';

import { getLane, SAFETY_EVENTS, WITHDRAWAL } from './outboxItems';
import { selectUploadProgress, uploadProgressed } from './outboxSlice';

const PROGRESS_STEPS = 50;

const emit = (store, { event, payload }) =>
    askAndApply(
        store,
        () => sendToServer(event, payload),
        (answer) => [toAcknowledgedUpdate({ event, payload }, answer)]
    );

const upload = async (store, queue, { id, attachment }) => {
    const report = (progress) => {
        if (progress !== selectUploadProgress(store.getState(), id)) {
            store.dispatch(uploadProgressed({ id, progress }));
        }
    };
    const cancellation = new AbortController();
    const isWanted = () => Boolean(queue.find(id));
    const stopWatching = watchState(store, isWanted, () => cancellation.abort());
    try {
        report(0);
        const { url } = await uploadAttachment(await queue.shelf.openFiles(attachment), {
            signal: cancellation.signal,
            onProgress: (share) => report(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS),
        });
        return url;
    } finally {
        stopWatching();
        report(null);
    }
};

const uploadAndEmit = async (store, queue, item) => {
    const payload = { ...item.payload, mediaUrl: await upload(store, queue, item) };
    await queue.amend(item.id, { payload });
    if (!queue.find(item.id)) return;
    await emit(store, { ...item, payload }).catch((failure) => {
        // Gone so soon means that the server is in trouble. The next try uploads again.
        throw failure.reason === 'media_gone' ? new Failure({ code: 'unavailable' }) : failure;
    });
};

const sendBlock = async (store, queue, { id, payload }) => {
    await (payload.blocked ? putBlock : destroyBlock)(payload.person.id);
    if (queue.find(id)) store.dispatch(blockDelivered(payload));
};

const withdraw = async (store, { payload }) => {
    const { items } = await fetchMessages({ mine: true });
    const message = items.find(({ clientId }) => clientId === payload.clientId);
    if (!message || message.deletedAt) return;
    await emit(store, { event: SENT_EVENTS.deleteMessage, payload: { messageId: message.id } });
};

const send = async (store, queue, item) => {
    if (item.event === WITHDRAWAL) return withdraw(store, item);
    if (item.event === SAFETY_EVENTS.block) return sendBlock(store, queue, item);
    if (item.event === SAFETY_EVENTS.report) return postReport(item.payload);
    if (item.attachment && !item.payload.mediaUrl) return uploadAndEmit(store, queue, item);
    return emit(store, item).catch((failure) => {
        if (failure.reason !== 'media_gone') throw failure;
        return uploadAndEmit(store, queue, item);
    });
};

const sendInTurn = (store, queue, item) =>
    withTabLock(`outbox:${getLane(item)}`, async () => {
        // Another tab may have dealt with it while this one waited for the lock.
        const stored = await queue.shelf.read(item.id);
        if (!queue.find(item.id)) return;
        if (stored && (stored.failure || stored.order !== item.order)) {
            return queue.amend(item.id, stored);
        }
        if (stored) await send(store, queue, queue.find(item.id));
        await queue.remove(item.id);
    });

/** One try at getting an item to the server and out of the queue. Throws a Failure. */
export const deliver = async (store, queue, item) => {
    // Waiting for the lock would put a new text behind its own render. If another tab sends it
    // too, the server keeps one copy.
    if (getLane(item) !== 'words' || !queue.isBrandNew(item.id)) {
        return sendInTurn(store, queue, item);
    }
    await emit(store, item);
    await queue.remove(item.id);
};
