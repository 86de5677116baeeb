import { SENT_EVENTS } from '../../../../../common/events';
import { postCoveragePhoto } from '../../../services/api/gatheringService';
import { putNewsMark, putNewsReaction, putNewsRead } from '../../../services/api/newsService';
import { fetchMessages } from '../../../services/api/roomService';
import { destroyBlock, postReport, putBlock } from '../../../services/api/safetyService';
import { sendToServer } from '../../../services/forumSocket';
import { Failure } from '../../../utils/failures';
import { replaceAvatar } from '../../account/accountThunks';
import { pictureChanged } from '../../news/newsDraftsSlice';
import { reactionsReceived } from '../../news/newsReactions';
import { readingDelivered } from '../../news/unreadNews';
import { flushStoredState } from '../../persistence';
import { blockDelivered } from '../../safety/safetySlice';
import { toAcknowledgedUpdate } from '../liveEvents';
import { askAndApply } from '../roomFeed';

import {
    CORRECTION,
    NEWS_EVENTS,
    PICTURE_EVENTS,
    SAFETY_EVENTS,
    WITHDRAWAL,
    withoutUpload,
} from './outboxItems';
import { amendItem, findItem, removeItem } from './outboxRecords';
import { uploadItem } from './outboxUploads';

const emit = (store, item) =>
    askAndApply(
        store,
        () => sendToServer(item.event, item.payload),
        (answer) => [toAcknowledgedUpdate(item, answer)]
    );

const fetchOwnMessage = async (clientId) => {
    const { items } = await fetchMessages({ mine: true });
    return items.find((message) => message.clientId === clientId && !message.deletedAt);
};

const withdraw = async (store, { payload }) => {
    const message = await fetchOwnMessage(payload.clientId);
    if (!message) return;
    await emit(store, { event: SENT_EVENTS.deleteMessage, payload: { messageId: message.id } });
};

const correct = async (store, { payload: { clientId, text, mentionIds } }) => {
    const message = await fetchOwnMessage(clientId);
    if (!message || message.text === text) return;
    const payload = { messageId: message.id, text, mentionIds };
    await emit(store, { event: SENT_EVENTS.editMessage, payload });
};

// The store is written before the item leaves the outbox, so that a restart loses neither.
const deliverReading = async ({ dispatch }, { payload }) => {
    await (payload.id ? putNewsRead(payload.id) : putNewsMark(payload.upTo));
    dispatch(readingDelivered(payload));
    await flushStoredState();
};

const deliverNewsReaction = async ({ dispatch }, { payload }) => {
    dispatch(reactionsReceived([await putNewsReaction(payload.id, payload.emoji)]));
    await flushStoredState();
};

// How each kind of item is delivered. An event that is not listed goes over the socket as it is.
const DELIVERIES = {
    [WITHDRAWAL]: withdraw,
    [CORRECTION]: correct,
    [SAFETY_EVENTS.report]: (_, { payload }) => postReport(payload),
    [SAFETY_EVENTS.block]: async ({ dispatch }, { payload }) => {
        await (payload.blocked ? putBlock : destroyBlock)(payload.person.id);
        dispatch(blockDelivered(payload));
    },
    [NEWS_EVENTS.read]: deliverReading,
    [NEWS_EVENTS.react]: deliverNewsReaction,
    [PICTURE_EVENTS.coverage]: (_, { payload }) =>
        postCoveragePhoto(payload.gatheringId, payload.mediaUrl),
    [PICTURE_EVENTS.avatar]: ({ dispatch }, { payload }) =>
        dispatch(replaceAvatar(payload.mediaUrl)),
    // The draft keeps the compressed file, in case the server drops the upload before it is published.
    [PICTURE_EVENTS.news]: ({ dispatch }, { id, attachment, media }) => {
        dispatch(pictureChanged({ key: id, kept: attachment.file, media, needsPreparing: false }));
        return flushStoredState();
    },
};

/** One try at getting an item to the server and out of the outbox. Throws a Failure. */
export const deliverItem = async (outbox, { id }, signal) => {
    const queued = findItem(outbox, id);
    const needsUpload = queued?.attachment && !queued.payload.mediaUrl;
    if (needsUpload) await uploadItem(outbox, queued, signal);

    const item = findItem(outbox, id);
    if (!item || signal.aborted) return;
    try {
        await (DELIVERIES[item.event] ?? emit)(outbox.store, item);
    } catch (failure) {
        if (failure.reason !== 'media_gone' || signal.aborted) throw failure;
        await amendItem(outbox, id, withoutUpload(item));
        // Uploading again at once would never end if the server loses every upload.
        if (needsUpload) throw new Failure({ code: 'internal' });
        return deliverItem(outbox, item, signal);
    }
    // If it was discarded meanwhile, Undo needs its files.
    if (!signal.aborted) await removeItem(outbox, item);
};
