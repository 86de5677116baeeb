// Makes the Media of a resumable upload, once. The row keeps the answer for whoever asks again.
import { constants, copyFile, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { asMember, getDatabase } from '../../config/database.js';
import { describeMedia } from '../../models/media.js';
import { findUpload, updateUpload } from '../../models/uploads.js';
import { lockFile } from '../../utils/lockFile.js';
import Refusal from '../../utils/Refusal.js';

import { withDiskRoom } from './diskReserve.js';
import { checkFileSize, refuseMedia } from './mediaRefusals.js';
import { storeUpload } from './uploads.js';
import { locateUpload } from './uploadsFolder.js';

const LOCK_RETRY_MS = 250;

const refuseGone = () =>
    new Refusal('not_found', 'Upload that file again.', { reason: 'media_gone' });

export const findOwnUpload = async (memberId, id) => {
    const upload = await findUpload(getDatabase(), { id, memberId });
    if (!upload) throw refuseGone();
    return upload;
};

// The kernel's lock holds between servers too, and ends with a server that dies.
const waitForLock = async (id, signal) => {
    while (!signal.aborted) {
        const lock = await lockFile(`${locateUpload(id)}.lock`);
        if (lock) return lock;
        await sleep(LOCK_RETRY_MS);
    }
    throw new Refusal('unavailable', 'That file is still being converted. Ask again.');
};

const repeatMedia = async ({ memberId, mediaUrl, kind: madeAs }, kind) => {
    if (madeAs !== kind) throw new Refusal('conflict', `That upload is already of kind ${madeAs}.`);
    const media = await asMember(memberId, (db) => describeMedia(db, mediaUrl));
    if (!media) throw refuseGone();
    return media;
};

const openFile = async ({ id, size, metadata }, kind, folder) => {
    const source = locateUpload(id);
    if ((await stat(source)).size < size) {
        throw new Refusal('conflict', 'That upload is not finished.', {
            reason: 'upload_unfinished',
        });
    }
    checkFileSize(kind, size);
    if (kind !== 'file') return { path: source };

    // It may be kept as it is, and a request on another server may still have it open for writing.
    const path = join(folder, 'received');
    await withDiskRoom(size, () => copyFile(source, path, constants.COPYFILE_FICLONE));
    return { path, originalname: metadata.filename ?? '' };
};

const makeMedia = async (upload, kind, folder, parts) => {
    const { id, memberId } = upload;
    try {
        const file = await openFile(upload, kind, folder);
        // With no signal: the client that leaves will ask again.
        const media = await storeUpload({ memberId }, kind, folder, { ...parts, file });
        await updateUpload(getDatabase(), id, { kind, mediaUrl: media.url, refusal: null });
        await truncate(locateUpload(id));
        return media;
    } catch (error) {
        // Only a refusal of these bytes as this kind is final. They stay, to be tried as another.
        if (error.details?.kind === kind) {
            await updateUpload(getDatabase(), id, { kind, refusal: JSON.stringify(error) });
        }
        throw error.code === 'ENOENT' ? refuseGone() : error;
    }
};

/** Like `storeUpload`, for parts that have an `uploadId` in place of their file. */
export const storeFinishedUpload = async ({ memberId, signal }, kind, folder, parts) => {
    const { id } = await findOwnUpload(memberId, parts.uploadId);
    const lock = await waitForLock(id, signal);
    try {
        const upload = await findOwnUpload(memberId, id);
        if (upload.mediaUrl) return await repeatMedia(upload, kind);
        if (upload.refusal && upload.kind === kind) throw refuseMedia(upload.refusal);
        return await makeMedia(upload, kind, folder, parts);
    } finally {
        await lock.close();
    }
};
