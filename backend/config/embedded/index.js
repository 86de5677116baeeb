import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { lockFile } from '../../utils/lockFile.js';
import OperatorError from '../../utils/OperatorError.js';
import { syncPath, syncTree } from '../../utils/syncTree.js';
import { getEmbeddedFolder } from '../dataFolder.js';
import { log } from '../log.js';

import EngineSocket from './EngineSocket.js';

const POSTGRES_MAJOR = '19';
const CREATE_CLUSTER = fileURLToPath(new URL('./createCluster.js', import.meta.url));

// Built aside and then renamed, so that an interrupted first start leaves no half-made database.
const createCluster = async (folder) => {
    log.info('Preparing the embedded database. This takes a few seconds, once.');
    const draft = `${folder}.new`;
    await rm(draft, { recursive: true, force: true });
    // Optimising the WebAssembly would cost more than so short a run gains by it.
    await promisify(execFile)(process.execPath, ['--liftoff-only', CREATE_CLUSTER, draft]);
    await syncTree(draft);
    await rename(draft, folder);
    await syncPath(path.dirname(folder));
};

const checkVersion = async (folder) => {
    const major = (await readFile(path.join(folder, 'PG_VERSION'), 'utf8')).trim();
    if (major === POSTGRES_MAJOR) return;
    throw new OperatorError(
        `${folder} was made by PostgreSQL ${major}, and this release embeds ${POSTGRES_MAJOR}. ` +
            'Take a backup with the release that made it, and restore that into a new DATA_DIR.'
    );
};

/** Takes the embedded database for this process. Gives `pg`'s pool options, and how to let go. */
export const claimEmbeddedDatabase = async (dataDir) => {
    const folder = getEmbeddedFolder(dataDir);
    const lock = await lockFile(`${folder}.lock`);
    if (!lock) throw new OperatorError(`Another server is already using ${dataDir}.`);
    try {
        if (!existsSync(folder)) await createCluster(folder);
        await checkVersion(folder);
    } catch (error) {
        await lock.close();
        throw error;
    }

    const engine = { folder, stopped: Promise.resolve(), failure: null, failedAt: 0 };
    return {
        poolOptions: {
            stream: () => new EngineSocket(engine),
            user: 'postgres',
            database: 'postgres',
            ssl: false,
            max: 1,
            idleTimeoutMillis: 0,
            connectionTimeoutMillis: 120_000,
        },
        release: async () => {
            await engine.stopped;
            await lock.close();
        },
    };
};
