import {
    draftPoll,
    seatMember,
    readHistory,
    uploadFile,
} from '../../backend/tests/support/devices.js';
import {
    chooseAction,
    chooseFilter,
    conversation,
    row,
    rows,
    sendNotes,
    touch,
    write,
} from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from '../support/steps.js';

const path = '/app/chat';
const OLDER_PAGE = /\/messages\?.*(before|cursor)=/;
const getTop = async (target) => Math.round((await target.boundingBox()).y);
const scrollUpTo = (page, words) =>
    expect(async () => {
        await conversation(page).evaluate((list) => list.scrollBy({ top: -2000 }));
        await expect(text(page, words)).toBeInViewport({ timeout: 200 });
        await expect(conversation(page)).toHaveJSProperty('scrollTop', 0, { timeout: 200 });
    }).toPass({ intervals: [0] });

test('the list holds its place as messages arrive and older pages load, and marks where a member left off', async ({
    forum,
    openApp,
}) => {
    const other = await seatMember(forum);
    await sendNotes(other, 1, 200);
    const member = await forum.addMember();
    let olderPages, releaseOlderPages;
    const holdOlderPages = () => {
        olderPages = new Promise((resolve) => (releaseOlderPages = resolve));
    };
    holdOlderPages();
    const page = await openApp({
        as: member,
        path,
        prepare: (page) =>
            page.route(OLDER_PAGE, async (route) => {
                await olderPages;
                await route.continue();
            }),
    });
    await expect(text(page, 'Note 200')).toBeInViewport();
    await sendNotes(other, 201, 203);
    await expect(text(page, 'Note 203')).toBeInViewport();
    await field(page, 'Message').fill('one\ntwo\nthree\nfour\nfive');
    await expect(text(page, 'Note 203')).toBeInViewport();

    await scrollUpTo(page, 'Note 152');
    const watched = text(page, 'Note 155');
    const top = await getTop(watched);
    await sendNotes(other, 204, 205);
    await expect(page.getByRole('button', { name: /^\d new messages$/ })).toBeVisible();
    expect(await getTop(watched)).toBe(top);

    releaseOlderPages();
    await expect(text(page, 'Note 150')).toBeAttached();
    expect(await getTop(watched)).toBe(top);

    holdOlderPages();
    await scrollUpTo(page, 'Note 102');
    await button(page, 'Saved messages').click();
    await expect(conversation(page)).toBeHidden();
    const arrival = page.waitForEvent('requestfinished', (request) =>
        OLDER_PAGE.test(request.url())
    );
    releaseOlderPages();
    await arrival;
    await button(page, 'Back').click();
    await expect(text(page, 'Note 100')).toBeAttached();
    await expect(text(page, 'Note 102')).toBeInViewport();

    await scrollUpTo(page, 'Note 1');
    const numbers = (await rows(page).allInnerTexts()).map((words) =>
        Number(/Note (\d+)/.exec(words)[1])
    );
    expect(numbers).toEqual(numbers.map((_, index) => index + 1));
    expect(numbers.length).toBeLessThan(30);

    await page.getByRole('button', { name: /new messages/ }).click();
    await expect(text(page, 'Note 205')).toBeInViewport();

    await test.step('the divider marks the first unread, and only what was seen is read', async () => {
        const getReadSeq = async () => (await readHistory(member)).lastReadSeq;
        await expect.poll(getReadSeq).toBe(205);
        await openTab(page, 'News');
        await sendNotes(other, 206, 285);
        const tab = page.getByRole('tab', { name: 'Chat' });
        await expect(tab).toContainText('80');
        await tab.click();
        await expect(row(page, 'Note 206').getByText('Unread messages')).toBeInViewport();
        await expect.poll(getReadSeq).toBeGreaterThan(206);
        await expect(text(page, `Note ${(await getReadSeq()) - 1}`)).toBeInViewport();

        await page.getByRole('button', { name: /new messages/ }).click();
        await expect(text(page, 'Note 285')).toBeInViewport();
        await expect.poll(getReadSeq).toBe(285);

        await page.goto('/health');
        await sendNotes(other, 286, 315);
        await page.goto(path);
        await expect(row(page, 'Note 286').getByText('Unread messages')).toBeInViewport();
        await expect(text(page, 'Note 315')).not.toBeInViewport();
    });

    await test.step('a new device counts the unread, and opens pages back at the first', async () => {
        await page.goto('/health');
        await page.evaluate(() => localStorage.clear());
        await member.put('/messages/read').send({ seq: 315 }).expect(204);
        await sendNotes(other, 316, 415);
        await page.goto('/app/news');
        const tab = page.getByRole('tab', { name: 'Chat' });
        await expect(tab).toContainText('99+');
        await tab.click();
        await expect(row(page, 'Note 316').getByText('Unread messages')).toBeInViewport();
    });
});

test('members search, reply and react, and a quote leads to its original however old', async ({
    forum,
    openApp,
}) => {
    const author = await seatMember(forum, { displayName: 'Example author' });
    const original = await author.send('نلتقي في مَرَّاكُش');
    await author.send('The Town Hall in آسفي');
    await author.send({ type: 'file', mediaUrl: (await uploadFile(author, 'hall plan.txt')).url });
    await author.send(draftPoll({ question: 'Shall we walk?' }));
    await sendNotes(author, 1, 150);
    const desk = await openApp({ as: await forum.addMember(), path });
    const phone = await openApp({
        as: await forum.addMember(),
        path,
        hasTouch: true,
        isMobile: true,
    });

    await test.step('search folds letters, combines with a filter and jumps', async () => {
        await button(desk, 'Search').click();
        const marks = desk.getByTestId('match');
        const found = { '%': [], اسفي: ['آسفي'], HALL: ['Hall', 'hall', 'hall'] };
        for (const [query, marked] of Object.entries(found)) {
            await field(desk, 'Search').fill(query);
            await expect(marks).toHaveText(marked);
        }
        await expectAccessible(desk);
        await chooseFilter(desk, 'Files');
        await expect(marks).toHaveText(['hall']);
        await field(desk, 'Search').fill('مراكش');
        await expect(text(desk, 'Nothing found')).toBeVisible();
        await chooseFilter(desk, 'All');
        await expect(marks).toHaveText(['مَرَّاكُش']);
        await marks.click();
        await expect(text(desk, 'Note 1')).toBeInViewport();
    });

    await test.step('a reply quotes, and the quote jumps', async () => {
        await chooseAction(desk, 'Note 1', 'Reply');
        await field(desk, 'Message').press('Escape');
        await expect(button(desk, 'Cancel reply')).toBeHidden();
        await chooseAction(desk, original.text, 'Reply');
        await expect(field(desk, 'Message')).toBeFocused();
        await write(desk, 'I will be there');
        await expect(row(desk, 'I will be there')).toBeInViewport();
        const quote = row(phone, 'I will be there').getByText(original.text);
        await expect(quote).toBeVisible();
        await phone.context().setOffline(true);
        await quote.tap();
        await expect(phone.getByText(/Check your connection/)).toBeVisible();
        await phone.context().setOffline(false);
        await expect(phone.getByText(/You’re offline/)).toBeHidden();
        // While it waits out the tap guard, Playwright would scroll the list off its end.
        await quote.tap({ scroll: 'none' });
        await expect(text(phone, 'The Town Hall in آسفي')).toBeInViewport();
        await author.act('message.delete', { messageId: original.id });
        await expect(row(desk, 'I will be there')).toContainText('Message removed');
        await phone.getByRole('button', { name: /Go to the latest|new message/ }).tap();
    });

    await test.step('a swipe replies, and a phone’s Enter starts a new line', async () => {
        await expect(text(phone, 'I will be there')).toBeInViewport();
        await touch(phone, row(phone, 'Note 150'), (moveBy) => moveBy(-150, 0));
        await expect(phone.getByText(/Replying to .Example author/)).toBeVisible();
        await phone.keyboard.type('Me\ntoo');
        await button(phone, 'Send').tap();
        await expect(rows(desk).last()).toContainText(/Note 150.*Me\ntoo/s);
    });

    await test.step('each member has one reaction, counted live', async () => {
        const tally = (page) => row(page, 'Note 149').getByRole('checkbox');
        const react = (page, emoji) => page.getByRole('checkbox', { name: `React with ${emoji}` });
        await touch(phone, text(phone, 'Note 149'), () => expect(react(phone, '👍')).toBeVisible());
        await expect(button(phone, 'Delete')).toBeHidden();
        await react(phone, '👍').tap();
        await tally(desk).click();
        await expect(tally(phone)).toHaveText(['👍2']);
        await text(desk, 'Note 149').click({ button: 'right' });
        await react(desk, '🙏').click();
        await expect(tally(phone)).toHaveText(['👍1', '🙏1']);
        await tally(phone).first().tap();
        await expect(tally(desk)).toHaveText(['🙏1']);
        await expectAccessible(phone, row(phone, 'Note 149'));
    });
});
