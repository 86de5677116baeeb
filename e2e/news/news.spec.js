import { expect, test } from '../support/fixtures.js';
import { announce, daysAhead } from '../support/gatherings.js';
import { cards, createTouch, expectPicture, publish, slides } from '../support/news.js';
import { goBackFrom } from '../support/overlays.js';
import {
    button,
    expectAccessible,
    openTab,
    signInAs,
    text,
    waitUntilKeptOffline,
} from '../support/steps.js';

const listCachedPictures = (page) =>
    page.evaluate(async () => {
        const requests = await (await caches.open('pictures')).keys();
        return requests.map(({ url }) => new URL(url).pathname);
    });

test('paging repeats and skips nothing while news is published, edited and deleted', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const items = [];
    for (let number = 1; number <= 23; number++) {
        items.unshift(await publish(editor, { title: `Item ${number}` }));
    }
    const pages = [];
    const page = await openApp({
        as: await forum.addMember(),
        hasTouch: true,
        prepare: (opened) =>
            opened.on('request', (request) => /cursor=/.test(request.url()) && pages.push(request)),
    });
    const list = page.getByTestId('news-list');
    const card = (title) => cards(page).filter({ has: page.getByText(title, { exact: true }) });
    await expectPicture(card('Item 23'), items[0].images[0].previewUrl);
    await expectAccessible(page);

    // The card being read stays where it is, also after a visit to its page.
    await list.evaluate((element) => (element.scrollTop = 900));
    await expect(card('Item 20')).toBeInViewport();
    const place = await card('Item 20').boundingBox();
    await publish(editor, { title: 'Item 24' });
    await expect(button(page, 'Latest news')).toBeVisible();
    expect((await card('Item 20').boundingBox()).y).toBeCloseTo(place.y, -1);
    await card('Item 20').press('Enter');
    await editor.patch(`/news/${items[3].id}`).send({ body: 'Corrected text' }).expect(200);
    await expect(text(page, 'Corrected text').last()).toBeVisible();
    await editor.delete(`/news/${items[1].id}`).expect(204);
    await button(page, 'Back').click();
    await expect(card('Item 20')).toBeInViewport();
    await expect(card('Item 20')).toContainText('Corrected text');
    expect(pages).toHaveLength(0);

    await button(page, 'Latest news').click();
    await expect(card('Item 24')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(0);
    const refresh = page.waitForRequest(/\/news\?/);
    const touch = await createTouch(page);
    await touch([200, 150, 200, 400]);
    await refresh;

    const seen = new Set();
    await expect
        .poll(
            async () => {
                const titles = await cards(page).evaluateAll((all) =>
                    all.map(({ innerText }) => /Item \d+/.exec(innerText)[0])
                );
                expect(new Set(titles).size).toBe(titles.length);
                titles.forEach((title) => seen.add(title));
                await list.evaluate((element) => element.scrollBy(0, 600));
                return seen.has('Item 1');
            },
            { intervals: [100], timeout: 60_000 }
        )
        .toBe(true);
    expect([...seen]).toEqual(
        ['Item 24', ...items.map(({ title }) => title)].filter((title) => title !== 'Item 22')
    );
});

test('news and gatherings open offline, with the pictures seen, which go with their item and at sign-out', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const kept = await publish(editor, { title: 'Kept' });
    const doomed = await publish(editor, { title: 'Doomed' });
    const [{ url, previewUrl }] = doomed.images;

    // The service worker is held back, as on a first visit over a slow line.
    const page = await openApp({
        as: await forum.addMember(),
        serviceWorkers: 'allow',
        prepare: (opened) =>
            opened.addInitScript(() => {
                const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
                const released = new Promise((resolve) => (window.releaseWorker = resolve));
                navigator.serviceWorker.register = (...args) =>
                    released.then(() => register(...args));
            }),
    });
    await expectPicture(page, previewUrl);
    await page.evaluate(() => window.releaseWorker());
    await waitUntilKeptOffline(page);
    await cards(page).first().click();
    await expect.poll(() => listCachedPictures(page)).toContain(url);
    await announce(editor, 'Open debate', daysAhead(2));
    await announce(editor, 'Film night', daysAhead(9));
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Film night'));

    await forum.stop();
    await page.context().setOffline(true);
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();
    await expect(text(page, /Last updated: Today/)).toBeVisible();
    await expectPicture(slides(page), url);
    await button(page, 'Back').click();
    await expectPicture(cards(page), kept.images[0].previewUrl);
    await openTab(page, 'Gathering');
    for (const title of ['Open debate', 'Film night'])
        await expect(text(page, title)).toBeVisible();
    await expect(page.getByRole('status').getByText(/Last updated: Today/)).toBeVisible();
    await openTab(page, 'News');
    await cards(page).first().click();

    await forum.restart();
    await editor.delete(`/news/${doomed.id}`).expect(204);
    await page.context().setOffline(false);
    await expect(text(page, 'This news item isn’t here')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'See all news').click();
    await expect(cards(page)).toHaveCount(1);
    await expect.poll(() => listCachedPictures(page)).toEqual([kept.images[0].previewUrl]);

    await openTab(page, 'More');
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(() => listCachedPictures(page)).toEqual([]);
});

const LANGUAGES = [
    { forward: 'ArrowRight', swipe: [340, 40], position: 'Picture # of 3' },
    { locale: 'ar', forward: 'ArrowLeft', swipe: [40, 340], position: 'الصورة # من 3' },
];

test('a link opens its item after sign-in, and the pictures turn in both languages, and zoom', async ({
    forum,
    openApp,
}) => {
    const body = '<b>hi</b> {{name}}\nexample.org/plan، ثم\nنلتقي غدا في Hall B';
    const editor = await forum.addEditor();
    const { id, images } = await publish(editor, { title: '$t(x)', body, pictureCount: 3 });

    for (const { locale, forward, swipe, position } of LANGUAGES) {
        const page = await openApp({
            path: `/app/news/${id}`,
            ...(locale && { locale }),
            hasTouch: true,
            prepare: (blank) => blank.goto('/health'),
        });
        const touch = await createTouch(page);
        const swipeForward = (y) => touch([swipe[0], y, swipe[1], y]);
        const name = (number) => position.replace('#', number);
        const viewer = page.getByRole('dialog');
        const picture = (number) => viewer.getByRole('img', { name: name(number) });
        const getWidth = async (number) => Math.round((await picture(number).boundingBox()).width);
        const expectOpen = async (number) => {
            await expect(text(viewer, name(number))).toBeVisible();
            await expect(picture(number)).toBeInViewport({ ratio: 0.99 });
            await expectPicture(picture(number), images[number - 1].url);
        };
        const expectAtRest = (number) =>
            expect(slides(page).nth(number - 1)).toBeInViewport({ ratio: 1 });

        await expect(page.locator('input[autocomplete=username]')).toBeVisible();
        if (locale) await page.reload();
        await signInAs(page, editor);
        await expect(page.getByRole('heading', { name: '$t(x)' })).toBeVisible();
        await expect(text(page, '<b>hi</b> {{name}} example.org/plan، ثم')).toHaveAttribute(
            'dir',
            'ltr'
        );
        await expect(text(page, 'نلتقي غدا في Hall B')).toHaveAttribute('dir', 'rtl');
        await expect(
            page.getByRole('link', { name: 'example.org/plan', exact: true })
        ).toHaveAttribute('href', 'https://example.org/plan');
        await expectAccessible(page);

        await slides(page).first().tap();
        await expectOpen(1);
        await expectAccessible(page, viewer);
        await page.keyboard.press(forward);
        await expectOpen(2);
        await page.keyboard.press('Escape');
        await expect(page.getByRole('radio', { name: name(2) })).toBeChecked();
        await slides(page).nth(1).tap();
        await expectOpen(2);
        await goBackFrom(page);
        await expect(page.getByRole('radio', { name: name(2) })).toBeChecked();

        await swipeForward((await slides(page).first().boundingBox()).y + 100);
        await expect(page.getByRole('radio', { name: name(3) })).toBeChecked();
        await expectAtRest(3);
        await page.getByRole('radio', { name: name(2) }).click();
        await expectAtRest(2);
        await slides(page).nth(1).tap();
        await expectOpen(2);
        await swipeForward(420);
        await expectOpen(3);

        // What follows has no direction.
        if (locale) continue;
        await touch([170, 420, 90, 420], [220, 420, 300, 420]);
        await expect.poll(() => getWidth(3)).toBeGreaterThan(600);
        // The viewer ignores touches until it has settled, and says nothing of when that is.
        await expect(async () => {
            if ((await getWidth(3)) > 390)
                await Promise.all([touch([200, 420]), touch([200, 420])]);
            await expect.poll(() => getWidth(3), { timeout: 3000 }).toBe(390);
        }).toPass({ timeout: 20_000 });
        await expect(async () => {
            await touch([200, 300, 200, 600]);
            await expect(viewer).toBeHidden({ timeout: 3000 });
        }).toPass({ timeout: 20_000 });

        // With nothing open, one Back leaves the page that the link opened.
        await page.evaluate(() => window.history.back());
        await expect(page).toHaveURL('/health');
    }
});
