import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { POSTER_QUALITY, VIDEO_EDGE_PX } from '../../constants/video';
import { Failure } from '../../utils/failures';

const PROGRESS_STEP_PERCENT = 2;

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

/** H.264 and AAC, or the original where the phone's encoder fails. */
export const compressVideo = async (file, { onProgress, signal }) => {
    // Its native half loads with it, and most visits send no video.
    const { Video } = require('react-native-compressor');
    const options = {
        maxSize: VIDEO_EDGE_PX,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: (id) =>
            signal.addEventListener('abort', () => Video.cancelCompression(id)),
    };
    const uri = await Video.compress(file.uri, options, onProgress).catch(() => file.uri);
    if (uri === file.uri) return file;
    return { ...file, uri, name: 'video.mp4', mimeType: 'video/mp4', size: new File(uri).size };
};
