import { sql } from 'kysely';

import { foldText } from '../../common/folding.js';
import { toSearchText } from '../../common/newsSearch.js';

/** SQL for whether an item is in the page of matches, which has one more than `limit`. */
export const isMatch = ({ q, cursor, limit }) => {
    const [time, id] = cursor ?? [null, null];
    // Outside a subquery, the planner would run the whole search once more to estimate its size.
    return sql`id = ANY ((
        SELECT find_matching_news(${foldText(q).trim()}, ${time}, ${id}, ${limit + 1})
    )::uuid[])`;
};

/** Leaves alone an item that an editor has saved meanwhile. */
export const fillSearchText = (db, item) =>
    db
        .updateTable('news')
        .set({ searchText: toSearchText(item) })
        .where('id', '=', item.id)
        .where('searchText', 'is', null)
        .execute();
