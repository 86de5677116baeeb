import fs from 'node:fs/promises';

import sharp from 'sharp';

import { download } from '../../backend/tests/support/uploads.js';
import { refuseUpload } from '../support/attachments.js';
import { expect, test } from '../support/fixtures.js';
import { addPictures, cards, drawJpeg, expectPicture, slides } from '../support/news.js';
import { button, expectAccessible, field, openTab, text } from '../support/steps.js';

const HEIC = new URL('../../backend/tests/media/fixtures/red.heic', import.meta.url);

const listNews = async (member) => (await member.get('/news').expect(200)).body.items;

const thumbnails = (page, status) => page.getByRole('radio', { name: status });

const write = async (page, { title, body }) => {
    await field(page, 'Title').fill(title);
    await field(page, 'Body').fill(body);
};

test('a newcomer finds no news, becomes the editor and publishes two pictures for a member', async ({
    forum,
    openApp,
}) => {
    const page = await openApp({ as: await forum.addMember() });
    await expect(text(page, 'No news yet')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Enter the set-up code').click();
    await field(page, 'Set-up code').fill(forum.env.EDITOR_SETUP_CODE);
    await button(page, 'Confirm').click();
    await expect(text(page, 'You are now an editor')).toBeVisible();

    const member = await forum.addMember();
    const reader = await openApp({ as: member });
    await expect(text(reader, 'No news yet')).toBeVisible();
    await expect(button(reader, 'Add news')).toBeHidden();

    await openTab(page, 'News');
    await button(page, 'Add news').click();
    await button(page, 'Publish').click();
    await expect(page.getByRole('alert')).toHaveText([
        'Fill this in',
        'Fill this in',
        'Add at least one picture',
    ]);
    await write(page, { title: 'Spring hike', body: 'Line one\nLine two' });
    const sideways = await sharp(await drawJpeg({ width: 2400, height: 1800 }))
        .withMetadata({ orientation: 6 })
        .toBuffer();
    await addPictures(page, { 'small.jpg': await drawJpeg(), 'sideways.jpg': sideways });
    await thumbnails(page, 'Picture 2 of 2').click();
    await button(page, 'Make cover').click();
    await expectAccessible(page);
    await button(page, 'Publish').dblclick();
    await expect(cards(page).first()).toContainText('Spring hike');

    await expect(cards(reader)).toHaveAccessibleName(
        /^Spring hike Line one · Line two .Today, .+ unread 2 pictures$/
    );
    await cards(reader).click();
    const [item, ...others] = await listNews(member);
    expect(others).toEqual([]);
    expect(item.images).toMatchObject([
        { width: 1536, height: 2048 },
        { width: 400, height: 300 },
    ]);
    await expect(slides(reader)).toHaveCount(2);
    await expectPicture(slides(reader).first(), item.images[0].url);
    await expectPicture(slides(reader).last(), item.images[1].previewUrl);

    await slides(reader).first().click();
    const saved = reader.waitForEvent('download');
    await button(reader, 'Download').click();
    expect(await fs.readFile(await (await saved).path())).toEqual(
        (await download(member, item.images[0].url)).body
    );
    await button(reader, 'Close').click();

    await cards(page).click();
    await button(page, 'Edit').click();
    await field(page, 'Title').fill('Summer hike');
    await button(page, 'Remove picture').click();
    // A save from elsewhere lands just ahead, too late for a warning.
    const overtake = async (route) => {
        const imageUrls = item.imageUrls.toReversed();
        await route.fetch({ postData: { title: 'Autumn hike', body: 'Bring water', imageUrls } });
        await route.continue();
    };
    await page.route(`/news/${item.id}`, overtake, { times: 1 });
    await button(page, 'Save changes').click();
    await expect(page.getByText(/another editor changed the same part/)).toBeVisible();
    await expect(page.getByRole('status').getByText('Autumn hike')).toBeVisible();
    await expect(field(page, 'Body')).toHaveValue('Bring water');
    await expect(button(page, 'Keep their changes too')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Save changes').click();
    await expect(reader.getByRole('heading', { name: 'Summer hike' })).toBeVisible();
    await expect(slides(reader)).toHaveCount(1);
    await expect(slides(page)).toHaveCount(1);

    await button(page, 'Delete news item').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'No news yet')).toBeVisible();
    await expect(text(reader, 'This news item isn’t here')).toBeVisible();
});

const drawFrames = async () => {
    const frames = await Promise.all(['red', 'blue'].map((background) => drawJpeg({ background })));
    return sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer();
};

const drawGlass = () =>
    sharp({ create: { width: 3000, height: 300, channels: 4, background: '#ff000040' } })
        .png()
        .toBuffer();

test('a draft outlives failed uploads, another tab, a reload and a lost answer, and is published once', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const page = await openApp({ as: editor, path: '/app/news-editor' });
    const otherTab = await page.context().newPage();
    await otherTab.goto('/app/chat');
    await expect(field(otherTab, 'Message')).toBeVisible();
    await write(page, { title: 'First wording', body: 'Example text' });

    await page.context().route('/media?*', refuseUpload);
    await addPictures(page, {
        'heic.jpg': await fs.readFile(HEIC),
        'text.jpg': Buffer.from('This is no picture, whatever its name says.'),
        'gif.jpg': await drawFrames(),
        'png.jpg': await drawGlass(),
    });
    await expect(page.getByText(/text\.jpg.? wasn’t added. This file is empty/)).toBeVisible();
    await expect(text(page, '3 pictures weren’t uploaded')).toBeVisible();
    await expectAccessible(page);

    await field(otherTab, 'Message').fill('Typed in another tab');
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Typed in another tab'));
    await otherTab.close();
    await page.reload();
    await expect(text(page, 'This is the draft that you left.')).toBeVisible();
    await expect(field(page, 'Title')).toHaveValue('First wording');
    await expect(thumbnails(page, 'Not uploaded')).toHaveCount(3);
    await expectPicture(thumbnails(page, 'Picture 2 of 3'), 'blob:');

    await page.context().unrouteAll();
    await button(page, 'Retry').click();
    await expect(thumbnails(page, 'Picture 1 of 3, Uploaded')).toBeVisible();
    await expect(text(page, '2 pictures weren’t uploaded')).toBeVisible();

    await page.route('/news', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Publish').click();
    await expect(page.getByText('This is already published.')).toBeVisible();
    await field(page, 'Title').fill('Second wording');
    await button(page, 'Publish').click();
    await expect(cards(page)).toHaveCount(1);

    const items = await listNews(editor);
    expect(items.map(({ title }) => title)).toEqual(['Second wording']);
    const [heic, gif, png] = await Promise.all(
        items[0].imageUrls.map(async (url) => sharp((await download(editor, url)).body).metadata())
    );
    expect([heic.format, gif.pages, png.hasAlpha, png.width]).toEqual(['jpeg', 2, true, 3000]);

    await button(page, 'Add news').click();
    await expect(field(page, 'Title')).toHaveValue('');
    await expect(thumbnails(page, 'Picture')).toHaveCount(0);
});
