import { sql } from 'kysely';

/** A short text that changes whenever the rows of `query` do. They never leave the database. */
export const findListVersion = async (db, query) => {
    const { rows } = await sql`
        SELECT md5(coalesce(string_agg(line, '' ORDER BY line COLLATE "C"), '')) AS version
        FROM (SELECT listed::text AS line FROM ${query} AS listed) AS lines
    `.execute(db);
    return rows[0].version;
};

/** A short text for each list that devices keep, which changes whenever the list does. */
export const findListVersions = async (db) => {
    const { rows } = await sql`SELECT read_list_versions() AS versions`.execute(db);
    return rows[0].versions;
};
