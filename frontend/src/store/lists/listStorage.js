// What the device keeps of its lists: `{ name, arg, items, nextCursor, version, updatedAt }` for each.
import { toCursor } from '../../../../common/cursors';
import {
    cacheKey,
    readValue,
    removeValue,
    writeValue,
} from '../../services/device/storage/keyValueStore';

import { DEFINITIONS, joinPages } from './listsApi';

/** For all lists together, as UTF-8. Android cannot read back a stored value of over 2 MB. */
export const BUDGET_BYTES = 1_500_000;

// Of the bytes that are still free, so that one long list leaves room for the next.
const LARGEST_SHARE = 0.75;

const countBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Those of RTK Query's `queries` that the device keeps, each as one list. */
export const listStoredLists = (queries) =>
    Object.values(queries)
        .filter(({ endpointName, data }) => data && DEFINITIONS.get(endpointName)?.isStored)
        .map(({ endpointName, originalArgs, data }) => ({
            ...joinPages(data),
            name: endpointName,
            arg: originalArgs,
        }));

// A list with pages goes on from its last item. Any other is read again when it is next shown.
const cutList = (list, items) => {
    const { sortBy } = DEFINITIONS.get(list.name);
    const last = items.at(-1);
    return sortBy && last
        ? { ...list, items, nextCursor: toCursor([last[sortBy], last.id]) }
        : { ...list, items, version: null };
};

const fitList = (list, maxBytes) => {
    let bytes = countBytes({ ...list, items: [] });
    const end = list.items.findIndex((item) => (bytes += countBytes(item) + 1) > maxBytes);
    return end === -1 ? list : cutList(list, list.items.slice(0, end));
};

// The tabs' own lists, which have no argument, and then what was opened from them, latest first.
const byImportance = (one, other) =>
    Boolean(one.arg) - Boolean(other.arg) || other.updatedAt - one.updatedAt;

/** Keeps all that was read. Beyond the budget, a list loses its end and the least important go. */
export const fitToBudget = (queries) => {
    const stored = [];
    let freeBytes = BUDGET_BYTES;
    for (const whole of listStoredLists(queries).sort(byImportance)) {
        const list = fitList(whole, freeBytes * LARGEST_SHARE);
        const bytes = countBytes(list) + 1;
        const isEmptied = list !== whole && list.items.length === 0;
        if (isEmptied || bytes >= freeBytes) continue;
        stored.push(list);
        freeBytes -= bytes;
    }
    return stored;
};

// 0.2.0 stored as `reach` the sort key down to which the list had no gap: '' for all of it, null for none.
const migrateNews = ({ items, reach, updatedAt }) => {
    const isListed = ({ publishedAt, id }) => reach !== null && `${publishedAt} ${id}` >= reach;
    const list = { name: 'news', items: items.filter(isListed), updatedAt: Date.parse(updatedAt) };
    const linked = items
        .filter((item) => !isListed(item))
        .map((item) => ({ ...list, name: 'linkedNews', arg: item.id, items: [item] }));
    if (reach === null) return linked;
    return [reach ? cutList(list, list.items) : list, ...linked];
};

const migrateGatherings = ({ listing, coverages }) => {
    const photoLists = coverages.map(({ id, photos, ...rest }) => ({
        ...rest,
        name: 'coverage',
        arg: id,
        items: photos,
    }));
    if (!listing) return photoLists;
    const items = [...listing.items].sort((one, other) =>
        other.startsAt.localeCompare(one.startsAt)
    );
    const list = { name: 'gatherings', items, updatedAt: listing.updatedAt };
    return [listing.hasOlder ? cutList(list, items) : list, ...photoLists];
};

/** Moves what 0.2.0 kept under `news` and `gatherings` to `lists`, and gives it. */
export const migrateLists = async (accountId) => {
    const keys = ['news', 'gatherings'].map((name) => cacheKey(accountId, name));
    const [news, gatherings] = await Promise.all(keys.map(readValue));
    if (!news && !gatherings) return null;
    const lists = [
        ...(news ? migrateNews(news) : []),
        ...(gatherings ? migrateGatherings(gatherings) : []),
    ];
    await writeValue(cacheKey(accountId, 'lists'), lists)
        .then(() => Promise.all(keys.map(removeValue)))
        // A full device shows them all the same.
        .catch(() => {});
    return lists;
};
