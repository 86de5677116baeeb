import { failAsUnreachable } from '../utils/failures';

import { readRange } from './device/files/fileRanges';

/** Runs `work(mediabunny, input)` on a local file that is in one of the named formats. */
export const withRecording = async (file, formatNames, work) => {
    const bunny = await import('mediabunny').catch(failAsUnreachable);
    const input = new bunny.Input({
        formats: formatNames.map((name) => bunny[name]),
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
