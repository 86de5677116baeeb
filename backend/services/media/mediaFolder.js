// A file's name in the media folder is the last part of its URL.
import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join, posix } from 'node:path';

import { MEDIA } from '../../config/dataFolder.js';
import { settings } from '../../config/settings.js';
import { syncPath } from '../../utils/syncTree.js';

export const getMediaFolder = () => join(settings.dataDir, MEDIA);

export const locate = (url) => join(getMediaFolder(), posix.basename(url));

export const createMediaFolder = async () => {
    if (await mkdir(getMediaFolder(), { recursive: true })) await syncPath(settings.dataDir);
};

// An iPhone's player goes by the extension.
export const createMediaUrl = (extension) => `/media/${randomUUID()}${extension}`;

/** Moves each `{ path, url }` into the folder, and waits until a power cut could not undo it. */
export const keepFiles = async (files) => {
    for (const { path, url } of files) {
        await syncPath(path);
        await rename(path, locate(url));
    }
    await syncPath(getMediaFolder());
};

export const removeFile = (url) => rm(locate(url), { force: true });
