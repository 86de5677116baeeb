import fs from 'node:fs/promises';

import { seatMember } from '../../backend/tests/support/devices.js';
import { drawPicture } from '../../backend/tests/support/uploads.js';
import { attach } from '../support/attachments.js';
import { chooseFilter, conversation, rows, sendNotes } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessible, expectAccessibleAround, field } from '../support/steps.js';

const path = '/app/chat';

const makePhoto = async (number) => ({
    name: `${number}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await drawPicture({ width: 300 + number, height: 200 })
        .jpeg()
        .toBuffer(),
});

const listTiles = (page) => button(page.getByRole('group', { name: 'Album' }), 'Open photo');

test('an album and a mention reach a second member', async ({ forum, openApp }) => {
    const reader = await seatMember(forum, { displayName: 'أَمين المنتدى' });
    const writer = await seatMember(forum, { displayName: 'Example writer' });
    const question = await reader.send('Who has the keys?');
    await sendNotes(writer, 1, 60);
    await writer.put('/messages/read').send({ seq: 61 }).expect(204);
    const own = await openApp({ as: writer, path });

    await test.step('the keyboard picks a writer whom only the server knows', async () => {
        await field(own, 'Message').fill('Ask  first');
        for (let left = ' first'.length; left > 0; left -= 1) await own.keyboard.press('ArrowLeft');
        await own.keyboard.type('@امين');
        await expect(own.getByRole('menuitem')).toContainText(['أَمين المنتدى']);
        await expectAccessibleAround(own, conversation(own));
        await own.keyboard.press('Enter');
        await own.keyboard.type('about it ');
        await own.keyboard.press('Enter');
        await expect(rows(own).last()).toContainText('Ask @أَمين المنتدى about it first');
    });

    await sendNotes(writer, 61, 120);
    await writer.send({ text: 'I have them', replyToId: question.id });
    await sendNotes(writer, 121, 135);
    const other = await openApp({ as: reader, path });

    await test.step('a button steps through the unread ones, loaded or not', async () => {
        await button(other, '2 unread mentions and replies').click();
        await expect(other.getByRole('img', { name: 'Mentions you' })).toBeInViewport();
        await button(other, '1 unread mention or reply').click();
        await expect(other.getByRole('img', { name: 'Replies to you' })).toBeInViewport();
        await button(other, 'Go to the latest').click();
    });

    await test.step('photos are one mosaic while pending, and when they arrive', async () => {
        const photos = await Promise.all([1, 2, 3, 4].map(makePhoto));
        const buffer = await fs.readFile(new URL('../videos/4-seconds.webm', import.meta.url));
        const video = { name: 'clip.webm', mimeType: 'video/webm', buffer };
        const preview = await attach(own, 'Choose from library', [...photos, video]);
        await preview.getByRole('textbox').pressSequentially('@');
        await expect(preview.getByRole('menu')).toBeVisible();
        await own.keyboard.press('Escape');
        await expect(preview.getByRole('menu')).toBeHidden();
        await expect(own.getByRole('dialog')).toHaveAccessibleName('Preview');
        await own.context().setOffline(true);
        await button(preview, 'Send').click();
        await expect(listTiles(own)).toHaveCount(4);
        await own.context().setOffline(false);
        await expect(listTiles(other)).toHaveCount(4);
        await expect(listTiles(other).last()).toBeInViewport();
        await expectAccessible(other, rows(other).last());
    });

    await test.step('its video plays over the whole screen', async () => {
        await button(other, 'Play video, 0:04').click();
        const player = other.getByRole('dialog').locator('video');
        await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
        await button(other, 'Close').click();
    });

    await test.step('one is removed by itself, and the filter shows a grid', async () => {
        await listTiles(own).nth(1).click({ button: 'right' });
        await button(own.getByRole('dialog'), 'Delete').click();
        await button(own.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
        await expect(listTiles(other)).toHaveCount(3);

        await chooseFilter(other, 'Images');
        await expect(other.getByRole('listitem')).toHaveCount(1);
        await button(other, 'Show in chat').last().click();
        await expect(listTiles(other).last()).toBeInViewport();
    });
});
