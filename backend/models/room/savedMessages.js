import { sql } from 'kysely';

import { toOwnMessage } from './messageShapes.js';

/** All of the member's saves, latest first, each with just what a filter asks about. */
export const listSavedMarks = async (db) => {
    const { rows } = await sql`
        SELECT message_id AS id, saved_at, type, mine FROM saved_messages
        JOIN LATERAL (
            SELECT type, sender_id IS NOT DISTINCT FROM member_id AS mine FROM messages
            WHERE id = message_id LIMIT 1
        ) AS message ON true
        ORDER BY saved_at DESC, message_id DESC
    `.execute(db);
    return rows;
};

/** The member's saves, latest first, with one row more than `limit` if more follow. */
export const listSavedMessages = async (db, { type, senderId, ids, cursor, limit }) => {
    const filters = [
        sql`id = saved.message_id`,
        type && sql`type = ${type} AND deleted_at IS NULL`,
        senderId && sql`sender_id = ${senderId}`,
    ];
    const older = cursor
        ? sql`(saved_at, message_id) < (
            'epoch'::timestamptz + ${`${cursor[0]} microseconds`}::interval, ${cursor[1]}::uuid
        )`
        : sql`true`;
    const named = ids ? sql`message_id = ANY (${ids})` : sql`true`;
    // The inner LIMIT makes the member's saves drive the join, however large the room is.
    const { rows } = await sql`
        SELECT saved_at, (extract(epoch FROM saved_at) * 1000000)::bigint AS microseconds, body, own
        FROM (
            SELECT saved_at, message_id FROM saved_messages WHERE ${older} AND ${named}
            ORDER BY saved_at DESC, message_id DESC
        ) AS saved
        JOIN LATERAL (
            SELECT body, own FROM message_details
            WHERE ${sql.join(filters.filter(Boolean), sql` AND `)} LIMIT 1
        ) AS message ON true
        ORDER BY saved_at DESC, message_id DESC
        LIMIT ${limit + 1}
    `.execute(db);
    return rows.map((row) => ({
        key: [row.microseconds, row.body.id],
        message: { ...toOwnMessage(row), savedAt: row.savedAt },
    }));
};
