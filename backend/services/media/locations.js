import { join } from 'node:path';

import { fileTypeFromFile } from 'file-type';

import { getDatabase } from '../../config/database.js';
import { updateMedia } from '../../models/media.js';
import Refusal from '../../utils/Refusal.js';

import { convert } from './converters.js';
import { inWorkFolder } from './incomingFolder.js';
import { keepFiles, locate } from './mediaFolder.js';

const PHOTOS_AND_VIDEOS =
    /^(image\/(jpeg|a?png|webp|hei[cf]|avif|tiff|x-(adobe|canon|fujifilm|nikon|olympus|panasonic|sony))|video\/(mp4|quicktime|3gpp|x-m4v|webm|matroska))/;

/** Gives the path of the file to keep: `target` for a photo or video, and otherwise `source`. */
export const removeLocation = async (requester, { source, target }) => {
    const type = await fileTypeFromFile(source);
    if (!PHOTOS_AND_VIDEOS.test(type?.mime)) return source;
    await convert(requester, 'file', { source, target });
    return target;
};

/** For a file that was stored with its location, before it is next served. */
export const removeStoredLocation = (readerId, url) =>
    inWorkFolder(async (folder) => {
        const paths = { source: locate(url), target: join(folder, 'converted') };
        const path = await removeLocation({ memberId: readerId }, paths).catch((error) => {
            throw error.code === 'ENOENT' ? Refusal.notFound() : error;
        });
        if (path === paths.target) await keepFiles([{ path, url }]);
        await updateMedia(getDatabase(), url, { locationRemoved: true });
    });
