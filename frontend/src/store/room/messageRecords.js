// The store's forms of a message and of a quote. docs/architecture.md lists their fields.
import { getMediaUrls } from '../../utils/media/mediaUrls';

/** The revs of a record that any message from the server replaces. */
export const OLDEST_REVS = { message: 0, choices: 0 };

const NO_CHOICES = { myOptionIds: [], myReaction: null };

const pickShared = (message) => {
    const { rev: _r, sender: _s, replyTo: _q, saved: _is, savedAt: _at, ...rest } = message;
    const { myReaction: _emoji, poll, ...content } = rest;
    const { myOptionIds: _ids, ...totals } = poll ?? {};
    return { ...content, poll: poll ? totals : null };
};

const pickChoices = ({ poll, myReaction = null }) => ({
    myOptionIds: poll?.myOptionIds ?? [],
    myReaction,
});

/**
 * The record once the server's `message` is known: the same object if that brings nothing newer.
 * The member's choices have a rev of their own, because events for the whole room lack them.
 */
export const reviseRecord = (record, message) => {
    const { rev } = message;
    const revs = record?.revs ?? OLDEST_REVS;
    const isNewer = !record || rev > revs.message;
    const hasNewerChoices = message.myReaction !== undefined && rev > revs.choices;
    if (record?.deletedAt || !(isNewer || hasNewerChoices)) return record;
    return {
        ...NO_CHOICES,
        ...record,
        ...(isNewer && pickShared(message)),
        ...((hasNewerChoices || message.deletedAt) && pickChoices(message)),
        revs: {
            message: isNewer ? rev : revs.message,
            choices: hasNewerChoices ? rev : revs.choices,
        },
    };
};

export const toMessageRecord = (message) => ({
    ...reviseRecord(undefined, message),
    ...pickChoices(message),
});

/**
 * The media URLs of those `messages` that are not `kept`. A removal names no URL, so a message's
 * pictures must leave the device when it does.
 */
export const listUrlsOfOthers = (messages, kept) => {
    const keptIds = new Set(kept.map(({ id }) => id));
    return messages.flatMap(({ id, media }) =>
        media && !keptIds.has(id) ? getMediaUrls(media) : []
    );
};

export const pickPerson = ({ id, displayName, avatarUrl, isEditor }) => ({
    id,
    displayName,
    avatarUrl,
    isEditor,
});
