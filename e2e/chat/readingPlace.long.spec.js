import { readHistory, seatMember } from '../../backend/tests/support/devices.js';
import { readLatest } from '../support/attachments.js';
import {
    chooseAction,
    chooseFilter,
    conversation,
    row,
    rows,
    sendNotes,
    write,
} from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, field, openTab, text } from '../support/steps.js';

const AGENDA = ['Agenda', ...Array.from({ length: 90 }, (_, index) => `Item ${index}`)].join('\n');

test('no detour loses a member’s place, and it follows their other device', async ({
    forum,
    openApp,
}) => {
    const [friend, pest] = await Promise.all([seatMember(forum), seatMember(forum)]);
    const agenda = await friend.send(AGENDA);
    const earlier = await sendNotes(friend, 1, 100);
    const member = await seatMember(forum);
    await member.act('message.save', { messageId: earlier[89].id });
    await friend.send({ text: 'Did you read it?', replyToId: agenda.id });
    await sendNotes(pest, 101, 130);
    await sendNotes(friend, 131, 190);

    const page = await openApp({ as: member, path: '/app/chat' });
    const divider = text(page, 'Unread messages');
    await expect(divider).toBeInViewport();
    const countUnread = async () => (await readHistory(member)).unreadCount;
    await expect.poll(countUnread).toBeLessThan(91);

    const detours = {
        'the keyboard, which enters the list from either end': async () => {
            await conversation(page).press('Tab');
            await expect(rows(page).locator(':focus')).toBeInViewport();
            await page.getByRole('button', { name: /new messages/ }).press('Shift+Tab');
            await expect(rows(page).locator(':focus')).toBeInViewport();
            await expect(row(page, 'Note 101')).toBeInViewport();
        },
        'a filter': async () => {
            await chooseFilter(page, 'Polls');
            await chooseFilter(page, 'All');
            await chooseFilter(page, 'All');
        },
        'a search, which shows a long message’s match': async () => {
            await button(page, 'Search').click();
            await field(page, 'Search').fill('item 45');
            await expect(rows(page)).toHaveText([/… Item 43.*Item 47 …/s]);
            await button(page, 'Close search').click();
        },
        'a reply': async () => {
            await chooseAction(page, 'Note 102', 'Reply');
            await write(page, 'Agreed');
            await expect(text(page, 'Your reply is at the end of the chat')).toBeVisible();
        },
        'a poll that is not sent': async () => {
            await button(page, 'New poll').click();
            await button(page, 'Back').click();
        },
        'a saved message': async () => {
            await button(page, 'Saved messages').click();
            await button(page, 'Show in chat').click();
            await expect(row(page, 'Note 90')).toBeInViewport();
            await button(page, 'Back to where you were').click();
        },
        'a quote, which leads to a long message’s start': async () => {
            await row(page, 'Did you read it?')
                .getByRole('button', { name: /Agenda/ })
                .press('Enter');
            await expect(conversation(page)).toBeFocused();
            await expect(rows(page).first().getByText('Example member')).toBeInViewport();
            await button(page, 'Back to where you were').click();
        },
    };
    for (const [name, takeDetour] of Object.entries(detours)) {
        await test.step(name, async () => {
            await takeDetour();
            await expect(divider).toBeInViewport();
        });
    }

    await test.step('a block folds the rows on the screen, and skips no others', async () => {
        await conversation(page).press('PageDown');
        await expect(divider).not.toBeInViewport();
        await chooseAction(page, 'Note 112', 'Block');
        await button(page.getByRole('dialog'), 'Block').click();
        await expect(text(page, 'From a member you blocked')).toBeInViewport();
        await expect(text(page, 'Note 131')).toBeInViewport();
        await expect.poll(countUnread).toBeLessThan(60);
        expect(await countUnread()).toBeGreaterThan(45);
    });

    await test.step('a jump to a recent result reads nothing that it skipped', async () => {
        await button(page, 'Search').click();
        await field(page, 'Search').fill('Note 188');
        await page.getByTestId('match').click();
        await expect(text(page, 'Note 187')).toBeInViewport();
        await page.getByRole('button', { name: /^[45]\d unread messages above$/ }).click();
        await expect(divider).toBeInViewport();
    });

    await test.step('the divider follows what another device has read', async () => {
        await openTab(page, 'News');
        const tab = page.getByRole('tab', { name: 'Chat' });
        const { seq } = await readLatest(member);
        await member
            .put('/messages/read')
            .send({ seq: seq - 12 })
            .expect(204);
        await expect(tab).toContainText(String(await countUnread()));
        await member.put('/messages/read').send({ seq }).expect(204);
        await sendNotes(friend, 191, 220);
        await expect(tab).toContainText('30');
        await tab.click();
        await expect(row(page, 'Note 191').getByText('Unread messages')).toBeInViewport();
    });
});
