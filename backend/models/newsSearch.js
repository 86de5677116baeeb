import { sql } from 'kysely';

import { foldText } from '../../common/folding.js';
import { toPlainText } from '../../common/markdown.js';

/** What a reader sees of an item, folded. No query holds a line break, so none spans two parts. */
export const toSearchText = ({ title, body, translation, format, captions }) =>
    [{ title, body }, translation]
        .flatMap((version) => (version ? [version.title, toPlainText(version.body, format)] : []))
        .concat(captions)
        .map(foldText)
        .join('\n');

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
