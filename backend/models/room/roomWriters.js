import { sql } from 'kysely';

import { fetchNewestFirst } from '../newestFirst.js';

/** Those who have written in the room and whose name contains `folded`, latest to write first. */
export const listWriters = (db, folded, page) =>
    fetchNewestFirst(
        db
            .selectFrom('roomWriters')
            .select(['id', 'displayName', 'avatarUrl', 'isEditor', 'lastSeq'])
            .where(sql`strpos(folded_name, ${folded}) > 0`),
        ['lastSeq', 'id'],
        page
    );
