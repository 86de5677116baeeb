import { crc32 } from 'node:zlib';

import ExifReader from 'exifreader';

const READING = { expanded: true, includeOffsets: true, async: true, excludeTags: { mpf: true } };

// The names of GPS tags, and of the place names that galleries work out from them.
const LOCATION_WORDS =
    'GPS|[Gg]ps|[Ll]atitude|[Ll]ongitude|Location|Sub-?location|City|State|Country|CiAdr|coverage';
const LOCATION_NAME = new RegExp(LOCATION_WORDS);
// Their cameras write place names in a maker's note, which ExifReader does not open.
const NAMES_PLACES = /casio|leica|nikon|panasonic|pentax|ricoh|samsung/i;

const XMP_NAME = `[\\w-]{1,40}:\\w{0,40}?(?:${LOCATION_WORDS})\\w{0,40}`;
// A zero byte is never XMP: it is the head of a JPEG's next segment, which has to stay.
const XMP_LOCATION = new RegExp(
    `\\s${XMP_NAME}\\s*=\\s*(["'])[^\\0<]*?\\1|<(${XMP_NAME})(?:\\s[^\\0<>]*?)?(?:/>|>[^\\0]*?</\\2>)`,
    'g'
);
// Only old programs write XMP in UTF-16, and nothing needs theirs. This matches both byte orders.
const widen = (text) => [...text].join('\0');
const WIDE_XMP = new RegExp(`${widen('<rdf:RDF')}.*?${widen('</rdf:RDF>')}`, 'gs');
// Samsung's phones put the mobile network's country after the picture.
const NETWORK_COUNTRY = /(?<=MCC_Data)\d{3}/g;

const TIFF_HEADER = /II\*\0|MM\0\*/;
const ORIENTATION_ONLY = Buffer.from('4d4d002a00000008000101120003000000010001000000000000', 'hex');
const ORIENTATION_OFFSET = 19;

const PNG_TEXT_CHUNKS = ['tEXt', 'zTXt', 'iTXt'];
// Editing programs keep a whole EXIF or IPTC block under this keyword, as hexadecimal text.
const RAW_PROFILE = /^Raw profile type (exif|app1|xmp|iptc|8bim)/i;

// Cameras write these with no position at all.
const HARMLESS_NAMES = ['GPSVersionID', 'GPS Info IFD Pointer', 'SubjectLocation'];

const isLocationName = (name) =>
    (LOCATION_NAME.test(name) || RAW_PROFILE.test(name)) && !HARMLESS_NAMES.includes(name);

const hasLocation = ({ exif, iptc, xmp, pngText }) =>
    Object.keys({ ...exif, ...iptc, ...pngText }).some(isLocationName) ||
    (exif?.MakerNote && NAMES_PLACES.test(exif.Make?.description)) ||
    [xmp?._raw, pngText?.['XML:com.adobe.xmp']?.value].some(
        (text) => text?.search(XMP_LOCATION) >= 0
    );

// The whole block goes, since a maker's note or a thumbnail can repeat the position.
const blankExif = (block, orientation) => {
    const start = block.toString('latin1').search(TIFF_HEADER);
    if (start < 0) return;
    const tiff = block.subarray(start).fill(0);
    ORIENTATION_ONLY.copy(tiff);
    tiff[ORIENTATION_OFFSET] = orientation;
};

/** Turns a location in plain text into spaces. The rest of XMP can be needed, as by HDR and motion photos. */
export const blankTextLocation = (bytes) => {
    for (const [opening, pattern, space] of [
        ['<rdf:RDF', XMP_LOCATION, ' '],
        [widen('<rdf:RDF'), WIDE_XMP, ' \0'],
        ['MCC_Data', NETWORK_COUNTRY, ' '],
    ]) {
        const start = bytes.indexOf(opening);
        if (start < 0) continue;
        for (const { index, 0: text } of bytes.toString('latin1', start).matchAll(pattern)) {
            bytes.fill(space, start + index, start + index + text.length);
        }
    }
};

// A chunk is its length, its type, its data and a checksum.
const blankPngChunk = (chunk, type, orientation) => {
    const data = chunk.subarray(8, -4);
    if (PNG_TEXT_CHUNKS.includes(chunk.toString('latin1', 4, 8))) {
        // Text may be compressed, so it becomes a private chunk, which readers pass over.
        chunk.write('blNk', 4);
        data.fill(0);
    } else if (type === 'exif') {
        blankExif(data, orientation);
    }
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
};

const blankBlock = (block, type, orientation) => {
    if (type === 'exif') blankExif(block, orientation);
    // All but the marker and the length of a JPEG's segment.
    if (type === 'iptc') block.fill(0, 4);
};

/** Blanks the location of the picture that `bytes` begins with, all but plain XMP. */
export const blankPictureLocation = async (bytes) => {
    // It throws for what is not a picture.
    const tags = await Promise.resolve()
        .then(() => ExifReader.load(bytes, READING))
        .catch(() => ({}));
    // A TIFF has no blocks: see tiffLocation.js.
    if (!tags.metadataRange || !hasLocation(tags)) return;

    const blank = tags.pngFile ? blankPngChunk : blankBlock;
    const orientation = tags.exif?.Orientation?.value ?? 1;
    for (const { type, start, end } of tags.metadataRange.blocks) {
        blank(bytes.subarray(start, end), type, orientation);
    }
};
