import { seatMember } from '../backend/tests/support/devices.js';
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
    await expectAccessible(page);
    await button(page, 'Send report').click();
    await expect(page.getByRole('dialog')).toBeHidden();
};

test('a member reports, and an editor removes or closes with a kept copy', async ({
    forum,
    openApp,
}) => {
    const sender = await seatMember(forum, { displayName: 'Example sender' });
    const { url } = await uploadPicture(sender);
    const photo = await sender.send({ type: 'image', mediaUrl: url, text: 'An unkind photo' });
    await sender.send('Buy now');
    const editor = await openApp({ as: await forum.addEditor() });
    const member = await openApp({ as: await forum.addMember() });
    await openTab(member, 'Chat');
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

    await report(member, 'Buy now', 'Spam or a scam');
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
});

test('a block folds a member’s messages for the blocker alone, until it is lifted', async ({
    forum,
    openApp,
}) => {
    const sender = await seatMember(forum, { displayName: 'Example sender' });
    await sender.send('Unwanted');
    const member = await forum.addMember();
    const blocker = await openApp({ as: member });
    const other = await openApp({ as: await forum.addMember() });
    for (const page of [blocker, other]) await openTab(page, 'Chat');

    await expect(row(blocker, 'Unwanted')).toBeVisible();
    await blocker.context().setOffline(true);
    await chooseAction(blocker, 'Unwanted', 'Block');
    await confirm(blocker, 'Block');
    await expect(text(blocker, 'From a member you blocked')).toBeVisible();
    await blocker.context().setOffline(false);
    await expect.poll(async () => (await member.get('/blocks')).body.items).toHaveLength(1);
    await expect(row(other, 'Unwanted')).toBeVisible();
    const spoken = await Promise.all([blocker, other].map(listenAsScreenReader));
    await sender.send('Still here');
    await expect(row(other, 'Still here')).toBeVisible();
    await expect(text(blocker, 'From a member you blocked').first()).toBeVisible();
    await expect(blocker.getByText(/Unwanted|Still here/)).toHaveCount(0);
    await expect.poll(() => spoken).toEqual([[], ['Example sender: Still here']]);
    await chooseFilter(blocker, 'Text');
    await expect(text(blocker, 'No text messages yet')).toBeVisible();

    await blocker.goto('/app/settings');
    await button(blocker, 'Blocked members').click();
    await expect(button(blocker, 'Unblock Example sender')).toBeVisible();
    await expect(blocker.getByRole('tab', { name: /Chat/ })).not.toContainText(/\d/);
    await expectAccessible(blocker);
    await button(blocker, 'Unblock Example sender').click();
    await expect(text(blocker, 'Nobody is blocked')).toBeVisible();
    await blocker.getByRole('tab', { name: /Chat/ }).click();
    await expect(row(blocker, 'Still here')).toBeVisible();
});
