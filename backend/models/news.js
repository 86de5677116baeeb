import { sql } from 'kysely';

import { fetchNewestFirst } from './newestFirst.js';

const IMAGES = sql`(
    SELECT coalesce(jsonb_agg(describe_media(media_url) ORDER BY position), '[]')
    FROM news_pictures WHERE news_id = news.id
)`;

const selectNews = (db) =>
    db
        .selectFrom('news')
        .select([
            'id',
            'title',
            'body',
            'authorId',
            'publishedAt',
            'updatedAt',
            IMAGES.as('images'),
        ]);

const toNewsItem = (row) => ({ ...row, imageUrls: row.images.map(({ url }) => url) });

export const listNewsItems = async (db, page) =>
    (await fetchNewestFirst(selectNews(db), ['publishedAt', 'id'], page)).map(toNewsItem);

export const findNewsItem = async (db, id) => {
    const row = await selectNews(db).where('id', '=', id).executeTakeFirst();
    return row && toNewsItem(row);
};

/** The item, which no other editor can change until the transaction ends. */
export const lockNewsItem = async (db, id) => {
    // In a statement of its own: after waiting for the lock, that one would see the old pictures.
    await db.selectFrom('news').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    return findNewsItem(db, id);
};

// Pictures that stay are moved, not attached again: another editor may have uploaded them.
const setPictures = async (db, id, urls) => {
    await sql`DELETE FROM news_pictures WHERE news_id = ${id} AND media_url <> ALL (${urls})`.execute(
        db
    );
    await sql`
        WITH moved AS (
            UPDATE news_pictures SET position = array_position(${urls}::text[], media_url)
            WHERE news_id = ${id}
            RETURNING media_url
        )
        INSERT INTO news_pictures (news_id, media_url, position)
        SELECT ${id}, url, position
        FROM unnest(${urls}::text[]) WITH ORDINALITY AS wanted (url, position)
        WHERE url NOT IN (SELECT media_url FROM moved)
    `.execute(db);
};

/** Says whether it was new: an id that is already there changes nothing. */
export const insertNewsItem = async (db, { imageUrls, ...values }) => {
    const row = await db
        .insertInto('news')
        .values(values)
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst();
    if (row) await setPictures(db, row.id, imageUrls);
    return Boolean(row);
};

export const updateNewsItem = async (db, id, { imageUrls, ...changes }) => {
    await db
        .updateTable('news')
        .set({ ...changes, updatedAt: sql`now()` })
        .where('id', '=', id)
        .execute();
    if (imageUrls) await setPictures(db, id, imageUrls);
};

/** Says whether there was one. */
export const deleteNewsItem = async (db, id) => {
    const { numDeletedRows } = await db.deleteFrom('news').where('id', '=', id).executeTakeFirst();
    return numDeletedRows > 0;
};
