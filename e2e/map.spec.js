import { installFakeGoogleMaps } from './support/fakeGoogleMaps.js';
import { expect, test } from './support/fixtures.js';
import { announce, daysAhead } from './support/gatherings.js';
import { button, field, text } from './support/steps.js';

test.use({ settings: { GOOGLE_MAPS_WEB_KEY: 'example-key' } });

// Loaded as Google's script is, so the policy header applies to it, and to the eval in it.
const answerWithScript = (route) => {
    const callback = new URL(route.request().url()).searchParams.get('callback');
    return route.fulfill({
        contentType: 'text/javascript',
        body: `const loaded = ${callback}; eval(${JSON.stringify(`(${installFakeGoogleMaps})()`)}); loaded();`,
    });
};

test('the pin marks the place, which also shows while Google’s script fails, hangs or refuses the key', async ({
    forum,
    openApp,
}) => {
    const editor = await forum.addEditor();
    await announce(editor, 'Open debate', daysAhead(2));
    const requests = [];
    const page = await openApp({
        as: editor,
        path: '/app/gathering',
        standIns: { 'https://maps.googleapis.com': (route) => requests.push(route) },
    });
    const map = page.getByRole('group', { name: 'Map of the place' });
    const edit = page.getByRole('button', { name: /^Edit .Open debate/ });
    const place = text(page, 'Community hall');
    const expectPlaceAlone = async () => {
        await expect(map).toBeHidden();
        await expect(place).toBeVisible();
        await expect(button(page, 'Open in maps')).toBeVisible();
    };

    await test.step('it hangs, and then fails', async () => {
        await expect.poll(() => requests).toHaveLength(1);
        await expectPlaceAlone();
        await Promise.all([page.waitForEvent('requestfailed'), requests.pop().abort()]);
        await expectPlaceAlone();
    });

    await test.step('it comes late', async () => {
        await page.reload();
        await expect.poll(() => requests).not.toHaveLength(0);
        await expectPlaceAlone();
        await answerWithScript(requests.pop());
        await expect(map).toBeVisible();
        await expect(place).toBeVisible();
    });

    await test.step('the pin sits at the coordinates, and an editor moves it with a click', async () => {
        const getPins = () =>
            page.evaluate(() =>
                window.fakeMaps.markers.filter(({ map }) => map).map(({ position }) => position)
            );
        await expect.poll(getPins).toEqual([{ lat: 30.0444, lng: 31.2357 }]);
        await edit.click();
        await expect.poll(getPins).toHaveLength(2);
        await page.evaluate(() => {
            const latLng = { toJSON: () => ({ lat: 33.5731, lng: -7.5898 }) };
            window.fakeMaps.maps.at(-1).listeners.click({ latLng });
        });
        await expect(field(page, 'Coordinates')).toHaveValue('33.5731, -7.5898');
        await button(page, 'Save').click();
        await expect.poll(getPins).toEqual([{ lat: 33.5731, lng: -7.5898 }]);
    });

    await test.step('it refuses the key, also for the maps that open later', async () => {
        await page.evaluate(() => window.gm_authFailure());
        await expectPlaceAlone();
        await edit.click();
        await expect(page.getByLabel('Coordinates')).toBeVisible();
        await expect(text(page, 'Tap the map to place the pin')).toBeHidden();
    });
});
