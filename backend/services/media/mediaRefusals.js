import { findBrokenMediaLimit } from '../../../common/limits.js';
import Refusal from '../../utils/Refusal.js';

const NAMES = {
    image: 'A picture',
    poster: 'A poster',
    video: 'A video',
    voice: 'A voice message',
    file: 'A file',
};

const PICTURE_FORMATS = 'JPEG, PNG, WebP, GIF, HEIC or AVIF';

const FORMATS = {
    image: PICTURE_FORMATS,
    poster: PICTURE_FORMATS,
    video: 'MP4, MOV or WebM',
    voice: 'AAC, Opus, MP3 or WAV',
};

const explain = (code, { kind, maxMb, maxSeconds }) => {
    if (code === 'too_large') return `${NAMES[kind]} can be at most ${maxMb} MB.`;
    if (code === 'too_long') return `${NAMES[kind]} can last at most ${maxSeconds} seconds.`;
    return `${NAMES[kind]} must be a whole ${FORMATS[kind]} file.`;
};

export const refuseMedia = ({ code, message, ...details }) =>
    new Refusal(code, message ?? explain(code, details), details);

export const refuseOversize = (kind) =>
    refuseMedia(findBrokenMediaLimit(kind, { bytes: Infinity }));

export const checkFileSize = (kind, bytes) => {
    if (bytes === 0) {
        throw refuseMedia({
            code: 'unsupported',
            reason: 'empty_file',
            message: 'The file is empty.',
        });
    }
    if (findBrokenMediaLimit(kind, { bytes })) throw refuseOversize(kind);
};
