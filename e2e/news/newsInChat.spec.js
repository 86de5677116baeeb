import { connectDevice } from '../../backend/tests/support/devices.js';
import { expect, test } from '../support/fixtures.js';
import { announce, daysAhead, HOUR, toIso } from '../support/gatherings.js';
import { cards, expectPicture, publish } from '../support/news.js';
import { button, expectAccessible, field, openTab, text } from '../support/steps.js';

test('a scheduled item appears, is found, and is discussed through a card that follows it', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const older = await publish(editor, { title: 'Reading circle' });
    const { id, images } = await publish(editor, { title: 'أمسية الشعر' });
    const edit = (changes) => editor.patch(`/news/${id}`).send(changes).expect(200);
    await edit({
        language: 'ar',
        translation: { title: 'Poetry night', body: 'In the square' },
        publishAt: toIso(Date.now() + HOUR),
    });
    const gathering = await announce(editor, 'Spring fair', daysAhead(3));
    const device = await connectDevice(forum.url, editor);
    await device.send(`${forum.url}/app/news/${id}`);
    await device.send(`Come to ${forum.url}/app/gathering/${gathering.id} with us`);
    device.socket.close();

    // A visitor's link waits for them to register.
    const page = await openApp({ path: `/app/news/${older.id}` });
    await expect(page.getByText('This news item is for members.')).toBeVisible();
    await button(page, 'Register').click();
    await field(page, 'Display name').fill('Example reader');
    await field(page, 'Email').fill('reader@example.org');
    await field(page, 'Password').fill('example-password');
    await button(page, 'Create account').click();
    await expect(page.getByRole('heading', { name: 'Reading circle' })).toBeVisible();

    // Until its time the item shows nothing of itself, in an editor's chat either.
    const { id: readerId } = (await editor.get('/members')).body.items.find(
        ({ email }) => email === 'reader@example.org'
    );
    await editor.patch(`/members/${readerId}`).send({ role: 'editor' }).expect(200);
    await page.goto('/app/chat');
    const linkCards = page.getByTestId('link-card');
    const unavailable = 'This news item isn’t available';
    await expect(linkCards.first()).toHaveAccessibleName(unavailable);
    await expect(linkCards.last()).toHaveAccessibleName(/^Spring fair, .*, Community hall$/);
    const box = await linkCards.first().boundingBox();

    await edit({ publishAt: toIso(Date.now() + 500) });
    await expect(linkCards.first()).toHaveAccessibleName(/^Poetry night/);
    await expectPicture(linkCards.first(), images[0].previewUrl);
    expect(await linkCards.first().boundingBox()).toEqual(box);

    await field(page, 'Message').fill('My draft');
    await linkCards.last().click();
    await expect(page).toHaveURL(`/app/chat/gathering/${gathering.id}`);
    await page.goBack();
    await linkCards.first().click();
    await expect(page.getByRole('heading', { name: 'Poetry night' })).toBeVisible();
    await button(page, 'Discuss in chat').click();
    await expect(field(page, 'Message')).toBeFocused();
    await page.keyboard.type('Who is coming?');
    await expect(field(page, 'Message')).toHaveValue(
        `My draft\n${forum.url}/app/news/${id}\nWho is coming?`
    );
    await expectAccessible(page);
    await button(page, 'Send').click();
    await expect(text(page, 'My draft Who is coming?')).toBeVisible();
    await expect(linkCards.last()).toHaveAccessibleName(/^Poetry night/);

    await openTab(page, 'News');
    await expect(cards(page).first()).toHaveAccessibleName(/Poetry night/);
    const search = page.getByRole('textbox', { name: 'Search' });
    const results = page.getByTestId('news-results');
    await button(page, 'Search').click();
    await search.fill('امسيه');
    await expect(results.getByRole('link')).toHaveAccessibleName(/Poetry night/);
    await search.fill('football');
    await expect(text(results, 'Nothing found')).toBeVisible();
    await page.context().setOffline(true);
    await search.fill('READING');
    await expect(results.getByRole('link')).toHaveAccessibleName(/Reading circle/);
    await expect(text(results, 'Results are from this device only')).toBeVisible();
    await button(page, 'Close search').click();
    await expect(cards(page)).toHaveCount(2);

    await page.context().setOffline(false);
    await openTab(page, 'Chat');
    await editor.delete(`/news/${id}`).expect(204);
    await expect(page.getByRole('link', { name: unavailable })).toHaveCount(2);
});
