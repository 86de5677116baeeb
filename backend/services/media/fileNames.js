import { extname } from 'node:path';

import {
    clipText,
    countCharacters,
    dropDirectionOverrides,
    isBlank,
} from '../../../common/text.js';

const MAX_LENGTH = 200;
const MAX_EXTENSION_LENGTH = 16;

const UNWANTED = /[\p{Cc}\p{Cs}\u2028\u2029]/gu;

/** The name as its owner knows it, less what could mislead a reader or break a header. */
export const cleanFileName = (given) => {
    const name = dropDirectionOverrides(given).replace(UNWANTED, '').replace(/[/\\]/g, '_').trim();
    if (isBlank(name)) return 'file';
    if (countCharacters(name) <= MAX_LENGTH) return name;

    const extension = clipText(extname(name), MAX_EXTENSION_LENGTH);
    return clipText(name, MAX_LENGTH - countCharacters(extension)) + extension;
};
