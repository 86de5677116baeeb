// A photo or video that is sent as a file. Its location is blanked where it lies, so that the
// pixels, the size and every offset in the file stay as they are.
import { readFile, writeFile } from 'node:fs/promises';

import { blankIptcPlaces, blankUnknownBlocks } from './jpegLocation.js';
import { blankPictureLocation, blankTextLocation } from './pictureLocation.js';
import { blankTiffLocation } from './tiffLocation.js';
import { blankMatroskaLocation, blankVideoLocation } from './videoLocation.js';

const JPEG_START = Buffer.from('ffd8ff', 'hex');
const MP4_START = { text: 'ftyp', offset: 4 };
// Far more than any camera packs into one file.
const MAX_PARTS = 64;

const findAll = (bytes, signature, from) => {
    const found = [];
    let at = bytes.indexOf(signature, from);
    while (at >= 0 && found.length < MAX_PARTS) {
        found.push(at);
        at = bytes.indexOf(signature, at + 1);
    }
    return found;
};

// A file can carry further pictures, such as a depth map, and a motion photo carries a clip.
export default async ({ source, target }) => {
    const bytes = await readFile(source);
    blankTiffLocation(bytes);
    blankMatroskaLocation(bytes);
    // A video's frames can be JPEGs too, and need their blocks.
    const isJpeg = bytes.subarray(0, JPEG_START.length).equals(JPEG_START);
    for (const at of [0, ...findAll(bytes, JPEG_START, 1)]) {
        await blankPictureLocation(bytes.subarray(at));
        if (isJpeg) blankUnknownBlocks(bytes.subarray(at));
    }
    if (isJpeg) blankIptcPlaces(bytes);
    for (const at of findAll(bytes, MP4_START.text, MP4_START.offset)) {
        blankVideoLocation(bytes.subarray(at - MP4_START.offset));
    }
    blankTextLocation(bytes);
    await writeFile(target, bytes);
    return {};
};
