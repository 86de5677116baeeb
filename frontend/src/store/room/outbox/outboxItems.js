// An item is one event that the server has yet to acknowledge. It is stored as it is:
//   id          for a message, its clientId
//   event       one of SENT_EVENTS or SAFETY_EVENTS, or WITHDRAWAL, with its `payload`
//   queuedAt    by the device's clock
//   order       its place in the queue
//   attachment  null, or `{ kind, file, poster, waveform }` with kept files
//   failure     null, or why it waits for the member to retry or discard it
import { SENT_EVENTS } from '../../../../../common/events';

/** These are delivered over HTTP. */
export const SAFETY_EVENTS = { block: 'member.block', report: 'message.report' };

/** Removes the message with its payload's `clientId`, if that reached the server as it was discarded. */
export const WITHDRAWAL = 'message.withdraw';

export const isSafetyItem = ({ event }) => Object.values(SAFETY_EVENTS).includes(event);

export const isMessageItem = ({ event }) => event === SENT_EVENTS.sendMessage;

/** Each lane sends one item at a time, in order. */
export const getLane = (item) => {
    // It must wait for the answer to the attachment that it takes back.
    if (item.event === WITHDRAWAL) return 'attachments';
    if (!isMessageItem(item)) return 'changes';
    return item.attachment ? 'attachments' : 'words';
};

export const byOrder = (one, other) => one.order - other.order || one.id.localeCompare(other.id);

/** The first of each lane. An attachment also lets the words that were written before it go first. */
export const listNextItems = (items) => {
    const next = new Map();
    for (const item of items) {
        const lane = getLane(item);
        const mustWait = next.has(lane) || (lane === 'attachments' && next.has('words'));
        if (!item.failure && !mustWait) next.set(lane, item);
    }
    return [...next.values()];
};
