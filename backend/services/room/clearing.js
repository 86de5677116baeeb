import { setTimeout as sleep } from 'node:timers/promises';

import { RECEIVED_EVENTS } from '../../../common/events.js';
import { asMember, getDatabase } from '../../config/database.js';
import { deleteReportsOfSender } from '../../models/reports.js';
import {
    deleteClearing,
    insertClearing,
    isEditor,
    listClearings,
} from '../../models/room/clearings.js';
import { removeMessagesOf } from '../../models/room/roomMessages.js';
import Refusal from '../../utils/Refusal.js';
import { announceRoomChanges, announceToEditors } from '../announcer.js';

// A batch holds the room's lock, and is one burst of events for every device. The pause lets other
// members write, and lets devices read a burst before the next.
const BATCH_SIZE = 50;
const PAUSE_MS = 50;

// Gives whether it got to the end. The policies stop it once its editor is demoted or suspended.
const runClearing = async ({ id, senderId, editorId, beforeSeq }, signal) => {
    let before = beforeSeq;
    for (;;) {
        if (signal?.aborted) return false;
        const batch = { before, limit: BATCH_SIZE };
        const seqs = await asMember(editorId, (db) => removeMessagesOf(db, senderId, batch));
        await announceRoomChanges();
        if (seqs.length < BATCH_SIZE) break;
        before = seqs.at(-1);
        await sleep(PAUSE_MS);
    }
    const isDone = await asMember(editorId, async (db) => {
        await deleteReportsOfSender(db, senderId);
        return isEditor(db);
    });
    await deleteClearing(getDatabase(), id);
    announceToEditors(RECEIVED_EVENTS.reportsChanged, {});
    return isDone;
};

/** Removes all of a member's messages, newest first, and settles the reports of them. */
export const clearMessagesOf = async (senderId, editorId) => {
    const isDone = await runClearing(await insertClearing(getDatabase(), { senderId, editorId }));
    if (!isDone) throw new Refusal('forbidden', 'You are no longer an editor.');
};

/** Takes up what a restart or an outage cut short. Running beside the first try does no harm. */
export const finishClearings = async (signal) => {
    for (const clearing of await listClearings(getDatabase())) await runClearing(clearing, signal);
};
