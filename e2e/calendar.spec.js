import { readFile } from 'node:fs/promises';

import ical from 'node-ical';

import { installSharedClock } from './support/clock.js';
import { expect, test } from './support/fixtures.js';
import { announce, DAY, daysAhead, HOUR, toClock, toIso, toTyped } from './support/gatherings.js';
import { button, expectAccessible, field, openTab, text } from './support/steps.js';

const downloadEvent = async (page, control) => {
    const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
    expect(download.suggestedFilename()).toMatch(/\.ics$/);
    const parts = ical.sync.parseICS(await readFile(await download.path(), 'utf8'));
    return Object.values(parts).find(({ type }) => type === 'VEVENT');
};

test('next week’s gathering starts from the last, and reaches a calendar and a reminder', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const start = daysAhead(2);
    const title = 'نقاش, وشاي; Tea';
    const { id } = await announce(editor, title, start);
    const page = await openApp({ as: editor, path: '/app/gathering', prepare: installSharedClock });

    await test.step('the form is filled in, and takes a maps link', async () => {
        await expect(text(page, 'Community hall')).toBeVisible();
        await button(page, 'New gathering').click();
        const day = toTyped(start + 7 * DAY).slice(0, 10);
        await expect(field(page, 'Starts')).toHaveValue(`${day}T${toClock(start)}`);
        await field(page, 'Title').fill('Film night');
        await field(page, 'Coordinates').fill('https://maps.app.goo.gl/AbC123');
        await button(page, 'Announce').click();
        await expect(page.getByText(/^This link holds no coordinates/)).toBeVisible();
        await field(page, 'Coordinates').fill(
            'https://www.google.com/maps/place/Hall/@30,31,9z/data=!3d32.2994!4d-9.2372'
        );
        await expect(page.getByText(/^The link points to .32.2994, -9.2372/)).toBeVisible();
        await button(page, 'Announce').click();
        await expect(text(page, 'Later sessions')).toBeVisible();
        expect((await editor.get('/gatherings')).body.items).toMatchObject([
            { title: 'Film night', placeName: 'Community hall', lat: 32.2994, lng: -9.2372 },
            { id },
        ]);
        await expectAccessible(page);
    });

    await test.step('the gathering and its reminder download', async () => {
        const event = await downloadEvent(page, button(page, 'Add to calendar'));
        expect(event).toMatchObject({ uid: id, summary: title, alarms: [{ trigger: '-PT1H' }] });
        expect(event.start.toISOString()).toBe(toIso(start));

        await button(page, 'Remind me').click();
        await button(page, '1 hour').click();
        const reminder = await downloadEvent(
            page,
            page.getByRole('button', { name: /^Add to calendar: / })
        );
        expect(reminder.start.toISOString()).toBe(toIso(start - HOUR));
    });

    await test.step('with notifications off it shows in the app, until it is closed', async () => {
        await expect(text(page, 'Notifications off')).toBeVisible();
        await openTab(page, 'News');
        await page.clock.fastForward(start - HOUR - (await page.evaluate(() => Date.now())));
        const notice = page.getByRole('status').filter({ hasText: /^Reminder: .نقاش/ });
        await expect(notice).toBeVisible();
        await page.clock.fastForward(60_000);
        await expect(notice).toBeVisible();
    });
});
