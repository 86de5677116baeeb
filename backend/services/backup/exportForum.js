import { createWriteStream } from 'node:fs';
import { copyFile, link, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { listMedia, MEDIA } from '../../config/dataFolder.js';
import { SECRET_FILE } from '../../config/secret.js';
import { settings } from '../../config/settings.js';
import {
    listAppliedMigrations,
    listMediaFiles,
    listSequences,
    listTables,
    readRows,
} from '../../models/wholeTables.js';

import { FORMAT, getTableFile, getWorkFolder, MANIFEST, TABLES } from './layout.js';
import { readSnapshot } from './snapshot.js';

// A hard link copies nothing, and keeps a file that a member deletes while the backup runs.
const linkMedia = async (folder) => {
    const linked = new Set(await listMedia(folder));
    for (const name of await listMedia(settings.dataDir)) {
        if (linked.has(name)) continue;
        await link(path.join(settings.dataDir, MEDIA, name), path.join(folder, MEDIA, name)).catch(
            (error) => {
                if (error.code !== 'ENOENT') throw error;
            }
        );
    }
};

/** Gives the number of files that the forum shows, and the folder lacks. */
const keepOnlyMedia = async (folder, files) => {
    const wanted = new Map(files.map((file) => [path.basename(file.url), file]));
    for (const name of await listMedia(folder)) {
        if (!wanted.delete(name)) await rm(path.join(folder, MEDIA, name));
    }
    return [...wanted.values()].filter(({ isHeld }) => isHeld).length;
};

const exportTable = async (db, table, folder, report) => {
    let count = 0;
    async function* readText() {
        for await (const lines of readRows(db, table)) {
            count += lines.length;
            report({ step: `Exporting ${table}`, done: count, unit: 'rows' });
            yield `${lines.join('\n')}\n`;
        }
    }
    await pipeline(
        readText,
        createGzip({ level: 3 }),
        createWriteStream(getTableFile(folder, table))
    );
    return count;
};

const exportTables = async (db, folder, report) => {
    const migrations = await listAppliedMigrations(db);
    const tables = {};
    for (const table of await listTables(db)) {
        tables[table] = await exportTable(db, table, folder, report);
    }
    return {
        migrations,
        tables,
        sequences: await listSequences(db),
        files: await listMediaFiles(db),
    };
};

/** Fills the work folder with the forum as it stands at one instant. Gives the manifest. */
export const exportForum = async (report) => {
    const folder = getWorkFolder(settings.dataDir);
    await mkdir(path.join(folder, TABLES), { recursive: true });
    await mkdir(path.join(folder, MEDIA));

    // Before the snapshot, so that few are left to link at its instant, and again after it, since a
    // file arrives just after its row.
    await linkMedia(folder);
    const reader = {
        onTaken: () => linkMedia(folder),
        read: (db) => exportTables(db, folder, report),
    };
    const { files, ...contents } = await readSnapshot(folder, reader, report);
    await linkMedia(folder);
    const missingFiles = await keepOnlyMedia(folder, files);

    const manifest = {
        format: FORMAT,
        createdAt: new Date().toISOString(),
        ...contents,
        mediaFiles: (await listMedia(folder)).length,
        missingFiles,
    };
    await copyFile(path.join(settings.dataDir, SECRET_FILE), path.join(folder, SECRET_FILE));
    await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest, null, 2));
    return manifest;
};
