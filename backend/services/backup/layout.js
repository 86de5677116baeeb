// A backup is a .tar.gz of one folder: a manifest, the secret, a file for each table, and the media.
import path from 'node:path';

export const FORMAT = 'youth-forum-backup-1';
export const MANIFEST = 'manifest.json';
export const TABLES = 'tables';

/** Where a backup's folder is put together or unpacked: beside the media, so that files can link. */
export const getWorkFolder = (dataDir) => path.join(dataDir, 'backup.tmp');

export const getTableFile = (folder, table) => path.join(folder, TABLES, `${table}.jsonl.gz`);
