// Each upload gets a folder of its own, named for the process that is working in it.
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

import { settings } from '../../config/settings.js';

// Longer than the server lets any request last.
const STALE_AFTER_MS = 2 * 60 * 60 * 1000;

const getIncomingFolder = () => join(settings.dataDir, 'incoming');

const isRunning = (pid) => {
    try {
        return process.kill(pid, 0);
    } catch (error) {
        return error.code === 'EPERM';
    }
};

const removeWorkFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** Runs `work(folder)` with a folder that lasts as long as it does. */
export const inWorkFolder = async (work) => {
    const folder = await mkdtemp(join(getIncomingFolder(), `${process.pid}@${hostname()}@`));
    try {
        return await work(folder);
    } finally {
        await removeWorkFolder(folder);
    }
};

const removeWhere = async (isAbandoned) => {
    for (const name of await readdir(getIncomingFolder())) {
        const folder = join(getIncomingFolder(), name);
        if (await isAbandoned(folder, ...name.split('@'))) await removeWorkFolder(folder);
    }
};

/** For start-up: removes what a killed server left, but not what another server is receiving. */
export const prepareIncomingFolder = async () => {
    await mkdir(getIncomingFolder(), { recursive: true });
    // In a container, the server before this one had the same process id.
    const isGone = (pid) => pid === process.pid || !isRunning(pid);
    await removeWhere((_folder, pid, host) => host === hostname() && isGone(Number(pid)));
};

/** Only its age tells that a server on another host has left a folder behind. */
export const removeStaleWork = () =>
    removeWhere(async (folder) => {
        const stats = await stat(folder).catch(() => null);
        return Date.now() - stats?.mtimeMs > STALE_AFTER_MS;
    });
