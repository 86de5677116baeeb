// Each upload gets a folder of its own, named for the process that is working in it.
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

import { settings } from '../../config/settings.js';

const ABANDONED_AFTER_MS = 6 * 60 * 60 * 1000;

const getIncomingFolder = () => join(settings.dataDir, 'incoming');

const isRunning = (pid) => {
    try {
        return process.kill(pid, 0);
    } catch (error) {
        return error.code === 'EPERM';
    }
};

export const removeWorkFolder = (folder) =>
    rm(folder, { recursive: true, force: true, maxRetries: 3 });

export const createWorkFolder = () =>
    mkdtemp(join(getIncomingFolder(), `${process.pid}@${hostname()}@`));

const isAbandoned = async (incoming, name) => {
    const [pid, host] = name.split('@');
    // In a container, the server before this one had the same process id.
    if (host === hostname() && (Number(pid) === process.pid || !isRunning(Number(pid))))
        return true;
    const folder = await stat(join(incoming, name)).catch(() => null);
    return Date.now() - folder?.mtimeMs > ABANDONED_AFTER_MS;
};

/** For start-up: removes what a killed server left, but not what another server is receiving. */
export const prepareIncomingFolder = async () => {
    const incoming = getIncomingFolder();
    await mkdir(incoming, { recursive: true });
    for (const name of await readdir(incoming)) {
        if (await isAbandoned(incoming, name)) await removeWorkFolder(join(incoming, name));
    }
};
