// An MP4 or MOV is a tree of boxes, each opening with its size and a type of four letters.
const PARENTS = ['moov', 'trak', 'mdia'];
const FOR_PLAYING = 'ftyp mdat moof mvex mvhd tkhd edts mdhd hdlr minf'.split(' ');
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;

/** The boxes at one level, as views of `bytes`. One of an impossible size takes all that is left. */
function* readBoxes(bytes) {
    while (bytes.length >= HEADER_BYTES) {
        const stated = bytes.readUInt32BE(0);
        const isLong = stated === 1 && bytes.length >= LONG_HEADER_BYTES;
        const header = isLong ? LONG_HEADER_BYTES : HEADER_BYTES;
        const size = isLong ? Number(bytes.readBigUInt64BE(8)) : stated || bytes.length;
        const isWhole = size >= header && size <= bytes.length;
        const box = isWhole ? bytes.subarray(0, size) : bytes;
        yield { type: box.toString('latin1', 4, 8), box, content: box.subarray(header), isWhole };
        bytes = bytes.subarray(box.length);
    }
}

/** The same, with the movie and its tracks opened. */
export const listLeaves = (bytes, parents = PARENTS) =>
    [...readBoxes(bytes)].flatMap((each) =>
        each.type === parents[0] ? listLeaves(each.content, parents.slice(1)) : each
    );

/** The kind of each track, such as `vide` and `soun`. */
export const listTrackKinds = (leaves) =>
    leaves
        .filter(({ type }) => type === 'hdlr')
        .map(({ content }) => content.toString('latin1', 8, 12));

export const isForPlaying = ({ type }) => FOR_PLAYING.includes(type);

/** Turns a box into padding. Nothing moves, so the offsets in the file still hold. */
export const blankBox = ({ box, content }) => {
    box.write('free', 4);
    content.fill(0);
};
