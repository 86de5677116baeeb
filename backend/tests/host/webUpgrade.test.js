import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { versionScripts } from '../../../scripts/web/versionScripts.js';
import { createTempDir, removeDir } from '../support/testData.js';

const SCRIPTS = '/_expo/static/js/web';

let root;

beforeAll(async () => (root = await createTempDir()));
afterAll(() => removeDir(root));

// Each file holds only the address of the next. As from Expo, the entry's name never changes.
const build = async (screen) => {
    const folder = path.join(root, screen);
    await mkdir(path.join(folder, SCRIPTS), { recursive: true });
    await writeFile(path.join(folder, 'index.html'), `${SCRIPTS}/index-0.js`);
    await writeFile(path.join(folder, SCRIPTS, 'index-0.js'), `${SCRIPTS}/${screen}.js`);
    await writeFile(path.join(folder, SCRIPTS, `${screen}.js`), screen);
    await versionScripts(folder);
    return (url) => readFile(path.join(folder, url), 'utf8');
};

test('an upgrade that changes one screen gives the script that loads it a new address', async () => {
    const [readOld, readNew] = [await build('Chat-1'), await build('Chat-2')];
    const entry = await readNew('index.html');

    expect(entry).not.toBe(await readOld('index.html'));
    expect(await readNew(await readNew(entry))).toBe('Chat-2');
});
