// A TIFF, like most camera raw, keeps its tags in the directories that also lead to its pixels.
// So its EXIF cannot go as one block, as a JPEG's does.
const HEADER = /^(II(\*\0|R[OS]|U\0)|MM(\0\*|OR))/;
const GPS_DIRECTORY = 0x8825;
// IPTC, and Photoshop's copy of it.
const PLACE_NAME_TAGS = [0x83bb, 0x8649];
// Nikon's note is a TIFF of its own, and a raw needs most of it. These tags hold the place and more IPTC.
const NIKON_NOTE = { text: 'Nikon\0\x02', offset: 10, placeTags: [0x0039, 0x0e01] };
const ENTRY_BYTES = 12;
const BYTES_BY_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

// Canon's CR3 is an MP4, with the GPS directory as a small TIFF in this box.
const CR3_GPS_BOX = 'CMT4';
const CR3_HEAD_BYTES = 1 << 20;

const openTiff = (bytes) => {
    const isLittleEndian = bytes[0] === 'I'.charCodeAt(0);
    const read = (at, size) =>
        at + size > bytes.length
            ? 0
            : bytes[isLittleEndian ? 'readUIntLE' : 'readUIntBE'](at, size);

    const readEntry = (at) => {
        const size = (BYTES_BY_TYPE[read(at + 2, 2)] ?? 0) * read(at + 4, 4);
        const offset = read(at + 8, 4);
        const start = size > 4 ? offset : at + 8;
        return { tag: read(at, 2), offset, value: bytes.subarray(start, start + size) };
    };
    const listEntries = (at) =>
        Array.from({ length: at && read(at, 2) }, (_, index) =>
            readEntry(at + 2 + index * ENTRY_BYTES)
        );
    // There are some thirty GPS tags. A directory that claims more is not one.
    const blankGps = (at) => {
        const entries = listEntries(at);
        if (!at || at > bytes.length || entries.length > 64) return;
        for (const { value } of entries) value.fill(0);
        bytes.subarray(at, at + 2 + entries.length * ENTRY_BYTES).fill(0);
    };
    const firstDirectory = read(4, 4);
    const find = (wanted) => listEntries(firstDirectory).find(({ tag }) => tag === wanted);
    const blankTags = (tags) => tags.forEach((tag) => find(tag)?.value.fill(0));
    return { firstDirectory, find, blankTags, blankGps };
};

/** Blanks the location of a TIFF or camera raw, all but its XMP. Anything else is left alone. */
export const blankTiffLocation = (bytes) => {
    const head = bytes.toString('latin1', 0, CR3_HEAD_BYTES);
    if (HEADER.test(head)) {
        const { find, blankTags, blankGps } = openTiff(bytes);
        blankGps(find(GPS_DIRECTORY)?.offset);
        blankTags(PLACE_NAME_TAGS);
        const note = bytes.indexOf(NIKON_NOTE.text);
        if (note > 0)
            openTiff(bytes.subarray(note + NIKON_NOTE.offset)).blankTags(NIKON_NOTE.placeTags);
    } else if (head.startsWith('ftypcrx ', 4) && head.includes(CR3_GPS_BOX)) {
        const { firstDirectory, blankGps } = openTiff(
            bytes.subarray(head.indexOf(CR3_GPS_BOX) + CR3_GPS_BOX.length)
        );
        blankGps(firstDirectory);
    }
};
