import { sql } from 'kysely';

/** A page of `query` by the two columns of `key`, with one row more than `limit` if more follow. */
export const fetchNewestFirst = (query, key, { cursor, limit }) => {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    return query
        .$if(cursor !== null, (rest) => rest.where(sql`(${columns}) < (${sql.join(cursor)})`))
        .orderBy(key[0], 'desc')
        .orderBy(key[1], 'desc')
        .limit(limit + 1)
        .execute();
};
