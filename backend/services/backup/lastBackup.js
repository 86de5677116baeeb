// A file in DATA_DIR, which the CLI can write whether or not a server has the database open.
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const getFile = (dataDir) => path.join(dataDir, 'last-backup');

export const recordBackup = async (dataDir, { createdAt }) => {
    const file = getFile(dataDir);
    await writeFile(`${file}.tmp`, `${createdAt}\n`);
    await rename(`${file}.tmp`, file);
};

/** Null if there was none, or the note of it cannot be read. */
export const findLastBackupTime = async (dataDir) => {
    const text = await readFile(getFile(dataDir), 'utf8').catch(() => '');
    const time = Date.parse(text.trim());
    return Number.isNaN(time) ? null : new Date(time);
};
