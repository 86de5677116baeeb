import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { createTempDir, removeDir } from './testData.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const run = promisify(execFile);

// Debian keeps the server's programs off the PATH.
const findProgram = (name) => {
    if (!existsSync(DEBIAN_VERSIONS)) return name;
    const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
    return path.join(DEBIAN_VERSIONS, String(newest), 'bin', name);
};

// PostgreSQL refuses to run as root.
const findUser = async () => {
    if (process.getuid?.() !== 0) return {};
    const readId = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
    return { uid: await readId('-u'), gid: await readId('-g') };
};

const findFreePort = async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
};

/**
 * Starts a throw-away PostgreSQL on loopback. Gives `{ url, start, stop, dispose }`. The user in
 * `url` is no superuser, as on a rented database.
 */
export const startPostgres = async () => {
    const folder = await createTempDir();
    const user = await findUser();
    if (user.uid) await chown(folder, user.uid, user.gid);
    const port = await findFreePort();

    const data = path.join(folder, 'cluster');
    const call = (name, ...args) =>
        run(findProgram(name), ['-D', data, ...args], { ...user, cwd: folder });
    const options = `-p ${port} -c listen_addresses=127.0.0.1 -k ${folder}`;
    const start = () =>
        call('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', options, 'start');
    const stop = (mode = 'fast') => call('pg_ctl', '-w', '-m', mode, 'stop');

    await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
    await start();
    const admin = new pg.Client({ host: '127.0.0.1', port, user: 'postgres' });
    await admin.connect();
    await admin.query('CREATE ROLE forum LOGIN CREATEDB CREATEROLE');
    await admin.end();

    return {
        url: `postgres://forum@127.0.0.1:${port}/postgres`,
        start,
        stop,
        dispose: async () => {
            if (existsSync(path.join(data, 'postmaster.pid'))) await stop('immediate');
            await removeDir(folder);
        },
    };
};
