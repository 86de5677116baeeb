// Cameras and programs add blocks of their own to a JPEG, which ExifReader does not open.
import { blankTiffLocation } from './tiffLocation.js';

const MARKERS = { lowest: 0xc0, scan: 0xda, firstApp: 0xe0, lastApp: 0xef };
// What shows the picture, with its colours and HDR, and what pictureLocation.js looks into.
const KNOWN_BLOCK =
    /^(JFIF|Exif|ICC_PROFILE|Adobe|MPF|AMPF|AROT|urn:iso:|http:\/\/ns\.adobe\.com\/|Photoshop 3)/;
const EXIF_NAME = 'Exif\0\0';

// An IPTC record opens with its version. Each field is 0x1c, two bytes of id, a length and a value.
const IPTC_START = Buffer.from('1c0200000200', 'hex');
const IPTC_FIELD = { start: 0x1c, headBytes: 5 };
const IPTC_PLACES = [0x021a, 0x021b, 0x025a, 0x025c, 0x025f, 0x0264, 0x0265];

// None unless they lead to the pixels: other data can look like the start of a JPEG by chance.
const listBlocks = (bytes) => {
    const blocks = [];
    let at = 2;
    while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] >= MARKERS.lowest) {
        const marker = bytes[at + 1];
        if (marker === MARKERS.scan) return blocks;
        // Markers may be padded with 0xff.
        const end = marker === 0xff ? at + 1 : at + 2 + bytes.readUInt16BE(at + 2);
        if (marker >= MARKERS.firstApp && marker <= MARKERS.lastApp) {
            blocks.push(bytes.subarray(at + 4, end));
        }
        at = end;
    }
    return [];
};

/** Blanks the blocks that may hold anything, in the JPEG that `bytes` begins with. */
export const blankUnknownBlocks = (bytes) => {
    const blocks = listBlocks(bytes);
    for (const block of blocks) {
        if (!KNOWN_BLOCK.test(block.toString('latin1'))) block.fill(0);
    }
    // ExifReader opens only one.
    const exifs = blocks.filter((block) => block.toString('latin1').startsWith(EXIF_NAME));
    if (exifs.length < 2) return;
    for (const exif of exifs) blankTiffLocation(exif.subarray(EXIF_NAME.length));
};

/** Blanks the places in IPTC wherever it lies, as some programs put it after the picture. */
export const blankIptcPlaces = (bytes) => {
    for (let at = bytes.indexOf(IPTC_START); at >= 0; at = bytes.indexOf(IPTC_START, at + 1)) {
        while (bytes[at] === IPTC_FIELD.start && at + IPTC_FIELD.headBytes <= bytes.length) {
            const start = at + IPTC_FIELD.headBytes;
            const end = start + bytes.readUInt16BE(at + 3);
            if (IPTC_PLACES.includes(bytes.readUInt16BE(at + 1))) {
                bytes.subarray(start, end).fill(' ');
            }
            at = end;
        }
    }
};
