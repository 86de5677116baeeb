import { draftPoll, seatMember, readHistory } from '../../backend/tests/support/devices.js';
import { drawPicture, uploadPicture } from '../../backend/tests/support/uploads.js';
import { attach } from '../support/attachments.js';
import { chooseAction, conversation, row, rows, write } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { announce, HOUR, toIso } from '../support/gatherings.js';
import {
    button,
    expectAccessible,
    field,
    openTab,
    signInAs,
    text,
    waitUntilKeptOffline,
} from '../support/steps.js';

const status = (where, name) => where.getByRole('img', { name, exact: true });

const readTexts = async (member) =>
    (await readHistory(member, { limit: 100 })).items.map((message) => message.text).reverse();

const openRoom = async (openApp, member, options) => {
    const page = await openApp({ as: member, path: '/app/chat', ...options });
    await expect(text(page, 'No messages yet').or(rows(page).last())).toBeVisible();
    return page;
};

const goOffline = async (page) => {
    await page.context().setOffline(true);
    await expect(text(page, 'You’re offline · What you send will wait')).toBeVisible();
};

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a reply, a reaction, a photo and the server’s time outlive a restart offline, and the queue goes by itself', async ({
    forum,
    openApp,
}) => {
    const friend = await seatMember(forum);
    const soon = Date.now() + HOUR / 2;
    await announce(await forum.addEditor(), 'Under way', soon - 2 * HOUR);
    await friend.send(draftPoll({ question: 'Which day?', closesAt: toIso(soon) }));
    const question = await friend.send('Where are you?');
    const member = await forum.addMember();
    const page = await openRoom(openApp, member, {
        serviceWorkers: 'allow',
        prepare: (tab) => tab.clock.install({ time: Date.now() + HOUR }),
    });
    // By the device's clock, which is an hour fast, both are over.
    const expectNothingOver = async (...alsoShown) => {
        await expect(row(page, 'Which day?').getByRole('radio').first()).toBeEnabled();
        await openTab(page, 'Gathering');
        for (const words of ['Under way', 'Open in maps', ...alsoShown])
            await expect(text(page, words)).toBeVisible();
        await openTab(page, 'Chat');
    };
    await expectNothingOver();
    const tally = row(page, 'Where are you?').getByRole('checkbox');
    await waitUntilKeptOffline(page);
    await goOffline(page);
    await button(row(page, 'Where are you?'), 'Actions').click();
    await page.getByRole('checkbox', { name: 'React with 👍' }).click();
    await chooseAction(page, 'Where are you?', 'Reply');
    await write(page, 'Written on the plane');
    await expect(status(row(page, 'Written on the plane'), 'Pending')).toBeVisible();
    const buffer = await drawPicture({ width: 400, height: 300 }).jpeg().toBuffer();
    const preview = await attach(page, 'Choose from library', {
        name: 'view.jpg',
        mimeType: 'image/jpeg',
        buffer,
    });
    await button(preview, 'Send').click();
    await expect(status(page, 'Pending')).toHaveCount(2);

    await page.reload();
    await expect(status(page, 'Pending')).toHaveCount(2);
    await expect(conversation(page).locator('img[src^="blob:"]')).toHaveJSProperty(
        'naturalWidth',
        400
    );
    await expect(row(page, 'Written on the plane')).toContainText('Where are you?');
    await expect(tally).toHaveText('👍1');
    await expectAccessible(page);
    await expectNothingOver(/Last updated: Today/);

    await friend.act('message.react', { messageId: question.id, emoji: '👍' });
    await page.context().setOffline(false);
    await expect(tally).toHaveText('👍2');
    await expect(status(page, 'Sent')).toHaveCount(2);
    expect((await readHistory(member)).items).toMatchObject([
        { type: 'image', media: { width: 400 } },
        { text: 'Written on the plane', replyToId: question.id },
        { reactions: [{ emoji: '👍', count: 2 }] },
        { type: 'poll' },
    ]);
});

test.describe('with rate limits and short-lived tokens', () => {
    test.use({ settings: { RATE_LIMITS: 'on', ACCESS_TOKEN_TTL_SEC: '2' } });

    test('messages queued in two tabs past the token’s expiry arrive once, in order', async ({
        forum,
        openApp,
    }) => {
        const member = await forum.addMember();
        const first = await openRoom(openApp, member);
        const second = await first.context().newPage();
        await second.goto('/app/chat');
        await expect(text(second, 'No messages yet')).toBeVisible();
        const credentials = { email: member.email, password: member.password };
        const signIn = async () => (await forum.visitor.post('/auth/login').send(credentials)).body;
        const ask = (url, { accessToken }) =>
            forum.visitor.get(url).auth(accessToken, { type: 'bearer' });
        await goOffline(first);
        const newestToken = await signIn();

        const texts = Array.from({ length: 12 }, (_, index) => `Queued ${index + 1}`);
        for (const [index, words] of texts.entries()) {
            const tab = index % 6 < 3 ? first : second;
            await field(tab, 'Message').fill(words);
            await tab.keyboard.press('Enter');
            await expect(row(tab, words)).toBeVisible();
        }
        await expect(status(row(first, 'Queued 12'), 'Pending')).toBeVisible();
        await expect.poll(async () => (await ask('/account', newestToken)).status).toBe(401);

        await first.context().setOffline(false);
        for (const tab of [first, second]) {
            await expect(status(row(tab, 'Queued 12'), 'Sent')).toBeVisible();
            await expect(status(tab, 'Pending')).toHaveCount(0);
        }
        const { body } = await ask('/messages?limit=100', await signIn());
        expect(body.items.map((message) => message.text).reverse()).toEqual(texts);
        expect(await readStorage(first)).not.toContain(':outbox:');
    });
});

test('with the server down a message fails after its retries, and goes when it is back', async ({
    forum,
    openApp,
}) => {
    const member = await forum.addMember();
    const page = await openRoom(openApp, member, { prepare: (tab) => tab.clock.install() });
    await forum.stop();
    await expect(text(page, 'Can’t reach the server')).toBeVisible();
    await write(page, 'Worth another try');
    for (const words of ['Never mind', 'Second', 'Third']) await write(page, words);
    await expect(async () => {
        await page.clock.fastForward(30_000);
        expect(await status(page, 'Failed').count()).toBe(4);
    }).toPass({ intervals: [100] });
    await expectAccessible(page);

    await expect(row(page, 'Third')).toContainText('It will go when the connection is back.');
    await button(row(page, 'Never mind'), 'Discard').click();
    await expect(text(page, '3 messages weren’t sent')).toBeVisible();
    await button(page, 'Resend all').click();
    await expect(status(page, 'Pending')).toHaveCount(3);

    await forum.restart();
    await page.clock.fastForward(30_000);
    await expect(status(page, 'Sent')).toHaveCount(3);
    expect(await readTexts(member)).toEqual(['Worth another try', 'Second', 'Third']);
});

test('with no service worker the screens work offline, and nothing crosses to the next member', async ({
    forum,
    openApp,
}) => {
    const [leaving, arriving] = [await forum.addMember(), await forum.addMember()];
    const friend = await seatMember(forum);
    await friend.send({ type: 'image', mediaUrl: (await uploadPicture(friend)).url });
    const page = await openRoom(openApp, leaving);

    await test.step('polls, photos and other screens stay usable', async () => {
        await goOffline(page);
        await button(page, 'Open photo').click();
        await button(page.getByRole('dialog'), 'Close').click();

        await button(page, 'New poll').click();
        for (const label of ['Question', 'Option 1', 'Option 2'])
            await field(page, label).fill(label);
        await button(page, 'Send poll').click();
        await expect(status(row(page, 'Question'), 'Pending')).toBeVisible();

        await button(page, 'Saved messages').click();
        // The screen's own chips. Its list may or may not have come before the link went.
        await expect(page).toHaveURL(/saved/);
        await expect(page.getByRole('radio', { name: 'Polls' })).toBeVisible();
        await page.context().setOffline(false);
        await expect(text(page, 'Nothing saved')).toBeVisible();
        await friend.hear('message.created', ({ type }) => type === 'poll');
        await button(page, 'Back').click();
    });

    await write(page, 'Worth keeping');
    await expect(status(page, 'Sent')).toHaveCount(2);
    await chooseAction(page, 'Worth keeping', 'Save');
    await expect(status(page, 'Saved')).toBeVisible();
    await openTab(page, 'More');
    await expect(button(page, 'Sign out')).toBeVisible();
    await openTab(page, 'Chat');
    await goOffline(page);
    await write(page, 'Never sent');
    await field(page, 'Message').fill('Half a thought');

    await openTab(page, 'More');
    await button(page, 'Sign out').click();
    await button(page, 'Sign out anyway').click();
    await page.context().setOffline(false);
    await expect.poll(() => readStorage(page)).not.toContain(leaving.id);
    await page.reload();
    await signInAs(page, arriving);
    await openTab(page, 'Chat');
    await expect(field(page, 'Message')).toHaveValue('');
    await write(page, 'Hello');
    await expect(status(page, 'Sent')).toHaveCount(1);
    await expect(status(page, 'Saved')).toHaveCount(0);
    expect(await readTexts(arriving)).toEqual([null, null, 'Worth keeping', 'Hello']);
});
