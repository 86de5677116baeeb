import { getDatabase } from '../config/database.js';
import { condemnExpiredMedia, deleteMedia } from '../models/media.js';
import { repeat } from '../utils/repeat.js';

import { startConverters } from './media/converters.js';
import { prepareIncomingFolder, removeStaleWork } from './media/incomingFolder.js';
import { createMediaFolder, removeFile } from './media/mediaFolder.js';
import { openResumableUploads } from './media/resumableUploads.js';
import { removeExpiredUploads } from './media/uploadsFolder.js';
import { keepCopyingVideos } from './media/videoCopies.js';

// Triggers let go of media, on any server and unseen by this code, so it looks often.
const SWEEP_EVERY_MS = 1000;
const SWEEP_BATCH = 200;
const TIDY_EVERY_MS = 10 * 60_000;

// The row goes last, so that a sweep that was cut short is finished by the next one.
const sweep = async () => {
    const expired = await condemnExpiredMedia(getDatabase(), SWEEP_BATCH);
    if (expired.length === 0) return;

    for (const { url, previewUrl } of expired) {
        await removeFile(url);
        if (previewUrl) await removeFile(previewUrl);
    }
    await deleteMedia(
        getDatabase(),
        expired.map(({ url }) => url)
    );
};

/** Readies the folders and workers, and starts the chores on media. Gives a stop function. */
export const startMediaUpkeep = async () => {
    await createMediaFolder();
    await prepareIncomingFolder();
    await openResumableUploads();
    const stopConverters = startConverters();
    const stopping = new AbortController();
    const chores = [
        repeat(stopping.signal, SWEEP_EVERY_MS, sweep),
        repeat(stopping.signal, TIDY_EVERY_MS, removeStaleWork),
        repeat(stopping.signal, TIDY_EVERY_MS, removeExpiredUploads),
        keepCopyingVideos(stopping.signal),
    ];

    return async () => {
        stopping.abort();
        await Promise.all([...chores, stopConverters()]);
    };
};
