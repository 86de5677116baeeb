import { getDatabase } from '../../config/database.js';
import { indexNextMessages } from '../../models/roomMessages.js';

import { finishWrites } from './writer.js';

// Some twenty short messages: a send that arrives meanwhile waits a few milliseconds.
const CHARACTERS_PER_STEP = 1000;

/** Adds new messages to the search index, in small steps between the writer's batches. */
export const indexNewMessages = async (signal) => {
    do {
        await finishWrites();
    } while (!signal.aborted && (await indexNextMessages(getDatabase(), CHARACTERS_PER_STEP)));
};
