import { createReadStream, createWriteStream } from 'node:fs';
import { readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import * as tar from 'tar';

import { MB } from '../../../common/limits.js';
import { listMedia, MEDIA } from '../../config/dataFolder.js';
import { SECRET_FILE } from '../../config/secret.js';
import OperatorError from '../../utils/OperatorError.js';
import { syncPath } from '../../utils/syncTree.js';

import { FORMAT, MANIFEST, TABLES } from './layout.js';

const PARTS = [MANIFEST, SECRET_FILE, TABLES, MEDIA];

/** Writes a backup's folder to `file`, which appears only once it is whole and on the disk. */
export const packFolder = async (folder, file, { mediaFiles }, report) => {
    const draft = `${file}.partial`;
    let done = 0;
    const onWriteEntry = (entry) => {
        if (entry.type !== 'File' || !entry.path.startsWith(MEDIA)) return;
        report({ step: 'Packing media', done: ++done, total: mediaFiles, unit: 'files' });
    };
    try {
        await pipeline(
            tar.create({ cwd: folder, portable: true, strict: true, onWriteEntry }, PARTS),
            // Everything inside is compressed already: this layer is for its checksum.
            createGzip({ level: 0 }),
            createWriteStream(draft, { mode: 0o600, flush: true })
        );
        await rename(draft, file);
        await syncPath(path.dirname(file));
    } finally {
        await rm(draft, { force: true });
    }
};

const isBackupPart = (name, { type }) => type === 'File' && PARTS.includes(name.split('/')[0]);

const extract = async (file, folder, report) => {
    const total = Math.ceil((await stat(file)).size / MB);
    const source = createReadStream(file, { highWaterMark: MB });
    const unpacker = tar.extract({
        cwd: folder,
        strict: true,
        preserveOwner: false,
        filter: isBackupPart,
    });
    const finished = pipeline(source, createGunzip({ chunkSize: MB }), unpacker);
    source.on('data', () =>
        report({ step: 'Unpacking', done: Math.ceil(source.bytesRead / MB), total, unit: 'MB' })
    );
    await finished;
    return JSON.parse(await readFile(path.join(folder, MANIFEST)));
};

/** Unpacks and checks a backup. Gives its manifest. */
export const unpackFile = async (file, folder, report) => {
    const refusal = new OperatorError(`${file} is not a Youth Forum backup, or is damaged.`);
    const manifest = await extract(file, folder, report).catch((error) => {
        // The disk's own errors, such as being full, say more than that.
        throw error.syscall && error.code !== 'ENOENT' ? error : refusal;
    });
    const isWhole = manifest.mediaFiles === (await listMedia(folder)).length;
    if (manifest.format !== FORMAT || !isWhole) throw refusal;
    return manifest;
};
