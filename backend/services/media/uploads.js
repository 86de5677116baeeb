import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { asServer } from '../../config/database.js';
import { insertMedia } from '../../models/media.js';

import { convert } from './converters.js';
import { cleanFileName } from './fileNames.js';
import { removeLocation } from './locations.js';
import { createMediaUrl, keepFiles } from './mediaFolder.js';

const convertPoster = (turn, poster, { previewTarget }) =>
    poster && convert(turn, 'poster', { source: poster.path, previewTarget });

// Each gives the columns that describe the upload. Its bytes are at `path`, or at `paths.target`.
const PREPARERS = {
    image: (turn, paths) => convert(turn, 'image', paths),
    video: async (turn, paths, { poster }) => ({
        // First, so that a poster that is refused wastes no work.
        ...(await convertPoster(turn, poster, paths)),
        ...(await convert(turn, 'video', paths)),
    }),
    voice: async (turn, paths, { waveform, fileName }) => ({
        ...(await convert(turn, 'voice', paths)),
        waveform,
        // An audio file comes with its name. A recording has none.
        fileName: fileName ? cleanFileName(fileName) : null,
    }),
    file: async (turn, paths, { file, fileName }) => ({
        path: await removeLocation(turn, paths),
        locationRemoved: true,
        extension: '',
        fileName: cleanFileName(fileName ?? file.originalname),
    }),
};

/** Turns the parts that were received into `folder` into stored Media of `turn.memberId`. */
export const storeUpload = async (turn, kind, folder, parts) => {
    const paths = {
        source: parts.file.path,
        target: join(folder, 'converted'),
        previewTarget: join(folder, 'preview'),
    };
    const {
        path = paths.target,
        extension,
        ...columns
    } = await PREPARERS[kind](turn, paths, parts);
    const url = createMediaUrl(extension);
    const previewUrl = columns.placeholder ? createMediaUrl('.webp') : null;
    const { size: fileSize } = await stat(path);

    // The row comes first. After a crash it expires; a file with no row would stay for good.
    const media = await asServer((db) =>
        insertMedia(db, { ...columns, url, previewUrl, kind, uploaderId: turn.memberId, fileSize })
    );
    const preview = previewUrl ? [{ path: paths.previewTarget, url: previewUrl }] : [];
    await keepFiles([{ path, url }, ...preview]);
    return media;
};
