import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

const EXPORTED = '/_expo/static/js/web/';

/**
 * Moves a build's scripts to a folder that is named after all of them. Browsers keep a script for
 * good, and Expo's hash leaves out the addresses of the screens that it loads: after an upgrade,
 * the kept script would ask for screens that are gone.
 */
export const versionScripts = async (folder) => {
    const exported = path.join(folder, EXPORTED);
    const names = (await fs.readdir(exported)).sort();
    const version = createHash('sha256').update(names.join()).digest('hex').slice(0, 16);
    const versioned = `/_expo/${version}/`;

    const files = [
        path.join(folder, 'index.html'),
        ...names.map((name) => path.join(exported, name)),
    ];
    for (const file of files) {
        const text = await fs.readFile(file, 'utf8');
        await fs.writeFile(file, text.replaceAll(EXPORTED, versioned));
    }
    await fs.rename(exported, path.join(folder, versioned));
};
