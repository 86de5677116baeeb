// What video and voice share: reading a container, and writing it again without its tags.
import { open } from 'node:fs/promises';

import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
    ADTS,
    Conversion,
    FilePathSource,
    Input,
    Logging,
    LogLevel,
    MATROSKA,
    MP3,
    MP4,
    Mp4OutputFormat,
    OGG,
    Output,
    QTFF,
    registerDecoder,
    StreamTarget,
    WAVE,
    WEBM,
} from 'mediabunny';

import { findBrokenMediaLimit, MB } from '../../../../common/limits.js';

import OpusAudioDecoder from './OpusAudioDecoder.js';
import UnusableMedia from './UnusableMedia.js';

// Not mediabunny's whole list: an HLS playlist would have it open the files that it names.
const FORMATS = [MP4, QTFF, WEBM, MATROSKA, OGG, WAVE, ADTS, MP3];
const WRITE_IN_CHUNKS = { chunked: true, chunkSize: MB };

Logging.level = LogLevel.Silent;
registerDecoder(OpusAudioDecoder);
registerAacEncoder();

export const createMp4Format = () => new Mp4OutputFormat({ fastStart: 'in-memory' });

export const withRecording = async (path, work) => {
    const input = new Input({ source: new FilePathSource(path), formats: FORMATS });
    try {
        return await work(input);
    } finally {
        input.dispose();
    }
};

/** Whole seconds by the packets, not the header, which browsers leave empty. Refuses too long. */
export const measureDuration = async (kind, input, tracks) => {
    const start = Math.max(0, await input.getFirstTimestamp(tracks));
    const seconds = (await input.computeDuration(tracks)) - start;
    if (!(seconds > 0)) throw new UnusableMedia({ code: 'unsupported' });

    const broken = findBrokenMediaLimit(kind, { seconds });
    if (broken) throw new UnusableMedia(broken);
    return Math.round(seconds);
};

/** Copies the main tracks to `target`. Sound is re-encoded only if `audio` names another codec. */
export const rewrite = async (input, target, { format, video, audio }) => {
    const file = await open(target, 'w');
    // mediabunny's own file target takes a short write on a full disk for a whole one.
    const write = async ({ data, position }) => {
        for (let done = 0; done < data.length;) {
            done += (await file.write(data, done, data.length - done, position + done))
                .bytesWritten;
        }
    };
    try {
        const stream = new StreamTarget(new WritableStream({ write }), WRITE_IN_CHUNKS);
        const output = new Output({ format, target: stream });
        const conversion = await Conversion.init({
            input,
            output,
            video,
            audio,
            tracks: 'primary',
            tags: {},
            copy: { shiftTolerance: Infinity },
        });
        // Otherwise a video whose sound cannot be kept would be stored silent.
        const lost = conversion.discardedTracks.some(
            ({ reason }) => reason !== 'discarded_by_user'
        );
        if (lost || !conversion.isValid) throw new UnusableMedia({ code: 'unsupported' });
        await conversion.execute();
    } finally {
        await file.close();
    }
};
