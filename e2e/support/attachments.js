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
