import { constants, statSync } from 'node:fs';
import { access, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { prepareDataDir } from '../config/dataFolder.js';
import { findRunningServers } from '../control/registry.js';
import { packFolder, unpackFile } from '../services/backup/archive.js';
import { recordBackup } from '../services/backup/lastBackup.js';
import { getWorkFolder } from '../services/backup/layout.js';
import { refuseToReplace } from '../services/backup/refuseToReplace.js';
import { lockFile } from '../utils/lockFile.js';
import OperatorError from '../utils/OperatorError.js';

import { printProgress } from './progress.js';
import { checkForum, checkUser, runOperation } from './runOperation.js';

const summarise = ({ tables, mediaFiles }) =>
    `members: ${tables.members}, messages: ${tables.messages}, media files: ${mediaFiles}`;

// The backup is good even if the forum's own disk is too full for the note.
const tellEditors = ({ dataDir }, manifest) =>
    recordBackup(dataDir, manifest).catch((error) =>
        console.warn(`Editors will not see the time of this backup: ${error.message}`)
    );

const inWorkFolder = async ({ dataDir }, work) => {
    const lock = await lockFile(path.join(dataDir, 'backup.lock'));
    if (!lock) throw new OperatorError('Another backup or restore is under way.');
    const folder = getWorkFolder(dataDir);
    const clear = () => rm(folder, { recursive: true, force: true, maxRetries: 3 });
    try {
        await clear();
        await mkdir(folder, { mode: 0o700 });
        return await work(folder);
    } finally {
        await clear();
        await lock.close();
    }
};

export const backUp = async (settings, file, { replace }) => {
    checkForum(settings);
    const existing = statSync(file, { throwIfNoEntry: false });
    if (existing?.isDirectory()) {
        throw new OperatorError(`${file} is a folder. Name a file, such as forum.tar.gz.`);
    }
    if (existing && !replace) {
        throw new OperatorError(`${file} already exists. Add --replace to write over it.`);
    }
    const destination = path.dirname(path.resolve(file));
    await access(destination, constants.W_OK).catch(() => {
        throw new OperatorError(`Cannot write in ${destination}.`);
    });

    await inWorkFolder(settings, async (folder) => {
        const manifest = await runOperation(settings, 'exportForum', {}, printProgress);
        await packFolder(folder, file, manifest, printProgress);
        console.log(`Wrote ${path.resolve(file)} (${summarise(manifest)}).`);
        if (manifest.missingFiles > 0) {
            throw new OperatorError(
                `The backup lacks ${manifest.missingFiles} of the forum's media files, which are not in ${settings.dataDir}. Check DATA_DIR.`
            );
        }
        await tellEditors(settings, manifest);
    });
};

export const restore = async (settings, file, { replace }) => {
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
        throw new OperatorError(`There is no file ${file}.`);
    }
    await prepareDataDir(settings);
    checkUser(settings);
    // Asked again when the tables are written. Asking now spares a running forum a pause.
    const servers = await findRunningServers(settings.dataDir);
    if (!replace && servers.length && (await runOperation(settings, 'hasMembers', {}))) {
        throw refuseToReplace();
    }

    await inWorkFolder(settings, async (folder) => {
        const manifest = await unpackFile(file, folder, printProgress);
        // The database's libraries load only once there is something to restore.
        const { loadBackup } = await import('./loadBackup.js');
        await loadBackup(settings, { file, folder, manifest }, { servers, replace });
        await tellEditors(settings, manifest);
        console.log(`Restored the forum of ${manifest.createdAt} (${summarise(manifest)}).`);
    });
};
