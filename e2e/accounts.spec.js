import { createClient } from '../backend/tests/support/clients.js';
import { logIn } from '../backend/tests/support/signInSteps.js';

import { expect, test } from './support/fixtures.js';
import { test as testWithMail } from './support/inbox.js';
import { drawJpeg, expectPicture } from './support/news.js';
import { button, expectAccessible, field, openTab, signInAs, text } from './support/steps.js';

const openProfile = async (page) => {
    await openTab(page, 'More');
    await button(page, 'Profile').click();
};

test('a newcomer registers, and becomes the editor with the set-up code', async ({
    forum,
    openApp,
}) => {
    const page = await openApp({ path: '/app/privacy' });
    await expect(page.getByRole('heading', { name: 'Deleting your account' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Open the forum').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Forgot password').click();
    await expect(text(page, 'Ask the organisers')).toBeVisible();
    await page.goBack();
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
    const credentials = { email: 'member@example.org', password: 'a long password' };
    await signInAs(page, credentials);
    await expect(text(page, 'No news yet')).toBeVisible();

    await openTab(page, 'Reminders');
    await expect(page).toHaveURL('/app/reminders');
    await openTab(page, 'More');
    await expect(page).toHaveURL('/app/more');
    await button(page, 'Sign out').click();
    await expect(page).toHaveURL('/app/sign-in');
    await page.reload();
    await expect(button(page, 'Sign in')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL('/app/sign-in');

    await page.goForward();
    await signInAs(page, credentials);
    await page.goBack();
    await expect(page).toHaveURL('/app/news');
    await expect(text(page, 'No news yet')).toBeVisible();
});

test('Arabic mirrors the app; a sign-in outlives an unreachable server, and a sign-out made meanwhile is delivered', async ({
    forum,
    openApp,
}) => {
    const member = await forum.addMember();
    const page = await openApp({ as: member, path: '/app/settings' });
    const tabX = async (name) => (await page.getByRole('tab', { name }).boundingBox()).x;
    expect(await tabX('News')).toBeLessThan(await tabX('More'));

    await page.getByRole('radio', { name: 'العربية' }).press('Space');
    await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    expect(await tabX('الأخبار')).toBeGreaterThan(await tabX('المزيد'));
    await expectAccessible(page);

    await expect.poll(async () => (await member.get('/account')).body.language).toBe('ar');
    await page.getByRole('radio', { name: 'English' }).click();
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/app/more');

    await page.route('**/auth/**', (route) => route.fulfill({ status: 503, body: 'Down' }));
    await page.reload();
    const refusal = page.waitForResponse('**/auth/logout');
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    expect((await refusal).status()).toBe(503);

    // Closed before the server is back, so that only the stored sign-out can reach it.
    await page.goto('/health');
    await page.unrouteAll();
    const signOut = page.waitForResponse('**/auth/logout');
    await page.goto('/');
    expect((await signOut).status()).toBe(204);
    const refresh = await page.request.post('/auth/refresh', { data: { cookie: true } });
    expect(refresh.status()).toBe(401);
});

testWithMail(
    'a member replaces a forgotten password, edits, then leaves',
    async ({ forum, inbox, openApp }) => {
        const { id, email, password: forgotten } = await forum.addMember();
        const password = 'another long password';
        const page = await openApp();
        await button(page, 'Forgot password').click();
        await field(page, 'Email').fill(email);
        await button(page, 'Send the link').click();
        await expect(text(page, 'Check your inbox')).toBeVisible();

        // The link opens in a browser that is still signed in.
        await page.request.post('/auth/login', {
            data: { email, password: forgotten, cookie: true },
        });
        await page.goto(await inbox.readLink(email));
        await field(page, 'New password').fill(password);
        await expectAccessible(page);
        await button(page, 'Save').click();
        await expect(text(page, 'Password changed')).toBeVisible();
        await button(page, 'Open the forum').click();
        await signInAs(page, { email, password });

        const { body } = await logIn(forum, { email, password }).expect(200);
        const member = createClient(forum.url, body.accessToken);
        await openProfile(page);
        await field(page, 'Bio').fill('Written while the server was away');
        await expectAccessible(page);
        await page.route('**/account', (route) => route.abort());
        await button(page, 'Save').click();
        await expect(page.getByText('Saved on this device.')).toBeVisible();
        await page.reload();
        await expect(field(page, 'Bio')).toHaveValue('Written while the server was away');
        await page.unrouteAll();
        await expect.poll(async () => (await member.get('/account')).body.bio).toMatch(/^Written/);

        await test.step('a photo is set and removed', async () => {
            const getAvatarUrl = async () => (await member.get('/account')).body.avatarUrl;

            await button(page, 'Change photo').click();
            const chooser = page.waitForEvent('filechooser');
            await button(page, 'Choose from library').click();
            await (
                await chooser
            ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await drawJpeg() });
            await expect(text(page, 'Photo updated')).toBeVisible();
            await expectPicture(button(page, 'Change photo'), await getAvatarUrl());

            await button(page, 'Change photo').click();
            await button(page, 'Remove photo').click();
            await expect.poll(getAvatarUrl).toBeNull();
            await expect(button(page, 'Change photo').locator('img')).toHaveCount(0);
        });

        await page.getByRole('button', { name: 'Change email' }).click();
        await field(page, 'New email').fill('new@example.org');
        await field(page, 'Password').fill('not my password');
        await button(page, 'Send the link').click();
        await expect(text(page, 'That isn’t your password')).toBeVisible();
        await field(page, 'Password').fill(password);
        await button(page, 'Send the link').click();

        await page.goto(await inbox.readLink('new@example.org'));
        await button(page, 'Confirm').click();
        await expect(text(page, 'Email changed')).toBeVisible();
        await button(page, 'Open the forum').click();
        await openProfile(page);
        await expect(page.getByText('new@example.org')).toBeVisible();

        await button(page, 'Delete account').click();
        await field(page, 'Password').fill(password);
        await page.route('**/account', (route) => route.fetch().then(() => route.abort()), {
            times: 1,
        });
        await button(page, 'Delete my account').click();
        await expect(page.getByText('Your account has been deleted.')).toBeVisible();
        await expect
            .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
            .not.toContain(id);
    }
);

test('an editor appoints, suspends and restores a member, and pauses registration', async ({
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

    await editor.context().setOffline(true);
    await field(editor, 'Search by name, email or phone').fill('٠٥٠١٢');
    await expect(editor.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
    await editor.context().setOffline(false);
    await expect(editor.getByRole('button', { name: /^Manage Example editor/ })).toBeHidden();
    await expect(text(editor, '0501234567')).toBeVisible();
    await expectAccessible(editor);
    await manage('Make editor');
    await expect(text(member, 'For editors')).toBeVisible();
    await manage('Suspend');
    const notice = (role) =>
        member.getByRole(role).filter({ hasText: 'This account is suspended.' });
    await expect(notice('status')).toBeVisible();

    await button(editor, 'Back').click();
    await button(editor, 'Name, rules and registration').click();
    await editor.getByRole('radio', { name: /By invitation only/ }).press('Space');
    await field(editor, 'Contact the organisers').fill('organisers@example.org');
    await field(editor, 'Community rules').fill('Example rule: see example.org/rules');
    await button(editor, 'Save').click();
    await expect(text(editor, 'Changes saved')).toBeVisible();
    await button(member, 'Register').click();
    await expect(
        text(member, 'To join, you need an invitation from the organisers.')
    ).toBeVisible();
    await expect(button(member, 'Create account')).toBeDisabled();
    await button(member, 'Community rules').click();
    await expect(member.getByText('Example rule')).toBeVisible();
    await expect(text(member, 'organisers@example.org')).toBeVisible();

    await button(member, 'Back').click();
    await button(member, 'Back').click();
    await field(member, 'Email').fill(account.email);
    await field(member, 'Password').fill(account.password);
    await button(member, 'Sign in').click();
    await expect(notice('alert').getByRole('link')).toHaveAttribute(
        'href',
        'mailto:organisers@example.org'
    );
    await expectAccessible(member, notice('alert'));

    await button(editor, 'Back').click();
    await button(editor, 'Members').click();
    await manage('Restore');
    await expect(text(editor, 'Suspended')).toBeHidden();
    await signInAs(member, account);
    await openTab(member, 'More');
    await button(member, 'Community rules').click();
    await expect(member.getByRole('link', { name: 'example.org/rules' })).toHaveAttribute(
        'href',
        'https://example.org/rules'
    );
});
