import { readFile } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import { getPictureBox } from '../../../../common/pictures.js';

import UnusableMedia from './UnusableMedia.js';

// Counts every frame of an animation.
const MAX_PIXELS = 80_000_000;

// sharp would also read SVG and TIFF, which no camera makes and which can do far more harm.
const FORMATS = ['jpg', 'png', 'apng', 'gif', 'webp', 'avif', 'heic'];

/** sharp's options for shrinking an upright picture of this size. */
export const shrinkToBox = (size) => ({
    ...getPictureBox(size),
    fit: 'inside',
    withoutEnlargement: true,
});

sharp.cache(false);
sharp.concurrency(1);

const checkPixelCount = (count) => {
    if (count <= MAX_PIXELS) return;
    throw new UnusableMedia({
        code: 'unsupported',
        reason: 'too_many_pixels',
        message: `A picture can have at most ${MAX_PIXELS / 1e6} million pixels.`,
    });
};

// sharp's builds have no HEVC decoder.
const openHeic = async (source) => {
    const { default: heic } = await import('heic-decode');
    const images = await heic.all({ buffer: await readFile(source) });
    try {
        checkPixelCount(images[0].width * images[0].height);
        const { data, width, height } = await images[0].decode();
        const size = { width, height };
        return { image: sharp(data, { raw: { ...size, channels: 4 } }), size, frames: 1 };
    } finally {
        images.dispose();
    }
};

const openWithSharp = async (source, format) => {
    const header = await sharp(source, { limitInputPixels: false }).metadata();
    const frames = ['gif', 'webp'].includes(format) ? (header.pages ?? 1) : 1;
    checkPixelCount(header.width * header.height * frames);
    // Some phones write JPEGs that are whole but draw a warning from the decoder.
    const image = sharp(source, { autoOrient: true, failOn: 'error' });
    return { image, size: header.autoOrient, frames };
};

/** Recognises a picture by its bytes, and decodes its first frame upright, in sRGB, within size. */
export const readPixels = async (source) => {
    const format = (await fileTypeFromFile(source))?.ext;
    if (!FORMATS.includes(format)) throw new UnusableMedia({ code: 'unsupported' });

    const open = format === 'heic' ? openHeic : openWithSharp;
    const { image, size, frames } = await open(source, format);
    const { data, info } = await image
        .resize(shrinkToBox(size))
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });

    const { width, height, channels } = info;
    const toImage = () => sharp(data, { raw: { width, height, channels } });
    return { format, frames, width, height, toImage };
};
