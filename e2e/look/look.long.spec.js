import { draftPoll, seatMember } from '../../backend/tests/support/devices.js';
import { conversation, row, rows, write } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from '../support/steps.js';

const path = '/app/chat';
const PHONE = { width: 390, height: 844 };
const GROUNDS = { light: 'rgb(243, 244, 246)', dark: 'rgb(11, 17, 32)' };

const expectTheme = (page, scheme) =>
    expect(page.locator('html')).toHaveCSS('background-color', GROUNDS[scheme]);
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** The box of the last line of `words`, which the element that holds them can outgrow. */
const findLastLine = (words) =>
    words.evaluate((element) => {
        const range = document.createRange();
        range.selectNode(element.firstChild);
        return [...range.getClientRects()].at(-1).toJSON();
    });

test('the room gives its space to the messages, and the theme follows the device until one is chosen', async ({
    forum,
    openApp,
}) => {
    const [one, other] = await Promise.all([seatMember(forum), seatMember(forum)]);
    const page = await openApp({
        as: await forum.addEditor(),
        path,
        hasTouch: true,
        colorScheme: 'dark',
    });
    const tabs = page.getByRole('tablist');
    const chips = page.getByRole('radiogroup');

    await test.step('eight short messages fit, each with a name and its time', async () => {
        for (const number of [1, 2, 3, 4]) {
            await one.send(`Note ${number}`);
            await other.send(`ملاحظة ${number}`);
        }
        await expect(rows(page)).toHaveCount(8);
        await expect(text(page, 'Note 1')).toBeInViewport({ ratio: 1 });
        await expect(text(page, 'ملاحظة 4')).toBeInViewport({ ratio: 1 });

        for (const words of ['Note 4', 'ملاحظة 4']) {
            const line = await findLastLine(text(page, words));
            const time = await row(page, words)
                .getByText(/^\d\d:\d\d$/)
                .boundingBox();
            expect(time.y).toBeLessThan(line.bottom);
            expect(time.x >= line.right || time.x + time.width <= line.left).toBe(true);
        }
    });

    await test.step('the tabs and chips go away for a keyboard, not for the focus', async () => {
        for (const number of [5, 6, 7, 8, 9]) await other.send(`ملاحظة ${number}`);
        const latest = text(page, 'ملاحظة 9');
        await expect(latest).toBeInViewport();
        await field(page, 'Message').fill('On my way');
        await expect(tabs).toBeVisible();
        await page.setViewportSize({ ...PHONE, height: 480 });
        await expect(tabs).toBeHidden();
        await expect(chips).toBeHidden();
        expect((await conversation(page).boundingBox()).height).toBeGreaterThan(350);
        await page.setViewportSize(PHONE);
        await expect(tabs).toBeVisible();
        await expect(chips).toBeVisible();
        await expect(latest).toBeInViewport({ ratio: 1 });
    });

    await test.step('a wide window has the tabs at its side, and the list keeps its place', async () => {
        await page.setViewportSize({ width: 700, height: 500 });
        await expect(text(page, 'Note 1')).not.toBeInViewport();
        await page.setViewportSize({ width: 1280, height: 500 });
        await expect(async () => {
            const [rail, list] = [await tabs.boundingBox(), await conversation(page).boundingBox()];
            expect(rail.x + rail.width).toBeLessThanOrEqual(list.x);
        }).toPass();
        await expect(field(page, 'Message')).toHaveValue('On my way');
        await expect(text(page, 'ملاحظة 9')).toBeInViewport();
    });

    await page.setViewportSize(PHONE);
    await other.send('The minutes are at https://example.org/minutes');
    await other.send(draftPoll());
    await expectTheme(page, 'dark');

    await test.step('the dark screens are accessible', async () => {
        await write(page, 'Thank you');
        await button(row(page, 'Thank you'), 'Actions').click();
        await expectAccessible(page, page.getByRole('dialog'));
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
        await expectAccessible(page);
        await openTab(page, 'More');
        await button(page, 'Settings').click();
        await expect(text(page, 'Theme')).toBeVisible();
        await expectAccessible(page);
    });

    await page.emulateMedia({ colorScheme: 'light' });
    await expectTheme(page, 'light');
    await choose(page, 'Dark');
    await expectTheme(page, 'dark');
    await page.reload();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await expectTheme(page, 'dark');
    await choose(page, 'Match the device');
    await expectTheme(page, 'light');
});
