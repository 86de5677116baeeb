import { drawPicture } from '../backend/tests/support/uploads.js';

import { refuseUpload, waitForKeptFiles } from './support/attachments.js';
import { installFakeGoogleMaps } from './support/fakeGoogleMaps.js';
import { expect, test } from './support/fixtures.js';
import { announce, daysAhead, HOUR, toClock, toIso, toTyped } from './support/gatherings.js';
import { goBackFrom } from './support/overlays.js';
import { button, expectAccessible, field, text, waitUntilKeptOffline } from './support/steps.js';

const path = '/app/gathering';
const editButton = (page, title) =>
    page.getByRole('button', { name: new RegExp(`^Edit .${title}`) });

test('an editor announces, changes and cancels gatherings, and a member follows', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const reader = await openApp({ as: await forum.addMember(), path, serviceWorkers: 'allow' });
    await expect(text(reader, 'No upcoming session announced')).toBeVisible();
    await expect(text(reader, 'No coverage yet')).toBeVisible();
    await expect(button(reader, 'New gathering')).toBeHidden();

    const start = daysAhead(2);
    const page = await openApp({ as: editor, path });
    await button(page, 'New gathering').click();
    await field(page, 'Title').fill('Open debate');
    await field(page, 'Topic').fill('Public transport');
    await field(page, 'Starts').fill(toTyped(start));
    await field(page, 'Ends').fill(toTyped(start - HOUR));
    await field(page, 'Place name').fill('Null Island');
    await field(page, 'Coordinates').fill('somewhere');
    await button(page, 'Announce').click();
    await expect(page.getByText(/^Enter latitude and longitude/)).toBeVisible();
    await field(page, 'Coordinates').fill('٠، ٠');
    await button(page, 'Announce').click();
    await expect(text(page, 'The end must come after the start')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Ends').fill(toTyped(start + HOUR));
    await button(page, 'Announce').click();

    await expect(text(reader, 'Open debate')).toBeVisible();
    await expect(reader.getByText(toClock(start))).toBeVisible();
    await expect(text(reader, 'Null Island')).toBeVisible();
    await expectAccessible(reader);
    await reader.evaluate(() => {
        window.open = (url) => Object.assign(window, { openedUrl: url });
    });
    await button(reader, 'Open in maps').click();
    expect(await reader.evaluate(() => window.openedUrl)).toMatch(/maps.*query=0%2C0$/);

    const later = await announce(editor, 'Film night', daysAhead(9));
    await editButton(page, 'Film night').click();
    await field(page, 'Starts').fill(toTyped(daysAhead(10)));
    await button(page, 'Save').click();
    await expect(button(page, 'New gathering')).toBeVisible();
    expect((await editor.get(`/gatherings/${later.id}`)).body.endsAt).toBe(
        toIso(daysAhead(10) + 2 * HOUR)
    );

    await editButton(page, 'Open debate').click();
    await button(page, 'Cancel gathering').click();
    await expect(page.getByText(/only when they next open it/)).toBeVisible();
    await button(page, 'Cancel it').click();
    await expect(reader.getByText(/Cancelled: .Open debate/)).toBeVisible();
    await expect(text(reader, 'Cancelled')).toBeVisible();
    await expect(text(reader, 'Volunteering')).toBeVisible();

    await waitUntilKeptOffline(reader);
    await reader.context().setOffline(true);
    await reader.reload();
    await expect(reader.getByText(/Last updated: Today/)).toBeVisible();
    await expect(text(reader, 'Film night')).toBeVisible();
});

test('an editor adds coverage photos, also after a failure and a reload, and deletes one', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    for (let week = 1; week <= 20; week += 1) {
        await announce(editor, `Week ${week}`, daysAhead(-7 * week));
    }
    const { id } = await announce(editor, 'Workshop', daysAhead(-5));
    const page = await openApp({ as: editor, path });
    // A change shows only once the socket is connected, which would otherwise retry the failed photo.
    await expect(text(page, 'Week 1')).toBeVisible();
    await editor.patch(`/gatherings/${id}`).send({ title: 'Writing workshop' }).expect(200);
    await text(page, 'Writing workshop').click();
    await expect(text(page, 'No coverage yet')).toBeVisible();

    const photo = {
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        buffer: await drawPicture().jpeg().toBuffer(),
    };
    await page.route(/\/media\?/, refuseUpload, { times: 1 });
    await button(page, 'Add photos').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose from library').click();
    await (await chooser).setFiles([photo, photo, photo]);
    await expect(button(page, 'Photo 2 of 2')).toBeVisible();
    const stalled = new Promise((resolve) => page.route(/\/media\?/, resolve, { times: 1 }));
    await button(page, 'Retry').click();
    await stalled;
    await page.reload();
    await expect(button(page, 'Photo 3 of 3')).toBeVisible();
    await waitForKeptFiles(page, 0);
    await expectAccessible(page);

    await button(page, 'Add photos').click();
    await goBackFrom(page, 'Add photos');
    await button(page, 'Photo 1 of 3').click();
    await button(page, 'Delete photo').click();
    await goBackFrom(page, 'Delete this photo for everyone?');
    await goBackFrom(page, 'Picture viewer');

    await button(page, 'Photo 2 of 3').click();
    await button(page, 'Delete photo').click();
    await button(page, 'Delete').click();
    await expect(button(page, 'Photo 2 of 2')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL(path);
    await expect(text(page, '2 photos')).toBeVisible();

    // The button moves down until the list has drawn its last card.
    await expect(text(page, 'Week 19')).toBeVisible();
    await button(page, 'Show older sessions').click();
    await expect(button(page, 'Show older sessions')).toBeHidden();
    await expect(text(page, 'Week 20')).toBeVisible();
});

test.describe('with a Maps key', () => {
    test.use({ settings: { GOOGLE_MAPS_WEB_KEY: 'example-key' } });

    test('the pin sits at the coordinates, and an editor moves it with a click', async ({
        forum,
        openApp,
    }) => {
        const editor = await forum.addEditor();
        await announce(editor, 'Open debate', daysAhead(2));
        const prepare = async (page) => {
            await page.route(
                ({ origin }) => origin !== forum.url,
                (route) => route.abort()
            );
            await page.addInitScript(installFakeGoogleMaps);
        };
        const page = await openApp({ as: editor, path, prepare });
        const getPins = () =>
            page.evaluate(() =>
                window.fakeMaps.markers.filter(({ map }) => map).map(({ position }) => position)
            );
        await expect(page.getByText(toClock(daysAhead(2)))).toBeVisible();
        await expect.poll(getPins).toEqual([{ lat: 30.0444, lng: 31.2357 }]);

        await editButton(page, 'Open debate').click();
        await expect.poll(getPins).toHaveLength(2);
        await page.evaluate(() => {
            const latLng = { toJSON: () => ({ lat: 33.5731, lng: -7.5898 }) };
            window.fakeMaps.maps.at(-1).listeners.click({ latLng });
        });
        await expect(field(page, 'Coordinates')).toHaveValue('33.5731, -7.5898');
        await button(page, 'Save').click();
        await expect.poll(getPins).toEqual([{ lat: 33.5731, lng: -7.5898 }]);
    });
});
