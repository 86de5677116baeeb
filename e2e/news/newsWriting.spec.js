import { expect, test } from '../support/fixtures.js';
import { addPictures, cards, createTouch, drawJpeg, expectPicture } from '../support/news.js';
import { button, expectAccessible, field, text } from '../support/steps.js';

const select = (body, words) =>
    body.evaluate((input, wanted) => {
        const start = input.value.indexOf(wanted);
        input.setSelectionRange(start, start + wanted.length);
    }, words);

const findCentre = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
};

test('an editor formats two versions, arranges pictures, previews, schedules and publishes', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const member = await forum.addMember();
    const page = await openApp({ as: editor });
    const body = field(page, 'Body');
    const caption = (number) => field(page, `Caption of picture ${number}`);
    const grip = (at) => page.getByTestId('grip').nth(at);

    await button(page, 'Add news').click();
    await field(page, 'Title').fill('Spring hike');
    await body.fill('Bring these things:\n');
    await button(page, 'Bulleted list').click();
    await page.keyboard.type('water\nhat\n\nSign up');
    await select(body, ' these ');
    await button(page, 'Bold').click();
    await page.keyboard.press('Control+z');
    await expect(body).toHaveValue(/^Bring these things:\n- water/);
    await select(body, 'these');
    await button(page, 'Bold').click();
    await expect(body).toBeFocused();
    await expect(button(page, 'Bold')).toHaveAttribute('aria-pressed', 'true');
    await page.keyboard.type('both');
    await select(body, 'Sign up');
    await page.keyboard.press('Control+k');
    await expect(field(page, 'Address')).toBeFocused();
    await field(page, 'Address').fill('example.org/hike');
    await button(page, 'Add link').click();
    await expect(body).toBeFocused();
    await page.keyboard.type('.');
    await expect(body).toHaveValue(
        'Bring **both** things:\n- water\n- hat\n\n[Sign up](https://example.org/hike).'
    );

    await button(page, 'Add an Arabic version').click();
    await expect(field(page, 'Title in Arabic')).toBeFocused();
    await field(page, 'Title in Arabic').fill('رحلة الربيع');
    await field(page, 'Body in Arabic').fill('أهلًا،بكم');
    await select(field(page, 'Body in Arabic'), 'أهلًا،');
    await button(page, 'Bold').click();

    // Nothing is uploaded until the preview has been seen.
    let allowUploads;
    const allowed = new Promise((resolve) => (allowUploads = resolve));
    await page.route('/media?*', (route) => allowed.then(() => route.continue()));
    await addPictures(page, {
        'a.jpg': await drawJpeg(),
        'b.jpg': await drawJpeg({ width: 500 }),
        'c.jpg': await drawJpeg({ width: 300, height: 600 }),
    });
    for (const [at, words] of ['A', 'B', 'C'].entries()) await caption(at + 1).fill(words);
    await grip(2).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await grip(2).hover();
    await page.mouse.down();
    await page.mouse.move(...(await findCentre(grip(0))), { steps: 8 });
    await page.mouse.up();
    await expect(caption(1)).toHaveValue('C');
    const touch = await createTouch(page);
    await grip(1).hover();
    await touch([...(await findCentre(grip(1))), ...(await findCentre(grip(2)))]);
    await expect(caption(2)).toHaveValue('B');

    // For 50 ms after a drop, dnd-kit swallows every click.
    await expect(async () => {
        await button(page, 'Adjust the crop').click();
        await expect(page.getByTestId('crop')).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: 20_000 });
    await page.getByTestId('crop').hover();
    const [x, y] = await findCentre(page.getByTestId('crop'));
    await touch([x, y, x, y + 105]);
    await expectAccessible(page);

    await button(page, 'Preview').click();
    const article = page.getByRole('heading', { name: 'Spring hike' });
    await expect(article).toBeVisible();
    await expectPicture(page.getByTestId('news-gallery'), 'blob:');
    await page.getByRole('radio', { name: 'العربية' }).first().click();
    await expect(text(page, 'أهلًا')).toHaveCSS('font-weight', '700');
    await expectAccessible(page);
    allowUploads();
    await page.goBack();

    await page.getByRole('switch', { name: 'Schedule for later' }).click();
    await expect(page.getByRole('toolbar')).toBeHidden();
    await field(page, 'Appears at').fill('2020-01-01T10:00');
    await button(page, 'Schedule').click();
    await expect(page.getByText('That time has passed.')).toBeVisible();
    await field(page, 'Appears at').fill('2099-01-01T10:00');
    await button(page, 'Schedule').dblclick();
    await page.getByRole('button', { name: '1 scheduled item' }).click();
    expect((await member.get('/news')).body.items).toEqual([]);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Actions for' }).click();
    await button(page, 'Publish now').click();

    await button(page, 'Back').click();
    await expect(cards(page)).toContainText('Bring both things: water · hat · Sign up.');
    await expect(cards(page).locator('img')).toHaveCSS('object-position', '50% 100%');
    expect((await member.get('/news')).body.items).toMatchObject([
        {
            language: 'en',
            translation: { title: 'رحلة الربيع', body: '**أهلًا**،بكم' },
            captions: ['C', 'B', 'A'],
            images: [{ width: 300 }, { width: 500 }, { width: 400 }],
        },
    ]);

    await test.step('what is written for an item outlives its deletion', async () => {
        await cards(page).click();
        await button(page, 'Edit').click();
        await body.fill('Rewritten');
        const [{ id }] = (await editor.get('/news')).body.items;
        await editor.delete(`/news/${id}`).expect(204);
        await expect(page.getByText(/kept as a new draft/)).toBeVisible();
    });
});
