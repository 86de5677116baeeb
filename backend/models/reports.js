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

const BODY = sql`(SELECT body FROM message_details WHERE id = message_id)`.as('body');

const hasCopy = (content) => Object.values(content).some(Boolean);

// The copy reads as the message did when it was reported, under its sender's present name.
const toCopy = (body, content) =>
    toMessage({ ...body, ...content, deletedAt: hasCopy(content) ? null : body.deletedAt });

const toReport = ({ body, content, reporter, ...report }) => ({
    ...report,
    reporter: toPerson(reporter),
    message: toCopy(body, content),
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
            BODY,
        ]);
    return (await fetchNewestFirst(reports, ['createdAt', 'id'], page)).map(toReport);
};

const MOST_LISTED_REPORTS = 100;
const MOST_LISTED_COPIES = 10;

const LATEST_REPORTS = sql`(
    SELECT json_agg(latest ORDER BY created_at DESC, id DESC) FROM (
        SELECT id, reason, note, created_at, reporter FROM open_reports
        WHERE message_id = reported.message_id
        ORDER BY created_at DESC, id DESC LIMIT ${MOST_LISTED_REPORTS}
    ) AS latest
)`.as('reports');

// Only the text can differ from one report's copy to the next, unless the copy is empty.
const DISTINCT_COPIES = sql`(
    SELECT json_agg(content ORDER BY created_at) FROM (
        SELECT * FROM (
            SELECT DISTINCT ON (content -> 'text', content -> 'media' = 'null', content -> 'poll' = 'null')
                content, created_at
            FROM open_reports WHERE message_id = reported.message_id
            ORDER BY content -> 'text', content -> 'media' = 'null', content -> 'poll' = 'null', created_at
        ) AS versions
        ORDER BY created_at LIMIT ${MOST_LISTED_COPIES}
    ) AS first_versions
)`.as('contents');

const toListedReport = ({ created_at: createdAt, reporter, ...report }) => ({
    ...report,
    createdAt: new Date(createdAt),
    reporter: toPerson(reporter),
});

const toReportedMessage = ({ body, contents, reports, ...reported }) => ({
    ...reported,
    reports: reports.map(toListedReport),
    copies: (contents.some(hasCopy) ? contents.filter(hasCopy) : contents).map((content) =>
        toCopy(body, content)
    ),
    messageRemoved: body.deletedAt !== null,
});

/** One row for each message, under the `id` and `createdAt` of its first open report. */
export const listReportedMessages = async (db, page) => {
    const firstReports = sql`(
        SELECT DISTINCT ON (message_id)
            id, message_id, created_at, count(*) OVER (PARTITION BY message_id) AS report_count
        FROM open_reports ORDER BY message_id, created_at, id
    )`;
    const messages = db
        .selectFrom(firstReports.as('reported'))
        .select(['id', 'messageId', 'createdAt', 'reportCount'])
        .select([LATEST_REPORTS, DISTINCT_COPIES, NEEDS_OTHER_EDITOR, SENDER_EMAIL, BODY]);
    return (await fetchNewestFirst(messages, ['createdAt', 'id'], page)).map(toReportedMessage);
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

/** Deletes a message's reports, and with them their copies. With `upTo`, later ones stay. */
export const deleteReports = (db, messageId, upTo) =>
    sql`
        DELETE FROM reports WHERE id IN (
            SELECT id FROM open_reports
            WHERE message_id = ${messageId} AND created_at <= ${upTo ?? 'infinity'}
        )
    `.execute(db);

export const deleteReportsOfSender = (db, senderId) =>
    sql`
        DELETE FROM reports
        WHERE message_id IN (SELECT id FROM messages WHERE sender_id = ${senderId})
    `.execute(db);
