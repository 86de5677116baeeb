import { mkdir } from 'node:fs/promises';

import { openDatabase } from './config/database.js';
import { log } from './config/log.js';
import { loadSecret } from './config/secret.js';
import { settings } from './config/settings.js';
import { formatUrl } from './utils/listen.js';
import OperatorError from './utils/OperatorError.js';

export const prepareDataDir = ({ dataDir }) =>
    mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
        throw new OperatorError(`Cannot use DATA_DIR: ${error.message}`);
    });

/**
 * Opens a forum's data without serving it; a process has one forum open at a time. Applies every
 * migration, unless some are named. Gives `{ isNew, close }`.
 */
export const openForum = async (chosen, migrations) => {
    Object.assign(settings, chosen, { publicUrl: chosen.publicUrl ?? formatUrl(chosen) });
    log.level = settings.logLevel;
    await prepareDataDir(settings);
    await loadSecret(settings.dataDir);
    return openDatabase(settings, migrations);
};
