import jsQR from 'jsqr';
import sharp from 'sharp';

import { describeNewMember } from '../backend/tests/support/clients.js';

import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from './support/steps.js';

const NAME = 'شباب <b>آسفي</b> {{x}} $t(auth.email)';
const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15';
const SAFARI = `${IPHONE} (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1`;
const INSTAGRAM = `${IPHONE} (KHTML, like Gecko) Mobile/15E148 Instagram 380.0.0`;

// The whole screen, as a camera would see it. A reader is not asked to try the negative.
const scanScreen = async (page) => {
    const { data, info } = await sharp(await page.screenshot())
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const pixels = new Uint8ClampedArray(data);
    return jsQR(pixels, info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
};

const installRow = (page) => page.getByRole('button', { name: /Install the app/ });

// A headless browser makes no offer of its own. Accepting this one installs at once.
const offerInstall = (page) =>
    page.evaluate(() => {
        const prompt = async () => window.dispatchEvent(new Event('appinstalled'));
        window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });

test('an editor names the forum and shows an invitation, with which a visitor joins and installs', async ({
    forum,
    openApp,
}) => {
    const account = await forum.addEditor();
    const editor = await openApp({ as: account, path: '/app/more', colorScheme: 'dark' });
    await editor.getByRole('radio', { name: /By invitation only/ }).click();
    await editor.getByRole('button', { name: /Name the forum/ }).click();
    await field(editor, 'Forum’s name').fill(NAME);
    await button(editor, 'Save').click();
    await expect(editor).toHaveTitle(`Name, rules and registration · ${NAME}`);
    await editor.goBack();
    await button(editor, 'That’s all set').click();
    await expect(editor.getByRole('radiogroup')).toBeHidden();

    await button(editor, 'Invitations').click();
    await button(editor, 'New invitation').click();
    await field(editor, 'Number of uses (optional)').fill('١');
    await button(editor, 'Create invitation').click();
    await expect(text(editor, 'Joined: 0 of 1')).toBeVisible();
    await expectAccessible(editor);
    await button(editor, 'QR code').click();
    const [{ url, code }] = (await account.get('/invitations')).body.items;
    await expect.poll(() => scanScreen(editor)).toBe(url);

    const referrers = [];
    const visitor = await openApp({
        path: url,
        userAgent: SAFARI,
        hasTouch: true,
        prepare: (page) => page.on('request', (call) => referrers.push(call.headers().referer)),
    });
    const welcome = visitor.getByRole('status').filter({ hasText: 'You’re invited to join' });
    await expect(welcome).toContainText(NAME);
    await button(visitor, 'Back').click();
    await expect(visitor).toHaveURL(/sign-in$/);
    await visitor.reload();
    await expect(visitor.getByRole('heading', { name: NAME })).toBeVisible();
    await button(visitor, 'Register').click();
    await expect(welcome).toBeVisible();
    const { displayName, email, password } = describeNewMember();
    await field(visitor, 'Display name').fill(displayName);
    await field(visitor, 'Email').fill(email);
    await field(visitor, 'Password').fill(password);
    await button(visitor, 'Create account').click();
    await expect(text(editor, 'Used up')).toBeVisible();
    expect(referrers.join()).not.toContain(code);

    await installRow(visitor).click();
    await expect(visitor.getByText('Add to Home Screen')).toBeVisible();
    await visitor.keyboard.press('Escape');
    await button(visitor, 'Hide the offer to install').click();
    await expect(installRow(visitor)).toBeHidden();
    await openTab(visitor, 'More');
    await offerInstall(visitor);
    await installRow(visitor).click();
    await expect(installRow(visitor)).toBeHidden();

    await openTab(editor, 'News');
    await offerInstall(editor);
    await expect(installRow(editor)).toBeHidden();
    await openTab(editor, 'Chat');
    await openTab(editor, 'News');
    await expect(installRow(editor)).toBeVisible();

    const invite = async () => (await account.post('/invitations').expect(201)).body;
    const latecomer = await openApp({ path: url, userAgent: INSTAGRAM });
    await expect(latecomer.getByText('This invitation has been used up.')).toBeVisible();
    await expect(button(latecomer, 'Create account')).toBeDisabled();
    await expectAccessible(latecomer);
    await field(latecomer, 'Invitation link or code').fill((await invite()).code.toLowerCase());
    await button(latecomer, 'Use this invitation').click();
    await expect(latecomer.getByText('You’re invited')).toBeVisible();
    await latecomer.reload();
    await expect(latecomer.getByText('You’re invited')).toBeVisible();
    const revoked = await invite();
    await account.delete(`/invitations/${revoked.id}`).expect(204);
    await latecomer.goto(revoked.url);
    await expect(latecomer.getByText('This invitation was revoked.')).toBeVisible();
    await expect(latecomer).toHaveURL(revoked.url);

    await latecomer.request.post('/auth/login', { data: { email, password, cookie: true } });
    await latecomer.goto('/');
    await installRow(latecomer).click();
    await expect(latecomer.getByText('Choose “Open in browser”')).toBeVisible();
});
