import { listMigrations } from '../config/migrate.js';
import { pauseServer } from '../control/caller.js';
import { openStorageForRestore } from '../lifecycle/storage.js';
import { importForum } from '../services/backup/importForum.js';
import OperatorError from '../utils/OperatorError.js';

import { printProgress } from './progress.js';

const whilePaused = async (servers, work) => {
    const resumes = [];
    try {
        for (const server of servers) resumes.push(await pauseServer(server));
        await work();
    } finally {
        resumes.forEach((resume) => resume());
    }
};

/** Makes the forum the one that was unpacked from `file` into `folder`, while `servers` pause. */
export const loadBackup = async (settings, { file, folder, manifest }, { servers, replace }) => {
    const known = await listMigrations();
    if (!manifest.migrations.every((name) => known.includes(name))) {
        throw new OperatorError(`${file} is from a newer release. Update Youth Forum first.`);
    }
    await whilePaused(servers, async () => {
        const { close } = await openStorageForRestore(settings);
        await importForum(folder, manifest, { replace, report: printProgress }).finally(close);
    });
};
