import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { createGunzip } from 'node:zlib';

import splitLines from 'split2';

import { getPatientDatabase } from '../../config/database.js';
import {
    getEmbeddedFolder,
    hasEmbeddedDatabase,
    listMedia,
    MEDIA,
} from '../../config/dataFolder.js';
import { listMigrations, runMigration } from '../../config/migrate.js';
import { SECRET_FILE } from '../../config/secret.js';
import { settings } from '../../config/settings.js';
import { keepAccess, readAccess } from '../../models/access.js';
import { hasMembers } from '../../models/accounts/members.js';
import {
    dropMigratedObjects,
    hasOtherServers,
    prepareInsert,
    refillTables,
    renewRoomEpoch,
    setSequence,
} from '../../models/wholeTables.js';
import OperatorError from '../../utils/OperatorError.js';
import { syncPath, syncTree } from '../../utils/syncTree.js';

import { getTableFile } from './layout.js';
import { refuseToReplace } from './refuseToReplace.js';

const BATCH_CHARACTERS = 1_000_000;
const ADVICE =
    'Check DATA_DIR and DATABASE_URL, or restore into a new DATA_DIR and an empty database.';

// Even with --replace, which is meant for one forum and would erase a part of two.
const checkPair = ({ isInUse, outgoing }) => {
    const { dataDir, databaseUrl } = settings;
    if (!isInUse && outgoing.length > 0) {
        throw new OperatorError(
            `${dataDir} has media of neither the database nor the backup, such as ${outgoing[0]}. ${ADVICE}`
        );
    }
    const isOtherFolder = hasEmbeddedDatabase(dataDir) || !existsSync(path.join(dataDir, MEDIA));
    if (isInUse && databaseUrl && isOtherFolder) {
        throw new OperatorError(
            `${dataDir} is not the folder of the forum at DATABASE_URL. ${ADVICE}`
        );
    }
};

async function* readBatches(file) {
    let batch = [];
    let size = 0;
    // Not node:readline, which in Node 24 also ends a line at a U+2028 in a member's text.
    const lines = createReadStream(file).compose(createGunzip()).compose(splitLines());
    for await (const line of lines) {
        batch.push(line);
        size += line.length;
        if (size < BATCH_CHARACTERS) continue;
        yield batch;
        batch = [];
        size = 0;
    }
    if (batch.length) yield batch;
}

const importTable = async (db, folder, [table, total], report) => {
    const insert = await prepareInsert(db, table);
    let done = 0;
    for await (const lines of readBatches(getTableFile(folder, table))) {
        await insert(lines);
        done += lines.length;
        report({ step: `Restoring ${table}`, done, total, unit: 'rows' });
    }
    if (done !== total) throw new OperatorError(`The backup lacks rows of ${table}.`);
};

// The rows go into the tables of their own release, and the later migrations then update them.
const rebuildTables = async (db, folder, { migrations, tables, sequences }, report) => {
    await dropMigratedObjects(db);
    for (const name of migrations) await runMigration(db, name);
    await refillTables(db, async () => {
        for (const entry of Object.entries(tables)) await importTable(db, folder, entry, report);
        report({ step: 'Building indexes' });
    });
    for (const sequence of sequences) await setSequence(db, sequence);
    for (const name of await listMigrations()) {
        if (!migrations.includes(name)) await runMigration(db, name);
    }
};

const moveMediaIn = async (folder, names) => {
    const media = path.join(settings.dataDir, MEDIA);
    await mkdir(media, { recursive: true });
    for (const name of names) await rename(path.join(folder, MEDIA, name), path.join(media, name));
    await syncPath(media);
};

/**
 * Makes the open forum the one in an unpacked backup. The tables change in one transaction, and
 * nothing is deleted before it commits, so a failure leaves the forum as it was.
 */
export const importForum = async (folder, manifest, { replace, report }) => {
    await syncTree(folder);
    const incoming = new Set(await listMedia(folder));
    const outgoing = (await listMedia(settings.dataDir)).filter((name) => !incoming.has(name));

    await getPatientDatabase()
        .transaction()
        .execute(async (db) => {
            const isInUse = await hasMembers(db);
            checkPair({ isInUse, outgoing });
            if (isInUse && !replace) throw refuseToReplace();
            if (await hasOtherServers(db)) {
                throw new OperatorError(
                    'A server on another host is using the database. Stop it first.'
                );
            }
            const access = await readAccess(db);
            await rebuildTables(db, folder, manifest, report);
            await keepAccess(db, access);
            await renewRoomEpoch(db);
            await moveMediaIn(folder, incoming);
        });

    await rename(path.join(folder, SECRET_FILE), path.join(settings.dataDir, SECRET_FILE));
    for (const name of outgoing) await rm(path.join(settings.dataDir, MEDIA, name));
    if (settings.databaseUrl && hasEmbeddedDatabase(settings.dataDir)) {
        const embedded = getEmbeddedFolder(settings.dataDir);
        await rename(embedded, `${embedded}.old`);
    }
    await syncPath(settings.dataDir);
};
