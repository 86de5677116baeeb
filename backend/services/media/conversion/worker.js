// Runs in the pool's processes. Each kind's libraries are large, so they load on first use.
import UnusableMedia from './UnusableMedia.js';

const CONVERTERS = {
    file: () => import('./file.js'),
    image: () => import('./picture.js'),
    poster: () => import('./poster.js'),
    video: () => import('./video.js'),
    voice: () => import('./voice.js'),
};

/** Reads `paths.source` and writes the other paths. Gives `result`, `refusal` or `diskError`. */
export default async ({ kind, paths }) => {
    const { default: convert } = await CONVERTERS[kind]();
    try {
        return { result: await convert(paths) };
    } catch (error) {
        if (error instanceof UnusableMedia) return { refusal: error.refusal };
        // Only the disk's errors are ours. Whatever else a decoder throws is about the bytes.
        if (error.syscall) return { diskError: { code: error.code, message: error.message } };
        return { refusal: { code: 'unsupported' } };
    }
};
