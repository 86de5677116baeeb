// Runs the open account's outbox, and holds the thunks by which the rest of the app uses it.
import pLimit from 'p-limit';

import { SENT_EVENTS } from '../../../../../common/events';
import { EDIT_FIELDS, getMessageFields } from '../../../../../common/fields';
import { checkFields } from '../../../../../common/rules';
import { watchForeground } from '../../../services/device/foreground';
import { createRandomId } from '../../../services/device/randomId';
import { Failure } from '../../../utils/failures';
import { selectAccountId } from '../../account/accountSlice';
import { selectConnectionStatus, selectHasNetwork } from '../../connectionSlice';
import { dropFileDrafts } from '../../fileDrafts';
import { stopAll, waitForState, watchState } from '../../watching';

import {
    canGoAsFile,
    CORRECTION,
    getLane,
    isMessageItem,
    isRefused,
    NEWS_EVENTS,
    PICTURE_EVENTS,
    SAFETY_EVENTS,
    withoutUpload,
} from './outboxItems';
import {
    addItem,
    adoptItems,
    discardItem,
    listArrivedIds,
    restoreItem,
    retryItem,
} from './outboxQueue';
import { amendItem, findItem, hideItem, listItems, openRowFiles } from './outboxRecords';
import { sendDueItems } from './outboxSender';
import {
    keepAttachment,
    openAttachment,
    readItems,
    releaseAttachment,
    watchItemsOfOtherTabs,
} from './outboxStorage';
import { createRetrySchedule } from './retrySchedule';

// Thunks find the open outbox by their store's `getState`.
const outboxes = new WeakMap();

const loadItems = async (outbox) => {
    const items = await readItems(outbox.accountId);
    if (!outbox.isOpen) return;
    // The app may have been ended between storing an item and dropping its draft.
    dropFileDrafts(outbox.store, [...items.map(({ id }) => id), ...listArrivedIds(outbox)]);
    await adoptItems(outbox, items);
};

const followOtherTab = async (outbox, id, item) => {
    if (item) return adoptItems(outbox, [item]);
    hideItem(outbox, id);
    sendDueItems(outbox);
};

export const runOutbox = (store) => {
    const outbox = {
        store,
        accountId: selectAccountId(store.getState()),
        isOpen: true,
        schedule: createRetrySchedule(),
        // By lane: the `{ id, cancellation }` that is being worked on, and the limiter of additions.
        jobs: new Map(),
        additions: {},
        lastOrder: 0,
        isConnecting: false,
        timer: null,
    };
    const readInTurn = pLimit(1);
    outbox.loaded = readInTurn(loadItems, outbox);
    outboxes.set(store.getState, outbox);

    // Time spent with no network, or frozen in the background, does not count against the retries.
    const startOver = () => {
        outbox.schedule.resetAll();
        sendDueItems(outbox);
    };

    return stopAll([
        watchState(store, selectHasNetwork, startOver),
        watchForeground((isInFront) => isInFront && startOver()),
        watchState(store, selectConnectionStatus, (status) => {
            if (status === 'connected') outbox.schedule.grantEarlyTries();
            sendDueItems(outbox);
        }),
        watchItemsOfOtherTabs(outbox.accountId, (id, item) =>
            readInTurn(followOtherTab, outbox, id, item)
        ),
        () => {
            outbox.isOpen = false;
            outboxes.delete(store.getState);
            clearTimeout(outbox.timer);
            outbox.jobs.forEach(({ cancellation }) => cancellation.abort());
        },
    ]);
};

const withOutbox = (work) => async (_, getState) => {
    const outbox = outboxes.get(getState);
    if (!outbox) throw new Failure({ code: 'cancelled' });
    return work(outbox);
};

/** Resolves once nothing is left that could be sent. */
export const waitForOutbox = () =>
    withOutbox(async (outbox) => {
        await outbox.loaded;
        await outbox.store.dispatch(waitForState(() => listItems(outbox).every(isRefused)));
    });

const toValues = (fields, input) => {
    const { values, problems } = checkFields(fields, input);
    if (problems) throw new Failure({ code: 'invalid', fields: problems });
    return values;
};

/** Keeps each field that common/fields.js lists for the message's type. Throws a Failure. */
const toMessagePayload = (input) => {
    // The URL comes later, from the upload.
    const { mediaUrl: _, ...fields } = getMessageFields(input.type);
    return toValues(fields, input);
};

const queueMessage = ({ clientId = createRandomId(), ...input }, attachment) =>
    withOutbox((outbox) => {
        const payload = toMessagePayload({ ...input, clientId });
        const event = SENT_EVENTS.sendMessage;
        return addItem(outbox, { id: payload.clientId, event, payload, attachment });
    });

const queueChange = (event, payload) => withOutbox((outbox) => addItem(outbox, { event, payload }));

export const queueText = (content) => queueMessage({ ...content, type: 'text' });

export const queuePoll = (content) => queueMessage({ ...content, type: 'poll' });

/** A stored draft gives its own id as `clientId`, so that it can never become two messages. */
export const queueAttachment = ({ attachment, caption, ...content }) =>
    queueMessage({ ...content, type: attachment.kind, text: caption }, attachment);

export const queueVote = (messageId, optionIds) =>
    queueChange(SENT_EVENTS.votePoll, { messageId, optionIds });

export const queueReaction = (messageId, emoji) =>
    queueChange(SENT_EVENTS.reactToMessage, { messageId, emoji });

export const queueSaving = (messageId, saved) =>
    queueChange(SENT_EVENTS.saveMessage, { messageId, saved });

export const queueRemoval = (messageId) => queueChange(SENT_EVENTS.deleteMessage, { messageId });

export const queuePin = (messageId, pinned) =>
    queueChange(SENT_EVENTS.pinMessage, { messageId, pinned });

export const queuePollClosing = (messageId) => queueChange(SENT_EVENTS.closePoll, { messageId });

export const queueBlock = (person, blocked) =>
    queueChange(SAFETY_EVENTS.block, { person, blocked });

export const queueReport = (report) => queueChange(SAFETY_EVENTS.report, report);

/** `reading` is an item's `{ id }`, or `{ upTo }` for all that was published by that time. */
export const queueNewsReading = (reading) => queueChange(NEWS_EVENTS.read, reading);

export const queueNewsReaction = (id, emoji) => queueChange(NEWS_EVENTS.react, { id, emoji });

/** `event` is one of PICTURE_EVENTS, and `file` is a picked file or a kept one. */
export const queuePicture = ({ file, needsPreparing = true, payload = {}, ...item }) =>
    withOutbox((outbox) =>
        addItem(outbox, { ...item, payload, attachment: { kind: 'image', file, needsPreparing } })
    );

export const retryMessage = (id) => withOutbox((outbox) => retryItem(outbox, id));

export const retryAllMessages = () =>
    withOutbox(async (outbox) => {
        for (const { id } of listItems(outbox).filter(isMessageItem)) await retryItem(outbox, id);
    });

/** Changes an unsent message's `text` and `mentionIds`. Tells whether it was still unsent. */
export const amendMessage = (clientId, changes) =>
    withOutbox(async (outbox) => {
        const item = findItem(outbox, clientId);
        if (!item) return false;
        const payload = { ...item.payload, ...toMessagePayload({ ...item.payload, ...changes }) };
        await amendItem(outbox, clientId, { payload });
        // The server may have the earlier text already, with its answer lost or on its way.
        if (!item.attachment || payload.mediaUrl) {
            const { text, mentionIds } = payload;
            const correction = { clientId, text, mentionIds, lane: getLane(item) };
            await addItem(outbox, { event: CORRECTION, payload: correction });
        }
        return true;
    });

/** Changes a message's `text` and `mentionIds`. It has no `id` if it was unsent when editing began. */
export const queueEdit =
    ({ id, clientId }, changes) =>
    async (dispatch) => {
        if (await dispatch(amendMessage(clientId, changes))) return;
        const { messageId: _, ...fields } = EDIT_FIELDS;
        const values = toValues(fields, changes);
        // A correction that still waits would undo this edit, so the edit queues behind it.
        const earlier = (await dispatch(withOutbox(listItems))).find(
            ({ event, payload }) => event === CORRECTION && payload.clientId === clientId
        );
        return dispatch(
            id && !earlier
                ? queueChange(SENT_EVENTS.editMessage, { ...values, messageId: id })
                : queueChange(CORRECTION, {
                      ...values,
                      clientId,
                      lane: earlier?.payload.lane ?? 'changes',
                  })
        );
    };

/** Bytes that the server has already are not sent again. */
export const sendAsFile = (clientId) =>
    withOutbox(async (outbox) => {
        const item = findItem(outbox, clientId);
        if (!item || !canGoAsFile(item)) return;
        await retryItem(outbox, clientId, {
            payload: toMessagePayload({ ...item.payload, type: 'file' }),
            attachment: { kind: 'file', file: item.attachment.file, poster: null },
        });
        await releaseAttachment(outbox.accountId, item.attachment);
    });

export const openUnsentFile = (clientId) =>
    withOutbox(async (outbox) => {
        const item = findItem(outbox, clientId);
        if (!item) throw new Failure({ code: 'cancelled' });
        return (await openAttachment(outbox.accountId, item.attachment)).file;
    });

/** Sends a refused video's message with `file` in its place. */
export const replaceVideo = (clientId, file) =>
    withOutbox(async (outbox) => {
        const item = findItem(outbox, clientId);
        if (!item) return;
        const picked = { kind: 'video', file, needsPreparing: true };
        const attachment = await keepAttachment(outbox.accountId, picked);
        const rowFiles = await openRowFiles(outbox, [{ ...item, attachment }]);
        await retryItem(outbox, clientId, { ...withoutUpload(item), attachment }, rowFiles);
        await releaseAttachment(outbox.accountId, item.attachment);
    });

/** Gives the item, or null if it had gone. Pass that on to one of the next two. */
export const discardMessage = (id) => withOutbox((outbox) => discardItem(outbox, id));

export const restoreMessage = (item) => withOutbox((outbox) => restoreItem(outbox, item));

export const forgetDiscarded = (item) =>
    withOutbox(({ accountId }) => releaseAttachment(accountId, item.attachment));

/** Discards an item for good, with no Undo. */
export const cancelItem = (id) =>
    withOutbox(async (outbox) => {
        const item = await discardItem(outbox, id);
        await releaseAttachment(outbox.accountId, item?.attachment);
    });

/** Replaces a photo that is still waiting. With no `file` it only cancels that. */
export const queueAvatar = (file) => async (dispatch) => {
    const event = PICTURE_EVENTS.avatar;
    const waiting = (await dispatch(withOutbox(listItems))).filter((item) => item.event === event);
    await Promise.all(waiting.map(({ id }) => dispatch(cancelItem(id))));
    if (file) await dispatch(queuePicture({ event, file }));
};
