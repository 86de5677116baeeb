// Everything that the device learns about the room is one of these updates. Each can be applied
// twice, and the revs settle which of two accounts of the same thing is the newer.
import { shallowEqual } from 'react-redux';

import {
    eraseMessage,
    eraseQuote,
    pickParts,
    pickPerson,
    reviseParts,
    toMessageRecord,
} from './messageRecords';
import { findById, findEndOfRun, findQuote, putMessage, putQuote } from './roomTables';

export const createEmptyRoom = () => ({
    epoch: null,
    // Every message held is up to date as of `rev`. A higher `heardRev` means a gap.
    rev: null,
    heardRev: 0,
    messages: {},
    seqs: {},
    quotes: {},
    people: {},
    // Every save, held or not. `savedKinds` has what a filter asks of those that the server listed.
    savedAt: {},
    savedKinds: {},
    hasSavedList: false,
    // The server's name for exactly these saves, until they change here.
    savedVersion: null,
    lastSeq: 0,
    // From this seq on, no message is missing. `filterStarts` says the same of each filter's matches.
    tailStart: null,
    filterStarts: {},
    lastReadSeq: null,
    sharedReadSeq: 0,
    // The server's count up to a seq, for when the unread messages reach back past the tail.
    unread: { count: 0, upToSeq: 0 },
    // The media of messages that the last run held but did not store.
    trimmedUrls: [],
});

const person = (room, { id, person: latest, rev }) => {
    const known = room.people[id];
    if (known && (!known.person || rev < known.rev || shallowEqual(known.person, latest))) return;
    room.people[id] = { person: latest, rev };
};

const noteSender = (room, { sender }, rev) =>
    sender && person(room, { id: sender.id, person: sender, rev });

const removal = (room, { id, deletedAt }) => {
    const held = findById(room, id);
    if (held && !held.deletedAt) putMessage(room, eraseMessage(held, deletedAt));
    const quote = findQuote(room, id);
    if (quote && !quote.deletedAt) putQuote(room, eraseQuote(quote, deletedAt));
};

const noteQuote = (room, replyTo, rev) => {
    const { sender: _, ...quote } = replyTo;
    noteSender(room, replyTo, rev);
    if (!findQuote(room, quote.id)) putQuote(room, quote);
    if (quote.deletedAt) removal(room, quote);
};

/** `asOf` is the room's rev when the message was read, which dates its sender's name. */
const message = (room, { message: latest, asOf = latest.rev }) => {
    const held = findById(room, latest.id);
    if (held) reviseParts(held, pickParts(latest), latest.rev);
    else putMessage(room, toMessageRecord(latest));
    if (latest.deletedAt) removal(room, latest);
    if (latest.replyTo) noteQuote(room, latest.replyTo, asOf);
    noteSender(room, latest, asOf);
};

const parts = (room, { id, rev, source }) => {
    const held = findById(room, id);
    if (held) reviseParts(held, pickParts(source), rev);
};

/** With a `criteriaKey`, the page continues that filter's matches back from its floor. */
const page = (room, { items, rev, nextCursor, criteriaKey }) => {
    for (const item of items) message(room, { message: item, asOf: rev });
    room.tailStart = findEndOfRun(room, room.tailStart, -1);
    if (!criteriaKey) return;
    const floor = nextCursor ? items.at(-1).seq : 1;
    room.filterStarts[criteriaKey] = Math.min(floor, room.filterStarts[criteriaKey] ?? floor);
};

const freshStart = (room, latest) => {
    const { epoch, rev, items } = latest;
    // A mark made offline still counts, unless the room was restored.
    const lastReadSeq = epoch === room.epoch ? room.lastReadSeq : null;
    const tailStart = items.at(-1)?.seq ?? 1;
    Object.assign(room, createEmptyRoom(), { epoch, rev, tailStart, lastReadSeq });
    page(room, latest);
};

const changes = (room, { items, people, rev, more }) => {
    for (const item of items) {
        const isWanted = item.seq >= room.tailStart || findById(room, item.id);
        if (isWanted) message(room, { message: item, asOf: rev });
        else if (item.deletedAt) removal(room, item);
    }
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
    parts,
    person,
    read,
    removal,
    saved,
    savedMarks,
    unread,
};

/** Changes a draft. Until the first page has come, there is nothing for other updates to change. */
export const applyUpdate = (room, update) => {
    if (room.rev !== null || update.kind === 'freshStart') APPLIERS[update.kind](room, update);
};

/** The whole messages that these updates bring. */
export const listBroughtMessages = (updates) =>
    updates.flatMap((update) => update.message ?? update.items ?? []);
