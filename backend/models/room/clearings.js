import { sql } from 'kysely';

const NEXT_SEQ = sql`(SELECT coalesce(max(seq), 0) + 1 FROM messages)`;

export const insertClearing = (db, { senderId, editorId }) =>
    db
        .insertInto('clearings')
        .values({ senderId, editorId, beforeSeq: NEXT_SEQ })
        .returningAll()
        .executeTakeFirstOrThrow();

export const listClearings = (db) => db.selectFrom('clearings').selectAll().execute();

export const deleteClearing = (db, id) => db.deleteFrom('clearings').where('id', '=', id).execute();

export const isEditor = async (db) =>
    (await sql`SELECT is_editor() AS yes`.execute(db)).rows[0].yes;
