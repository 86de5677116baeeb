// Replaces each sent video that some devices cannot play with a copy that all can. What is left to
// do is in the database, so a restart only begins the current copy again.
import { join } from 'node:path';

import { RECEIVED_EVENTS } from '../../../common/events.js';
import { MEDIA_LIMITS } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { log } from '../../config/log.js';
import { settings } from '../../config/settings.js';
import { findVideoToCopy, replaceVideo, updateMedia } from '../../models/media.js';
import { lockFile } from '../../utils/lockFile.js';
import { repeat } from '../../utils/repeat.js';
import { announceRoomChanges, announceToEditors } from '../announcer.js';

import { withDiskRoom } from './diskReserve.js';
import { copyVideo, hasFfmpeg, playsEverywhere, probeVideo } from './ffmpeg.js';
import { inWorkFolder } from './incomingFolder.js';
import { locate } from './mediaFolder.js';
import { storeUpload } from './uploads.js';

const LOOK_EVERY_MS = 1000;
const MAX_FAILURES = 3;

const makeCopy = ({ url, uploaderId }, description, signal) =>
    inWorkFolder(async (folder) => {
        const [target, poster] = [join(folder, 'copy'), join(folder, 'poster')];
        await copyVideo({ source: locate(url), target, poster }, description, signal);
        const parts = { file: { path: target }, poster: { path: poster } };
        return storeUpload({ memberId: uploaderId, signal }, 'video', folder, parts);
    });

const examine = async (video, signal) => {
    const description = await probeVideo(locate(video.url), signal);
    if (playsEverywhere(description)) {
        await updateMedia(getDatabase(), video.url, { playsEverywhere: true });
        return;
    }
    const copy = await makeCopy(video, description, signal);
    await replaceVideo(getDatabase(), video.url, copy.url);
    // An open report may show it too.
    announceToEditors(RECEIVED_EVENTS.reportsChanged, {});
    await announceRoomChanges();
};

const noteFailure = ({ url, copyFailures }, error) => {
    log.warn(`Cannot make an H.264 copy of ${url}: ${error.stderr?.slice(-500) || error.message}`);
    return updateMedia(getDatabase(), url, { copyFailures: (copyFailures ?? 0) + 1 });
};

const findNext = () => findVideoToCopy(getDatabase(), MAX_FAILURES);

const copyWaitingVideos = async (signal) => {
    // One at a time, among all the servers that share the folder.
    const lock = await lockFile(join(settings.dataDir, 'videos.lock'));
    if (!lock) return;
    try {
        let video;
        while (!signal.aborted && (video = await findNext())) {
            // With no room it throws, and waits without counting a failure.
            await withDiskRoom(MEDIA_LIMITS.video.bytes, () =>
                examine(video, signal).catch((error) => signal.aborted || noteFailure(video, error))
            );
        }
    } finally {
        await lock.close();
    }
};

/** Runs until `signal` aborts. */
export const keepCopyingVideos = async (signal) => {
    if (await hasFfmpeg()) await repeat(signal, LOOK_EVERY_MS, () => copyWaitingVideos(signal));
    else
        log.warn(
            'ffmpeg is not installed, so videos are kept as they are sent, and some will not play on every device.'
        );
};
