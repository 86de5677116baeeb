import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { asServer } from '../../config/database.js';
import { insertMedia } from '../../models/media.js';

import { convert } from './converters.js';
import { cleanFileName } from './fileNames.js';
import { removeLocation } from './locations.js';
import { createMediaUrl, keepFiles } from './mediaFolder.js';

const convertPoster = (requester, poster, { previewTarget }) =>
    poster && convert(requester, 'poster', { source: poster.path, previewTarget });

// Each gives the columns that describe the upload. Its bytes are at `path`, or at `paths.target`.
const PREPARERS = {
    image: (requester, paths) => convert(requester, 'image', paths),
    video: async (requester, paths, { poster }) => ({
        // First, so that a poster that is refused wastes no work.
        ...(await convertPoster(requester, poster, paths)),
        ...(await convert(requester, 'video', paths)),
    }),
    voice: async (requester, paths, { waveform, fileName }) => ({
        ...(await convert(requester, 'voice', paths)),
        waveform,
        // An audio file comes with its name. A recording has none.
        fileName: fileName ? cleanFileName(fileName) : null,
    }),
    file: async (requester, paths, { file, fileName }) => ({
        path: await removeLocation(requester, paths),
        locationRemoved: true,
        extension: '',
        fileName: cleanFileName(fileName ?? file.originalname),
    }),
};

/** Turns the parts that were received into `folder` into stored Media of `requester.memberId`. */
export const storeUpload = async (requester, kind, folder, parts) => {
    const paths = {
        source: parts.file.path,
        target: join(folder, 'converted'),
        previewTarget: join(folder, 'preview'),
    };
    const {
        path = paths.target,
        extension,
        ...columns
    } = await PREPARERS[kind](requester, paths, parts);
    const url = createMediaUrl(extension);
    const previewUrl = columns.placeholder ? createMediaUrl('.webp') : null;
    const { size: fileSize } = await stat(path);

    // The row comes first. After a crash it expires; a file with no row would stay for good.
    const media = await asServer((db) =>
        insertMedia(db, {
            ...columns,
            url,
            previewUrl,
            kind,
            uploaderId: requester.memberId,
            fileSize,
        })
    );
    const preview = previewUrl ? [{ path: paths.previewTarget, url: previewUrl }] : [];
    await keepFiles([{ path, url }, ...preview]);
    return media;
};
