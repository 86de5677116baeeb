import { RECEIVED_EVENTS } from '../../common/events.js';
import { foldText } from '../../common/folding.js';
import { MOST_PINS } from '../../common/limits.js';
import { asMember } from '../config/database.js';
import { listChanges } from '../models/room/roomLog.js';
import { advanceReadMark, findStanding, listMessages } from '../models/room/roomMessages.js';
import { listWriters } from '../models/room/roomWriters.js';
import { listSavedMarks, listSavedMessages } from '../models/room/savedMessages.js';
import { announceToMember } from '../services/announcer.js';
import { toPage } from '../utils/paging.js';

import { showOwnList } from './ownLists.js';

// A socket is not compressed, and on a slow link a long answer would hold up its heartbeat.
const MOST_CHANGES_BY_SOCKET = 30;
const MOST_BYTES_BY_SOCKET = 24_000;

const readFilter = ({ input, member }) => ({
    type: input.type,
    senderId: input.mine === 'true' ? member.id : null,
    pinned: input.pinned === 'true',
    toMe: input.toMe === 'true',
});

// A cursor is a bound of one kind or the other, so paging goes on in the direction that it began.
const readRange = ({ cursor, ...input }) => {
    const { after, before } = { ...input, ...(cursor && Object.fromEntries([cursor])) };
    const side = cursor?.[0] ?? (after === null ? 'before' : 'after');
    return { side, after: after ?? 0, before: before ?? Number.MAX_SAFE_INTEGER };
};

const ALL_PINS = {
    pinned: true,
    folded: null,
    after: 0,
    before: Number.MAX_SAFE_INTEGER,
    limit: MOST_PINS,
};

// GET /messages
// Member
export const showHistory = async (req, res) => {
    const { q, limit } = req.input;
    const { side, ...range } = readRange(req.input);
    const oldestFirst = side === 'after';
    const folded = q === null ? null : foldText(q).trim();
    const query = { ...readFilter(req), ...range, oldestFirst, folded, limit: limit + 1 };
    const { messages, ...room } = await asMember(req.member.id, async (db) => {
        const page = await listMessages(db, query);
        if (req.input.withPins !== 'true') return page;
        // Read after the page, so that they lack no pin from before its `rev`.
        return { ...page, pins: (await listMessages(db, ALL_PINS)).messages };
    });

    const { items, nextCursor } = toPage(messages, limit, ({ seq }) => [side, seq]);
    res.json({ items: oldestFirst ? items.reverse() : items, nextCursor, ...room });
};

// GET /messages/changes
// Member
export const showChanges = async (req, res) => {
    res.json(await asMember(req.member.id, (db) => listChanges(db, req.input)));
};

// room.check
// Member
export const checkRoom = (member, { since }) =>
    asMember(member.id, async (db) => {
        const standing = await findStanding(db);
        const behind = standing.rev - since;
        if (behind <= 0 || behind > MOST_CHANGES_BY_SOCKET) return { ...standing, changes: null };
        const changes = await listChanges(db, { since, limit: MOST_CHANGES_BY_SOCKET });
        const isShort = Buffer.byteLength(JSON.stringify(changes)) <= MOST_BYTES_BY_SOCKET;
        return { ...standing, changes: isShort ? changes : null };
    });

// PUT /messages/read
// Member
export const moveReadMark = async (req, res) => {
    const mark = await asMember(req.member.id, (db) => advanceReadMark(db, req.input.seq));
    if (mark) announceToMember(req.member.id, RECEIVED_EVENTS.readChanged, mark);
    res.status(204).end();
};

// GET /people
// Member
export const showWriters = async (req, res) => {
    const { q, ...page } = req.input;
    const folded = foldText(q ?? '').trim();
    const rows = await asMember(req.member.id, (db) => listWriters(db, folded, page));
    const { items, nextCursor } = toPage(rows, page.limit, ({ lastSeq, id }) => [lastSeq, id]);
    res.json({ items: items.map(({ lastSeq, ...person }) => person), nextCursor });
};

// GET /saved-messages
// Member, their own
export const showSaved = async (req, res) => {
    const { ids, cursor, limit } = req.input;
    const saves = await asMember(req.member.id, (db) =>
        listSavedMessages(db, { ...readFilter(req), ids, cursor, limit })
    );
    const { items, nextCursor } = toPage(saves, limit, ({ key }) => key);
    res.json({ items: items.map(({ message }) => message), nextCursor });
};

// GET /saved-messages/marks
// Member, their own
export const showSavedMarks = (req, res) =>
    showOwnList(req, res, 'saves', async (db) => ({
        items: await listSavedMarks(db),
        nextCursor: null,
    }));
