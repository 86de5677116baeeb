import { draftPoll, readHistory, seatMember } from '../backend/tests/support/devices.js';
import { uploadPicture } from '../backend/tests/support/uploads.js';

import { chooseAction, chooseFilter, row } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from './support/steps.js';

const confirm = (page, name) => button(page.getByRole('dialog'), name).click();

const listenAsScreenReader = async (page) => {
    const spoken = [];
    await page.exposeFunction('hear', (words) => spoken.push(words));
    await page.evaluate(() => void (document.ariaNotify &&= window.hear));
    return spoken;
};

const report = async (page, words, reason) => {
    await chooseAction(page, words, 'Report');
    await page.getByRole('radio', { name: reason }).click();
    await field(page, 'Anything to add? (optional)').fill('<b>Please</b> look');
    await expectAccessible(page, page.getByRole('dialog'));
    await button(page, 'Send report').click();
    await expect(page.getByRole('dialog')).toBeHidden();
};

test('a member reports and blocks, and an editor removes or closes with a kept copy', async ({
    forum,
    openApp,
}) => {
    const sender = await seatMember(forum, { displayName: 'Example sender' });
    const { url } = await uploadPicture(sender);
    const photo = await sender.send({ type: 'image', mediaUrl: url, text: 'An unkind photo' });
    const advert = await sender.send('Buy now');
    const account = await forum.addMember();
    const editor = await openApp({ as: await forum.addEditor() });
    const member = await openApp({ as: account, path: '/app/chat' });
    const moreTab = editor.getByRole('tab', { name: /More/ });

    await report(member, 'An unkind photo', 'Bullying or harassment');
    await expect(moreTab).toContainText('1');
    await sender.act('message.delete', { messageId: photo.id });
    await moreTab.click();
    await editor.getByRole('button', { name: /Reports/ }).click();
    await expect(text(editor, 'An unkind photo')).toBeVisible();
    await expect(text(editor, '<b>Please</b> look')).toBeVisible();
    await expect(editor.getByText(/Already removed from the chat/)).toBeVisible();
    await expect(editor.locator('img[src*="/media/"]')).toHaveJSProperty('naturalWidth', 40);

    await forum.addMember({ displayName: 'Example sender' });
    await expect(text(editor, sender.email)).toBeVisible();
    await button(editor, 'Find Example sender in Members').click();
    await expect(button(editor, 'Manage Example sender')).toHaveCount(1);
    await expect(text(editor, sender.email).last()).toBeVisible();
    await button(editor, 'Show all members').click();
    await expect(button(editor, 'Manage Example sender')).toHaveCount(2);
    await button(editor, 'Back').click();

    await account.post('/reports').send({ messageId: advert.id, reason: 'spam' }).expect(201);
    await expect(moreTab).toContainText('2');
    await expect(text(editor, 'Buy now')).toBeVisible();
    await expectAccessible(editor);
    await button(editor, 'Remove message').click();
    await confirm(editor, 'Remove message');
    await expect(text(member, 'Message removed')).toHaveCount(2);

    await expect(text(editor, 'Buy now')).toBeHidden();
    await button(editor, 'Close report').click();
    await confirm(editor, 'Close report');
    await expect(text(editor, 'No open reports')).toBeVisible();
    await expect(moreTab).not.toContainText(/\d/);
    expect(sender.heard.map(({ event }) => event)).not.toContain('reports.changed');

    await test.step('a block folds the sender’s messages, until it is lifted', async () => {
        const friend = await seatMember(forum, { displayName: 'Example friend' });
        await sender.send('Unwanted');
        await expect(row(member, 'Unwanted')).toBeVisible();
        await member.context().setOffline(true);
        await chooseAction(member, 'Unwanted', 'Block');
        await confirm(member, 'Block');
        await expect(text(member, 'From a member you blocked')).toBeVisible();
        await member.context().setOffline(false);
        await expect.poll(async () => (await account.get('/blocks')).body.items).toHaveLength(1);
        await expect(member.getByText(/You’re offline/)).toBeHidden();
        expect((await readHistory(friend)).items[0].text).toBe('Unwanted');

        const spoken = await listenAsScreenReader(member);
        await sender.send('Still here');
        await friend.send(draftPoll({ question: 'Welcome?' }));
        await expect
            .poll(() => spoken)
            .toEqual([expect.stringMatching(/^Example friend: .*Welcome/)]);
        await expect(member.getByText(/Unwanted|Still here/)).toHaveCount(0);
        await expect.poll(async () => (await readHistory(account)).unreadCount).toBe(0);
        await chooseFilter(member, 'Text');
        await expect(text(member, 'No text messages yet')).toBeVisible();

        await openTab(member, 'More');
        await sender.send('Unseen');
        await button(member, 'Settings').click();
        await button(member, 'Blocked members').click();
        await expect(button(member, 'Unblock Example sender')).toBeVisible();
        await expect(member.getByRole('tab', { name: /Chat/ })).not.toContainText(/\d/);
        await expectAccessible(member);
        await button(member, 'Unblock Example sender').click();
        await expect(text(member, 'Nobody is blocked')).toBeVisible();
        await member.getByRole('tab', { name: /Chat/ }).click();
        await expect(row(member, 'Still here')).toBeVisible();
    });
});
