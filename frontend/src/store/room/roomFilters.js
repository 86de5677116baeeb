import { weakMapMemoize } from '@reduxjs/toolkit';

import { foldText } from '../../../../common/folding';
import { TEXT_LIMITS } from '../../../../common/limits';
import { getSearchableText } from '../../../../common/messageWords';
import { clipText } from '../../../../common/text';

export const ROOM_FILTERS = ['all', 'text', 'voice', 'video', 'image', 'file', 'poll', 'mine'];

const getCachedText = weakMapMemoize(getSearchableText);

/**
 * A chip and a search as `matches(row)` for the device and `params` for the server, with a `key`
 * that names them. Null when they narrow nothing.
 */
export const createCriteria = (filter, query = '') => {
    const typed = clipText(query.replace(/\p{Cc}/gu, ' ').trim(), TEXT_LIMITS.search.max);
    const wanted = foldText(typed).trim();
    if (filter === 'all' && !wanted) return null;

    const mine = filter === 'mine' || undefined;
    const type = filter === 'all' || mine ? undefined : filter;
    return {
        key: `${filter}:${wanted}`,
        params: { type, mine, q: wanted ? typed : undefined },
        matches: (row) =>
            !row.deletedAt &&
            !row.isBlocked &&
            (!type || row.type === type) &&
            (!mine || row.isOwn) &&
            (!wanted || getCachedText(row).includes(wanted)),
    };
};
