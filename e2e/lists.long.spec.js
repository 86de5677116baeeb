import { createClient } from '../backend/tests/support/clients.js';
import { seatMember } from '../backend/tests/support/devices.js';
import { logIn } from '../backend/tests/support/signInSteps.js';

import { expect, test } from './support/fixtures.js';
import { button, text } from './support/steps.js';

test('Members, open reports and Blocked members follow a rename, a suspension and a deletion', async ({
    forum,
    openApp,
}) => {
    const [editor, colleague] = [await forum.addEditor(), await forum.addEditor()];
    const page = await openApp({ as: editor, path: '/app/more' });
    const menus = [['Members'], ['Reports'], ['Settings', 'Blocked members']];

    for (const [at, rowsToPress] of menus.entries()) {
        const member = await seatMember(forum, { displayName: 'First name' });
        const { id: messageId } = await member.send('An advert');
        await colleague.post('/reports').send({ messageId, reason: 'spam' }).expect(201);
        await editor.put(`/blocks/${member.id}`).expect(204);
        for (const name of rowsToPress) await page.getByRole('button', { name }).click();

        const shown = (name) => page.getByText(name).filter({ visible: true });
        await expect(shown('First name')).toHaveCount(1);
        await member.patch('/account').send({ displayName: 'Second name' }).expect(200);
        await expect(shown('Second name')).toHaveCount(1);

        for (const suspended of at === 0 ? [true, false] : []) {
            await colleague.patch(`/members/${member.id}`).send({ suspended }).expect(200);
            await expect(text(page, 'Suspended')).toBeVisible({ visible: suspended });
        }

        const { body } = await logIn(forum, member).expect(200);
        const leaver = createClient(forum.url, body.accessToken);
        await leaver.delete('/account').send({ password: member.password }).expect(204);
        await expect(shown('Second name')).toHaveCount(0);
        await button(page, 'Back').click();
    }
});
