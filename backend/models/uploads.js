import { sql } from 'kysely';

export const insertUpload = (db, { metadata, ...values }) =>
    db
        .insertInto('uploads')
        .values({ ...values, metadata: JSON.stringify(metadata) })
        .execute();

/** The one whose columns have these values, such as `{ id, memberId }`. */
export const findUpload = (db, values) =>
    db
        .selectFrom('uploads')
        .selectAll()
        .where((where) => where.and(values))
        .executeTakeFirst();

export const updateUpload = (db, id, values) =>
    db.updateTable('uploads').set(values).where('id', '=', id).execute();

export const deleteUpload = (db, id) => db.deleteFrom('uploads').where('id', '=', id).execute();

export const deleteUploadsOlderThan = (db, ms) =>
    db
        .deleteFrom('uploads')
        .where('createdAt', '<', sql`now() - make_interval(secs => ${ms / 1000})`)
        .execute();

export const listUploadIds = async (db) =>
    (await db.selectFrom('uploads').select('id').execute()).map(({ id }) => id);
