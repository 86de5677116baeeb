import pLimit from 'p-limit';

import { findBrokenMediaLimit } from '../../../common/limits';
import { Failure } from '../utils/failures';

import { toVoiceAttachment } from './audioFiles';
import { dropScratchFile } from './device/files/localFiles';
import { canCompress, compressVideo, inspectVideo } from './device/media/videoCompression';
import { compressPicture } from './pictureCompression';

// Each job takes much memory. With two limiters, no picture or refusal waits for a video.
const quickJobs = pLimit(1);
const videoJobs = pLimit(1);

// A cancelled job ends its turn at once: its encoder may never answer.
const runInTurn = (limit, signal, work) =>
    limit(
        () =>
            new Promise((resolve, reject) => {
                const cancel = () => reject(new Failure({ code: 'cancelled' }));
                if (signal.aborted) return cancel();
                signal.addEventListener('abort', cancel);
                work().then(resolve, reject);
            })
    );

const enforceLimit = (kind, measures) => {
    const brokenLimit = findBrokenMediaLimit(kind, measures);
    if (brokenLimit) throw new Failure(brokenLimit);
};

const preparePicture = (file, { signal }) =>
    runInTurn(quickJobs, signal, () => compressPicture(file));

const checkVideo = async (picked, { onPoster, signal }) => {
    const { file, poster } = await runInTurn(quickJobs, signal, () => inspectVideo(picked));
    if (poster) onPoster?.(poster);
    // Compressing takes long and would not make it any shorter.
    enforceLimit('video', { seconds: file.durationSec });
    // Refused now, it can still be trimmed in the preview.
    const brokenLimit = findBrokenMediaLimit('video', { bytes: file.size });
    if (brokenLimit && !(await canCompress(file))) throw new Failure(brokenLimit);
    return { kind: 'video', file, poster, needsPreparing: true };
};

const prepareFile = (file) => {
    enforceLimit('file', { bytes: file.size });
    return { kind: 'file', file };
};

const checkAudio = async (file) => (await toVoiceAttachment(file)) ?? prepareFile(file);

const PREPARERS = {
    image: preparePicture,
    video: checkVideo,
    audio: checkAudio,
    file: prepareFile,
};

/**
 * The quick part of preparing, for the preview. It gives an attachment, or throws a Failure. A video
 * reports its poster even if it is refused, and still `needsPreparing`.
 */
export const checkAttachment = async ({ kind, file }, options) => {
    if (file.size === 0) throw new Failure({ code: 'unsupported', reason: 'empty_file' });
    return PREPARERS[kind](file, options);
};

/**
 * Turns what was picked into an attachment that is compressed and within the limits, or throws a
 * Failure. A video reports its progress from 0 to 1.
 */
export const prepareAttachment = async (picked, { onProgress, signal }) => {
    const { needsPreparing, ...checked } = await checkAttachment(picked, { signal });
    if (!needsPreparing) return checked;
    const file = await runInTurn(videoJobs, signal, () =>
        compressVideo(checked.file, { onProgress, signal })
    );
    try {
        enforceLimit('video', { bytes: file.size });
    } catch (failure) {
        dropPrepared({ file: picked.file, attachment: { ...checked, file } });
        throw failure;
    }
    return { ...checked, file };
};

/** Frees what preparing made. What was picked may be the member's only copy, and is left alone. */
export const dropPrepared = ({ file: picked, attachment, poster = attachment?.poster }) =>
    [poster, attachment?.file]
        .filter((made) => made && made.uri !== picked.uri)
        .forEach(dropScratchFile);
