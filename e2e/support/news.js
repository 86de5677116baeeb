import { expect } from '@playwright/test';

import { drawPicture, upload } from '../../backend/tests/support/uploads.js';

import { button } from './steps.js';

export const drawJpeg = (options) =>
    drawPicture({ width: 400, height: 300, ...options })
        .jpeg()
        .toBuffer();

/** Publishes through the API, and gives the item. */
export const publish = async (editor, { title, body = 'Example text', pictureCount = 1 }) => {
    const imageUrls = [];
    while (imageUrls.length < pictureCount) {
        imageUrls.push((await upload(editor, await drawJpeg())).url);
    }
    return (await editor.post('/news').send({ title, body, imageUrls }).expect(201)).body;
};

/** `files` holds each file's bytes by its name. */
export const addPictures = async (page, files) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add pictures').click();
    await (
        await chooser
    ).setFiles(
        Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' }))
    );
};

export const cards = (page) => page.getByTestId('news-list').getByRole('link');

export const slides = (page) => page.getByTestId('news-gallery').getByRole('button');

/** Waits until the picture at this Media URL has loaded inside `area`. */
export const expectPicture = (area, url) =>
    expect
        .poll(() =>
            area
                .locator(`img[src*="${url}"]`)
                .evaluateAll((images) => images.some((image) => image.naturalWidth > 0))
        )
        .toBe(true);

const GESTURE_STEPS = 8;
const FRAME_SEC = 1 / 60;

/** Real touches. Each finger is `[fromX, fromY, toX, toY]`; with no `to` it taps. */
export const createTouch = async (page) => {
    const session = await page.context().newCDPSession(page);
    return async (...fingers) => {
        const at = (share) =>
            fingers.map(([x, y, toX = x, toY = y], id) => ({
                id,
                x: x + (toX - x) * share,
                y: y + (toY - y) * share,
            }));
        // Stamped a frame apart, so that a busy machine does not turn a swipe into a rest.
        let timestamp = Date.now() / 1000;
        const send = (type, touchPoints) =>
            session.send('Input.dispatchTouchEvent', {
                type,
                touchPoints,
                timestamp: (timestamp += FRAME_SEC),
            });
        const steps = fingers[0].length > 2 ? GESTURE_STEPS : 0;
        const started = send('touchStart', at(0));
        for (let step = 1; step <= steps; step++) await send('touchMove', at(step / steps));
        await Promise.all([started, send('touchEnd', [])]);
    };
};
