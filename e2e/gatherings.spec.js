import { drawPicture } from '../backend/tests/support/uploads.js';

import { refuseUpload, waitForKeptFiles } from './support/attachments.js';
import { expect, test } from './support/fixtures.js';
import { announce, daysAhead, HOUR, toClock, toIso, toTyped } from './support/gatherings.js';
import { goBackFrom } from './support/overlays.js';
import { button, expectAccessible, field, text } from './support/steps.js';

const path = '/app/gathering';
const editButton = (page, title) =>
    page.getByRole('button', { name: new RegExp(`^Edit .${title}`) });

test('an editor announces, changes and cancels gatherings, and a member follows', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const reader = await openApp({ as: await forum.addMember(), path });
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

    // The length stays as the start moves, also by way of a half-typed date.
    await field(page, 'Starts').fill(toTyped(start - 2 * HOUR));
    await field(page, 'Ends').fill(toTyped(start + HOUR));
    await field(page, 'Starts').press('Backspace');
    await field(page, 'Starts').fill(toTyped(start));
    await expect(field(page, 'Ends')).toHaveValue(toTyped(start + 3 * HOUR));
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
    await expect(text(reader, 'Film night').first()).toBeVisible();
});

test('an editor adds coverage photos, also after a failure and a reload, and deletes them', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    const { id } = await announce(editor, 'Workshop', daysAhead(-5));
    const page = await openApp({ as: editor, path });
    // A change shows only once the socket is connected, which would otherwise retry the failed photo.
    await expect(text(page, 'Workshop')).toBeVisible();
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

    await text(page, 'Writing workshop').click();
    await editButton(page, 'Writing workshop').click();
    await button(page, 'Delete gathering').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'No coverage yet')).toBeVisible();
    await expect(page).toHaveURL(path);
    expect((await editor.get('/gatherings')).body.items).toEqual([]);
});
