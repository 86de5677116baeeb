import { uploadPicture } from '../backend/tests/support/uploads.js';

import { expect, test } from './support/fixtures.js';
import { announce, daysAhead, HOUR, toIso, toTyped } from './support/gatherings.js';
import { addPictures, cards, drawJpeg } from './support/news.js';
import { button, expectAccessible, field, text } from './support/steps.js';

test('a news edit outlives another editor’s photo, and then the item’s deletion and a reload', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const addPicture = async () => (await uploadPicture(editor)).url;
    const [a, b, c] = [await addPicture(), await addPicture(), await addPicture()];
    const { body: item } = await editor
        .post('/news')
        .send({ title: 'Clean-up day', body: 'Example text', imageUrls: [a, b] });
    const path = `/news/${item.id}`;
    const page = await openApp({ as: editor, path: `/app/news-editor/${item.id}` });

    await button(page, 'Move later').click();
    await editor.patch(path).send({ imageUrls: [a, b, c] });
    await button(page, 'Save changes').click();
    await expect(page.getByText(/^Not saved yet/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Keep their changes too').click();
    await button(page, 'Save changes').click();
    await expect.poll(async () => (await editor.get(path)).body.imageUrls).toEqual([b, a, c]);
    await expect(cards(page)).toHaveCount(1);

    await page.goto(`/app/news-editor/${item.id}`);
    await field(page, 'Body').fill('Rewritten');
    await editor.delete(path).expect(204);
    await expect(page.getByText(/kept as a new draft/)).toBeVisible();
    await page.goto('/app/news');
    await button(page, 'Open as a new draft').click();
    await expect(field(page, 'Body')).toHaveValue('Rewritten');
    await addPictures(page, { 'new.jpg': await drawJpeg() });
    await button(page, 'Publish').click();
    await expect(cards(page)).toHaveCount(1);
    await expect(button(page, 'Open as a new draft')).toBeHidden();
    expect((await editor.get('/news')).body.items).toMatchObject([
        { title: 'Clean-up day', body: 'Rewritten' },
    ]);
});

test('a gathering is announced once across a reload, keeps its length, and can be deleted', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const listGatherings = async () => (await editor.get('/gatherings')).body.items;
    const start = daysAhead(2);
    const page = await openApp({ as: editor, path: '/app/gathering/editor' });
    await field(page, 'Title').fill('Open debate');
    await field(page, 'Topic').fill('Public transport');
    await field(page, 'Starts').fill(toTyped(start - HOUR));
    await field(page, 'Ends').fill(toTyped(start + 2 * HOUR));
    await field(page, 'Starts').press('Backspace');
    await field(page, 'Starts').fill(toTyped(start));
    await field(page, 'Place name').fill('Hall');
    await field(page, 'Coordinates').fill('30, 31');

    await page.route('/gatherings', (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    });
    await button(page, 'Announce').click();
    await expect(page.getByText(/^Can’t reach the server/)).toBeVisible();
    await page.reload();
    await expect(page.getByText(/^This is already announced/)).toBeVisible();
    await button(page, 'Announce').click();
    await expect(button(page, 'New gathering')).toBeVisible();
    expect(await listGatherings()).toMatchObject([{ endsAt: toIso(start + 3 * HOUR) }]);

    await announce(editor, 'By mistake', daysAhead(-3));
    await text(page, 'By mistake').click();
    await page.getByRole('button', { name: /^Edit .By mistake/ }).click();
    await button(page, 'Delete gathering').click();
    await button(page, 'Delete').click();
    await expect(button(page, 'New gathering')).toBeVisible();
    await expect(page.getByText('By mistake')).toHaveCount(0);
    expect(await listGatherings()).toHaveLength(1);
});
