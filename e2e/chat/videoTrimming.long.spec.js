import { execFileSync } from 'node:child_process';
import { appendFileSync } from 'node:fs';

import { download } from '../../backend/tests/support/uploads.js';
import { MB } from '../../common/limits.js';
import { attach, readLatest } from '../support/attachments.js';
import { rows } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { goBackInPlace } from '../support/overlays.js';
import { button, expectAccessible, field, text } from '../support/steps.js';

const LIBRARY = 'Choose from library';
const FILM =
    '-v error -f lavfi -i testsrc=s=160x120:r=5:d=90 -g 10 -keyint_min 10 -pix_fmt yuv420p -preset ultrafast -metadata location=+12.3456+065.4321/';

test('a long video is trimmed or goes as a file, and a download is cancelled', async ({
    forum,
    openApp,
}, testInfo) => {
    const film = testInfo.outputPath('long.mp4');
    execFileSync('ffmpeg', [...FILM.split(' '), film]);
    const member = await forum.addMember();
    const page = await openApp({ as: member, path: '/app/chat' });
    const trimmer = page.getByRole('dialog', { name: 'Trim video' });
    const handle = (name) => trimmer.getByRole('slider', { name });
    const readPlayer = (name) =>
        trimmer.locator('video').evaluate((video, key) => video[key], name);

    const preview = await attach(page, LIBRARY, [film]);
    await expect(preview.getByRole('alert')).toHaveText(/at most 60 seconds long/);
    await field(page, 'Caption').fill('The good part');

    await test.step('the pointer and the keys choose a part, which plays and stops', async () => {
        await button(preview, 'Trim').click();
        await expect(handle('End')).toBeVisible();
        await goBackInPlace(page);
        await button(preview, 'Trim').click();
        await expect(handle('End')).toHaveAttribute('aria-valuetext', '1:00');
        const { x, y } = await handle('Start').boundingBox();
        const { width } = await trimmer.getByTestId('trim-bar').boundingBox();
        await page.mouse.move(x + 20, y + 20);
        await page.mouse.down();
        await page.mouse.move(x + 20 + (width - 88) / 3, y + 20, { steps: 4 });
        await page.mouse.up();
        await expect(handle('Start')).toHaveAttribute('aria-valuetext', '0:30');
        await handle('End').press('Home');
        await handle('End').press('ArrowRight');
        await expect(text(trimmer, '0:02 chosen, of at most 1:00')).toBeVisible();
        await expectAccessible(page, trimmer);

        await button(trimmer, 'Play the chosen part').click();
        await expect(button(trimmer, 'Pause')).toBeVisible();
        await expect(button(trimmer, 'Play the chosen part')).toBeVisible();
        expect(await readPlayer('paused')).toBe(true);
        expect(await readPlayer('currentTime')).toBeCloseTo(30, 0);
    });

    await test.step('only that part goes, with its caption', async () => {
        await button(trimmer, 'Done').click();
        await expect(trimmer).toBeHidden();
        await button(preview, 'Send').click();
        await expect
            .poll(() => readLatest(member))
            .toMatchObject({
                type: 'video',
                text: 'The good part',
                media: { durationSec: 2 },
            });
    });

    await test.step('the whole goes as a file, without its location', async () => {
        await attach(page, LIBRARY, [film]);
        await button(preview, 'Send as a file').click();
        await button(preview, 'Send').click();
        await expect.poll(() => readLatest(member)).toMatchObject({ fileName: 'long.mp4' });
        const { body } = await download(member, (await readLatest(member)).media.url);
        expect(body.includes('loci')).toBe(false);
    });

    await test.step('its download is cancelled, and then goes through', async () => {
        const card = rows(page).last();
        await page.route('**/media/*', () => {}, { times: 1 });
        await button(card, 'Download').click();
        await expect(card.getByRole('progressbar', { name: 'Downloading' })).toBeVisible();
        const aborted = page.waitForEvent('requestfailed');
        await button(card, 'Cancel download').click();
        await aborted;
        const started = page.waitForEvent('download');
        await button(card, 'Download').press('Enter');
        expect((await started).suggestedFilename()).toBe('long.mp4');
    });
});

test('a video too large for a browser with no encoder is trimmed to fit', async ({
    forum,
    openApp,
}, testInfo) => {
    const film = testInfo.outputPath('large.mp4');
    execFileSync('ffmpeg', [...FILM.split(' '), '-t', '30', film]);
    // A box that players skip.
    const padding = Buffer.alloc(60 * MB);
    padding.writeUInt32BE(padding.length);
    padding.write('free', 4);
    appendFileSync(film, padding);
    const page = await openApp({
        as: await forum.addMember(),
        path: '/app/chat',
        prepare: (opened) => opened.addInitScript(() => delete window.VideoEncoder),
    });

    const preview = await attach(page, LIBRARY, [film]);
    await expect(preview.getByRole('alert')).toHaveText(/at most 50 MB/);
    await expect(button(preview, 'Send as a file')).toBeHidden();
    await button(preview, 'Trim').click();
    await expect(text(page, '0:22 chosen, of at most 0:22')).toBeVisible();
    await button(page, 'Done').click();
    await expect(button(preview, 'Play video, 0:22')).toBeVisible();
});
