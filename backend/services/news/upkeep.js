import { getDatabase } from '../../config/database.js';
import { claimDueNews, listUnfoldedNews } from '../../models/news.js';
import { fillSearchText } from '../../models/newsSearch.js';
import { repeat } from '../../utils/repeat.js';

import { announceNewsChange } from './announcements.js';

const PAUSE_MS = 1000;
const FOLD_PAUSE_MS = 60_000;
const FOLD_BATCH = 50;

const announceDueNews = async () => {
    for (const item of await claimDueNews(getDatabase())) announceNewsChange(item);
};

const foldOlderNews = async (signal) => {
    let items;
    do {
        items = await listUnfoldedNews(getDatabase(), FOLD_BATCH);
        for (const item of items) await fillSearchText(getDatabase(), item);
    } while (items.length === FOLD_BATCH && !signal.aborted);
};

/** Announces scheduled items at their time, and lets search find older ones. Gives a stop function. */
export const startNewsUpkeep = () => {
    const stopping = new AbortController();
    const chores = [
        repeat(stopping.signal, PAUSE_MS, announceDueNews),
        repeat(stopping.signal, FOLD_PAUSE_MS, () => foldOlderNews(stopping.signal)),
    ];
    return async () => {
        stopping.abort();
        await Promise.all(chores);
    };
};
