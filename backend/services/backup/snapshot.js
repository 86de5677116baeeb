import { rm } from 'node:fs/promises';
import path from 'node:path';

import { asServer, getPatientDatabase, openEmbeddedCopy } from '../../config/database.js';
import { getEmbeddedFolder } from '../../config/dataFolder.js';
import { createClusterCopier, measureCluster } from '../../config/embedded/copyCluster.js';
import { settings } from '../../config/settings.js';
import { listTables } from '../../models/wholeTables.js';
import { withDiskRoom } from '../media/diskReserve.js';

const readInPlace = ({ onTaken, read }) =>
    getPatientDatabase()
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (db) => {
            // The first query is what takes the snapshot.
            await listTables(db);
            await onTaken();
            return read(db);
        });

// Members wait only while the one connection is held, to copy what changed during the first pass.
const copyEmbedded = async (folder, onTaken) => {
    const source = getEmbeddedFolder(settings.dataDir);
    const bringUpToDate = createClusterCopier(source, getEmbeddedFolder(folder));
    await withDiskRoom(await measureCluster(source), async () => {
        await bringUpToDate();
        await asServer(() => Promise.all([bringUpToDate(), onTaken()]));
    });
};

const readFromCopy = async (folder, { onTaken, read }) => {
    try {
        await copyEmbedded(folder, onTaken);
        const { db, close } = await openEmbeddedCopy(folder);
        return await db.transaction().execute(read).finally(close);
    } finally {
        await rm(folder, { recursive: true, force: true });
    }
};

/**
 * Gives what `reader.read(db)` makes of the database as it stands at one instant, right after which
 * `reader.onTaken()` runs. The embedded database has one connection, so a copy is read in its place.
 */
export const readSnapshot = async (workFolder, reader, report) => {
    if (settings.databaseUrl) return readInPlace(reader);
    report({ step: 'Copying the database' });
    // A disk that is nearly full is a good reason to take a backup, and must not prevent one.
    return readFromCopy(path.join(workFolder, 'snapshot'), reader).catch((error) => {
        if (error.code !== 'ENOSPC') throw error;
        report({ step: 'The disk has no room for a copy, so members wait during the export' });
        return readInPlace(reader);
    });
};
