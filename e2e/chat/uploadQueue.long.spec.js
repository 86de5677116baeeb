import { fileURLToPath } from 'node:url';

import { seatMember } from '../../backend/tests/support/devices.js';
import { attach, readLatest, waitForKeptFiles } from '../support/attachments.js';
import { conversation, row, sendNotes } from '../support/conversation.js';
import { expect, test } from '../support/fixtures.js';
import { button, expectAccessible, field, openTab, text } from '../support/steps.js';

const CLIP = fileURLToPath(new URL('../videos/4-seconds.webm', import.meta.url));

test('the list follows past a waiting video, which stays in sight when refused and goes as a file', async ({
    forum,
    openApp,
}) => {
    const friend = await seatMember(forum);
    await sendNotes(friend, 1, 3);
    const page = await openApp({ as: await forum.addMember(), path: '/app/chat' });
    const converting = new Promise((resolve) => page.route('**/media?kind=video', resolve));
    const preview = await attach(page, 'Choose from library', CLIP);
    await field(page, 'Caption').fill('Our trip');
    await button(preview, 'Send').click();
    const route = await converting;

    for (let number = 4; number <= 20; number += 1) {
        await friend.send(`Note ${number}`);
        await expect(row(page, `Note ${number}`)).toBeInViewport();
    }
    await expect(row(page, 'Our trip')).toBeInViewport({ ratio: 0.95 });

    await conversation(page).evaluate((list) => list.scrollTo(0, 0));
    const error = { code: 'too_long', kind: 'video', maxSeconds: 60 };
    await route.fulfill({ status: 413, json: { error } });
    await expect(text(page, '1 message wasn’t sent')).toBeVisible();
    await button(page, 'Show').click();
    await expect(text(page, 'A video can be at most 60 seconds long.')).toBeInViewport();
    await expectAccessible(page, row(page, 'Our trip'));
    await expect(button(page, 'Trim')).toBeVisible();
    const mark = text(page.getByRole('tab', { name: 'Chat' }), '!');
    await openTab(page, 'News');
    await expect(mark).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Chat' })).toHaveAccessibleDescription(
        '1 message wasn’t sent'
    );
    await openTab(page, 'Chat');

    await button(page, 'Send as a file').click();
    await expect.poll(() => readLatest(friend)).toMatchObject({ type: 'file', text: 'Our trip' });
    await waitForKeptFiles(page, 0);
    await expect(mark).toBeHidden();
});
