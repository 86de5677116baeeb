import { SENT_EVENTS } from '../../../../../common/events';
import { getMessageFields } from '../../../../../common/fields';
import { checkFields } from '../../../../../common/rules';
import { createRandomId } from '../../../services/device/randomId';
import { Failure } from '../../../utils/failures';
import { stopAll } from '../../watching';

import { SAFETY_EVENTS } from './outboxItems';
import { openQueue } from './outboxQueue';
import { startSender } from './outboxSender';

// Thunks find the open account's queue by their store's `getState`.
const queues = new WeakMap();

export const runOutbox = (store) => {
    const queue = openQueue(store);
    queues.set(store.getState, queue);
    return stopAll([startSender(store, queue), queue.close, () => queues.delete(store.getState)]);
};

const withQueue = (work) => async (_, getState) => {
    const queue = queues.get(getState);
    if (!queue) throw new Failure({ code: 'cancelled' });
    return work(queue);
};

const queueMessage = ({ clientId = createRandomId(), ...input }, attachment = null) =>
    withQueue((queue) => {
        // The URL comes later, from the upload.
        const { mediaUrl: _, ...fields } = getMessageFields(input.type);
        const { values, problems } = checkFields(fields, { ...input, clientId });
        if (problems) throw new Failure({ code: 'invalid', fields: problems });
        const event = SENT_EVENTS.sendMessage;
        return queue.add({ id: values.clientId, event, payload: values, attachment });
    });

const queueChange = (event, payload) =>
    withQueue((queue) => queue.add({ id: createRandomId(), event, payload, attachment: null }));

export const queueText = ({ text, replyToId }) => queueMessage({ type: 'text', text, replyToId });

export const queuePoll = ({ poll, replyToId }) => queueMessage({ type: 'poll', poll, replyToId });

/** A stored draft gives its own id as `clientId`, so that it can never become two messages. */
export const queueAttachment = ({ clientId, attachment, caption, replyToId }) =>
    queueMessage({ clientId, type: attachment.kind, text: caption, replyToId }, attachment);

export const queueVote = (messageId, optionIds) =>
    queueChange(SENT_EVENTS.votePoll, { messageId, optionIds });

export const queueReaction = (messageId, emoji) =>
    queueChange(SENT_EVENTS.reactToMessage, { messageId, emoji });

export const queueSaving = (messageId, saved) =>
    queueChange(SENT_EVENTS.saveMessage, { messageId, saved });

export const queueRemoval = (messageId) => queueChange(SENT_EVENTS.deleteMessage, { messageId });

export const queueBlock = (person, blocked) =>
    queueChange(SAFETY_EVENTS.block, { person, blocked });

export const queueReport = (report) => queueChange(SAFETY_EVENTS.report, report);

export const retryMessage = (clientId) => withQueue((queue) => queue.retry(clientId));

export const retryAllMessages = () => withQueue((queue) => queue.retryAll());

/** Gives the item, or null if it had gone. Pass that on to one of the next two. */
export const discardMessage = (clientId) => withQueue((queue) => queue.discard(clientId));

export const restoreMessage = (item) => withQueue((queue) => queue.restore(item));

export const forgetDiscarded = (item) =>
    withQueue((queue) => queue.shelf.discardFiles(item.attachment));
