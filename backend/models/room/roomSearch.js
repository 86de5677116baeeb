import { sql } from 'kysely';

const OWN_MESSAGES_READ = 1000;

// Outside a subquery, the planner would run the whole search once more to estimate its size.
const searchIndex = ({ folded, type, senderId, after, before, oldestFirst, limit }) =>
    sql`(SELECT find_matching_seqs(
        ${folded}, ${type}, ${senderId}, ${after}, ${before}, ${oldestFirst}, ${limit}
    ))`;

// Null if the sender's nearest messages neither fill the page nor are all that they have.
const searchOwnMessages = ({ folded, type, senderId, after, before, oldestFirst, limit }) => {
    const direction = sql.raw(oldestFirst ? 'ASC' : 'DESC');
    return sql`(
        SELECT (array_agg(seq ORDER BY seq ${direction}) FILTER (WHERE is_match) || '{}')[:${limit}]
        FROM (
            SELECT seq, strpos(search_text, nullif(${folded}, '')) > 0
                AND type = coalesce(${type}, type) AS is_match
            FROM messages WHERE sender_id = ANY (${[senderId]}) AND seq > ${after} AND seq < ${before}
            ORDER BY sender_id ${direction}, seq ${direction} LIMIT ${OWN_MESSAGES_READ}
        ) AS own
        HAVING count(*) < ${OWN_MESSAGES_READ} OR count(*) FILTER (WHERE is_match) >= ${limit}
    )`;
};

/**
 * SQL for the array of a page's matching seqs. The index knows only a sender's group, so through it
 * a quiet member would wait for all the matches of a talkative one in the same group.
 */
export const selectMatchingSeqs = (query) =>
    query.senderId
        ? sql`coalesce(${searchOwnMessages(query)}, ${searchIndex(query)})`
        : searchIndex(query);

/** Polls whose search text is one line: their question, without their options. */
export const listPollsLackingOptions = (db) =>
    db
        .selectFrom('messages')
        .select(['seq', 'poll'])
        .where('type', '=', 'poll')
        .where('deletedAt', 'is', null)
        .where('searchText', 'not like', '%\n%')
        .execute();

/** Needs a transaction. The room's lock keeps a removal or the indexer from passing in between. */
export const replaceSearchText = async (db, seq, searchText) => {
    await db.selectFrom('roomState').select('seq').forUpdate().execute();
    const update = (table) => db.updateTable(table).set({ searchText }).where('seq', '=', seq);
    await update('messages').where('deletedAt', 'is', null).execute();
    await update('searchEntries').execute();
};
