import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { asServer } from '../../config/database.js';
import { insertMedia } from '../../models/media.js';

import { spendAllowance } from './allowance.js';
import { convert } from './converters.js';
import { cleanFileName } from './fileNames.js';
import { createMediaUrl, keepFiles } from './mediaFolder.js';

const convertPoster = (poster, { previewTarget }) =>
    poster && convert('poster', { source: poster.path, previewTarget });

// Each gives the columns that describe the upload. Its bytes are at `path`, or at `paths.target`.
const PREPARERS = {
    image: (paths) => convert('image', paths),
    video: async (paths, { poster }) => ({
        ...(await convert('video', paths)),
        ...(await convertPoster(poster, paths)),
    }),
    voice: async (paths, { waveform }) => ({ ...(await convert('voice', paths)), waveform }),
    file: (paths, { file, fileName }) => ({
        path: paths.source,
        extension: '',
        fileName: cleanFileName(fileName ?? file.originalname),
    }),
};

/** Turns the parts that were received into `folder` into stored Media. */
export const storeUpload = async (uploaderId, kind, folder, parts) => {
    await spendAllowance(uploaderId, parts.file.size + (parts.poster?.size ?? 0));

    const paths = {
        source: parts.file.path,
        target: join(folder, 'converted'),
        previewTarget: join(folder, 'preview'),
    };
    const { path = paths.target, extension, ...columns } = await PREPARERS[kind](paths, parts);
    const url = createMediaUrl(extension);
    const previewUrl = columns.placeholder ? createMediaUrl('.webp') : null;
    const { size: fileSize } = await stat(path);

    // The row comes first. After a crash it expires; a file with no row would stay for good.
    const media = await asServer((db) =>
        insertMedia(db, { ...columns, url, previewUrl, kind, uploaderId, fileSize })
    );
    const preview = previewUrl ? [{ path: paths.previewTarget, url: previewUrl }] : [];
    await keepFiles([{ path, url }, ...preview]);
    return media;
};
