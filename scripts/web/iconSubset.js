import fs from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { listFiles } from '../freshness.js';
import { MODULES } from '../paths.js';

const ICONS = path.join(MODULES, '@expo/vector-icons/build/vendor/react-native-vector-icons');
const FAMILY = 'MaterialCommunityIcons';

/** Writes the icon font and its glyph map with only the icons that the app's source names. */
export const writeIconSubset = async (folder) => {
    const sources = await Promise.all(
        listFiles('frontend/src').map((file) => fs.readFile(file, 'utf8'))
    );
    const quoted = new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
    const glyphs = JSON.parse(await fs.readFile(path.join(ICONS, `glyphmaps/${FAMILY}.json`)));
    const used = Object.entries(glyphs).filter(([name]) => quoted.has(name));

    const font = await subsetFont(
        await fs.readFile(path.join(ICONS, `Fonts/${FAMILY}.ttf`)),
        String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
        { targetFormat: 'sfnt' }
    );
    await fs.mkdir(folder, { recursive: true });
    await fs.writeFile(path.join(folder, `${FAMILY}.ttf`), font);
    await fs.writeFile(
        path.join(folder, `${FAMILY}.json`),
        JSON.stringify(Object.fromEntries(used))
    );
};
