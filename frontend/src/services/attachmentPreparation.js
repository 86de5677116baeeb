import { findBrokenMediaLimit } from '../../../common/limits';
import { Failure } from '../utils/failures';

import { dropScratchFile } from './device/files/scratchFiles';
import { compressVideo, inspectVideo } from './device/media/videoCompression';
import { compressPicture } from './pictureCompression';

// Runs one job at a time. A cancelled job frees the lane at once: its encoder may never answer.
const createLane = () => {
    let last = Promise.resolve();
    return (signal, work) => {
        const run = (resolve, reject) => {
            const cancel = () => reject(new Failure({ code: 'cancelled' }));
            if (signal.aborted) return cancel();
            signal.addEventListener('abort', cancel);
            work().then(resolve, reject);
        };
        const result = last.then(() => new Promise(run));
        last = result.catch(() => {});
        return result;
    };
};

// Each job takes much memory. With two lanes, no picture or refusal waits for a video.
const inQuickLane = createLane();
const inSlowLane = createLane();

const enforceLimit = (kind, measures) => {
    const brokenLimit = findBrokenMediaLimit(kind, measures);
    if (brokenLimit) throw new Failure(brokenLimit);
};

const preparePicture = (file, { signal }) => inQuickLane(signal, () => compressPicture(file));

const prepareVideo = async (picked, { onPoster, onProgress, signal }) => {
    const { file: original, poster } = await inQuickLane(signal, () => inspectVideo(picked));
    if (poster) onPoster(poster);
    // Compressing takes long and would not make it any shorter.
    enforceLimit('video', { seconds: original.durationSec });

    const file = await inSlowLane(signal, () => compressVideo(original, { onProgress, signal }));
    enforceLimit('video', { bytes: file.size });
    return { kind: 'video', file, ...(poster && { poster }) };
};

const prepareFile = (file) => {
    enforceLimit('file', { bytes: file.size });
    return { kind: 'file', file };
};

const PREPARERS = { image: preparePicture, video: prepareVideo, file: prepareFile };

/**
 * Turns what was picked into an attachment that is compressed and within the limits, or throws a
 * Failure. A video reports its poster early, and its progress from 0 to 1.
 */
export const prepareAttachment = async ({ kind, file }, options) => {
    if (file.size === 0) throw new Failure({ code: 'unsupported', reason: 'empty_file' });
    return PREPARERS[kind](file, options);
};

/** Frees what preparing made. What was picked may be the member's only copy, and is left alone. */
export const dropPrepared = ({ file: picked, poster, attachment }) =>
    [poster, attachment?.file]
        .filter((made) => made && made.uri !== picked.uri)
        .forEach(dropScratchFile);
