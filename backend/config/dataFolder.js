// A forum is a DATA_DIR and a database. With the wrong database, a server would start an empty
// forum over another's media, a backup would leave that media out, and a restore would erase it.
import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import OperatorError from '../utils/OperatorError.js';

import { SECRET_FILE } from './secret.js';

export const MEDIA = 'media';

/** The names of the media files of a DATA_DIR, or of a backup's folder. */
export const listMedia = async (folder) => {
    const media = path.join(folder, MEDIA);
    return existsSync(media) ? readdir(media) : [];
};

/** The secret is made only once a database has opened. */
export const hasForum = (dataDir) => existsSync(path.join(dataDir, SECRET_FILE));

export const getEmbeddedFolder = (dataDir) => path.join(dataDir, 'database');

export const hasEmbeddedDatabase = (dataDir) => existsSync(getEmbeddedFolder(dataDir));

export const prepareDataDir = async ({ dataDir, databaseUrl }) => {
    if (!databaseUrl && hasForum(dataDir) && !hasEmbeddedDatabase(dataDir)) {
        throw new OperatorError(
            `The forum in ${dataDir} has no embedded database. Set DATABASE_URL, or use a new DATA_DIR.`
        );
    }
    await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
        throw new OperatorError(`Cannot use DATA_DIR: ${error.message}`);
    });
};
