import { sql } from 'kysely';

/** A short text for each list that devices keep, which changes whenever the list does. */
export const findListVersions = async (db) => {
    const { rows } = await sql`SELECT read_list_versions() AS versions`.execute(db);
    return rows[0].versions;
};
