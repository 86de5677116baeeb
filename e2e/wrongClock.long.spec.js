import { draftPoll, seatMember } from '../backend/tests/support/devices.js';

import { row } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { announce, HOUR, toIso } from './support/gatherings.js';
import { openTab, text, waitUntilKeptOffline } from './support/steps.js';

test('a device that is an hour fast goes by the server’s time, also after a restart offline', async ({
    forum,
    openApp,
}) => {
    const soon = Date.now() + HOUR / 2;
    await announce(await forum.addEditor(), 'Under way', soon - 2 * HOUR);
    const author = await seatMember(forum);
    await author.send(draftPoll({ question: 'Which day?', closesAt: toIso(soon) }));
    const page = await openApp({
        as: await forum.addMember(),
        path: '/app/chat',
        serviceWorkers: 'allow',
        prepare: (tab) => tab.clock.install({ time: Date.now() + HOUR }),
    });

    const expectNothingOver = async () => {
        await expect(row(page, 'Which day?').getByRole('radio').first()).toBeEnabled();
        await openTab(page, 'Gathering');
        await expect(text(page, 'Open in maps')).toBeVisible();
        await openTab(page, 'Chat');
    };
    await expectNothingOver();
    await waitUntilKeptOffline(page);
    await page.context().setOffline(true);
    await page.reload();
    await expectNothingOver();
});
