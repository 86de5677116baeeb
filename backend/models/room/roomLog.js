import { sql } from 'kysely';

import { PREPARED } from '../../config/pools.js';

import { toOwnMessage, toPerson } from './messageShapes.js';

const MOST_SHARED_MESSAGES = 1000;

export const findRoomState = (db) =>
    db.selectFrom('roomState').select(['rev', 'epoch']).executeTakeFirstOrThrow();

/** Commits a batch. Gives a result for each change, and the log entries that the batch made. */
export const applyRoomChanges = async (db, changes) => {
    const { rows } =
        await sql`SELECT apply_room_changes(${JSON.stringify(changes)}) AS batch`.execute(db);
    return rows[0].batch;
};

export const readRoomLog = async (db, since, limit) => {
    const { rows } = await sql`SELECT read_room_log(${since}, ${limit}) AS entries`.execute(db);
    return rows[0].entries;
};

const toChangedPerson = ({ id, person }) =>
    toPerson(person) ?? { id, displayName: null, avatarUrl: null, former: true };

// The messages that devices last caught up on, by rev. A crowd that comes back asks for the same
// ones, and building them is most of the cost. Whatever changes a message, its sender or its original
// spends a rev, so they hold for just as long as the room stays at `position`.
let shared = { position: null, messages: new Map() };

const hasOwnPart = (own) => Object.values(own).some((value) => value !== null);

/** One statement, so that the changes and the `rev` come from one snapshot. */
export const listChanges = async (db, { since, limit }) => {
    if (shared.messages.size > MOST_SHARED_MESSAGES) shared = { ...shared, messages: new Map() };
    const known = shared;
    const { rows } = await sql`
        SELECT ${PREPARED} read_room_changes(
            ${since}, ${limit + 1}, ${known.position}, ${[...known.messages.keys()]}
        ) AS room
    `.execute(db);
    const { rev, epoch, position, changes } = rows[0].room;
    if (shared.position !== position) shared = { position, messages: new Map() };

    const toItem = ({ rev: key, body, own }) => {
        const message = body ? { body, plain: toOwnMessage({ body }) } : known.messages.get(key);
        shared.messages.set(key, message);
        return hasOwnPart(own) ? toOwnMessage({ body: message.body, own }) : message.plain;
    };
    const page = changes.slice(0, limit);
    const more = changes.length > limit;
    const people = new Map(page.filter(({ own }) => !own).map((row) => [row.id, row]));
    return {
        items: page.filter(({ own }) => own).map(toItem),
        people: [...people.values()].map(toChangedPerson),
        rev: more ? page.at(-1).rev : rev,
        epoch,
        more,
    };
};
