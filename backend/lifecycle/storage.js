import { openDatabase } from '../config/database.js';
import { hasEmbeddedDatabase, listMedia, prepareDataDir } from '../config/dataFolder.js';
import { log } from '../config/log.js';
import { loadSecret } from '../config/secret.js';
import { settings } from '../config/settings.js';
import { formatUrl } from '../utils/listen.js';
import OperatorError from '../utils/OperatorError.js';

export const adoptSettings = (chosen) => {
    Object.assign(settings, chosen, { publicUrl: chosen.publicUrl ?? formatUrl(chosen) });
    log.level = settings.logLevel;
    return prepareDataDir(settings);
};

/**
 * Opens a forum's data without serving it; a process has one forum open at a time. Where there is
 * none it makes one, unless it `mustExist`. Gives `{ isNew, close }`.
 */
export const openStorage = async (chosen, { mustExist = false } = {}) => {
    await adoptSettings(chosen);
    const { dataDir, databaseUrl } = settings;
    if (databaseUrl && hasEmbeddedDatabase(dataDir)) {
        throw new OperatorError(
            `The forum in ${dataDir} uses the embedded database. Unset DATABASE_URL, use a new DATA_DIR, or move it with backup and restore.`
        );
    }
    const hasMedia = (await listMedia(dataDir)).length > 0;
    const database = await openDatabase({ mustExist: mustExist || hasMedia });
    try {
        await loadSecret(dataDir);
    } catch (error) {
        await database.close();
        throw error;
    }
    return database;
};

/** Opens only the database, whether or not it belongs with DATA_DIR: the restore checks that. */
export const openStorageForRestore = async (chosen) => {
    await adoptSettings(chosen);
    return openDatabase();
};
