import { sql } from 'kysely';

import { toSearchText } from '../../common/newsSearch.js';

import { fetchNewestFirst } from './newestFirst.js';
import { REACTION_COLUMNS } from './newsReaders.js';
import { isMatch } from './newsSearch.js';

const IMAGES = sql`(
    SELECT coalesce(jsonb_agg(describe_media(media_url) ORDER BY position), '[]')
    FROM news_pictures WHERE news_id = news.id
)`;

const CAPTIONS = sql`ARRAY(
    SELECT caption FROM news_pictures WHERE news_id = news.id ORDER BY position
)`;

const IS_PUBLISHED = sql`is_published(news)`;
const IS_SCHEDULED = sql`unannounced AND NOT is_published(news)`;
const PUBLISH_AT = sql`CASE WHEN ${IS_SCHEDULED} THEN published_at END`.as('publishAt');

const selectNews = (db) =>
    db
        .selectFrom('news')
        .select([
            'id',
            'title',
            'body',
            'language',
            'translatedTitle',
            'translatedBody',
            'format',
            'coverFocus',
            'gatheringId',
            'authorId',
            'publishedAt',
            'updatedAt',
            PUBLISH_AT,
            IMAGES.as('images'),
            CAPTIONS.as('captions'),
            ...REACTION_COLUMNS,
        ]);

const toNewsItem = ({ translatedTitle, translatedBody, ...row }) => ({
    ...row,
    translation: translatedTitle && { title: translatedTitle, body: translatedBody },
    imageUrls: row.images.map(({ url }) => url),
});

/** A page of the published items, of those that hold `q`, or of the `scheduled` ones. */
export const listNewsItems = async (db, { scheduled, q, ...page }) => {
    const query = selectNews(db)
        .where(scheduled === 'true' ? IS_SCHEDULED : IS_PUBLISHED)
        .$if(q !== null, (all) => all.where(isMatch({ q, ...page })));
    return (await fetchNewestFirst(query, ['publishedAt', 'id'], page)).map(toNewsItem);
};

/** Some items that search cannot find yet: those of release 0.2.0 and of its backups. */
export const listUnfoldedNews = async (db, limit) =>
    (await selectNews(db).where('searchText', 'is', null).limit(limit).execute()).map(toNewsItem);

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
const setPictures = async (db, { id, imageUrls, captions }) => {
    await sql`
        DELETE FROM news_pictures WHERE news_id = ${id} AND media_url <> ALL (${imageUrls})
    `.execute(db);
    await sql`
        WITH wanted AS (
            SELECT * FROM unnest(${imageUrls}::text[], ${captions}::text[])
                WITH ORDINALITY AS wanted (url, caption, position)
        ), moved AS (
            UPDATE news_pictures SET position = wanted.position, caption = wanted.caption
            FROM wanted WHERE news_id = ${id} AND media_url = url
            RETURNING media_url
        )
        INSERT INTO news_pictures (news_id, media_url, position, caption)
        SELECT ${id}, url, position, caption FROM wanted
        WHERE url NOT IN (SELECT media_url FROM moved)
    `.execute(db);
};

const toColumns = (item) => ({
    title: item.title,
    body: item.body,
    language: item.language,
    translatedTitle: item.translation?.title ?? null,
    translatedBody: item.translation?.body ?? null,
    format: item.format,
    coverFocus: item.coverFocus,
    gatheringId: item.gatheringId,
    searchText: toSearchText(item),
});

// No time, or one that has passed, means `otherwise`: an item is never slipped in among older ones.
const toSchedule = (publishAt, otherwise) => {
    const isAhead = sql`coalesce(${publishAt}::timestamptz > now(), false)`;
    return {
        unannounced: isAhead,
        publishedAt: sql`CASE WHEN ${isAhead} THEN ${publishAt}::timestamptz ELSE ${otherwise} END`,
    };
};

/** Says whether it was new: an id that is already there changes nothing. */
export const insertNewsItem = async (db, item) => {
    const row = await db
        .insertInto('news')
        .values({ id: item.id, ...toColumns(item), ...toSchedule(item.publishAt, sql`now()`) })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst();
    if (row) await setPictures(db, item);
    return Boolean(row);
};

export const updateNewsItem = async (db, item) => {
    const schedule = toSchedule(
        item.publishAt,
        sql`CASE WHEN ${IS_PUBLISHED} THEN published_at ELSE now() END`
    );
    await db
        .updateTable('news')
        .set({ ...toColumns(item), ...schedule, updatedAt: sql`now()` })
        .where('id', '=', item.id)
        .execute();
    await setPictures(db, item);
};

/** Gives its `{ id, publishAt }`, if there was one. */
export const deleteNewsItem = (db, id) =>
    db.deleteFrom('news').where('id', '=', id).returning(['id', PUBLISH_AT]).executeTakeFirst();

/** The `{ id, publishAt }` of each item that links to this gathering. */
export const listNewsOfGathering = (db, gatheringId) =>
    db
        .selectFrom('news')
        .select(['id', PUBLISH_AT])
        .where('gatheringId', '=', gatheringId)
        .execute();

/** The scheduled items whose time has come. Each is given once, however many servers ask. */
export const claimDueNews = (db) =>
    db
        .updateTable('news')
        .set({ unannounced: false })
        .where(sql`unannounced AND published_at <= now()`)
        .returning('id')
        .execute();
