import { VIDEO_EDGE_PX } from '../../../constants/video';
import { Failure } from '../../../utils/failures';
import { chooseVideoBitrate } from '../../../utils/media/videoBitrate';
import { withStallLimit } from '../../../utils/stallLimit';
import { withTimeLimit } from '../../../utils/timeLimit';
import { convertInput, withMediaInput } from '../../mediaInput';
import { toLocalFile } from '../files/localFiles.web';
import { drawPoster } from '../videoPoster.web';

const POSTER_SEC = 0.1;
const PLAYER_LIMIT_MS = 10_000;
// Time enough to fetch the library over a poor connection.
const SILENCE_LIMIT_MS = 30_000;

const getScale = ({ width, height }) => Math.min(VIDEO_EDGE_PX / Math.max(width, height), 1);

const nextEvent = (video, event) =>
    new Promise((resolve, reject) => {
        video.addEventListener(event, resolve, { once: true });
        video.onerror = reject;
    });

const seek = (video, seconds) => {
    video.currentTime = seconds;
    return nextEvent(video, 'seeked');
};

const readByPlaying = async (video, file) => {
    await nextEvent(video, 'loadedmetadata');
    // A browser's own recordings state no duration until their end has been seen.
    if (video.duration === Infinity) await seek(video, Number.MAX_SAFE_INTEGER);
    await seek(video, POSTER_SEC);

    const size = { width: video.videoWidth, height: video.videoHeight };
    const scale = getScale(size);
    const [width, height] = [size.width, size.height].map((edge) => Math.round(edge * scale));
    return {
        file: { ...file, ...size, durationSec: video.duration },
        poster: await drawPoster(video, { width, height }),
    };
};

const inspectByPlaying = (file) => {
    const video = Object.assign(document.createElement('video'), {
        muted: true,
        playsInline: true,
        preload: 'auto',
        src: file.uri,
    });
    // An iPhone loads nothing unasked.
    video.load();
    return withTimeLimit(readByPlaying(video, file), PLAYER_LIMIT_MS).finally(() => {
        video.removeAttribute('src');
        video.load();
    });
};

// Other members' devices may well play what this browser cannot, so it goes without a poster.
const inspectContainer = (file) =>
    withMediaInput(file, null, async (_, input) => {
        const track = await input.getPrimaryVideoTrack();
        const size = {
            width: await track.getDisplayWidth(),
            height: await track.getDisplayHeight(),
        };
        return { file: { ...file, ...size, durationSec: await input.computeDuration() } };
    });

export const inspectVideo = (file) =>
    inspectByPlaying(file)
        .catch(() => withTimeLimit(inspectContainer(file), SILENCE_LIMIT_MS))
        .catch(() => {
            throw new Failure({ code: 'unsupported' });
        });

const hasCodecs = (file) =>
    withMediaInput(file, null, async (bunny, input) => {
        const track = await input.getPrimaryVideoTrack();
        return (await track.canDecode()) && bunny.canEncodeVideo('avc');
    });

/** Whether this browser can decode the video, and encode H.264. */
export const canCompress = (file) =>
    withTimeLimit(hasCodecs(file), SILENCE_LIMIT_MS).catch(() => false);

const encode = (file, progress) =>
    withMediaInput(file, null, async (bunny, input) => {
        const isH264 = (await (await input.getPrimaryVideoTrack()).getCodec()) === 'avc';
        const bitrate = chooseVideoBitrate({ ...file, isH264 });
        if (!bitrate) return file;

        const output = new bunny.Output({
            format: new bunny.Mp4OutputFormat(),
            target: new bunny.BufferTarget(),
        });
        const options = {
            input,
            output,
            video: {
                codec: 'avc',
                width: 2 * Math.round((file.width * getScale(file)) / 2),
                quality: new bunny.Quality({ bitrate }),
            },
            // Where the browser has no AAC encoder, the sound goes as it is and the server converts it.
            audio: (await bunny.canEncodeAudio('aac')) ? { codec: 'aac' } : {},
        };
        await convertInput(bunny, options, progress);
        const blob = new Blob([output.target.buffer], { type: 'video/mp4' });
        return { ...file, ...toLocalFile(blob, 'video.mp4') };
    });

/** H.264 where the browser can encode it. Otherwise, or if its encoder stalls, the original. */
export const compressVideo = async (file, { onProgress, signal: cancelled }) => {
    if (!window.VideoEncoder) return file;
    return withStallLimit(cancelled, (signal, onActivity) => {
        const report = (progress) => {
            onActivity();
            onProgress(progress);
        };
        return encode(file, { onProgress: report, signal });
    }).catch(() => file);
};
