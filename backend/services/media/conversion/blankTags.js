import { readFile, writeFile } from 'node:fs/promises';

import UnusableMedia from './UnusableMedia.js';

// An MP4 is a tree of boxes, each opening with its size and a type of four letters.
const PARENTS = ['moov', 'trak', 'mdia'];
const FOR_PLAYING = 'ftyp mdat moof mvex mvhd tkhd edts mdhd hdlr minf'.split(' ');
const TRACK_KINDS = ['vide', 'soun'];

const blankBoxes = (bytes) => {
    while (bytes.length > 0) {
        const stated = bytes.readUInt32BE(0);
        const [header, size] =
            stated === 1 ? [16, Number(bytes.readBigUInt64BE(8))] : [8, stated || bytes.length];
        if (size < header || size > bytes.length) throw new UnusableMedia({ code: 'unsupported' });

        const type = bytes.toString('latin1', 4, 8);
        const content = bytes.subarray(header, size);
        // A track of any other kind can hold a camera's whole route, mixed in with the frames.
        if (type === 'hdlr' && !TRACK_KINDS.includes(content.toString('latin1', 8, 12))) {
            throw new UnusableMedia({ code: 'unsupported' });
        }
        if (PARENTS.includes(type)) {
            blankBoxes(content);
        } else if (!FOR_PLAYING.includes(type)) {
            bytes.write('free', 4);
            content.fill(0);
        }
        bytes = bytes.subarray(size);
    }
};

/**
 * Copies an MP4 that mediabunny cannot rewrite, with all that a player does not need turned into
 * padding. Nothing moves, so the offsets in the file still hold.
 */
export const blankTags = async (source, target) => {
    const bytes = await readFile(source);
    blankBoxes(bytes);
    await writeFile(target, bytes);
};
