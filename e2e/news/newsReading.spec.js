import { connectDevice } from '../../backend/tests/support/devices.js';
import { upload } from '../../backend/tests/support/uploads.js';
import { expect, test } from '../support/fixtures.js';
import { announce, daysAhead } from '../support/gatherings.js';
import { cards, drawJpeg, publish } from '../support/news.js';
import { button, expectAccessible, text } from '../support/steps.js';

const QUOTE = '![A poster](https://example.org/poster.png) <b>stays text</b>';
const BODY = [
    '## The plan',
    'Come **early**, and see [the map](https://example.org/map).\nنلتقي في العاشرة',
    '- Water\n- A hat',
    `> ${QUOTE}`,
].join('\n\n');

test('a member is told of an article, reads it offline, and their reaction reaches its editor', async ({
    forum,
    openApp,
}) => {
    const [editor, member] = [await forum.addEditor(), await forum.addMember()];
    const gathering = await announce(editor, 'Beach day', daysAhead(-3));
    const portrait = await upload(editor, await drawJpeg({ width: 300, height: 400 }));
    await editor.post(`/gatherings/${gathering.id}/photos`).send({ url: portrait.url }).expect(201);
    const editorsDevice = await connectDevice(forum.url, editor);
    const page = await openApp({ as: member });
    const tab = page.getByRole('tab', { name: 'News', exact: true });
    const reaction = (name) => page.getByRole('checkbox', { name, exact: true });
    const countUnread = async () => (await member.get('/news/unread')).body.count;

    const others = [
        await publish(editor, { title: 'One' }),
        await publish(editor, { title: 'Two' }),
    ];
    const { body: item } = await editor
        .post('/news')
        .send({
            language: 'ar',
            title: 'يوم الشاطئ',
            body: 'نص **الخبر**',
            translation: { title: 'At the beach', body: BODY },
            format: 'markdown',
            imageUrls: [portrait.url],
            captions: ['The whole team'],
            coverFocus: { x: 0.5, y: 1 },
            gatheringId: gathering.id,
        })
        .expect(201);
    const card = cards(page).first();
    await expect(tab).toHaveAccessibleDescription('3 unread items');
    await expect(card).toHaveAccessibleName(/^At the beach .+ unread/);
    await expect(card).toContainText('The plan · Come early, and see the map.');
    await expect(card.locator('img')).toHaveCSS('object-position', '50% 100%');
    await member.put(`/news/${others[0].id}/read`).expect(204);
    await expect(tab).toHaveAccessibleDescription('2 unread items');

    await page.context().setOffline(true);
    await card.click();
    await expect(page.getByRole('heading', { name: 'The plan', level: 2 })).toBeVisible();
    await expect(page.getByRole('strong')).toHaveText('early');
    await expect(page.getByRole('listitem')).toHaveText([/Water/, /A hat/]);
    await expect(page.getByRole('blockquote')).toHaveText(QUOTE);
    await expect(text(page, 'نلتقي في العاشرة')).toHaveCSS('direction', 'rtl');
    await expect(page.getByRole('link', { name: 'the map', exact: true })).toHaveAttribute(
        'href',
        'https://example.org/map'
    );
    await expect(tab).toHaveAccessibleDescription('1 unread item');
    await reaction('React with ❤️').dblclick();
    await expect(reaction('❤️ 1 reaction')).toBeChecked();

    await editor.put(`/news/${item.id}/reaction`).send({ emoji: '❤️' }).expect(200);
    await page.context().setOffline(false);
    await editorsDevice.hear('news.reacted', ({ reactions }) => reactions[0].count === 2);
    await expect(reaction('❤️ 2 reactions')).toBeChecked();
    await editor.put(`/news/${item.id}/reaction`).send({ emoji: null }).expect(200);
    await expect(reaction('❤️ 1 reaction')).toBeChecked();
    await expect.poll(countUnread).toBe(1);
    await expectAccessible(page);

    await button(page, 'The whole team').click();
    await expect(page.getByRole('img', { name: 'The whole team' })).toBeVisible();
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: /Beach day/ }).click();
    await expect(button(page, 'Photo 1 of 1')).toBeVisible();
    await page.goBack();
    await page.getByRole('radio', { name: 'العربية' }).click();
    await expect(page.getByRole('strong')).toHaveText('الخبر');

    await button(page, 'Back').click();
    await button(page, 'Mark all as read').click();
    await expect(tab).toHaveAccessibleDescription('');
    await expect.poll(countUnread).toBe(0);
});
