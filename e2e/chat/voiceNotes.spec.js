import { execFileSync } from 'node:child_process';

import { download } from '../../backend/tests/support/uploads.js';
import { attach, readLatest, waitForKeptFiles } from '../support/attachments.js';
import { conversation, rows } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessible, expectAccessibleAround, text } from '../support/steps.js';

const CHAT = '/app/chat';

const makeOpusFile = (name) => ({
    name,
    mimeType: 'audio/ogg',
    buffer: execFileSync('ffmpeg', '-v error -f lavfi -i sine=d=1 -f opus -'.split(' ')),
});

const microphone = (page) => button(page, 'Record voice');

const pressDown = async (page) => {
    const { x, y, width, height } = await microphone(page).boundingBox();
    const centre = [x + width / 2, y + height / 2];
    await page.mouse.move(...centre);
    await page.mouse.down();
    return centre;
};

const waitForSound = (page) => expect(page.getByRole('timer')).toHaveText(/0:(?!00)/);

// From inside the page, since a busy machine would let go late.
const letGoAt = async (page, clock) => {
    await page.waitForFunction((wanted) => {
        if (document.querySelector('[role=timer]')?.textContent < wanted) return false;
        return document.activeElement.dispatchEvent(new MouseEvent('mouseup', { bubbles: true }));
    }, clock);
    await page.mouse.up();
};

const getPosition = async (player) =>
    Number(await player.getByRole('slider').getAttribute('aria-valuenow'));

test('a 10 s recording is pending, then sent, and plays on another device', async ({
    forum,
    openApp,
}) => {
    const [sender, listener] = await Promise.all([forum.addMember(), forum.addMember()]);
    const own = await openApp({ as: sender, path: CHAT });
    const other = await openApp({ as: listener, path: CHAT });
    const fetched = [];
    other.on('request', (request) => request.url().includes('/media/') && fetched.push(request));
    const upload = new Promise((resolve) => own.route('**/media?kind=voice', resolve));

    await pressDown(own);
    await expect(text(own, 'Slide to cancel')).toBeVisible();
    await letGoAt(own, '0:10');
    await expect(rows(own).getByRole('img', { name: 'Pending' })).toBeVisible();
    await expect(rows(own)).toContainText('0:10');
    await (await upload).continue();
    await expect(rows(own).getByRole('img', { name: 'Sent' })).toBeVisible();
    await expect(text(own, '0:10')).toBeVisible();
    await expect(text(other, '0:10')).toBeVisible();

    const { media } = await readLatest(listener);
    expect(media.url).toMatch(/\.m4a$/);
    expect((await download(listener, media.url)).body.includes('mp4a')).toBe(true);
    // The fake microphone beeps, with silence between.
    expect(Math.max(...media.waveform)).toBe(100);
    expect(Math.min(...media.waveform)).toBeLessThan(50);

    const player = rows(other);
    await player.getByRole('slider').press('ArrowRight');
    expect(await getPosition(player)).toBe(1);
    const { width } = await player.getByRole('slider').boundingBox();
    await player.getByRole('slider').click({ position: { x: width * 0.35, y: 10 } });
    await expect.poll(() => getPosition(player)).toBe(3);
    expect(fetched).toEqual([]);

    await button(player, 'Speed: 1×').click();
    await button(player, 'Play').click();
    await expect.poll(() => getPosition(player)).toBeGreaterThan(3);
    await expect(button(player, 'Speed: 1.5×')).toBeVisible();
    await expect(text(other, '0:10')).toBeVisible();
    await expect(button(player, 'Play')).toBeVisible();
    await expectAccessible(other, player);

    await test.step('audio files play in place, one after another, and lose their marks', async () => {
        const marks = (page) => page.getByRole('img', { name: 'Not played yet' });
        await own.unrouteAll();
        const preview = await attach(own, /^File/, ['one.opus', 'two.opus'].map(makeOpusFile));
        await expect(preview).toContainText('Plays in the chat · 0:01');
        await preview.getByRole('button', { name: /^Send/ }).click();
        await expect(marks(other)).toHaveCount(2);
        await expect(marks(own)).toHaveCount(0);
        await button(rows(other).filter({ hasText: 'one.opus' }), 'Play').click();
        await expect(marks(other)).toHaveCount(0);
    });

    await test.step('in Saved messages, a drag along it seeks and does not unsave', async () => {
        await button(player.first(), 'Actions').click();
        await button(other, 'Save').click();
        await button(other, 'Saved messages').click();
        await expect(button(other, 'Show in chat')).toBeVisible();
        const slider = other.getByRole('slider');
        await slider.hover({ position: { x: 150, y: 10 } });
        const box = await slider.boundingBox();
        await other.mouse.down();
        await other.mouse.move(box.x + box.width * 0.15, box.y + 10, { steps: 8 });
        await other.mouse.up();
        await expect.poll(() => getPosition(other)).toBe(1);
    });
});

test('taps and cancelled takes send nothing; locked and keyboard takes do; a blocked microphone says why', async ({
    forum,
    openApp,
}) => {
    const member = await forum.addMember();
    const page = await openApp({ as: member, path: CHAT });

    await microphone(page).click({ delay: 50 });
    await expect(page.getByRole('tooltip')).toHaveText('Hold to record, release to send.');

    const [x, y] = await pressDown(page);
    await waitForSound(page);
    await page.mouse.move(x - 140, y, { steps: 4 });
    await page.mouse.up();
    await expect(page.getByRole('timer')).toBeHidden();

    await pressDown(page);
    await page.mouse.move(x, y - 100, { steps: 4 });
    await page.mouse.up();
    await waitForSound(page);
    await expectAccessible(page);
    await button(page, 'Stop and listen').click();
    await waitForKeptFiles(page, 1);
    // Granting one permission denies the others.
    await page.context().grantPermissions(['geolocation']);
    await page.reload();
    await expect(button(page, 'Play')).toBeVisible();
    await expect(rows(page)).toHaveCount(0);
    await button(page, 'Send recording').click();
    await expect(rows(page)).toHaveCount(1);

    await test.step('a microphone that is blocked from the start is disabled, until it is allowed', async () => {
        await microphone(page).blur();
        const why = page.getByRole('tooltip');
        await expect(microphone(page)).toBeDisabled();
        await microphone(page).hover();
        await expect(why).toContainText('The microphone is blocked');
        await page.mouse.move(0, 0);
        await expect(why).toBeHidden();
        await microphone(page).focus();
        await expect(why).toBeVisible();
        await expectAccessibleAround(page, conversation(page));
        await page.context().grantPermissions(['microphone']);
        await expect(microphone(page)).toBeEnabled();
    });

    await microphone(page).press('Enter');
    await waitForSound(page);
    await page.keyboard.press('Space');
    await expect(rows(page).getByRole('img', { name: 'Sent' })).toHaveCount(2);
    expect((await member.get('/messages')).body.items).toHaveLength(2);
    await waitForKeptFiles(page, 0);

    // This is how a browser behaves on plain HTTP.
    const prepare = (page) =>
        page.addInitScript(() => {
            delete Navigator.prototype.mediaDevices;
            Object.defineProperty(window, 'isSecureContext', { value: false });
        });
    const insecure = await openApp({ as: member, path: CHAT, hasTouch: true, prepare });
    await expect(microphone(insecure)).toBeDisabled();
    await microphone(insecure).tap({ force: true });
    await expect(insecure.getByRole('tooltip')).toContainText('only on HTTPS');
});
