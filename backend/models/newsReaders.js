import { sql } from 'kysely';

import { MOST_UNREAD, PAGE_SIZES } from '../../common/limits.js';

/** How many items the member has not read, and the newest of them. */
export const findUnreadNews = async (db) => {
    const { rows } = await sql`
        SELECT id, published_at, count(*) OVER ()::int AS total FROM news
        WHERE published_at > (SELECT news_up_to FROM read_marks)
            AND is_published(news)
            AND author_id IS DISTINCT FROM (SELECT current_member_id())
            AND id NOT IN (SELECT news_id FROM news_reads)
        ORDER BY published_at DESC, id DESC LIMIT ${MOST_UNREAD}
    `.execute(db);
    return {
        count: rows[0]?.total ?? 0,
        items: rows.map(({ id, publishedAt }) => ({ id, publishedAt })),
    };
};

export const isPublished = async (db, id) => {
    const { rows } = await sql`SELECT id FROM news WHERE id = ${id} AND is_published(news)`.execute(
        db
    );
    return rows.length > 0;
};

export const insertNewsRead = (db, newsId) =>
    db
        .insertInto('newsReads')
        .values({ newsId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();

/** The mark moves neither back nor into the future. With no time it moves to now. */
export const moveNewsMark = (db, upTo) =>
    db
        .updateTable('readMarks')
        .set({ newsUpTo: sql`greatest(news_up_to, least(${upTo}::timestamptz, now()))` })
        .execute();

/** Says whether that changed the member's row. */
export const setNewsReaction = async (db, newsId, emoji) => {
    const { rows } = await sql`
        INSERT INTO news_reactions AS own (news_id, emoji) VALUES (${newsId}, ${emoji})
        ON CONFLICT (news_id, member_id) DO UPDATE SET emoji = excluded.emoji
        WHERE own.emoji IS DISTINCT FROM excluded.emoji
        RETURNING news_id
    `.execute(db);
    return rows.length > 0;
};

const fromTotals = (column) =>
    sql`(SELECT ${sql.ref(column)} FROM news_reaction_totals WHERE news_id = news.id)`;

/** For a query of `news`. The policy leaves only the member's own row of `news_reactions`. */
export const REACTION_COLUMNS = [
    sql`coalesce(${fromTotals('reactions')}, '[]')`.as('reactions'),
    fromTotals('reactedAt').as('reactedAt'),
    sql`(SELECT emoji FROM news_reactions WHERE news_id = news.id)`.as('myReaction'),
];

/** The reactions of the items where they changed last. */
export const listLatestReactions = (db) =>
    db
        .selectFrom('newsReactionTotals')
        .leftJoin('newsReactions', 'newsReactions.newsId', 'newsReactionTotals.newsId')
        .select([
            'newsReactionTotals.newsId as id',
            'reactions',
            'reactedAt',
            'emoji as myReaction',
        ])
        .orderBy('reactedAt', 'desc')
        .limit(PAGE_SIZES.news)
        .execute();
