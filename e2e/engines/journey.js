import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { describeNewMember } from '../../backend/tests/support/clients.js';
import { readHistory, seatMember } from '../../backend/tests/support/devices.js';
import { download, drawPicture, upload } from '../../backend/tests/support/uploads.js';
import { PICTURE_EDGE_PX } from '../../common/limits.js';
import { drawJpeg, publish } from '../support/news.js';

import { test } from './fixtures.js';

const VIDEO = fileURLToPath(new URL('../../scripts/demo/example.mp4', import.meta.url));

// The last one is on the screen in front: the stack keeps the ones behind it in the page.
const last = (xpath) => `(${xpath})[last()]`;
const named = (name) => `[@aria-label="${name}" or .//*[text()="${name}"]]`;
const button = (name, within = '') =>
    last(`${within}//*[self::button or @role="button"]${named(name)}`);
const field = (name) => last(`//*[self::input or self::textarea][@aria-label="${name}"]`);
const text = (words, within = '') => last(`${within}//*[text()="${words}"]`);
const row = (words) => last(`//*[@role="listitem"][contains(., "${words}")]`);
const status = (words, name) => `${row(words)}//*[@aria-label="${name}"]`;
const picture = (within) => `${within}//img[contains(@src, "/media/")]`;
const DIALOG = '//*[@role="dialog"]';

const write = async (tab, words) => {
    await tab.type(field('Message'), words);
    await tab.click(button('Send'));
};

const sendFromLibrary = async (tab, file, caption) => {
    await tab.click(button('Attach'));
    await tab.click(button('Choose from library'));
    await tab.chooseFile(file);
    await tab.type(field('Caption'), caption);
    await tab.keepPicture(`preview of ${caption}`);
    await tab.click(button('Send', DIALOG));
    await tab.see(status(caption, 'Sent'));
};

test('a newcomer registers, reads the news, and chats over a link that drops', async ({
    forum,
    cable,
    tab,
}, testInfo) => {
    const editor = await seatMember(forum, {}, forum.addEditor);
    const readLatest = async () => (await readHistory(editor)).items[0];
    await publish(editor, { title: 'Open day', body: 'يوم مفتوح للجميع', pictureCount: 3 });

    await test.step('register', async () => {
        const { displayName, email, password } = describeNewMember();
        await tab.click(button('Register'));
        await tab.type(field('Display name'), displayName);
        await tab.type(field('Email'), email);
        await tab.type(field('Password'), password);
        await tab.keepPicture('register');
        await tab.click(button('Create account'));
    });

    await test.step('read an item and its gallery', async () => {
        await tab.see(text('Open day'));
        await tab.keepPicture('news');
        await tab.click(text('Open day'));
        const gallery = '//*[@data-testid="news-gallery"]';
        await tab.expectOf(picture(gallery), 'naturalWidth').toBeGreaterThan(0);
        await tab.see(text('يوم مفتوح للجميع'));
        await tab.keepPicture('news item');
        await tab.click(`(${gallery}//*[self::button or @role="button"])[1]`);
        await tab.click(button('Next picture', DIALOG));
        await tab.expectOf(DIALOG, 'textContent').toContain('Picture 2 of 3');
        await tab.expectOf(picture(DIALOG), 'naturalWidth').toBeGreaterThan(0);
        await tab.keepPicture('viewer');
        await tab.click(button('Close', DIALOG));
    });

    await test.step('send and receive a text', async () => {
        await tab.click(`//*[@role="tab"]${named('Chat')}`);
        await write(tab, 'Hello everyone');
        await tab.see(status('Hello everyone', 'Sent'));
        expect(await readLatest()).toMatchObject({ text: 'Hello everyone' });
        await editor.send('أهلًا وسهلًا');
        await tab.see(row('أهلًا وسهلًا'));
    });

    await test.step('send and receive a photo', async () => {
        const photo = testInfo.outputPath('photo.jpg');
        await drawPicture({ width: 3000, height: 1500, background: 'teal' }).toFile(photo);
        await sendFromLibrary(tab, photo, 'My photo');
        expect((await readLatest()).media.width).toBe(PICTURE_EDGE_PX);

        const { url: mediaUrl } = await upload(editor, await drawJpeg());
        await editor.send({ type: 'image', mediaUrl, text: 'Their photo' });
        await tab.expectOf(picture(row('Their photo')), 'naturalWidth').toBe(400);
        await tab.keepPicture('photos');
    });

    // Playing comes first: on a new machine, GStreamer's start could outlast the wait for a poster.
    await test.step('receive and send a video', async () => {
        const { url: mediaUrl } = await upload(editor, await readFile(VIDEO), { kind: 'video' });
        await editor.send({ type: 'video', mediaUrl, text: 'Their video' });
        await tab.click(button('Play video, 0:05', row('Their video')));
        await tab.expectOf(`${row('Their video')}//video`, 'currentTime').toBeGreaterThan(1);

        await sendFromLibrary(tab, VIDEO, 'My video');
        const { media } = await readLatest();
        expect(media).toMatchObject({ width: 640, height: 480, durationSec: 5 });
        const poster = await sharp((await download(editor, media.previewUrl)).body).stats();
        expect(poster.entropy, 'a blank poster has none').toBeGreaterThan(1);
        await tab.keepPicture('videos');
    });

    await test.step('queue a text, and reconnect', async () => {
        cable.breakLink();
        await write(tab, 'Sent later');
        await tab.see(status('Sent later', 'Pending'));
        await editor.send('While you were away');
        await tab.keepPicture('queued');
        cable.mendLink();
        await tab.see(status('Sent later', 'Sent'));
        await tab.see(row('While you were away'));
        const { items } = await readHistory(editor);
        expect(items.filter((message) => message.text === 'Sent later')).toHaveLength(1);
    });

    // WebKitGTK's driver has no microphone to offer.
    if (testInfo.project.name !== 'firefox') return;
    await test.step('send a voice note', async () => {
        await tab.click(button('Record voice'));
        await tab.click(button('Record without holding'));
        await tab.expectOf('//*[@role="timer"]', 'textContent').not.toMatch(/^0:0[01]/);
        await tab.keepPicture('recording');
        await tab.click(button('Send recording'));
        await expect.poll(readLatest).toMatchObject({ type: 'voice' });
        expect((await readLatest()).media.durationSec).toBeGreaterThanOrEqual(2);
    });
});
