import { getSearchableText } from '../../../common/messageWords.js';
import { asServer, getDatabase } from '../../config/database.js';
import { indexNextMessages } from '../../models/room/roomMessages.js';
import { listPollsLackingOptions, replaceSearchText } from '../../models/room/roomSearch.js';

import { finishWrites } from './writer.js';

// Some twenty short messages: a send that arrives meanwhile waits a few milliseconds.
const CHARACTERS_PER_STEP = 1000;

/** Adds new messages to the search index, in small steps between the writer's batches. */
export const indexNewMessages = async (signal) => {
    do {
        await finishWrites();
    } while (!signal.aborted && (await indexNextMessages(getDatabase(), CHARACTERS_PER_STEP)));
};

/**
 * Release 0.2.0 stored a poll's question alone for search, and so do its backups. SQL cannot fold
 * text, so this is not a migration.
 */
export const indexOlderPolls = async (signal) => {
    for (const { seq, poll } of await listPollsLackingOptions(getDatabase())) {
        if (signal.aborted) return;
        await asServer((db) => replaceSearchText(db, seq, getSearchableText({ poll })));
    }
};
