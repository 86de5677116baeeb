import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { seatMember } from '../backend/tests/support/devices.js';
import { download } from '../backend/tests/support/uploads.js';

import { attach, readLatest } from './support/attachments.js';
import {
    blockStorage,
    drawOnlyPlayedVideos,
    removeApis,
    showKeyboard,
    silencePlayers,
} from './support/browserGaps.js';
import { chooseAction, row, rows, sendNotes, write } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { drawJpeg } from './support/news.js';
import { button, field, openTab, signInAs, text } from './support/steps.js';

const CHAT = '/app/chat';
const LIBRARY = 'Choose from library';
const VIDEO = fileURLToPath(new URL('videos/4-seconds.webm', import.meta.url));

const OPTIONAL_APIS = [
    ...[
        'clipboard',
        'connection',
        'locks',
        'mediaDevices',
        'permissions',
        'serviceWorker',
        'share',
        'storage',
        'vibrate',
        'wakeLock',
    ].map((name) => `Navigator.${name}`),
    'AudioContext',
    'AudioEncoder',
    'BroadcastChannel',
    'caches',
    'Crypto.randomUUID',
    'Document.ariaNotify',
    'Element.requestFullscreen',
    'HTMLVideoElement.requestVideoFrameCallback',
    'MediaRecorder',
    'navigation',
    'Notification',
    'OffscreenCanvas',
    'requestIdleCallback',
    'VideoDecoder',
    'VideoEncoder',
    'visualViewport',
    'WebAssembly',
];

const makePhoto = async () => ({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawJpeg(),
});

const send = async (page, files) => button(await attach(page, LIBRARY, files), 'Send').click();

const sentMarks = (page) => rows(page).getByRole('img', { name: 'Sent' });

test('with no optional API and no storage, controls say why and the rest works', async ({
    forum,
    openApp,
}) => {
    const member = await forum.addMember();
    const prepare = async (page) => {
        await page.addInitScript(removeApis, OPTIONAL_APIS);
        await page.addInitScript(blockStorage);
    };
    const page = await openApp({ as: member, path: CHAT, prepare });

    await button(page, 'Record voice').click({ force: true });
    await expect(page.getByRole('tooltip')).toHaveText(/^This browser can’t record sound/);

    await write(page, 'Hello');
    await send(page, await makePhoto());
    await expect(sentMarks(page)).toHaveCount(2);
    await send(page, VIDEO);
    await expect(sentMarks(page)).toHaveCount(3);
    expect((await readLatest(member)).media.previewUrl).toMatch(/^\/media\//);

    await chooseAction(page, 'Hello', 'Copy text');
    await field(page, 'Message').press('ControlOrMeta+V');
    await expect(field(page, 'Message')).toHaveValue('Hello');

    await test.step('it asks before losing a draft, and stays signed in', async () => {
        const asked = page.waitForEvent('dialog').then((dialog) => dialog.accept());
        await Promise.all([asked, page.reload()]);
        await expect(row(page, 'Hello')).toBeVisible();
    });

    await openTab(page, 'Reminders');
    await button(page, 'Add reminder').click();
    await field(page, 'Title').fill('Call home');
    await button(page, 'Save').click();
    await expect(page.getByText(/this browser can’t show notifications/)).toBeVisible();
    await openTab(page, 'Gathering');
    await expect(text(page, 'No upcoming session announced')).toBeVisible();
    await openTab(page, 'More');
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
});

test('in a WebView, a voice note is recorded, and a sign-in and a sign-out made offline outlive cleared storage', async ({
    forum,
    openApp,
}) => {
    const refreshes = [];
    const prepare = async (page) => {
        page.on(
            'request',
            (request) => request.url().endsWith('/refresh') && refreshes.push(request)
        );
        await page.addInitScript(removeApis, ['Navigator.permissions', 'Navigator.wakeLock']);
        await page.addInitScript(() => {
            navigator.storage.persist = async () => (window.isPersisted = true);
        });
    };
    const page = await openApp({ path: CHAT, prepare });
    const returnWithStorageCleared = async () => {
        await page.goto('/manifest.json');
        await page.evaluate(() => localStorage.clear());
        await page.goto(CHAT);
    };
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(refreshes).toEqual([]);

    await signInAs(page, await forum.addMember());
    await returnWithStorageCleared();
    await expect(field(page, 'Message')).toBeVisible();
    await openTab(page, 'More');
    await expect(button(page, 'Sign out')).toBeVisible();

    await test.step('the browser is asked to keep what is unsent', async () => {
        expect(await page.evaluate(() => window.isPersisted)).toBeUndefined();
        await openTab(page, 'Chat');
        await page.context().setOffline(true);
        await write(page, 'Later');
        await page.waitForFunction(() => window.isPersisted);
        await page.context().setOffline(false);
        await expect(sentMarks(page)).toHaveCount(1);
    });

    await test.step('recording needs no Permissions API', async () => {
        await button(page, 'Record voice').press('Enter');
        await expect(page.getByRole('timer')).toHaveText(/0:(?!00)/);
        await button(page, 'Send recording').click();
        await expect(sentMarks(page)).toHaveCount(2);
    });

    await page.route('**/auth/logout', (route) => route.abort());
    await openTab(page, 'More');
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await returnWithStorageCleared();
    await expect(button(page, 'Sign in')).toBeVisible();
});

test('as in Safari: a keyboard over the page, its own full screen, a silent player', async ({
    forum,
    openApp,
}) => {
    const member = await seatMember(forum);
    const prepare = async (page) => {
        await page.clock.install();
        await page.addInitScript(drawOnlyPlayedVideos);
    };
    const page = await openApp({ as: member, path: CHAT, prepare });

    await test.step('the composer and a dialog stay above the keyboard', async () => {
        const visible = { height: 450, offsetTop: 120 };
        const expectInView = (control) =>
            expect(async () => {
                const { y, height } = await control.boundingBox();
                expect(y).toBeGreaterThanOrEqual(visible.offsetTop);
                expect(y + height).toBeLessThanOrEqual(visible.offsetTop + visible.height);
            }).toPass();
        await field(page, 'Message').focus();
        await page.evaluate(showKeyboard, visible);
        await expectInView(field(page, 'Message'));
        await expectInView(page.getByRole('heading').first());
        const preview = await attach(page, LIBRARY, VIDEO);
        await expectInView(button(preview, 'Send'));
        await button(preview, 'Send').click();
        await expect(sentMarks(page)).toHaveCount(1);
        await page.evaluate(showKeyboard, { height: page.viewportSize().height, offsetTop: 0 });
        await expect(page.locator('body')).toHaveCSS('transform', 'none');
    });

    await test.step('the poster is a real frame', async () => {
        const { body } = await download(member, (await readLatest(member)).media.previewUrl);
        expect((await sharp(body).stats()).entropy).toBeGreaterThan(1);
    });

    await test.step('a video plays on in an iPhone’s full screen', async () => {
        await button(page, 'Play video, 0:04').click();
        const player = page.locator('video[controls]');
        await player.evaluate((video) => Object.assign(video, { loop: true }).play());
        await player.dispatchEvent('webkitbeginfullscreen');
        await sendNotes(await seatMember(forum), 1, 40);
        await expect(page.getByRole('button', { name: /(3\d|40) new messages/ })).toBeAttached();
        await expect(player).toHaveJSProperty('paused', false);
        await player.dispatchEvent('webkitendfullscreen');
    });

    await test.step('a video that the player never opens still goes, and so does a photo', async () => {
        await page.evaluate(silencePlayers);
        const preview = await attach(page, LIBRARY, VIDEO);
        await button(preview, 'Send').click();
        // The preview and the outbox may each wait for a player.
        const outlastPlayer = async () => {
            if (
                await page.evaluate(() => window.isPlayerAwaited && delete window.isPlayerAwaited)
            ) {
                await page.clock.fastForward('00:11');
            }
            return readLatest(member);
        };
        await expect.poll(outlastPlayer).toMatchObject({ type: 'video' });
        await expect(preview).toBeHidden();
        await send(page, await makePhoto());
        await expect.poll(() => readLatest(member)).toMatchObject({ type: 'image' });
    });
});
