import { getSearchableText } from '../../../common/messageWords.js';
import { getDatabase } from '../../config/database.js';
import { applyRoomChanges } from '../../models/room/roomLog.js';
import { findFileNames } from '../../models/room/roomMessages.js';
import { createBatchQueue } from '../../utils/batchQueue.js';
import Refusal from '../../utils/Refusal.js';
import { toRefusal } from '../../utils/toRefusal.js';
import { announceLogEntries } from '../announcer.js';

import { getRoomRefusal } from './refusals.js';

// Each change is a subtransaction, and PostgreSQL tracks 64 of those cheaply.
const MAX_BATCH_SIZE = 64;
const MAX_WAITING_CHANGES = 10_000;

// Done for the batch and not on arrival, where waiting for a file's name would reorder messages.
const addSearchTexts = async (changes) => {
    // A new attachment is known by its upload, and an edited one by its message.
    const urls = changes.map(({ mediaUrl }) => mediaUrl).filter(Boolean);
    const ids = changes.filter(({ action }) => action === 'edit').map(({ messageId }) => messageId);
    const hasFiles = urls.length + ids.length > 0;
    const fileNames = hasFiles ? await findFileNames(getDatabase(), urls, ids) : new Map();
    return changes.map((change) => {
        const isEdit = change.action === 'edit';
        const fileName = fileNames.get(isEdit ? change.messageId : change.mediaUrl);
        return { ...change, searchText: getSearchableText({ ...change, fileName }) || null };
    });
};

const commit = async (batch) => {
    const changes = await addSearchTexts(batch.map(({ change }) => change));
    const { results, log } = await applyRoomChanges(getDatabase(), changes);
    const subjects = new Map(log.map(({ id, subject }) => [id, subject]));

    batch.forEach(({ resolve, reject }, index) => {
        const { refusal, error, createdId, ...result } = results[index];
        if (refusal) reject(getRoomRefusal(refusal));
        else if (error) reject(toRefusal(Object.assign(new Error(error.message), error)));
        else resolve(createdId ? { body: subjects.get(createdId) } : result);
    });
    if (log.length === 0) return;

    // The acknowledgements leave first, so what their senders write next makes one batch.
    await new Promise(setImmediate);
    announceLogEntries(log);
};

const queue = createBatchQueue(
    (batch) =>
        commit(batch).catch((error) => {
            const refusal = toRefusal(error);
            for (const { reject } of batch) reject(refusal);
        }),
    MAX_BATCH_SIZE
);

/** Gives the change's result once it is committed, along with whatever else had queued. */
export const writeToRoom = ({ signInId }, action, input) =>
    new Promise((resolve, reject) => {
        if (queue.getLength() >= MAX_WAITING_CHANGES) {
            throw new Refusal('unavailable', 'The server is busy. Try again shortly.');
        }
        queue.add({ change: { ...input, action, signInId }, resolve, reject });
    });

export const finishWrites = queue.whenIdle;
