import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { readPixels, shrinkToBox } from './pixels.js';
import { makePlaceholder, makePreview, PREVIEW_BYTES } from './preview.js';

const CAMERA_FORMATS = ['jpg', 'heic'];

// sharp writes no metadata unless asked to, so none of these carries EXIF or XMP.
const encode = (source, { format, frames, width, height, toImage }) => {
    if (frames > 1) {
        const animation = sharp(source, { animated: true }).resize(shrinkToBox({ width, height }));
        return { extension: '.webp', image: animation.webp({ quality: 75, effort: 1 }) };
    }
    if (CAMERA_FORMATS.includes(format)) {
        return { extension: '.jpg', image: toImage().jpeg({ quality: 82, progressive: true }) };
    }
    // WebP keeps transparency, and the edges of the text in a poster or a screenshot.
    const image = toImage().webp({ quality: 86, smartSubsample: true, effort: 2 });
    return { extension: '.webp', image };
};

export default async ({ source, target, previewTarget }) => {
    const pixels = await readPixels(source);
    const { extension, image } = encode(source, pixels);
    const picture = await image.toBuffer();
    const animated = pixels.frames > 1;
    const isOwnPreview = animated && picture.length <= PREVIEW_BYTES;

    await writeFile(target, picture);
    await writeFile(previewTarget, isOwnPreview ? picture : await makePreview(pixels));
    const { width, height } = pixels;
    return { extension, width, height, animated, placeholder: await makePlaceholder(pixels) };
};
