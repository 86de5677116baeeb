import { open, readdir } from 'node:fs/promises';
import path from 'node:path';

/** Waits until a file, or a folder's list of names, is on the disk. */
export const syncPath = async (target) => {
    const handle = await open(target);
    try {
        await handle.sync();
    } catch (error) {
        // Windows cannot sync through a read-only handle, which is all that it gives for a folder.
        if (error.code !== 'EPERM') throw error;
    } finally {
        await handle.close();
    }
};

export const syncTree = async (folder) => {
    for (const name of await readdir(folder, { recursive: true })) {
        await syncPath(path.join(folder, name));
    }
    await syncPath(folder);
};
