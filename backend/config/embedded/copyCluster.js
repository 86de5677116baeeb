// Copies the embedded database's folder while it is in use. Opening the copy is a recovery from its
// WAL, as after a crash, so the files only have to be those of one instant.
import { constants, copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

// A file's time can be this coarse, so a second write soon after the first may not show in it.
const TIME_GRAIN_MS = 2000;

const unlessGone = (error) => {
    if (error.code !== 'ENOENT') throw error;
};

const listEntries = async (folder) => {
    const names = await readdir(folder, { recursive: true });
    const entries = await Promise.all(
        names.map(async (name) => [name, await stat(path.join(folder, name)).catch(unlessGone)])
    );
    return new Map(entries.filter(([, stats]) => stats));
};

export const measureCluster = async (folder) =>
    [...(await listEntries(folder)).values()].reduce((sum, { size }) => sum + size, 0);

/**
 * Gives the function that brings `target` up to date with `source`, by copying what has changed since
 * it was last called. The copy is whole only after a call during which nothing wrote to `source`.
 */
export const createClusterCopier = (source, target) => {
    const copied = new Map();
    return async () => {
        const settledBefore = Date.now() - TIME_GRAIN_MS;
        const entries = await listEntries(source);
        await mkdir(target, { recursive: true });
        for (const name of copied.keys()) {
            if (!entries.has(name))
                await rm(path.join(target, name), { recursive: true, force: true });
        }
        for (const [name, stats] of entries) {
            const mark = `${stats.ino} ${stats.size} ${stats.mtimeMs}`;
            if (copied.get(name) === mark) continue;
            const [from, to] = [source, target].map((folder) => path.join(folder, name));
            if (stats.isDirectory()) await mkdir(to, { recursive: true });
            else await copyFile(from, to, constants.COPYFILE_FICLONE).catch(unlessGone);
            copied.set(name, stats.mtimeMs < settledBefore ? mark : null);
        }
    };
};
