import { sql } from 'kysely';

/** The API's Media shape, or null if the caller may not read it. */
export const describeMedia = async (db, url) =>
    (await sql`SELECT describe_media(${url}) AS media`.execute(db)).rows[0].media;

/** Gives the new row in that shape. */
export const insertMedia = async (db, values) => {
    await db.insertInto('media').values(values).execute();
    return describeMedia(db, values.url);
};

/** The row that has this URL as its own or as its preview's. */
export const findMedia = (db, url) =>
    db
        .selectFrom('media')
        .select(['url', 'kind', 'fileName', 'locationRemoved'])
        .where((where) => where('url', '=', url).or('previewUrl', '=', url))
        .executeTakeFirst();

export const updateMedia = (db, url, values) =>
    db.updateTable('media').set(values).where('url', '=', url).execute();

/** Gives up to `limit` rows that nothing holds, having made sure that nothing ever will. */
export const condemnExpiredMedia = async (db, limit) => {
    const { rows } = await sql`
        UPDATE media SET expires_at = '-infinity'
        WHERE url = ANY (ARRAY(
            SELECT url FROM media WHERE expires_at <= now()
            ORDER BY expires_at LIMIT ${limit} FOR UPDATE SKIP LOCKED
        ))
        RETURNING url, preview_url
    `.execute(db);
    return rows;
};

export const deleteMedia = (db, urls) => db.deleteFrom('media').where('url', 'in', urls).execute();

/** A video that is in use and may not play everywhere. The newest is first, so that a backlog delays none. */
export const findVideoToCopy = async (db, maxFailures) => {
    const { rows } = await sql`
        SELECT url, uploader_id, copy_failures FROM media
        WHERE kind = 'video' AND plays_everywhere IS NULL AND expires_at IS NULL
            AND coalesce(copy_failures, 0) < ${maxFailures}
        ORDER BY copy_failures NULLS FIRST,
            (SELECT max(created_at) FROM messages WHERE media_url = url) DESC
        LIMIT 1
    `.execute(db);
    return rows[0];
};

export const replaceVideo = (db, originalUrl, copyUrl) =>
    sql`SELECT replace_video(${originalUrl}, ${copyUrl})`.execute(db);
