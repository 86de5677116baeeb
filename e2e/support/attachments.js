import { expect } from '@playwright/test';

import { button } from './steps.js';

export const readLatest = async (member) => (await member.get('/messages')).body.items[0];

/** Picks `files` through the paperclip's `source` row, and gives the preview that opens. */
export const attach = async (page, source, files) => {
    await button(page, 'Attach').click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: source }).click();
    await (await chooser).setFiles(files);
    return page.getByRole('dialog', { name: 'Preview' });
};

/** For `page.route`: answers as a server whose disk is full, which no retry follows. */
export const refuseUpload = (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'unavailable', reason: 'disk_full' } } });

const countKeptFiles = () =>
    new Promise((resolve) => {
        indexedDB.open('kept-files').onsuccess = ({ target: { result: database } }) => {
            const counting = database.transaction('copies').objectStore('copies').count();
            counting.onsuccess = () => resolve(counting.result);
            database.close();
        };
    });

/** Waits until the browser holds this many copies of unsent files. */
export const waitForKeptFiles = (page, count) =>
    expect.poll(() => page.evaluate(countKeptFiles)).toBe(count);
