// The store's form of a message. Its sender, quote and saving are kept elsewhere, by id.
// Each part that can change has its own rev, since pages, acknowledgements and events each bring
// some of the parts, in any order.
import { getMediaUrls } from '../../utils/media/mediaUrls';

// These change when the server replaces a video with a copy.
const MEDIA_PARTS = ['media', 'mediaUrl', 'mediaDurationSec', 'fileSize'];
const PARTS = ['poll', 'reactions', 'myOptionIds', 'myReaction', ...MEDIA_PARTS];

const ERASED = {
    text: null,
    mediaUrl: null,
    mediaDurationSec: null,
    fileName: null,
    fileSize: null,
    media: null,
    poll: null,
    replyToId: null,
    reactions: [],
    myOptionIds: [],
    myReaction: null,
};

/** The changeable parts of a message, event or acknowledgement; those it lacks are undefined. */
export const pickParts = (source) => {
    const { poll, reactions, myReaction, myOptionIds = poll?.myOptionIds } = source;
    const { myOptionIds: _, ...totals } = poll ?? {};
    const media = Object.fromEntries(MEDIA_PARTS.map((part) => [part, source[part]]));
    return { ...media, poll: poll ? totals : undefined, reactions, myOptionIds, myReaction };
};

export const toMessageRecord = (message) => {
    const { rev, sender: _sender, replyTo: _quote, saved: _is, savedAt: _at, ...content } = message;
    const { poll = null, myOptionIds = [], myReaction = null } = pickParts(message);
    const revs = Object.fromEntries(PARTS.map((part) => [part, rev]));
    return { ...content, poll, myOptionIds, myReaction, revs };
};

/** Changes a draft. What is not newer is left alone, so the message keeps its identity. */
export const reviseParts = (message, parts, rev) => {
    if (message.deletedAt) return;
    for (const part of PARTS) {
        if (parts[part] === undefined || rev <= message.revs[part]) continue;
        message[part] = parts[part];
        message.revs[part] = rev;
    }
};

export const eraseMessage = (message, deletedAt) => ({ ...message, ...ERASED, deletedAt });

/**
 * The media URLs of the `held` messages that are not `kept`. A removal names no URL, so a message's
 * pictures must leave the device when it does.
 */
export const listUrlsOfOthers = (held, kept) => {
    const keptIds = new Set(kept.map(({ id }) => id));
    return held.flatMap(({ id, media }) => (media && !keptIds.has(id) ? getMediaUrls(media) : []));
};

export const eraseQuote = (quote, deletedAt) => ({ ...quote, text: null, deletedAt });

export const pickPerson = ({ id, displayName, avatarUrl, isEditor }) => ({
    id,
    displayName,
    avatarUrl,
    isEditor,
});
