import { createClient } from '../backend/tests/support/clients.js';
import { logIn } from '../backend/tests/support/signInSteps.js';

import { installSharedClock } from './support/clock.js';
import { expect, test } from './support/fixtures.js';
import { announce, DAY, daysAhead, HOUR, toClock, toIso, toTyped } from './support/gatherings.js';
import { goBackFrom } from './support/overlays.js';
import {
    button,
    expectAccessible,
    field,
    openTab,
    signInAs,
    text,
    waitUntilKeptOffline,
} from './support/steps.js';

const path = '/app/reminders';

// The browser's own Notification still runs; this only notes what it was given.
const recordNotifications = () => {
    window.notified = [];
    window.Notification = class extends Notification {
        constructor(title, options) {
            super(title, options);
            window.lastNotification = this;
            window.notified.push(title.replace(/\p{Cf}/gu, ''));
        }
    };
};
const NOTIFYING = {
    permissions: ['notifications'],
    prepare: async (page) => {
        await installSharedClock(page);
        await page.addInitScript(recordNotifications);
    },
};
const getNotified = (page) => page.evaluate(() => window.notified);
const jumpTo = async (page, time) =>
    page.clock.fastForward(time - (await page.evaluate(() => Date.now())));

const atSameClock = (time, daysLater) =>
    [0, HOUR, -HOUR]
        .map((shift) => time + daysLater * DAY + shift)
        .find((later) => toClock(later) === toClock(time));

const deleteButton = (page, title) =>
    page.getByRole('button', { name: new RegExp(`^Delete .${title}`) });
const listTitles = async (member) =>
    (await member.get('/reminders')).body.items.map(({ title }) => title).sort();

const submitReminder = async (page, title, time = daysAhead(3)) => {
    await button(page, 'Add reminder').click();
    await field(page, 'Title').fill(title);
    await field(page, 'Date and time').fill(toTyped(time));
    await button(page, 'Save').click();
};
const addReminder = async (page, title) => {
    await submitReminder(page, title);
    await expect(deleteButton(page, title)).toBeVisible();
};

test('a gathering’s reminder fires an hour before, moves with it and says when it is cancelled', async ({
    forum,
    openApp,
}) => {
    const [editor, member] = [await forum.addEditor(), await forum.addMember()];
    const start = daysAhead(2);
    const { id } = await announce(editor, 'Open debate', start);
    const page = await openApp({ as: member, path: '/app/gathering', ...NOTIFYING });

    await openTab(page, 'Chat');
    await openTab(page, 'Gathering');
    await button(page, 'Remind me').click();
    await goBackFrom(page, 'How long before it starts?');
    await page.goBack();
    await expect(page).toHaveURL(/\/app\/chat$/);
    await page.goBack();

    await button(page, 'Remind me').click();
    await button(page, 'Custom time').click();
    await expectAccessible(page, page.getByRole('dialog'));
    await field(page, 'Custom time').fill(toTyped(start + HOUR));
    await button(page, 'Set reminder').click();
    await expect(text(page, 'Choose a time before the session starts')).toBeVisible();
    await button(page, '1 hour').click();
    await expect(page).toHaveURL(/\/app\/reminders$/);
    await expect(text(page, toClock(start - HOUR))).toBeVisible();
    await expect(page.getByText(/only while this page is open/)).toBeVisible();
    await expect.poll(() => listTitles(member)).toEqual(['Open debate']);
    await expectAccessible(page);

    await openTab(page, 'News');
    await jumpTo(page, start - HOUR - 60_000);
    expect(await getNotified(page)).toEqual([]);
    await jumpTo(page, start - HOUR);
    await expect.poll(() => getNotified(page)).toEqual(['Open debate']);
    await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
    await expect(page).toHaveURL(/\/app\/reminders$/);
    await expect(text(page, 'Past')).toBeVisible();

    const moved = start + DAY + HOUR;
    await editor
        .patch(`/gatherings/${id}`)
        .send({ startsAt: toIso(moved), endsAt: toIso(moved + HOUR) });
    await expect(text(page, toClock(moved - HOUR))).toBeVisible();

    await page.context().setOffline(true);
    await expect(page.getByText(/You’re offline/).last()).toBeVisible();
    await editor.patch(`/gatherings/${id}`).send({ status: 'cancelled' });
    await page.context().setOffline(false);
    await expect(deleteButton(page, 'Open debate').locator('..')).toContainText('Cancelled');
    const told = ['Open debate', 'New time or place: Open debate', 'Cancelled: Open debate'];
    await expect.poll(() => getNotified(page)).toEqual(told);

    await jumpTo(page, moved - HOUR);
    await expect.poll(() => getNotified(page)).toEqual([...told, 'Cancelled: Open debate']);
    await page.reload();
    await expect(deleteButton(page, 'Open debate')).toBeVisible();
    expect(await getNotified(page)).toEqual([]);
});

test('a past time is refused; a weekly reminder fires each week until it is swiped away', async ({
    forum,
    openApp,
}) => {
    const member = await forum.addMember();
    const page = await openApp({ as: member, path, ...NOTIFYING });
    await expect(text(page, 'No reminders yet')).toBeVisible();
    await submitReminder(page, 'Practice', daysAhead(-1));
    await expect(text(page, 'Choose a later time')).toBeVisible();
    await expectAccessible(page);
    expect(await listTitles(member)).toEqual([]);

    const first = daysAhead(20);
    await field(page, 'Date and time').fill(toTyped(first));
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await button(page, 'Save').click();
    await expect.poll(() => listTitles(member)).toEqual(['Practice']);
    await expect(field(page, 'Title')).toBeHidden();

    await jumpTo(page, first - HOUR);
    expect(await getNotified(page)).toEqual([]);
    for (const week of [0, 1, 2]) {
        // Late, as after a sleep.
        await jumpTo(page, atSameClock(first, 7 * week) + 2 * HOUR);
        await expect.poll(() => getNotified(page)).toHaveLength(week + 1);
    }

    const { x, y } = await text(page, 'Practice').boundingBox();
    await page.mouse.move(x + 150, y);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 5 });
    await page.mouse.up();
    await expect(text(page, 'No reminders yet')).toBeVisible();
    await jumpTo(page, first + 22 * DAY);
    expect(await getNotified(page)).toHaveLength(3);
});

test('changes made offline in two tabs outlive a restart and an ended sign-in', async ({
    forum,
    openApp,
}) => {
    const [editor, member] = [await forum.addEditor(), await forum.addMember()];
    const page = await openApp({ as: member, path, serviceWorkers: 'allow' });
    await addReminder(page, 'Deleted elsewhere');
    await expect(text(page, 'Notifications off')).toBeVisible();
    await expect.poll(() => listTitles(member)).toEqual(['Deleted elsewhere']);
    await waitUntilKeptOffline(page);

    await page.context().setOffline(true);
    const otherTab = await page.context().newPage();
    await otherTab.goto(path);
    await addReminder(otherTab, 'From the other tab');
    await addReminder(page, 'From this tab');
    await addReminder(page, 'Short-lived');
    await deleteButton(otherTab, 'Short-lived').click();
    await expect(deleteButton(page, 'Short-lived')).toBeHidden();
    await otherTab.close();

    await page.reload();
    await expect(deleteButton(page, '')).toHaveCount(3);
    await openTab(page, 'More');
    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog').getByText(/reminder/)).toBeVisible();
    await button(page, 'Cancel').click();

    const [{ id }] = (await member.get('/reminders')).body.items;
    await member.delete(`/reminders/${id}`).expect(204);
    await editor.patch(`/members/${member.id}`).send({ suspended: true }).expect(200);
    await page.context().setOffline(false);
    await expect(button(page, 'Sign in')).toBeVisible();
    const getStored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(getStored).not.toContain('Deleted elsewhere');
    await editor.patch(`/members/${member.id}`).send({ suspended: false }).expect(200);
    await signInAs(page, member);
    await openTab(page, 'Reminders');
    await expect(deleteButton(page, 'From this tab')).toBeVisible();
    await expect(deleteButton(page, '')).toHaveCount(2);

    const { body: signedIn } = await logIn(forum, member).expect(200);
    const otherDevice = createClient(forum.url, signedIn.accessToken);
    await expect
        .poll(() => listTitles(otherDevice))
        .toEqual(['From the other tab', 'From this tab']);
    const { items } = (await otherDevice.get('/reminders')).body;
    await otherDevice
        .delete(`/reminders/${items.find(({ title }) => title === 'From this tab').id}`)
        .expect(204);
    await expect(deleteButton(page, 'From this tab')).toBeHidden();
});
