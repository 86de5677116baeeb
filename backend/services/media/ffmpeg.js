// The system's ffmpeg, for the videos that some devices cannot play.
import { execFile } from 'node:child_process';
import os from 'node:os';
import { promisify } from 'node:util';

import { MEDIA_LIMITS } from '../../../common/limits.js';

const COPY = { edgePx: 1280, framesPerSecond: 30 };
// Cheap phones decode no more than this.
const PLAYABLE_EDGE_PX = 1920;
const PLAYABLE_PIXELS = ['yuv420p', 'yuvj420p'];
const PLAYABLE_SOUND = ['aac', 'mp3', undefined];
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

// A minute of 4K HDR takes about a quarter of this on one slow core.
const TIMEOUT_MS = 60 * 60_000;

// Only the containers that the server stores: a playlist would have it open other files.
const READING = '-v error -protocol_whitelist file -format_whitelist mov,matroska'.split(' ');

// Without it, HDR looks washed out. BT.2020 is assumed, since some clips name only their transfer.
const TONE_MAPPING = [
    'zscale=primariesin=bt2020:matrixin=bt2020nc:transfer=linear:npl=100',
    'format=gbrpf32le',
    'zscale=primaries=bt709',
    'tonemap=hable:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=tv',
];

const WRITING = `-map 0:v:0 -map 0:a:0? -map_metadata -1 -threads 2
    -c:v libx264 -preset veryfast -crf 25 -maxrate 2500k -bufsize 5000k
    -c:a aac -ac 2 -b:a 96k -f mp4`.split(/\s+/);

const run = async (program, args, signal) => {
    const options = { signal, timeout: TIMEOUT_MS, killSignal: 'SIGKILL' };
    const running = promisify(execFile)(program, args, options);
    // The live room and members' uploads come first.
    running.child.once('spawn', () =>
        os.setPriority(running.child.pid, os.constants.priority.PRIORITY_LOW)
    );
    return (await running).stdout;
};

let isInstalled;

/** Asks once in a process's life. */
export const hasFfmpeg = () =>
    (isInstalled ??= run('ffprobe', ['-version']).then(
        () => true,
        () => false
    ));

/** Gives ffprobe's account of the video's `picture` and `sound`, and its `container`. */
export const probeVideo = async (path, signal) => {
    const args = [...READING, '-show_streams', '-show_format', '-of', 'json', path];
    const { streams, format } = JSON.parse(await run('ffprobe', args, signal));
    const find = (type) => streams.find((stream) => stream.codec_type === type);
    return { picture: find('video'), sound: find('audio'), container: format.format_name };
};

const isHdr = (picture) => HDR_TRANSFERS.includes(picture.color_transfer);

export const playsEverywhere = ({ picture, sound, container }) =>
    container.includes('mp4') &&
    picture.codec_name === 'h264' &&
    PLAYABLE_PIXELS.includes(picture.pix_fmt) &&
    !isHdr(picture) &&
    Math.max(picture.width, picture.height) <= PLAYABLE_EDGE_PX &&
    PLAYABLE_SOUND.includes(sound?.codec_name);

const chooseFrameRate = (picture) => {
    const [frames, seconds] = picture.avg_frame_rate.split('/');
    // A browser's recording states none.
    return Math.min(frames / seconds || Infinity, COPY.framesPerSecond);
};

// Frames and pixels are dropped first, since tone mapping is the slow part.
const listFilters = (picture) => [
    `fps=${chooseFrameRate(picture)}:eof_action=pass`,
    `scale='min(${COPY.edgePx},iw)':'min(${COPY.edgePx},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`,
    ...(isHdr(picture) ? TONE_MAPPING : []),
    'format=yuv420p',
];

/** Writes an upright H.264 and AAC copy to `target`, and a picture from its start to `poster`. */
export const copyVideo = async ({ source, target, poster }, { picture }, signal) => {
    const length = ['-t', String(MEDIA_LIMITS.video.seconds + 0.3)];
    const filters = ['-filter_threads', '1', '-vf', listFilters(picture).join()];
    const input = ['-nostdin', ...READING, '-threads', '2', '-i'];
    await run('ffmpeg', [...input, source, ...length, ...filters, ...WRITING, target], signal);

    // The most typical of the first frames, since the very first is often black.
    const still = '-vf thumbnail=20 -frames:v 1 -c:v png -f image2 -update 1'.split(' ');
    await run('ffmpeg', [...input, target, ...still, poster], signal);
};
