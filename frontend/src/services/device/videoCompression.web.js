import { POSTER_QUALITY, VIDEO_EDGE_PX } from '../../constants/video';
import { Failure } from '../../utils/failures';

import { toLocalFile } from './localFiles.web';

const BITS_PER_SECOND = 2_000_000;
const POSTER_SEC = 0.1;

const getScale = ({ width, height }) => Math.min(VIDEO_EDGE_PX / Math.max(width, height), 1);

const openInput = ({ Input, BlobSource, ALL_FORMATS }, { blob }) =>
    new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });

const nextEvent = (video, event) =>
    new Promise((resolve, reject) => {
        video.addEventListener(event, resolve, { once: true });
        video.onerror = reject;
    });

const seek = (video, seconds) => {
    video.currentTime = seconds;
    return nextEvent(video, 'seeked');
};

const drawPoster = async (video, size) => {
    const scale = getScale(size);
    const [width, height] = [size.width, size.height].map((edge) => Math.round(edge * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(video, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: POSTER_QUALITY });
    return { ...toLocalFile(blob, 'poster.jpg'), width, height };
};

const inspectByPlaying = async (file) => {
    const video = Object.assign(document.createElement('video'), { muted: true, src: file.uri });
    try {
        await nextEvent(video, 'loadedmetadata');
        // A browser's own recordings state no duration until their end has been seen.
        if (video.duration === Infinity) await seek(video, Number.MAX_SAFE_INTEGER);
        await seek(video, POSTER_SEC);
        const size = { width: video.videoWidth, height: video.videoHeight };
        return {
            file: { ...file, ...size, durationSec: video.duration },
            poster: await drawPoster(video, size),
        };
    } finally {
        video.removeAttribute('src');
        video.load();
    }
};

// Other members' devices may well play what this browser cannot, so it goes without a poster.
const inspectContainer = async (file) => {
    const input = openInput(await import('mediabunny'), file);
    const track = await input.getPrimaryVideoTrack();
    const size = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
    return { file: { ...file, ...size, durationSec: await input.computeDuration() } };
};

export const inspectVideo = (file) =>
    inspectByPlaying(file)
        .catch(() => inspectContainer(file))
        .catch(() => {
            throw new Failure({ code: 'unsupported' });
        });

const encode = async (file, { onProgress, signal }) => {
    const bunny = await import('mediabunny');
    const input = openInput(bunny, file);
    const isH264 = (await (await input.getPrimaryVideoTrack()).getCodec()) === 'avc';
    const bitrate = (file.size * 8) / file.durationSec;
    if (isH264 && bitrate <= BITS_PER_SECOND) return file;

    const output = new bunny.Output({
        format: new bunny.Mp4OutputFormat(),
        target: new bunny.BufferTarget(),
    });
    const conversion = await bunny.Conversion.init({
        input,
        output,
        tracks: 'primary',
        showWarnings: false,
        video: {
            codec: 'avc',
            width: 2 * Math.round((file.width * getScale(file)) / 2),
            quality: new bunny.Quality({
                bitrate: Math.round(Math.min(BITS_PER_SECOND, bitrate * 2)),
            }),
        },
        // Where the browser has no AAC encoder, the sound goes as it is and the server converts it.
        audio: (await bunny.canEncodeAudio('aac')) ? { codec: 'aac' } : {},
    });
    const losesTrack = conversion.discardedTracks.some(
        ({ reason }) => reason !== 'discarded_by_user'
    );
    if (losesTrack || signal.aborted) return file;

    conversion.onProgress = (progress) => onProgress(progress);
    signal.addEventListener('abort', () => conversion.cancel());
    await conversion.execute();
    const blob = new Blob([output.target.buffer], { type: 'video/mp4' });
    return { ...file, ...toLocalFile(blob, 'video.mp4') };
};

/** H.264 where the browser can encode it, otherwise the original. */
export const compressVideo = (file, options) => encode(file, options).catch(() => file);
