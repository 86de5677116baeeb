import { rgbaToThumbHash } from 'thumbhash';

// Twenty of these are a page of news, which has to stay well under 1 MB.
export const PREVIEW_BYTES = 42_000;

// Tried in turn. The first is 960×720 for a 4:3 photo, and the last fits even pure noise. Quality
// gives way before size: on a phone's dense screen, too few pixels show more than coarse ones.
const ATTEMPTS = [
    { pixels: 691_200, quality: 68 },
    { pixels: 691_200, quality: 34 },
    { pixels: 480_000, quality: 28 },
    { pixels: 388_800, quality: 20 },
    { pixels: 270_000, quality: 18 },
    { pixels: 153_600, quality: 20 },
    { pixels: 58_800, quality: 26 },
    { pixels: 19_200, quality: 30 },
];

const THUMBHASH_SIZE = { width: 100, height: 100, fit: 'inside' };

export const makePreview = async ({ width, height, toImage }) => {
    let preview;
    for (const { pixels, quality } of ATTEMPTS) {
        const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
        preview = await toImage()
            .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
            .webp({ quality, alphaQuality: 80, effort: 5 })
            .toBuffer();
        if (preview.length <= PREVIEW_BYTES) break;
    }
    return preview;
};

export const makePlaceholder = async ({ toImage }) => {
    const { data, info } = await toImage()
        .resize(THUMBHASH_SIZE)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
};
