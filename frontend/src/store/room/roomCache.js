import { quoteMessage } from '../../../../common/messageWords';

import { listUrlsOfOthers, OLDEST_REVS } from './messageRecords';
import {
    findById,
    findQuote,
    listMessages,
    listPinnedIds,
    listSavedIds,
    putMessage,
    putQuote,
} from './roomTables';

export const MAX_MESSAGES = 200;
const MAX_SAVES = 1000;
const MAX_TRIMMED_URLS = 1000;

// In characters of JSON, for the tail and again for the saved messages. Even in Arabic the stored
// value then stays near 1 MB, half of what Android can read back.
const MAX_LENGTH = 250_000;

const ADDED_SINCE_FIRST_RELEASE = { albumId: null, mentionIds: [], editedAt: null, pinnedAt: null };

const takeWhatFits = (messages) => {
    let length = 0;
    return messages.slice(0, MAX_MESSAGES).filter((message) => {
        length += JSON.stringify(message).length;
        return length <= MAX_LENGTH;
    });
};

const pick = (source, keys) =>
    Object.fromEntries(keys.filter((key) => source[key]).map((key) => [key, source[key]]));

// Too many to store are fetched again at the next start.
const trimSaves = ({ savedAt, savedKinds, savedVersion }, cachedIds) => {
    const allIds = Object.keys(savedAt);
    return allIds.length > MAX_SAVES
        ? { savedAt: pick(savedAt, cachedIds) }
        : { savedAt, savedKinds: pick(savedKinds, allIds), savedVersion };
};

const findOrMakeQuote = (room, id) => {
    const message = findById(room, id);
    return findQuote(room, id) ?? (message && quoteMessage(message));
};

/**
 * The latest messages and the latest saved ones, with just the quotes and people that they, the
 * pins and the unsent replies need.
 */
export const trimRoom = ({ room, unreadCount, answeredIds }) => {
    if (room.rev === null) return null;
    const { epoch, rev, lastReadSeq, hasSavedList } = room;
    const wholeTail = listMessages(room, room.tailStart).reverse();
    const tail = takeWhatFits(wholeTail);
    const saved = listSavedIds(room).flatMap((id) => findById(room, id) ?? []);
    const messages = [...new Set([...tail, ...takeWhatFits(saved)])];
    const quotedIds = new Set([
        ...messages.flatMap(({ replyToId }) => replyToId ?? []),
        ...answeredIds,
        ...listPinnedIds(room),
    ]);
    const quotes = [...quotedIds].flatMap((id) => findOrMakeQuote(room, id) ?? []);
    const senderIds = [...messages, ...quotes].map(({ senderId }) => senderId);
    const ids = messages.map(({ id }) => id);
    return {
        epoch,
        rev,
        tailStart: tail.length < wholeTail.length ? tail.at(-1).seq : room.tailStart,
        messages,
        quotes,
        pins: room.pins && pick(room.pins, listPinnedIds(room)),
        people: pick(room.people, senderIds),
        ...trimSaves(room, ids),
        hasSavedList,
        lastReadSeq,
        unread: { count: unreadCount, upToSeq: room.lastSeq },
        trimmedUrls: listUrlsOfOthers(listMessages(room, 1), messages).slice(-MAX_TRIMMED_URLS),
    };
};

/** Whatever the server says from now on is at least as new as the cache, so its revs are reset. */
export const restoreRoom = (room, { messages, quotes, ...rest }) => {
    Object.assign(room, rest);
    for (const message of messages)
        putMessage(room, { ...ADDED_SINCE_FIRST_RELEASE, ...message, revs: OLDEST_REVS });
    for (const quote of quotes) putQuote(room, { ...quote, rev: 0 });
};
