import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { seatMember } from '../backend/tests/support/devices.js';

import { attach } from './support/attachments.js';
import { row, rows } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { daysAhead, toIso } from './support/gatherings.js';
import { drawJpeg } from './support/news.js';
import { button, expectAccessible, field, openTab, text } from './support/steps.js';

const GAP_MS = 100;

// By place, as a finger does: a locator would wait for its own element.
const tapTwice = async (page, control) => {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const first = page.touchscreen.tap(x + width / 2, y + height / 2);
    await setTimeout(GAP_MS);
    await Promise.all([first, page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 6)]);
};

const makePhotos = async (count) => {
    const buffer = await drawJpeg();
    return Array.from({ length: count }, (_, at) => ({
        name: `${at}.jpg`,
        mimeType: 'image/jpeg',
        buffer,
    }));
};

test('a double tap is one action, and a deletion can be undone', async ({ forum, openApp }) => {
    const member = await seatMember(forum);
    for (const [days, title] of ['First', 'Second', 'Third'].entries()) {
        const fireAt = toIso(daysAhead(2) + days * 60_000);
        await member
            .put(`/reminders/${randomUUID()}`)
            .send({ title, fireAt, repeat: 'none', timeZone: 'UTC' })
            .expect(200);
    }
    const listReminders = async () =>
        (await member.get('/reminders')).body.items.map(({ title }) => title).sort();
    await member.send({ type: 'poll', poll: { question: 'Where?', options: ['Hall', 'Park'] } });
    const page = await openApp({ as: member, path: '/app/reminders', hasTouch: true });

    await tapTwice(page, page.getByRole('button', { name: /Delete.*First/ }));
    await expect.poll(listReminders).toEqual(['Second', 'Third']);
    await expectAccessible(page);
    await button(page, 'Undo').tap();
    await expect.poll(listReminders).toEqual(['First', 'Second', 'Third']);

    await openTab(page, 'Chat');
    const park = rows(page).getByRole('radio').filter({ hasText: 'Park' });
    await tapTwice(page, park);
    await field(page, 'Message').fill('Hello');
    await tapTwice(page, button(page, 'Send'));
    await expect(row(page, 'Hello').getByRole('img', { name: 'Sent' })).toBeVisible();
    await expect(page.getByRole('tooltip')).toBeHidden();
    await expect(park).toBeChecked();

    await button(page, 'Search').tap();
    await field(page, 'Search').fill('Hello');
    await page.evaluate(() =>
        document.getElementById('root').addEventListener(
            'click',
            ({ isTrusted }) => {
                window.taps = (window.taps ?? 0) + isTrusted;
            },
            true
        )
    );
    await tapTwice(page, page.getByTestId('match'));
    await expect(park).toBeChecked();
    expect(await page.evaluate(() => window.taps)).toBe(1);

    const preview = await attach(page, 'Choose from library', await makePhotos(4));
    await tapTwice(page, button(preview, 'Send'));
    await expect(rows(page).getByRole('img', { name: 'Sent' })).toHaveCount(3);
    await expect(button(page, 'Open photo')).toHaveCount(4);
    await expect(rows(page).getByRole('img', { name: 'Pending' })).toHaveCount(0);
    await expect(page.getByRole('tab', { name: 'Chat' })).toHaveAttribute('aria-selected', 'true');

    await button(page, 'Open photo').last().tap();
    await tapTwice(page, button(page, 'Previous picture'));
    await expect(text(page, 'Picture 2 of 4')).toBeVisible();
    await button(page.getByRole('dialog'), 'Close').tap();

    await test.step('a waiting photo opens and outlives a cancel, and a notice shows over the preview', async () => {
        await attach(page, 'Choose from library', await makePhotos(1));
        await field(page, 'Caption').fill('At the park');
        await page.context().setOffline(true);
        await button(preview, 'Send').click();
        await button(row(page, 'At the park'), 'Open photo').click();
        await button(page.getByRole('dialog'), 'Close').click();
        await button(page, 'Cancel upload').click();
        await expect(row(page, 'At the park')).toBeHidden();
        await button(page, 'Undo').click();
        await page.context().setOffline(false);
        await expect(row(page, 'At the park').getByRole('img', { name: 'Sent' })).toBeVisible();

        await attach(page, /^File/, await makePhotos(22));
        await button(preview, 'Hide notice').focus();
        await expect(preview.getByRole('status')).toContainText('room for only 20');
        await button(preview, 'Hide notice').click();
        await expect(preview.getByRole('status')).toBeHidden();
    });
});
