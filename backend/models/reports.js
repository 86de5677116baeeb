import { sql } from 'kysely';

import { fetchNewestFirst } from './newestFirst.js';
import { toMessage, toPerson } from './room/messageShapes.js';

/** False if the member already has this very report open. */
export const insertReport = async (db, values) => {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('reports')
        .values(values)
        .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0;
};

const NEEDS_OTHER_EDITOR = sql`needs_other_editor(message_id)`.as('needsOtherEditor');

const SENDER_EMAIL = sql`(
    SELECT email FROM members JOIN messages ON sender_id = members.id WHERE messages.id = message_id
)`.as('senderEmail');

const hasCopy = (content) => Object.values(content).some(Boolean);

// The copy reads as the message did when it was reported, under its sender's present name.
const toReport = ({ body, content, reporter, ...report }) => ({
    ...report,
    reporter: toPerson(reporter),
    message: toMessage({
        ...body,
        ...content,
        deletedAt: hasCopy(content) ? null : body.deletedAt,
    }),
    messageRemoved: body.deletedAt !== null,
});

export const listOpenReports = async (db, page) => {
    const reports = db
        .selectFrom('openReports')
        .select([
            'id',
            'reason',
            'note',
            'createdAt',
            'reporter',
            'content',
            NEEDS_OTHER_EDITOR,
            SENDER_EMAIL,
        ])
        .select(sql`(SELECT body FROM message_details WHERE id = message_id)`.as('body'));
    return (await fetchNewestFirst(reports, ['createdAt', 'id'], page)).map(toReport);
};

export const countOpenReports = async (db) => {
    const { rows } = await sql`SELECT count(id) FROM reports`.execute(db);
    return rows[0].count;
};

export const findReport = (db, id) =>
    db
        .selectFrom('reports')
        .select(['messageId', NEEDS_OTHER_EDITOR])
        .where('id', '=', id)
        .executeTakeFirst();

/** Deletes the reports that match `{ id }` or `{ messageId }`, and with them their copies. */
export const deleteReports = (db, match) =>
    db
        .deleteFrom('reports')
        .where((where) => where.and(match))
        .execute();
