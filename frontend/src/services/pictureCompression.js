import { findBrokenMediaLimit } from '../../../common/limits';
import { Failure } from '../utils/failures';

import { readRange } from './device/files/fileRanges';
import { redrawPicture } from './device/media/pictureRedrawing';

const HEADER_BYTES = 24;
const QUALITY = 0.85;
const MOST_PIXELS_TO_DECODE = 120_000_000;
const EXTENSIONS = { jpeg: 'jpg', png: 'png' };

// By their first bytes, since names lie. GIF and WebP may move, so they are never redrawn.
const SIGNATURES = {
    jpeg: /^ÿØ/,
    png: /^.PNG/s,
    heic: /^.{4}ftyp(hei|hev|mif1)/s,
    avif: /^.{4}ftypavi/s,
    moving: /^(GIF8|RIFF)/,
};

const recognise = (header) => {
    const text = String.fromCharCode(...header);
    return Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(text));
};

// A small PNG can unpack to gigabytes.
const isTooVast = (header) => {
    const view = new DataView(Uint8Array.from(header).buffer);
    return view.getUint32(16) * view.getUint32(20) > MOST_PIXELS_TO_DECODE;
};

const shrink = async (file) => {
    const header = await readRange(file, 0, HEADER_BYTES);
    const type = recognise(header);
    if (header.length < HEADER_BYTES || (type === 'png' && isTooVast(header))) {
        throw new Failure({ code: 'unsupported' });
    }

    // Whatever may be transparent is drawn as PNG.
    const format = type === 'jpeg' || type === 'heic' ? 'jpeg' : 'png';
    const redrawn = await redrawPicture(file, { format, quality: QUALITY }).catch(() => null);
    if (!redrawn && !type) throw new Failure({ code: 'unsupported' });
    // The server reads formats that this device cannot.
    if (!redrawn) return file;

    if (type === 'moving' || (type === format && file.size <= redrawn.size)) {
        return { width: redrawn.width, height: redrawn.height, ...file };
    }
    const name = `${file.name.replace(/\.[^.]*$/, '')}.${EXTENSIONS[format]}`;
    return { ...redrawn, name, mimeType: `image/${format}` };
};

/** Turns a local file into an image attachment that is within the limit, or throws a Failure. */
export const compressPicture = async (original) => {
    const file = await shrink(original);
    const brokenLimit = findBrokenMediaLimit('image', { bytes: file.size });
    if (brokenLimit) throw new Failure(brokenLimit);
    return { kind: 'image', file };
};
