import { sql } from 'kysely';

/** Gives the new row in the API's Media shape. */
export const insertMedia = async (db, values) => {
    await db.insertInto('media').values(values).execute();
    const { rows } = await sql`SELECT describe_media(${values.url}) AS media`.execute(db);
    return rows[0].media;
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
