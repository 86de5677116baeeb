import { readHistory } from '../backend/tests/support/devices.js';
import {
    DRAINED_OUTBOX,
    readReleased,
    signInToReleased,
    spawnReleasedForum,
} from '../backend/tests/support/release.js';

import { expect, test as base } from './support/fixtures.js';
import { expectPicture } from './support/news.js';
import { button, field, text } from './support/steps.js';

const test = base.extend({
    forum: async ({ settings }, use) => {
        const forum = await spawnReleasedForum(settings);
        await use(forum);
        await forum.dispose();
    },
});

const fillStorage = ({ localStorage: values, indexedDB: { name, version, store, files } }) =>
    new Promise((resolve) => {
        Object.assign(localStorage, values);
        const opening = indexedDB.open(name, version);
        opening.onupgradeneeded = () => {
            const copies = opening.result.createObjectStore(store);
            for (const [key, base64] of Object.entries(files)) {
                copies.put(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer, key);
            }
        };
        opening.onsuccess = () => resolve(opening.result.close());
    });

const installReleasedStorage = async (page) => {
    const { cookies, ...storage } = readReleased('browser');
    await page.context().addCookies(cookies.map((cookie) => ({ ...cookie, expires: -1 })));
    await page.goto('/health');
    await page.evaluate(fillStorage, storage);
};

test('a released browser is still signed in, sends what it had queued, and keeps its drafts', async ({
    forum,
    openApp,
}) => {
    const page = await openApp({ path: '/app/chat', prepare: installReleasedStorage });
    const editor = await signInToReleased(forum, 'editor@example.org');
    const read = async (url) => (await editor.get(url).expect(200)).body;
    await expect
        .poll(async () => ({
            messages: (await readHistory(editor, { limit: 3 })).items,
            reminders: (await read('/reminders')).items.map(({ title }) => title).sort(),
            account: await read('/account'),
            photoCounts: (await read('/gatherings')).items.map(({ photoCount }) => photoCount),
        }))
        .toMatchObject({
            messages: DRAINED_OUTBOX,
            reminders: ['Synced reminder', 'Unsent reminder'],
            account: { displayName: 'Unsent name' },
            photoCounts: [0, 2],
        });

    await expect(field(page, 'Caption')).toHaveValue('Draft caption');
    await expectPicture(page.getByRole('dialog', { name: 'Preview' }), 'blob:');
    await button(page.getByRole('dialog', { name: 'Preview' }), 'Send').click();
    await expect.poll(async () => (await readHistory(editor)).items[0].text).toBe('Draft caption');
    await expect(field(page, 'Message')).toHaveValue('Draft message');

    await page.goto('/app/chat/poll');
    await expect(field(page, 'Question')).toHaveValue('Draft question');
    await page.goto('/app/reminders/new');
    await expect(field(page, 'Title')).toHaveValue('Draft reminder');
    await page.goto('/app/news-editor');
    await expect(field(page, 'Title')).toHaveValue('Draft news');
    await button(page, 'Publish').click();
    await expect(text(page, 'Published news')).toBeVisible();
    expect((await read('/news')).items[0]).toMatchObject({
        title: 'Draft news',
        body: 'Draft body',
        images: [{ width: 40 }],
    });
});
