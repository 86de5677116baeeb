// Cuts a video by copying its packets. That needs no codec, so it is the same on phones and the web,
// but a part can begin only at a key frame.
import { MB } from '../../../common/limits';
import { Failure } from '../utils/failures';

import { startScratchFile } from './device/files/fileRanges';
import { dropScratchFile } from './device/files/localFiles';
import { convertInput, withMediaInput } from './mediaInput';

const CLOSEST_STARTS_SEC = 0.9;

const withInput = (file, work) =>
    withMediaInput(file, ['MP4', 'QTFF', 'WEBM', 'MATROSKA'], work).catch((error) => {
        throw error instanceof Failure ? error : new Failure({ code: 'untrimmable' });
    });

/** `{ durationSec, starts }`: the seconds at which a part of this local file can begin. */
export const readOutline = (file) =>
    withInput(file, async ({ EncodedPacketSink }, input) => {
        const track = await input.getPrimaryVideoTrack();
        const packets = new EncodedPacketSink(track);
        const starts = [];
        let key = await packets.getFirstKeyPacket({ metadataOnly: true });
        while (key) {
            const isApart = !(key.timestamp - starts.at(-1) < CLOSEST_STARTS_SEC);
            // Before 0 is what an earlier edit has hidden.
            if (key.timestamp + key.duration > 0 && isApart)
                starts.push(Math.max(key.timestamp, 0));
            key = await packets.getNextKeyPacket(key, { metadataOnly: true });
        }
        if (starts.length === 0) throw new Error('No key frame');
        return { durationSec: await track.computeDuration(), starts };
    });

const chooseFormat = (bunny, inputFormat) => {
    if (inputFormat === bunny.WEBM) return new bunny.WebMOutputFormat();
    // With its index at the end, the file is written as it is read.
    const Format = inputFormat === bunny.QTFF ? bunny.MovOutputFormat : bunny.Mp4OutputFormat;
    return new Format({ fastStart: false });
};

const toTarget = ({ StreamTarget }, scratch) => {
    const write = async ({ position, data }) => {
        try {
            scratch.write(position, data);
        } catch {
            throw new Failure({ code: 'device_full' });
        }
        // A phone reads and writes synchronously, and would otherwise not draw until the end.
        await new Promise((resolve) => setTimeout(resolve));
    };
    return new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize: MB });
};

/** A scratch file with the picture and sound from `start` to `end`, and none of the file's tags. */
export const trimVideo = (file, { start, end }, { signal, onProgress }) =>
    withInput(file, async (bunny, input) => {
        const format = chooseFormat(bunny, await input.getFormat());
        const name = `video${format.fileExtension}`;
        const scratch = startScratchFile({ name, mimeType: format.mimeType });
        try {
            const options = {
                input,
                output: new bunny.Output({ format, target: toTarget(bunny, scratch) }),
                trim: { start, end },
                // Any other policy leaves hidden frames of what the member has cut off.
                copy: { mode: 'forced', boundaryPolicy: 'shrink' },
                tags: {},
            };
            await convertInput(bunny, options, { signal, onProgress });
        } catch (error) {
            dropScratchFile(scratch.finish());
            throw signal.aborted ? new Failure({ code: 'cancelled' }) : error;
        }
        return { ...scratch.finish(), durationSec: end - start };
    });
