import { seatMember } from '../backend/tests/support/devices.js';

import { expect, test } from './support/fixtures.js';
import { text } from './support/steps.js';

test('Members, open reports and Blocked members follow a rename, a suspension and a deletion', async ({
    forum,
    openApp,
}) => {
    const [editor, colleague] = [await forum.addEditor(), await forum.addEditor()];
    const member = await seatMember(forum);
    const { id: messageId } = await member.send('An advert');
    member.socket.close();
    await colleague.post('/reports').send({ messageId, reason: 'spam' }).expect(201);
    await editor.put(`/blocks/${member.id}`).expect(204);
    const rename = (displayName) => member.patch('/account').send({ displayName }).expect(200);
    const suspend = (suspended) =>
        colleague.patch(`/members/${member.id}`).send({ suspended }).expect(200);

    await rename('First name');
    const pages = [];
    for (const list of ['members', 'reports', 'settings/blocked']) {
        pages.push(await openApp({ as: editor, path: `/app/${list}` }));
    }
    const expectInAll = async (name, count) => {
        for (const page of pages) await expect(page.getByText(name)).toHaveCount(count);
    };
    await expectInAll('First name', 1);
    await rename('Second name');
    await expectInAll('Second name', 1);

    await suspend(true);
    await expect(text(pages[0], 'Suspended')).toBeVisible();
    await suspend(false);
    await expect(text(pages[0], 'Suspended')).toBeHidden();

    const { email, password } = member;
    const { body } = await forum.visitor.post('/auth/login').send({ email, password }).expect(200);
    await forum.visitor
        .delete('/account')
        .auth(body.accessToken, { type: 'bearer' })
        .send({ password })
        .expect(204);
    await expectInAll('Second name', 0);
});
