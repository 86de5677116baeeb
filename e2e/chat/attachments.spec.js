import fs from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { seatMember } from '../../backend/tests/support/devices.js';
import { drawPicture } from '../../backend/tests/support/uploads.js';
import { waitUntil } from '../../backend/tests/support/waitUntil.js';
import { lockFile } from '../../backend/utils/lockFile.js';
import { MB, PICTURE_EDGE_PX } from '../../common/limits.js';
import { attach, readLatest, waitForKeptFiles } from '../support/attachments.js';
import { row, rows, sendNotes } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { goBackFrom, goBackInPlace } from '../support/overlays.js';
import { button, expectAccessible, field, text } from '../support/steps.js';

const LIBRARY = 'Choose from library';
const FILE = /^File/;

const findVideo = (name) => fileURLToPath(new URL(`../videos/${name}`, import.meta.url));

const makePhoto = async (name, size) => ({
    name,
    mimeType: 'image/jpeg',
    buffer: await drawPicture(size).jpeg().toBuffer(),
});

const makeFile = (name, content) => ({ name, mimeType: '', buffer: Buffer.from(content) });

const openForTwo = async ({ forum, openApp }) => {
    const [sender, reader] = await Promise.all([forum.addMember(), forum.addMember()]);
    const own = await openApp({ as: sender, path: '/app/chat' });
    const other = await openApp({ as: reader, path: '/app/chat' });
    return { own, other, reader };
};

const downloadBy = async (page, control) => {
    const started = page.waitForEvent('download');
    await control.click();
    const saved = await started;
    return { name: saved.suggestedFilename(), bytes: await fs.readFile(await saved.path()) };
};

test('videos show a poster, play on demand, and offer a download if they cannot', async ({
    forum,
    openApp,
}) => {
    const { own, other, reader } = await openForTwo({ forum, openApp });
    // Keeps the server from making its copies until the last step.
    const copying = await waitUntil(() => lockFile(join(forum.dataDir, 'videos.lock')));
    // By itself, since two videos together would be an album.
    await button(await attach(own, LIBRARY, findVideo('prores.mov')), 'Send').click();
    await expect(rows(other)).toHaveCount(1);
    const videos = ['61-seconds.webm', '4-seconds.webm'].map(findVideo);
    const preview = await attach(own, LIBRARY, videos);
    const fetched = [];
    other.on('request', (request) => request.resourceType() === 'media' && fetched.push(request));
    await button(preview, 'Send').click();
    await expect(preview.getByRole('alert')).toHaveText(/at most 60 seconds long/);
    await expect(button(preview, 'Send')).toBeDisabled();

    await expect(rows(other)).toHaveCount(2);
    expect((await readLatest(reader)).media).toMatchObject({ width: 320, height: 180 });
    const clip = rows(other).last();
    await expect(clip.locator('img[src*="/media/"]')).toHaveJSProperty('naturalWidth', 320);
    await expectAccessible(other, clip);
    expect(fetched).toEqual([]);

    const boxBefore = await clip.boundingBox();
    await button(clip, 'Play video, 0:04').click();
    const player = other.locator('video[controls]');
    await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
    expect(await player.evaluate((video) => video.seekable.end(0))).toBeCloseTo(4, 0);
    expect(await clip.boundingBox()).toEqual(boxBefore);

    await test.step('full screen outlasts a busy room', async () => {
        await player.evaluate((video) => {
            video.loop = true;
            return Promise.all([video.play(), video.requestFullscreen()]);
        });
        const talker = await seatMember(forum);
        await sendNotes(talker, 1, 40);
        await expect(other.getByRole('button', { name: /(3\d|40) new messages/ })).toBeAttached();
        expect(await other.evaluate(() => document.fullscreenElement?.tagName)).toBe('VIDEO');
        await expect(player).toHaveJSProperty('paused', false);
        await other.evaluate(() => document.exitFullscreen());
    });

    await test.step('it pauses once it is off the screen', async () => {
        await player.evaluate((video) => {
            const { bottom } = video.getBoundingClientRect();
            video.closest('[role="region"]').scrollBy(0, bottom);
        });
        await expect(player).toHaveJSProperty('paused', true);
    });

    await button(other, 'Play video, 0:02').click();
    await expect(player).toBeHidden();
    await expect(text(other, 'This video can’t be played here.')).toBeVisible();
    const saved = await downloadBy(other, button(other, 'Download'));
    expect(saved.bytes.includes('ftyp')).toBe(true);

    await test.step("the server's copy takes its place, and plays", async () => {
        await copying.close();
        await expect(rows(other).first().locator('img[src*="/media/"]')).toBeAttached();
        await button(other, 'Play video, 0:02').click();
        await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
    });
});

test('files keep their names and bytes, and are pasted, dropped, refused and cancelled; photos go too', async ({
    forum,
    openApp,
}) => {
    const { own, other, reader } = await openForTwo({ forum, openApp });
    const uploads = [];
    own.on('request', (request) => request.url().includes('kind=file') && uploads.push(request));
    const script = '<script>document.title = "ran"</script>';
    const preview = await attach(own, FILE, [
        makeFile('محضر الاجتماع.pdf', '%PDF example'),
        makeFile('a"b;c.txt', 'Example'),
        makeFile('page.html', script),
    ]);
    await button(preview, 'Send').click();
    // By its path, since Playwright takes seconds to pass this much to a page.
    const huge = test.info().outputPath('huge.zip');
    await fs.writeFile(huge, Buffer.alloc(20 * MB + 1));
    await attach(own, FILE, huge);
    await expect(preview.getByRole('alert')).toHaveText(/A file can be at most 20 MB/);
    await button(preview, 'Close').click();
    await expect(rows(other)).toHaveText([/محضر الاجتماع\.pdf/, /a"b;c\.txt/, /page\.html/]);
    expect(uploads).toHaveLength(3);
    await expectAccessible(other, rows(other).first());

    const minutes = await downloadBy(other, button(rows(other).first(), 'Download'));
    expect(minutes).toEqual({ name: 'محضر الاجتماع.pdf', bytes: Buffer.from('%PDF example') });
    const page = await downloadBy(other, other.getByRole('button', { name: /^Open page\.html/ }));
    expect(page).toEqual({ name: 'page.html', bytes: Buffer.from(script) });

    const carry = (name, type) =>
        own.evaluateHandle(
            (file) => {
                const transfer = new DataTransfer();
                transfer.items.add(new File(['<svg/>'], file.name, { type: file.type }));
                return transfer;
            },
            { name, type }
        );
    const dataTransfer = await carry('drawing.svg', 'image/svg+xml');
    await own.dispatchEvent('body', 'dragenter', { dataTransfer });
    await expect(text(own, 'Drop to attach')).toBeVisible();
    await own.dispatchEvent('body', 'drop', { dataTransfer });
    await button(preview, 'Send').click();
    await expect(rows(other)).toHaveCount(4);
    expect(await readLatest(reader)).toMatchObject({ type: 'file', fileName: 'drawing.svg' });

    await own.route('**/media?kind=file', () => {});
    await field(own, 'Message').focus();
    await field(own, 'Message').evaluate(
        (input, clipboardData) =>
            input.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true })),
        await carry('photo\u202Egpj.exe', '')
    );
    await expect(field(own, 'Caption')).toBeFocused();
    await own.keyboard.press('Enter');
    await expect(field(own, 'Message')).toBeFocused();
    const stalled = row(own, 'photogpj.exe');
    await expect(stalled.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
    const countTurning = (ring) => ring.getAnimations({ subtree: true }).length;
    expect(await stalled.getByRole('progressbar').evaluate(countTurning)).toBe(1);
    await button(stalled, 'Cancel upload').click();
    await expect(rows(own)).toHaveCount(4);

    await test.step('photos and captions outlive a reload, go compressed, and open in the viewer', async () => {
        await attach(own, LIBRARY, [
            await makePhoto('tall.jpg', { width: 300, height: 400 }),
            await makePhoto('wide.jpg', { width: 3000, height: 1500 }),
        ]);
        await field(own, 'Caption').fill('The first');
        await button(preview, 'Item 2 of 2').click();
        await field(own, 'Caption').fill('الثانية');
        await waitForKeptFiles(own, 2);
        await own.reload();
        await expect(field(own, 'Caption')).toHaveValue('The first');
        await expect(preview.getByRole('img', { name: 'tall.jpg' })).toBeVisible();
        await expectAccessible(own, preview);
        await own.keyboard.press('Escape');
        await button(own, 'Keep editing').click();
        await goBackInPlace(own);
        await goBackFrom(own, 'Discard without sending?');
        const secondTab = await own.context().newPage();
        await secondTab.goto('/app/chat');
        await expect(button(secondTab, 'Item 2 of 2')).toBeVisible();
        await button(preview, 'Send').click();

        await expect(rows(other).last()).toHaveText(/1\. The first\s*2\. الثانية/);
        await expect(secondTab.getByRole('dialog')).toBeHidden();
        expect((await readLatest(reader)).media.width).toBe(PICTURE_EDGE_PX);
        await waitForKeptFiles(own, 0);
        await expect(rows(other).last().locator('img[src*="/media/"]').first()).toHaveJSProperty(
            'naturalWidth',
            300
        );
        await button(other, 'Open photo').last().click();
        await expect(text(other, 'Picture 2 of 2')).toBeVisible();
    });
});
