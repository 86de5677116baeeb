import { recordBackup } from '../backend/services/backup/lastBackup.js';
import { countFrom, seatMember } from '../backend/tests/support/devices.js';
import { logIn } from '../backend/tests/support/signInSteps.js';

import { row } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from './support/steps.js';

test('an editor clears a flood and is warned of backups; a member secures their account', async ({
    forum,
    openApp,
}) => {
    const stranger = await seatMember(forum, {
        displayName: 'Example stranger',
        phone: '+966501234567',
    });
    await stranger.patch('/account').send({ bio: 'Cheap watches' }).expect(200);
    await Promise.all(countFrom(1, 120).map((number) => stranger.send(`Advert ${number}`)));
    const member = await seatMember(forum);
    await recordBackup(forum.dataDir, { createdAt: '2024-03-04T12:00:00Z' });
    const editor = await openApp({ as: await forum.addEditor() });
    const page = await openApp({ as: member, path: '/app/chat' });

    await test.step('the warning is seen from any tab', async () => {
        await expect(editor.getByRole('tab', { name: 'More' })).toContainText('!');
        await expect(page.getByRole('tab', { name: 'More' })).not.toContainText('!');
        await openTab(editor, 'More');
        await expect(editor.getByText(/last backup was made on 4 March 2024/)).toBeVisible();
        await expect(editor.getByText(/^[\d.]+ [GM]B of [\d.]+ GB$/)).toBeVisible();
    });

    await test.step('suspending removes the messages', async () => {
        await expect(row(page, 'Advert 120')).toBeVisible();
        await button(editor, 'Members').click();
        await field(editor, 'Search by name, email or phone').fill('050 123 4567');
        await expect(editor.getByRole('button', { name: /^Manage/ })).toHaveCount(1);
        await expect(text(editor, 'Cheap watches')).toBeVisible();
        await button(editor, 'Manage Example stranger').click();
        await button(editor, 'Suspend').click();
        await editor.getByRole('switch', { name: /Remove all their messages/ }).click();
        await expectAccessible(editor);
        await button(editor.getByRole('dialog'), 'Suspend').click();
        await expect(editor.getByText(/^All messages of .* were removed/)).toBeVisible();
        await expect(page.getByText(/Advert/)).toHaveCount(0);

        await field(editor, 'Search by name, email or phone').fill('');
        await expect(editor.getByRole('button', { name: /^Manage/ })).toHaveCount(3);
        await editor.getByRole('radio', { name: 'Suspended members' }).click();
        await expect(editor.getByRole('button', { name: /^Manage/ })).toHaveCount(1);
    });

    const password = 'a new example password';
    await test.step('a new password ends the other sign-in, though its answer is lost', async () => {
        await openTab(page, 'More');
        await button(page, 'Profile').click();
        await button(page, 'Change password').click();
        await field(page, 'Current password').fill(member.password);
        await field(page, 'New password').fill(password);
        await page.route(
            '**/account/password',
            (route) => route.fetch().then(() => route.abort()),
            {
                times: 1,
            }
        );
        await field(page, 'New password').press('Enter');
        await expect(page.getByText(/may have changed all the same/)).toBeVisible();
        expect(await member.disconnected).toBe('io server disconnect');
        await field(page, 'New password').press('Enter');
        await expect(text(page, 'Password changed')).toBeVisible();
    });

    await test.step('with no mail, the password changes the email', async () => {
        await page.goto('/app/profile/email');
        await field(page, 'New email').fill('moved@example.org');
        await field(page, 'Password').fill(password);
        await button(page, 'Change email').click();
        await expect(text(page, 'Email changed')).toBeVisible();
        await logIn(forum, { email: 'moved@example.org', password }).expect(200);
    });
});
