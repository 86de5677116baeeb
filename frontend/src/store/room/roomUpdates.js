// Everything that the device learns about the room is one of these updates. Each can be applied
// twice and in any order: of two versions of a message, quote or person, the higher rev is kept.
import { shallowEqual } from 'react-redux';

import { quoteMessage } from '../../../../common/messageWords';

import { pickPerson, reviseRecord } from './messageRecords';
import { findById, findEndOfRun, findQuote, putMessage, putQuote } from './roomTables';

export const createEmptyRoom = () => ({
    epoch: null,
    // Every loaded message is up to date as of `rev`. A higher `heardRev` means a gap.
    rev: null,
    heardRev: 0,
    messages: {},
    seqs: {},
    quotes: {},
    people: {},
    // By id, `{ pinnedAt, rev }`, with the message among the quotes. Null until the first page.
    pins: null,
    // Every save, loaded or not. `savedKinds` lets a filter match those that are not loaded.
    savedAt: {},
    savedKinds: {},
    hasSavedList: false,
    // The server's version of this list of saves. Null once the list has changed on the device.
    savedVersion: null,
    lastSeq: 0,
    // From this seq on, no message is missing. `filterStarts` says the same of each filter's matches.
    tailStart: null,
    filterStarts: {},
    lastReadSeq: null,
    sharedReadSeq: 0,
    // The server's count up to a seq, for when the unread messages reach back past the tail.
    unread: { count: 0, upToSeq: 0 },
    // The media of messages that the app's last run loaded but did not cache.
    trimmedUrls: [],
});

const person = (room, { id, person: latest, rev }) => {
    const known = room.people[id];
    if (known && (!known.person || rev < known.rev || shallowEqual(known.person, latest))) return;
    room.people[id] = { person: latest, rev };
};

const noteSender = (room, { sender }, rev) =>
    sender && person(room, { id: sender.id, person: sender, rev });

const reviseQuote = (room, { sender: _, ...quote }, rev) => {
    const known = findQuote(room, quote.id);
    if (!known || (!known.deletedAt && rev > known.rev)) putQuote(room, { ...quote, rev });
};

const revisePin = (room, { id, pinnedAt }, rev) => {
    const known = room.pins?.[id];
    if (room.pins && (known ? rev > known.rev : pinnedAt)) room.pins[id] = { pinnedAt, rev };
};

/**
 * The one way in which a message is added or changed. One from before the tail is added only if it
 * `isRequested`. `asOf` is the room's rev when it was read, which dates its sender and its quote.
 */
const message = (room, { message: latest, asOf = latest.rev, isRequested }) => {
    if (latest.pinnedAt || findQuote(room, latest.id))
        reviseQuote(room, quoteMessage(latest), asOf);
    revisePin(room, latest, asOf);
    noteSender(room, latest, asOf);
    const record = findById(room, latest.id);
    if (!record && !isRequested && latest.seq < room.tailStart) return;

    const revised = reviseRecord(record, latest);
    if (revised !== record) putMessage(room, revised);
    if (!latest.replyTo) return;
    reviseQuote(room, latest.replyTo, asOf);
    noteSender(room, latest.replyTo, asOf);
};

/** With a `criteriaKey`, the page has that filter's next older matches. */
const page = (room, { items, rev, nextCursor, criteriaKey }) => {
    for (const item of items) message(room, { message: item, asOf: rev, isRequested: true });
    room.tailStart = findEndOfRun(room, room.tailStart, -1);
    if (!criteriaKey) return;
    const start = nextCursor ? items.at(-1).seq : 1;
    room.filterStarts[criteriaKey] = Math.min(start, room.filterStarts[criteriaKey] ?? start);
};

const freshStart = (room, latest) => {
    const { epoch, rev, items, pins } = latest;
    // A mark made offline still counts, unless the room was restored.
    const lastReadSeq = epoch === room.epoch ? room.lastReadSeq : null;
    const tailStart = items.at(-1)?.seq ?? 1;
    Object.assign(room, createEmptyRoom(), { epoch, rev, tailStart, lastReadSeq, pins: {} });
    page(room, latest);
    for (const pinned of pins) message(room, { message: pinned, asOf: rev });
};

const changes = (room, { items, people, rev, more }) => {
    for (const item of items) message(room, { message: item, asOf: rev });
    for (const latest of people) {
        person(room, { id: latest.id, person: latest.former ? null : pickPerson(latest), rev });
    }
    // A message is listed at its last change, so an early one may be still to come.
    if (!more) room.rev = Math.max(room.rev, rev);
};

const heard = (room, { rev }) => {
    room.heardRev = Math.max(room.heardRev, rev);
    if (rev === room.rev + 1) room.rev = rev;
};

const saved = (room, { id, savedAt }) => {
    if (Boolean(savedAt) === id in room.savedAt) return;
    if (savedAt) room.savedAt[id] = savedAt;
    else delete room.savedAt[id];
    room.savedVersion = null;
};

const savedMarks = (room, { marks, version }) => {
    const byId = (getValue) => Object.fromEntries(marks.map((mark) => [mark.id, getValue(mark)]));
    room.savedAt = byId(({ savedAt }) => savedAt);
    room.savedKinds = byId(({ type, mine }) => ({ type, isOwn: mine }));
    room.hasSavedList = true;
    room.savedVersion = version;
};

const read = (room, { seq, isShared }) => {
    room.lastReadSeq = Math.max(room.lastReadSeq ?? 0, seq);
    if (isShared) room.sharedReadSeq = Math.max(room.sharedReadSeq, seq);
};

const unread = (room, { lastReadSeq, count, upToSeq }) => {
    read(room, { seq: lastReadSeq, isShared: true });
    room.unread = { count, upToSeq };
};

const APPLIERS = {
    changes,
    freshStart,
    heard,
    message,
    page,
    person,
    read,
    saved,
    savedMarks,
    unread,
};

/** Changes a draft. Until the first page has come, there is nothing for other updates to change. */
export const applyUpdate = (room, update) => {
    if (room.rev !== null || update.kind === 'freshStart') APPLIERS[update.kind](room, update);
};

/** The whole messages that these updates carry. */
export const listUpdatedMessages = (updates) =>
    updates.flatMap((update) => update.message ?? update.items ?? []);
