import { recordBackup } from '../backend/services/backup/lastBackup.js';
import { countFrom, seatMember } from '../backend/tests/support/devices.js';

import { conversation, row } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from './support/steps.js';

test('an editor is warned of backups, clears a flood and changes their password', async ({
    forum,
    openApp,
}) => {
    const stranger = await seatMember(forum, {
        displayName: 'Example stranger',
        phone: '+966501234567',
    });
    await stranger.patch('/account').send({ bio: 'Cheap watches' }).expect(200);
    await Promise.all(countFrom(1, 120).map((number) => stranger.send(`Advert ${number}`)));
    const account = await seatMember(forum, {}, forum.addEditor);
    await recordBackup(forum.dataDir, { createdAt: '2024-03-04T12:00:00Z' });
    const editor = await openApp({ as: account, path: '/app/chat' });

    await test.step('the warning is seen from any tab', async () => {
        await expect(editor.getByRole('tab', { name: 'More' })).toContainText('!');
        await expect(row(editor, 'Advert 120')).toBeVisible();
        await openTab(editor, 'More');
        await expect(editor.getByText(/last backup was made on 4 March 2024/)).toBeVisible();
        await expect(editor.getByText(/^[\d.]+ [GM]B of [\d.]+ GB$/)).toBeVisible();
    });

    await test.step('suspending removes the messages', async () => {
        await button(editor, 'Members').click();
        await field(editor, 'Search by name, email or phone').fill('050 123 4567');
        await expect(editor.getByRole('button', { name: /^Manage/ })).toHaveCount(1);
        await expect(text(editor, 'Cheap watches')).toBeVisible();
        await button(editor, 'Manage Example stranger').click();
        await button(editor, 'Suspend').click();
        await editor.getByRole('switch', { name: /Remove all their messages/ }).click();
        await expectAccessible(editor, editor.getByRole('dialog'));
        await button(editor.getByRole('dialog'), 'Suspend').click();
        await expect(editor.getByText(/^All messages of .* were removed/)).toBeVisible();

        await field(editor, 'Search by name, email or phone').fill('');
        await expect(editor.getByRole('button', { name: /^Manage/ })).toHaveCount(2);
        await editor.getByRole('radio', { name: 'Suspended members' }).click();
        await expect(editor.getByRole('button', { name: /^Manage/ })).toHaveCount(1);
    });

    await test.step('the room has lost them', async () => {
        await openTab(editor, 'Chat');
        await expect(conversation(editor)).toContainText(/removed/);
        await expect(editor.getByText(/Advert/)).toHaveCount(0);
    });

    await test.step('a new password ends the other sign-in, though its answer is lost', async () => {
        await openTab(editor, 'More');
        await button(editor, 'Back').click();
        await button(editor, 'Profile').click();
        await button(editor, 'Change password').click();
        await field(editor, 'Current password').fill(account.password);
        await field(editor, 'New password').fill('a new example password');
        const loseAnswer = (route) => route.fetch().then(() => route.abort());
        await editor.route('**/account/password', loseAnswer, { times: 1 });
        await field(editor, 'New password').press('Enter');
        await expect(editor.getByText(/may have changed all the same/)).toBeVisible();
        expect(await account.disconnected).toBe('io server disconnect');
        await field(editor, 'New password').press('Enter');
        await expect(text(editor, 'Password changed')).toBeVisible();
    });
});
