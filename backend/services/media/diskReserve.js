// On a full disk the database cannot even sign a member in, so uploads stop well before that.
import fs from 'node:fs/promises';

import { MB } from '../../../common/limits.js';
import { settings } from '../../config/settings.js';

const RESERVE_BYTES = 512 * MB;
const SHARE_OF_SMALL_DISK = 1 / 3;

// What the work that is under way may still write.
let promisedBytes = 0;

/** The disk that holds DATA_DIR. */
export const measureDisk = async () => {
    const { bavail, blocks, bsize } = await fs.statfs(settings.dataDir);
    return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
};

const measureRoom = async () => {
    const { freeBytes, totalBytes } = await measureDisk();
    const reserve = Math.min(RESERVE_BYTES, totalBytes * SHARE_OF_SMALL_DISK);
    return { reserve, room: freeBytes - reserve };
};

/** Runs `work`, which writes up to `bytes`, unless that would cut into the reserve. */
export const withDiskRoom = async (bytes, work) => {
    const { reserve, room } = await measureRoom();
    if (promisedBytes + bytes > room) {
        const message = `uploads are refused, to keep ${Math.round(reserve / MB)} MB for the database`;
        throw Object.assign(new Error(message), { code: 'ENOSPC' });
    }
    promisedBytes += bytes;
    try {
        return await work();
    } finally {
        promisedBytes -= bytes;
    }
};
