// Opening a database costs more than most tests, so a process keeps one and empties it for each forum.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { asServer, getDatabase } from '../../config/database.js';
import { readSettings, settings } from '../../config/settings.js';
import { startControl } from '../../control/listener.js';
import { startHttpServer } from '../../lifecycle/httpServer.js';
import { adoptSettings, openStorage } from '../../lifecycle/storage.js';
import { listTables, prepareInsert, readRows, renewRoomEpoch } from '../../models/wholeTables.js';
import { HOST_OPERATIONS } from '../../services/hostOperations.js';

import { createStorage, removeDir } from './testData.js';

const CATALOGUES = ['class', 'attribute', 'constraint', 'proc', 'trigger', 'policy'];

let shared;

// Any change of the schema writes or deletes a row of the catalogue.
const readSchemaVersion = async () => {
    const entries = CATALOGUES.map((name) => `SELECT xmin FROM pg_${name}`).join(' UNION ALL ');
    const query = sql`SELECT sum(xmin::text::bigint) AS version FROM (${sql.raw(entries)}) AS entry`;
    return (await query.execute(getDatabase())).rows[0].version;
};

// TRUNCATE makes new files, which is slow in the embedded database. There the server is a superuser,
// and so can delete with no trigger firing.
const toEmptying = (tables) =>
    settings.databaseUrl
        ? `TRUNCATE ${tables.join()}`
        : [
              'SET LOCAL session_replication_role = replica',
              ...tables.map((table) => `DELETE FROM ${table}`),
          ].join(';');

/** Gives the function that brings every table back to the rows that it has now. */
const rememberRows = async () => {
    const tables = await listTables(getDatabase());
    const batches = [];
    await asServer(async (db) => {
        for (const table of tables) {
            for await (const lines of readRows(db, table)) batches.push({ table, lines });
        }
    });
    return () =>
        asServer(async (db) => {
            await sql.raw(toEmptying(tables)).execute(db);
            for (const { table, lines } of batches) {
                const insert = await prepareInsert(db, table);
                await insert(lines);
            }
        });
};

const openSharedStorage = async () => {
    const { env, dispose } = await createStorage();
    const { close } = await openStorage(readSettings({ ...env, LOG_LEVEL: 'error' }));
    const restoreRows = await rememberRows();
    const ownFiles = await readdir(env.DATA_DIR);
    return {
        env,
        close: () => close().then(dispose),
        empty: async () => {
            await restoreRows();
            for (const name of await readdir(env.DATA_DIR)) {
                if (!ownFiles.includes(name)) await removeDir(path.join(env.DATA_DIR, name));
            }
        },
    };
};

/** The process cannot end until this is called. */
export const closeSharedStorage = async () => {
    const closing = shared;
    shared = undefined;
    await closing?.close();
};

/** Serves the forum as the last server left it. Gives `{ url, env, stop }`. */
export const serveSharedForum = async (chosenEnv) => {
    const env = { ...shared.env, ...chosenEnv };
    const chosen = readSettings(env);
    await adoptSettings(chosen);
    const server = await startHttpServer(chosen);
    const stopControl = await startControl(settings.dataDir, (name, input, { report }) =>
        HOST_OPERATIONS[name](input, report)
    );
    return { url: server.url, env, stop: () => stopControl().then(server.stop) };
};

/**
 * Serves an empty forum from this process, with the settings in `env`. It must be stopped before the
 * next is served. Gives `{ url, env, stop }`.
 */
export const serveEmptyForum = async (chosenEnv) => {
    if (shared && shared.schemaVersion !== (await readSchemaVersion())) await closeSharedStorage();
    if (shared) await shared.empty();
    else shared = await openSharedStorage();
    shared.schemaVersion = await readSchemaVersion();
    // The server's code caches messages by epoch.
    await renewRoomEpoch(getDatabase());

    return serveSharedForum(chosenEnv);
};
