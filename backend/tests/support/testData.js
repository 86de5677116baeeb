import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { BACKEND, runServer } from './serverProcess.js';

const SNAPSHOTS = path.join(tmpdir(), `youth-forum-snapshots-${process.getuid?.() ?? 0}`);

export const createTempDir = () => mkdtemp(path.join(tmpdir(), 'youth-forum-'));

export const removeDir = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

const fingerprintSchema = async () => {
    const manifest = JSON.parse(await readFile(path.join(BACKEND, '..', 'package.json')));
    const hash = createHash('sha256').update(manifest.dependencies['@electric-sql/pglite']);
    const folder = path.join(BACKEND, 'migrations');
    for (const file of (await readdir(folder)).sort()) {
        hash.update(file).update(await readFile(path.join(folder, file)));
    }
    return hash.digest('hex').slice(0, 16);
};

/** A migrated, empty embedded database. Making one takes seconds, so it is kept between runs. */
export const getSnapshot = async () => {
    const snapshot = path.join(SNAPSHOTS, await fingerprintSchema());
    if (existsSync(snapshot)) return snapshot;

    await mkdir(SNAPSHOTS, { recursive: true });
    const dataDir = await createTempDir();
    try {
        const server = await runServer({ DATA_DIR: dataDir, PORT: '0' });
        await server.end('SIGTERM');
        await rename(path.join(dataDir, 'database'), snapshot);
    } catch (error) {
        // Another test file may have got there first.
        if (!existsSync(snapshot)) throw error;
    } finally {
        await removeDir(dataDir);
    }
    return snapshot;
};

// template0 and template1 are two thirds of the files, and only CREATE DATABASE reads them.
const TEMPLATE = /base[\\/][14]$/;

const copySnapshot = (snapshot, folder) =>
    cpSync(snapshot, folder, { recursive: true, filter: (file) => !TEMPLATE.test(file) });

const runOnCluster = async (clusterUrl, statement) => {
    const client = new pg.Client({ connectionString: clusterUrl });
    await client.connect();
    await client.query(statement).finally(() => client.end());
};

// WITH (FORCE) is refused to an ordinary role while autovacuum is at work.
const dropDatabase = async (clusterUrl, name) => {
    await runOnCluster(clusterUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runOnCluster(
        clusterUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = '${name}' AND usename = current_user`
    );
    await runOnCluster(clusterUrl, `DROP DATABASE ${name}`);
};

/**
 * Storage for a new forum: a database in the cluster at `clusterUrl`, or with null an embedded one.
 * Gives `{ env, dispose }`.
 */
export const createStorage = async (clusterUrl = process.env.TEST_DATABASE_URL) => {
    const dataDir = await createTempDir();
    if (!clusterUrl) {
        copySnapshot(await getSnapshot(), path.join(dataDir, 'database'));
        return { env: { DATA_DIR: dataDir }, dispose: () => removeDir(dataDir) };
    }

    const name = `forum_${randomUUID().replaceAll('-', '')}`;
    await runOnCluster(clusterUrl, `CREATE DATABASE ${name}`);
    return {
        env: { DATA_DIR: dataDir, DATABASE_URL: new URL(`/${name}`, clusterUrl).href },
        dispose: async () => {
            await dropDatabase(clusterUrl, name);
            await removeDir(dataDir);
        },
    };
};
