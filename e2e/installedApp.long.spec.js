import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { createTempDir, removeDir } from '../backend/tests/support/testData.js';
import { FRONTEND } from '../scripts/paths.js';

import { test as base, expect } from './support/fixtures.js';
import { button, openTab, text, waitUntilKeptOffline } from './support/steps.js';

// A copy of the web build that the test may change.
const test = base.extend({
    settings: async ({ browserName: _browserName }, use) => {
        const folder = await createTempDir();
        const filter = (file) => !/\.(br|gz)$/.test(file);
        await fs.cp(path.join(FRONTEND, 'dist'), folder, { recursive: true, filter });
        await use({ WEB_DIR: folder });
        await removeDir(folder);
    },
});

test('the web app opens with no network, can go on a home screen, and takes a new version', async ({
    forum,
    openApp,
}) => {
    const page = await openApp({ as: await forum.addMember(), serviceWorkers: 'allow' });
    await waitUntilKeptOffline(page);
    const tools = await page.context().newCDPSession(page);
    const { errors, data } = await tools.send('Page.getAppManifest');
    await tools.detach();
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({ short_name: 'Youth Forum', display: 'standalone' });

    await forum.stop();
    await page.context().setOffline(true);
    await page.goto('/app/settings');
    await expect(page.getByRole('radio', { name: 'English' })).toBeVisible();
    await openTab(page, 'Chat');
    // Chromium 150 tells a page that loads under the emulation that it is online.
    await page.context().setOffline(false);
    await page.context().setOffline(true);
    await expect(page.getByText('You’re offline').first()).toBeVisible();

    const edit = async (name, old, replacement) => {
        const file = path.join(forum.env.WEB_DIR, name);
        const content = await fs.readFile(file, 'utf8');
        expect(content).toMatch(old);
        await fs.writeFile(file, content.replace(old, replacement));
    };
    await edit('index.html', '<body>', '<body id="second-version">');
    // As the build does, which lists the page by the hash of its content.
    const built = await fs.readFile(path.join(FRONTEND, 'dist/index.html'));
    await edit('sw.js', createHash('md5').update(built).digest('hex'), 'second-version');
    await forum.restart();
    await page.context().setOffline(false);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(text(page, 'A new version is ready.')).toBeVisible();
    await button(page, 'Update').click();
    await expect(page.locator('#second-version').getByRole('tablist')).toBeVisible();
});
