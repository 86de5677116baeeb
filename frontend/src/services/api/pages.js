import { PAGE_SIZES } from '../../../../common/limits';

import { api } from './memberCalls';

/** Reads a list, from `params.cursor` on, until it has `count` items or ends. */
export const fetchPages = async (url, params, count = Infinity) => {
    const items = [];
    let cursor = params?.cursor;
    do {
        const limit = Math.min(count - items.length, PAGE_SIZES.max);
        const page = await api.get(url, { ...params, cursor, limit });
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor && items.length < count);
    return { items, nextCursor: cursor };
};

/** Reads a whole list with its `version`, or gives null if that is still the `known` one. */
export const fetchChangedList = async (url, known, onFirstOfMany) => {
    const first = await api.get(url, { known: known ?? 'none', limit: PAGE_SIZES.max });
    if (!first) return null;
    const { nextCursor: cursor, ...list } = first;
    if (!cursor) return list;
    onFirstOfMany?.(list.items);
    return { ...list, items: [...list.items, ...(await fetchPages(url, { cursor })).items] };
};
