import { PAGE_SIZES } from '../../../../common/limits';

import { api } from './memberCalls';

/** Reads a list from `cursor` to its end. */
export const fetchAllItems = async (url, cursor) => {
    const { items, nextCursor } = await api.get(url, { cursor, limit: PAGE_SIZES.max });
    return nextCursor ? [...items, ...(await fetchAllItems(url, nextCursor))] : items;
};

/** Reads a whole list with its `version`, or gives null if that is still the `known` one. */
export const fetchChangedList = async (url, known, onFirstOfMany) => {
    const first = await api.get(url, { known: known ?? 'none', limit: PAGE_SIZES.max });
    if (!first) return null;
    const { nextCursor: cursor, ...list } = first;
    if (!cursor) return list;
    onFirstOfMany?.(list.items);
    return { ...list, items: [...list.items, ...(await fetchAllItems(url, cursor))] };
};
