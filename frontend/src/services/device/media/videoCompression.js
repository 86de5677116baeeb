import { compress, probe } from '@bsky.app/video-compressor';
import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { POSTER_QUALITY, VIDEO_EDGE_PX } from '../../../constants/video';
import { Failure } from '../../../utils/failures';
import { chooseVideoBitrate } from '../../../utils/media/videoBitrate';
import { dropScratchFile } from '../files/localFiles';

/** The video with its upright size and duration, and its poster. */
export const inspectVideo = async (file) => {
    const { uri, width, height } = await getThumbnailAsync(file.uri, {
        quality: POSTER_QUALITY,
    }).catch(() => {
        throw new Failure({ code: 'unsupported' });
    });
    const { size } = new File(uri);
    return {
        file: { ...file, width, height },
        poster: { uri, name: 'poster.jpg', mimeType: 'image/jpeg', size, width, height },
    };
};

export const canCompress = async () => true;

const encode = async (file, { onProgress, signal }) => {
    const { codec, duration } = await probe(file.uri);
    // Android says "avc" and iOS "avc1".
    const isH264 = codec.startsWith('avc');
    const targetBitrate = chooseVideoBitrate({ isH264, size: file.size, durationSec: duration });
    if (!targetBitrate) return file;

    const options = { codec: 'h264', maxSize: VIDEO_EDGE_PX, targetBitrate };
    const { uri, size, audioDropped } = await compress(file.uri, options, { onProgress, signal });
    // Android carries over no sound but AAC.
    if (audioDropped) {
        dropScratchFile({ uri });
        return file;
    }
    return { ...file, uri, size, name: 'video.mp4', mimeType: 'video/mp4' };
};

/** H.264 and AAC, or the original where the phone's encoder fails or would lose the sound. */
export const compressVideo = (file, options) => encode(file, options).catch(() => file);
