// Each running server holds a lock on an empty file, whose name says how to reach it. Only those
// who can read DATA_DIR, and so could read the whole forum, learn the token.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';

import { lockFile } from '../utils/lockFile.js';

// Servers on other hosts may share the folder.
const THIS_HOST = createHash('sha256').update(hostname()).digest('hex').slice(0, 8);

const getFolder = (dataDir) => path.join(dataDir, 'control');

/** The `{ port, token }` of each server on this host. Clears away what killed servers left. */
export const findRunningServers = async (dataDir) => {
    const folder = getFolder(dataDir);
    const servers = [];
    for (const name of existsSync(folder) ? await readdir(folder) : []) {
        const [host, port, token] = name.split('-');
        if (host !== THIS_HOST) continue;
        const abandoned = await lockFile(path.join(folder, name));
        if (abandoned)
            await abandoned.close().then(() => rm(path.join(folder, name), { force: true }));
        else servers.push({ port, token });
    }
    return servers;
};

/** Gives the function that takes the entry out again. */
export const registerServer = async (dataDir, { port, token }) => {
    const folder = getFolder(dataDir);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await findRunningServers(dataDir);

    // Locked before it gets its name, or it could be taken for abandoned.
    const draft = path.join(folder, token);
    const entry = path.join(folder, [THIS_HOST, port, token].join('-'));
    const lock = await lockFile(draft);
    await rename(draft, entry);
    return async () => {
        await rm(entry, { force: true });
        await lock.close();
    };
};
