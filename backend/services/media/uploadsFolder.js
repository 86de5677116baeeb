// A resumable upload is a row, and a file here that is named by its id and grows as bytes arrive.
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { getDatabase } from '../../config/database.js';
import { settings } from '../../config/settings.js';
import { deleteUploadsOlderThan, listUploadIds } from '../../models/uploads.js';

export const UPLOAD_LIFE_MS = 24 * 60 * 60 * 1000;
// The file is made just before its row.
const NEW_FILE_MS = 60_000;

export const getUploadsFolder = () => join(settings.dataDir, 'uploads');

export const locateUpload = (id) => join(getUploadsFolder(), id);

export const createUploadsFolder = () => mkdir(getUploadsFolder(), { recursive: true });

/** Also removes the files whose rows went with their member, or in a restore. */
export const removeExpiredUploads = async () => {
    await deleteUploadsOlderThan(getDatabase(), UPLOAD_LIFE_MS);
    const ids = new Set(await listUploadIds(getDatabase()));
    for (const name of await readdir(getUploadsFolder())) {
        if (ids.has(parse(name).name)) continue;
        const stats = await stat(locateUpload(name)).catch(() => null);
        if (Date.now() - stats?.mtimeMs > NEW_FILE_MS)
            await rm(locateUpload(name), { force: true });
    }
};
