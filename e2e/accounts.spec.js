import fs from 'node:fs/promises';
import path from 'node:path';

import { simpleParser } from 'mailparser';

import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, signInAs, text } from './support/steps.js';

const readLinkFromMail = async (forum) => {
    const folder = path.join(forum.dataDir, 'mail');
    const list = () =>
        fs.readdir(folder).then(
            (files) => files.filter((file) => file.endsWith('.eml')),
            () => []
        );
    await expect.poll(list).toHaveLength(1);
    const mail = await simpleParser(await fs.readFile(path.join(folder, (await list())[0])));
    const { pathname, search } = new URL(/http\S+token=[\w-]+/.exec(mail.text)[0]);
    return pathname + search;
};

test('a newcomer registers, and becomes the editor with the set-up code', async ({
    forum,
    openApp,
}) => {
    const page = await openApp();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Register').click();
    await button(page, 'Community rules').click();
    await expect(page.getByText('Be kind.')).toBeVisible();
    await button(page, 'Back').click();

    await field(page, 'Display name').fill('   ');
    await field(page, 'Email').fill('Member@Example.org ');
    await field(page, 'Password').fill('short');
    await button(page, 'Create account').click();
    await expect(page.getByRole('alert')).toHaveText(['Fill this in', 'At least 8 characters']);
    await expectAccessible(page);

    await field(page, 'Display name').fill('Example member');
    await field(page, 'Password').fill('a long password');
    await button(page, 'Create account').click();
    await openTab(page, 'More');
    await button(page, 'Become the editor').click();
    await field(page, 'Set-up code').fill('wrong');
    await button(page, 'Confirm').click();
    await expect(text(page, 'That isn’t the set-up code.')).toBeVisible();
    await field(page, 'Set-up code').fill(forum.env.EDITOR_SETUP_CODE);
    await button(page, 'Confirm').click();
    await expect(text(page, 'For editors')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Sign out').click();
    await signInAs(page, { email: 'member@example.org', password: 'a long password' });
});

test('choosing Arabic translates and mirrors the app, on each of the member’s devices', async ({
    forum,
    openApp,
}) => {
    const member = await forum.addMember();
    const page = await openApp({ as: member, path: '/app/settings' });
    const tabX = async (name) => (await page.getByRole('tab', { name }).boundingBox()).x;
    expect(await tabX('News')).toBeLessThan(await tabX('More'));

    await page.getByRole('radio', { name: 'العربية' }).click();
    await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    expect(await tabX('الأخبار')).toBeGreaterThan(await tabX('المزيد'));
    await expectAccessible(page);

    const other = await openApp({ as: member });
    await expect(other.getByRole('tab', { name: 'الأخبار' })).toBeVisible();
});

test('a sign-in outlives an unreachable server, and a sign-out made meanwhile is delivered', async ({
    forum,
    openApp,
}) => {
    const page = await openApp({ as: await forum.addMember(), path: '/app/more' });
    await page.route('**/auth/**', (route) => route.fulfill({ status: 503, body: 'Down' }));
    await page.reload();
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();

    await page.unrouteAll();
    const signOut = page.waitForResponse('**/auth/logout');
    await page.reload();
    expect((await signOut).status()).toBe(204);
    const refresh = await page.request.post('/auth/refresh', { data: { cookie: true } });
    expect(refresh.status()).toBe(401);
});

test('a forgotten password is replaced through the mailed link', async ({ forum, openApp }) => {
    const { email } = await forum.addMember();
    const page = await openApp();
    await button(page, 'Forgot password').click();
    await expect(text(page, 'Ask the organisers')).toBeVisible();

    // The same mail is written to a folder while there is no mail server.
    await page.route('**/forum', (route) => route.fulfill({ json: { mailEnabled: true } }));
    await page.reload();
    await field(page, 'Email').fill(email);
    await button(page, 'Send the link').click();
    await expect(text(page, 'Check your inbox')).toBeVisible();

    await page.goto(await readLinkFromMail(forum));
    await field(page, 'New password').fill('another long password');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(text(page, 'Password changed')).toBeVisible();
    await button(page, 'Open the forum').click();
    await signInAs(page, { email, password: 'another long password' });
});

test('a member changes their email, then deletes the account', async ({ forum, openApp }) => {
    const member = await forum.addMember();
    const page = await openApp({
        as: member,
        path: '/app/profile',
        prepare: (fresh) =>
            fresh.route('**/forum', (route) => route.fulfill({ json: { mailEnabled: true } })),
    });
    await expect(field(page, 'Bio')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Change email' }).click();
    await field(page, 'New email').fill('new@example.org');
    await field(page, 'Password').fill('not my password');
    await button(page, 'Send the link').click();
    await expect(text(page, 'That isn’t your password')).toBeVisible();
    await field(page, 'Password').fill(member.password);
    await button(page, 'Send the link').click();

    await page.goto(await readLinkFromMail(forum));
    await button(page, 'Confirm').click();
    await expect(text(page, 'Email changed')).toBeVisible();
    await page.goto('/app/profile');
    await expect(page.getByText('new@example.org')).toBeVisible();

    await button(page, 'Delete account').click();
    await field(page, 'Password').fill(member.password);
    await button(page, 'Delete my account').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .not.toContain(member.id);
});

test('an editor appoints and suspends a member, and pauses registration', async ({
    forum,
    openApp,
}) => {
    const editor = await openApp({ as: await forum.addEditor(), path: '/app/members' });
    const account = await forum.addMember({
        displayName: '<b>{{name}}</b> $t(x)',
        phone: '0501234567',
    });
    const member = await openApp({ as: account, path: '/app/more' });
    const manage = async (step) => {
        await button(editor, 'Manage <b>{{name}}</b> $t(x)').click();
        await button(editor, step).click();
        await expect(button(editor, 'Cancel')).toBeVisible();
        await button(editor, step).click();
    };

    await field(editor, 'Search by name, email or phone').fill('٠٥٠١٢');
    await expect(editor.getByRole('button', { name: /^Manage Example editor/ })).toBeHidden();
    await expect(text(editor, '0501234567')).toBeVisible();
    await expectAccessible(editor);
    await manage('Make editor');
    await expect(text(member, 'For editors')).toBeVisible();
    await manage('Suspend');
    await expect(member.getByText('This account is suspended.')).toBeVisible();

    await editor.goto('/app/forum');
    await editor.getByRole('switch').click();
    await field(editor, 'Contact the organisers').fill('organisers@example.org');
    await field(editor, 'Community rules').fill('Example rule');
    await button(editor, 'Save').click();
    await expect(text(editor, 'Changes saved')).toBeVisible();
    await member.goto('/app/register');
    await expect(text(member, 'New registrations are paused for now.')).toBeVisible();
    await button(member, 'Community rules').click();
    await expect(text(member, 'Example rule')).toBeVisible();
    await expect(text(member, 'organisers@example.org')).toBeVisible();
});
