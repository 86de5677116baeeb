import { setTimeout as sleep } from 'node:timers/promises';

import { RECEIVED_EVENTS } from '../../../common/events.js';
import { asMember } from '../../config/database.js';
import { deleteReportsOfSender } from '../../models/reports.js';
import { removeMessagesOf } from '../../models/room/roomMessages.js';
import { announceRoomChanges, announceToEditors } from '../announcer.js';

// A batch holds the room's lock, and is one burst of events for every device. The pause lets other
// members write, and lets devices read a burst before the next.
const BATCH_SIZE = 50;
const PAUSE_MS = 50;

/** Removes all of a member's messages, newest first, and settles the reports of them. */
export const clearMessagesOf = async (senderId, editorId) => {
    let before = Number.MAX_SAFE_INTEGER;
    for (;;) {
        const batch = { before, limit: BATCH_SIZE };
        const seqs = await asMember(editorId, (db) => removeMessagesOf(db, senderId, batch));
        await announceRoomChanges();
        if (seqs.length < BATCH_SIZE) break;
        before = seqs.at(-1);
        await sleep(PAUSE_MS);
    }
    await asMember(editorId, (db) => deleteReportsOfSender(db, senderId));
    announceToEditors(RECEIVED_EVENTS.reportsChanged, {});
};
