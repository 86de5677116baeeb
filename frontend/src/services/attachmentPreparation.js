import { findBrokenMediaLimit } from '../../../common/limits';
import { Failure } from '../utils/failures';

import { dropScratchFile } from './device/scratchFiles';
import { compressVideo, inspectVideo } from './device/videoCompression';
import { compressPicture } from './pictureCompression';

const enforceLimit = (kind, measures) => {
    const brokenLimit = findBrokenMediaLimit(kind, measures);
    if (brokenLimit) throw new Failure(brokenLimit);
};

const prepareVideo = async (picked, { onPoster, onProgress, signal }) => {
    const { file: original, poster } = await inspectVideo(picked);
    if (poster) onPoster(poster);
    // Compressing takes long and would not make it any shorter.
    enforceLimit('video', { seconds: original.durationSec });
    if (signal.aborted) throw new Failure({ code: 'cancelled' });

    const file = await compressVideo(original, { onProgress, signal });
    enforceLimit('video', { bytes: file.size });
    return { kind: 'video', file, ...(poster && { poster }) };
};

const prepareFile = (file) => {
    enforceLimit('file', { bytes: file.size });
    return { kind: 'file', file };
};

const PREPARERS = { image: compressPicture, video: prepareVideo, file: prepareFile };

/**
 * Turns what was picked into an attachment that is compressed and within the limits, or throws a
 * Failure. A video reports its poster early, and its progress from 0 to 1.
 */
export const prepareAttachment = async ({ kind, file }, options) => {
    if (file.size === 0) throw new Failure({ code: 'unsupported' });
    return PREPARERS[kind](file, options);
};

/** Frees what preparing made. What was picked may be the member's only copy, and is left alone. */
export const dropPrepared = ({ file: picked, poster, attachment }) =>
    [poster, attachment?.file]
        .filter((made) => made && made.uri !== picked.uri)
        .forEach(dropScratchFile);
