import { writeFile } from 'node:fs/promises';

import { readPixels } from './pixels.js';
import { makePlaceholder, makePreview } from './preview.js';

export default async ({ source, previewTarget }) => {
    const pixels = await readPixels(source);
    await writeFile(previewTarget, await makePreview(pixels));
    return { placeholder: await makePlaceholder(pixels) };
};
