import { sql } from 'kysely';

import { toOwnMessage, toPerson } from './messageShapes.js';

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

/** One statement, so that the changes and the `rev` come from one snapshot. */
export const listChanges = async (db, { since, limit }) => {
    const { rows } = await sql`
        SELECT rev, epoch, (
            SELECT coalesce(json_agg(changed ORDER BY rev), '[]') FROM (
                SELECT rev, id,
                    (SELECT to_json(people) FROM people WHERE people.id = oldest.id) AS person,
                    (
                        SELECT json_build_object('body', body, 'own', own) FROM message_details
                        WHERE message_details.id = oldest.id
                    ) AS message
                FROM (
                    (SELECT rev, id FROM messages WHERE rev > ${since} ORDER BY rev LIMIT ${limit + 1})
                    UNION ALL (
                        SELECT rev, subject_id FROM room_log
                        WHERE event = 'person.updated' AND rev > ${since}
                        ORDER BY rev LIMIT ${limit + 1}
                    )
                    ORDER BY rev LIMIT ${limit + 1}
                ) AS oldest
            ) AS changed
        ) AS changes
        FROM (SELECT rev, epoch FROM room_state LIMIT 1) AS room
    `.execute(db);

    const [{ rev, epoch, changes }] = rows;
    const page = changes.slice(0, limit);
    const more = changes.length > limit;
    const people = new Map(page.filter(({ message }) => !message).map((row) => [row.id, row]));
    return {
        items: page.filter(({ message }) => message).map(({ message }) => toOwnMessage(message)),
        people: [...people.values()].map(toChangedPerson),
        rev: more ? page.at(-1).rev : rev,
        epoch,
        more,
    };
};
