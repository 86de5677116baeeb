import { seatMember } from '../backend/tests/support/devices.js';

import { row, sendNotes } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { announce, daysAhead } from './support/gatherings.js';
import { publish } from './support/news.js';
import { button, expectAccessible, openTab, text, waitUntilKeptOffline } from './support/steps.js';

// Playwright keeps every page focused and visible. The browser's own notifications still show.
const watchNotifications = () => {
    let isInFront = false;
    document.hasFocus = () => isInFront;
    window.setInFront = (value) => {
        isInFront = value;
        window.dispatchEvent(new Event(value ? 'focus' : 'blur'));
    };
    navigator.setAppBadge = async (count) => (window.badge = count);
    window.notified = [];
    const worker = window.ServiceWorkerRegistration?.prototype ?? {};
    const { showNotification } = worker;
    worker.showNotification = function (title, options) {
        window.notified.push(`${title}: ${options.body}`.replace(/\p{Cf}/gu, ''));
        return showNotification.call(this, title, options);
    };
};

const setInFront = (page, value) => page.evaluate((is) => window.setInFront(is), value);
const getNotified = (page) => page.evaluate(() => window.notified);
const getWorker = (page) => page.context().serviceWorkers()[0];
const getTray = (page) =>
    getWorker(page).evaluate(async () =>
        (await self.registration.getNotifications()).map(({ tag }) => tag)
    );
const tap = (page, id) =>
    getWorker(page).evaluate(async (tag) => {
        const [notification] = await self.registration.getNotifications({ tag });
        self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
    }, id);

test('one tab notifies of what concerns a member who is away, and a tap opens it', async ({
    forum,
    openApp,
}) => {
    const [editor, member] = [await forum.addEditor(), await forum.addMember()];
    const friend = await seatMember(forum, { displayName: 'Example friend' });
    const stranger = await seatMember(forum, { displayName: 'Example stranger' });
    const mention = (sender, words) => sender.send({ text: words, mentionIds: [member.id] });
    await member.put(`/blocks/${stranger.id}`).expect(204);
    const gathering = await announce(editor, 'Open debate', daysAhead(2));
    const missed = await mention(friend, 'From before');

    const first = await openApp({
        as: member,
        path: '/app/more',
        hasTouch: true,
        serviceWorkers: 'allow',
        prepare: (page) => page.context().addInitScript(watchNotifications),
    });
    await expect(first).toHaveTitle(/^\(1\) More/);

    // A missed mention is the moment to ask.
    await openTab(first, 'Chat');
    await expect(first.getByText(/Get a notification next time/)).toBeVisible();
    await expectAccessible(first);
    // The offer gives way to a keyboard.
    const size = first.viewportSize();
    await first.getByRole('textbox', { name: 'Message' }).focus();
    await first.setViewportSize({ ...size, height: 480 });
    await expect(button(first, 'Turn on')).toBeHidden();
    await first.setViewportSize(size);
    await first.context().grantPermissions(['notifications']);
    await button(first, 'Turn on').click();
    await expect(button(first, 'Turn on')).toBeHidden();
    await expect(first).toHaveTitle(/^Chat/);
    await openTab(first, 'More');

    await waitUntilKeptOffline(first);
    const second = await first.context().newPage();
    await second.goto('/app/settings');
    await expect(second.getByRole('radio', { name: 'Mentions and replies' })).toBeChecked();
    await expectAccessible(second);
    const expectUnread = (count) =>
        Promise.all(
            [first, second].map((page) => expect(page).toHaveTitle(new RegExp(`^\\(${count}\\) `)))
        );

    // No tab notifies while another is in front.
    await setInFront(second, true);
    await mention(friend, 'Seen as a badge');
    await expectUnread(1);

    await setInFront(second, false);
    await mention(stranger, 'Unwanted');
    await sendNotes(friend, 1, 20);
    const wanted = await mention(friend, 'Are you coming?');
    // React gives up on a burst that is drawn message by message.
    await sendNotes(friend, 21, 95);
    await expectUnread(97);
    expect(await first.evaluate(() => window.badge)).toBe(97);
    await expect
        .poll(() => getNotified(second))
        .toEqual(['Example friend mentioned you: Are you coming?']);
    expect(await getNotified(first)).toEqual([]);

    // A notification outlives its tab, and the one that is left takes over.
    await second.close();
    await tap(first, `chat:${wanted.seq}`);
    await expect(row(first, 'Are you coming?')).toBeInViewport();
    await openTab(first, 'More');

    // Reading on another device clears a notification, also one from before a reload.
    const item = await publish(editor, { title: 'New hall', body: 'Soon' });
    await editor.patch(`/gatherings/${gathering.id}`).send({ placeName: 'Library' }).expect(200);
    await member.put('/messages/read').send({ seq: wanted.seq }).expect(204);
    const last = await mention(friend, 'One more');
    const [newsTag, moveTag] = [`news:${item.id}`, `moved:${gathering.id}`];
    const getSortedTray = async () => (await getTray(first)).sort();
    await expect.poll(getSortedTray).toEqual([`chat:${last.seq}`, moveTag, newsTag]);
    expect((await getNotified(first)).join()).not.toContain(missed.text);
    await first.reload();
    await member.put('/messages/read').send({ seq: last.seq }).expect(204);
    await expect(first).toHaveTitle(/^\(1\) More/);
    await expect.poll(getSortedTray).toEqual([moveTag, newsTag]);

    await tap(first, newsTag);
    await expect(first).toHaveURL(new RegExp(`/app/news/${item.id}$`));
    await expect(text(first, 'Soon')).toBeVisible();
    await expect.poll(getSortedTray).toEqual([moveTag]);

    await openTab(first, 'More');
    await button(first, 'Sign out').click();
    await expect(button(first, 'Sign in')).toBeVisible();
    await expect.poll(getSortedTray).toEqual([]);
    await expect(first).not.toHaveTitle(/^\(/);
    [friend, stranger].forEach(({ socket }) => socket.close());
});
