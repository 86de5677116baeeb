import { failAsUnreachable } from '../utils/failures';

import { readRange } from './device/files/fileRanges';

/** Runs `work(mediabunny, input)` on a local file in one of the named formats. Null allows any. */
export const withMediaInput = async (file, formatNames, work) => {
    const bunny = await import('mediabunny').catch(failAsUnreachable);
    const input = new bunny.Input({
        formats: formatNames?.map((name) => bunny[name]) ?? bunny.ALL_FORMATS,
        source: new bunny.CustomSource({
            getSize: () => file.size,
            read: (start, end) => readRange(file, start, end),
            prefetchProfile: 'fileSystem',
        }),
    });
    try {
        return await work(bunny, input);
    } finally {
        input.dispose();
    }
};

/** Converts an input's first picture and sound. Throws if either would be lost, or if it is cancelled. */
export const convertInput = async ({ Conversion }, options, { signal, onProgress }) => {
    const conversion = await Conversion.init({
        ...options,
        tracks: 'primary',
        showWarnings: false,
    });
    if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user')) {
        throw new Error('The picture or the sound would be lost');
    }
    conversion.onProgress = (progress) => onProgress(progress);
    signal.addEventListener('abort', () => conversion.cancel());
    if (!signal.aborted) await conversion.execute();
    if (signal.aborted) throw new Error('Cancelled');
};
