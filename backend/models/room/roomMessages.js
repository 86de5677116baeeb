import { sql } from 'kysely';

import { MOST_UNREAD } from '../../../common/limits.js';
import { PREPARED } from '../../config/pools.js';

import { toOwnMessage } from './messageShapes.js';
import { selectMatchingSeqs } from './roomSearch.js';

// The unread are counted among this many of the newest messages, so that the cost has a bound and
// the planner has only the log's own order to walk.
const UNREAD_WINDOW = 5 * MOST_UNREAD;

const IS_NOT_BLOCKED = sql`(sender_id NOT IN (SELECT blocked_id FROM blocks)) IS NOT FALSE
    AND seq NOT IN (SELECT unnest(seqs) FROM former_blocks)`;

// With `=` the planner may walk the whole log in order and filter. `= ANY` keeps the column in the
// sort order, which only that filter's own index provides.
const selectFilteredSeqs = ({ type, senderId, after, before, oldestFirst, limit }) => {
    const filters = Object.entries({ sender_id: senderId, type }).filter(([, value]) => value);
    const [leading, ...others] = filters;
    const direction = sql.raw(oldestFirst ? 'ASC' : 'DESC');
    const conditions = [
        sql`seq > ${after} AND seq < ${before}`,
        leading && sql`${sql.ref(leading[0])} = ANY (${[leading[1]]})`,
        ...others.map(([column, value]) => sql`${sql.ref(column)} = ${value}`),
        type && sql`deleted_at IS NULL`,
    ];
    const order = [...filters.map(([column]) => column), 'seq'];
    return sql`ARRAY(
        SELECT seq FROM messages WHERE ${sql.join(conditions.filter(Boolean), sql` AND `)}
        ORDER BY ${sql.join(order.map((column) => sql`${sql.ref(column)} ${direction}`))}
        LIMIT ${limit}
    )`;
};

// Few messages are pinned or meant for one member, so these are read in order and then filtered.
// Each OFFSET 0 keeps the planner from starting at the other end, with the whole log.
const selectMarkedSeqs = (query) => {
    const { pinned, toMe, type, senderId, folded, after, before, oldestFirst, limit } = query;
    const marked = toMe ? sql`message_addressees` : sql`messages WHERE pinned_at IS NOT NULL`;
    const order = sql.raw(oldestFirst ? 'seq ASC' : 'seq DESC');
    const conditions = [
        sql`seq = marked.seq`,
        pinned && sql`pinned_at IS NOT NULL`,
        toMe && IS_NOT_BLOCKED,
        type && sql`type = ${type}`,
        senderId && sql`sender_id = ${senderId}`,
        folded !== null && sql`strpos(search_text, nullif(${folded}, '')) > 0`,
    ];
    return sql`ARRAY(
        SELECT seq FROM (SELECT seq FROM ${marked} ORDER BY ${order} OFFSET 0) AS marked
        WHERE seq > ${after} AND seq < ${before} AND EXISTS (
            SELECT FROM messages WHERE ${sql.join(conditions.filter(Boolean), sql` AND `)} OFFSET 0
        )
        ORDER BY ${order} LIMIT ${limit}
    )`;
};

const selectSeqs = (query) => {
    if (query.pinned || query.toMe) return selectMarkedSeqs(query);
    return query.folded === null ? selectFilteredSeqs(query) : selectMatchingSeqs(query);
};

const STANDING = sql`
    SELECT room.*, (
        SELECT count(*) FROM (
            SELECT FROM (
                SELECT seq, sender_id, deleted_at FROM messages WHERE seq > room.last_read_seq
                ORDER BY seq DESC LIMIT ${sql.lit(UNREAD_WINDOW)}
            ) AS newest
            WHERE deleted_at IS NULL AND sender_id IS DISTINCT FROM current_member_id()
                AND ${IS_NOT_BLOCKED}
            LIMIT ${sql.lit(MOST_UNREAD)}
        ) AS unread
    ) AS unread_count
    FROM (
        SELECT seq, rev, epoch, coalesce((SELECT seq FROM read_marks), seq) AS last_read_seq
        FROM room_state LIMIT 1
    ) AS room
`;

/** How far the room has come, and how far the member has read. */
export const findStanding = async (db) => (await sql`${PREPARED} ${STANDING}`.execute(db)).rows[0];

/**
 * Up to `limit` messages with a seq between `after` and `before`, from the newest or the oldest
 * end. One statement, so that they and the room's `rev` come from one snapshot.
 */
export const listMessages = async (db, query) => {
    const { rows } = await sql`
        SELECT rev, epoch, last_read_seq, unread_count, (
            SELECT coalesce(json_agg((
                SELECT json_build_object('body', body, 'own', own) FROM message_details
                WHERE seq = page.seq
            ) ORDER BY place), '[]')
            FROM unnest(${selectSeqs(query)}) WITH ORDINALITY AS page (seq, place)
        ) AS messages
        FROM (${STANDING}) AS standing
    `.execute(db);
    const [{ messages, ...room }] = rows;
    return { ...room, messages: messages.map(toOwnMessage) };
};

/** The member's new mark, or undefined if it was already that far. */
export const advanceReadMark = (db, seq) => {
    const reachable = sql`least(${seq}::bigint, (SELECT seq FROM room_state))`;
    return db
        .updateTable('readMarks')
        .set({ seq: reachable })
        .where('seq', '<', reachable)
        .returning('seq')
        .executeTakeFirst();
};

/** The database erases the content; removing it again changes nothing. */
export const removeMessage = (db, id) => sql`SELECT apply_removal(${id})`.execute(db);

/** Removes a sender's newest `limit` messages that stand before seq `before`. Gives their seqs. */
export const removeMessagesOf = async (db, senderId, { before, limit }) => {
    const found = await db
        .selectFrom('messages')
        .select('seq')
        .where('senderId', '=', senderId)
        .where('deletedAt', 'is', null)
        .where('seq', '<', before)
        .orderBy('seq', 'desc')
        .limit(limit)
        .execute();
    const seqs = found.map(({ seq }) => seq);
    await sql`UPDATE messages SET deleted_at = now() WHERE seq = ANY (${seqs})`.execute(db);
    return seqs;
};

/** The file names of these uploads by URL, and of these messages by id. */
export const findFileNames = async (db, urls, messageIds) => {
    const { rows } = await sql`
        SELECT url AS key, file_name FROM media WHERE url = ANY (${urls})
        UNION ALL SELECT id::text, media ->> 'fileName' FROM messages WHERE id = ANY (${messageIds})
    `.execute(db);
    return new Map(rows.map(({ key, fileName }) => [key, fileName]));
};

/** Says whether more messages are waiting for the search index. */
export const indexNextMessages = async (db, characters) => {
    const { rows } = await sql`SELECT index_next_messages(${characters}) AS more`.execute(db);
    return rows[0].more;
};
