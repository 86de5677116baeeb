// An item is one thing that the server has yet to acknowledge. It is stored as it is:
//   id          for a message its clientId, and for a news picture its key in the draft
//   event       what to do with its `payload`: see outboxDelivery.js
//   queuedAt    by the device's clock
//   order       its place in the queue
//   isBacklog   whether it was written with no connection
//   version     counts its changes, so that a tab can tell that another has made one
//   failure     null, or why it shows as failed
//   attachment  null, or `{ kind, file, poster, waveform, needsPreparing }` with kept files
//   uploadId    of the attachment's resumable upload, once that has begun
//   media       the finished upload, whose URL is also the payload's `mediaUrl`
// Items stored by 0.2.0 lack `isBacklog`, `version`, `needsPreparing`, `uploadId` and `media`.
import { SENT_EVENTS } from '../../../../../common/events';
import { findBrokenMediaLimit } from '../../../../../common/limits';

export const SAFETY_EVENTS = { block: 'member.block', report: 'message.report' };

export const NEWS_EVENTS = { read: 'news.read', react: 'news.react' };

/** The uploads that are not for the chat. */
export const PICTURE_EVENTS = {
    news: 'picture.news',
    coverage: 'picture.coverage',
    avatar: 'picture.avatar',
};

/** Removes the message with its payload's `clientId`, if that reached the server as it was discarded. */
export const WITHDRAWAL = 'message.withdraw';

/** Edits the message with its payload's `clientId`, if that reached the server before it was amended. */
export const CORRECTION = 'message.correct';

export const isSafetyItem = ({ event }) => Object.values(SAFETY_EVENTS).includes(event);

/** What a member does as a reader of the news. */
export const isReaderItem = ({ event }) => Object.values(NEWS_EVENTS).includes(event);

export const isPictureItem = ({ event }) => Object.values(PICTURE_EVENTS).includes(event);

export const isMessageItem = ({ event }) => event === SENT_EVENTS.sendMessage;

/** Whether a screen shows this item's failure, with Retry. Any other is dropped if it is refused. */
export const hasRetryButton = ({ event }) =>
    [SENT_EVENTS.sendMessage, PICTURE_EVENTS.news, PICTURE_EVENTS.coverage].includes(event);

/** An item that failed this way keeps its place, and goes when the server answers again. */
export const isOutage = (failure) =>
    ['unreachable', 'unavailable'].includes(failure?.code) && !failure.reason;

/** It is not tried again until the member asks. */
export const isRefused = ({ failure }) => Boolean(failure) && !isOutage(failure);

export const canGoAsFile = ({ attachment, failure }) =>
    (attachment?.kind === 'video' || Boolean(attachment?.isNamed)) &&
    ['too_long', 'too_large', 'unsupported'].includes(failure?.code) &&
    attachment.file.size > 0 &&
    !findBrokenMediaLimit('file', { bytes: attachment.file.size });

/** The changes that make an item upload its attachment afresh. */
export const withoutUpload = ({ payload: { mediaUrl: _, ...payload } }) => ({
    payload,
    uploadId: null,
    media: null,
});

/** Each lane sends one item at a time, in order. */
export const getLane = (item) => {
    if (isPictureItem(item)) return item.event;
    if (isReaderItem(item)) return 'news';
    // These must wait for the answer to the message that they are about.
    if (item.event === CORRECTION) return item.payload.lane;
    if (item.event === WITHDRAWAL) return 'attachments';
    if (!isMessageItem(item)) return 'changes';
    return item.attachment ? 'attachments' : 'texts';
};

export const byOrder = (one, other) => one.order - other.order || one.id.localeCompare(other.id);

/** Texts keep their order, so one that was written while connected ends the wait of those before it. */
export const hasOnlyBacklogTexts = (items) => {
    const texts = items.filter((item) => getLane(item) === 'texts');
    return texts.length > 0 && texts.every(({ isBacklog }) => isBacklog);
};

/**
 * The first item of each lane. An attachment waits for the texts written before it, and with
 * `textsWait` a text also waits for the attachments written before it.
 */
export const listNextItems = (items, textsWait) => {
    const waitsFor = { attachments: 'texts', texts: textsWait && 'attachments' };
    const passedLanes = new Set();
    return items.filter((item) => {
        const lane = getLane(item);
        const isNext = !passedLanes.has(lane) && !passedLanes.has(waitsFor[lane]);
        passedLanes.add(lane);
        return isNext;
    });
};
