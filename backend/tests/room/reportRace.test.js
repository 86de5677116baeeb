import { readHistory, seatMember } from '../support/devices.js';
import { useStaffedForum } from '../support/useForum.js';

const { forum, editor, member } = useStaffedForum();

test('Remove wins over a dismissal that came first, when it names the message', async () => {
    const sender = await seatMember(forum);
    const { id: messageId } = await sender.send('Unkind words');
    await member.post('/reports').send({ messageId, reason: 'harassment' }).expect(201);
    const [{ id }] = (await editor.get('/reports')).body.items;
    const resolve = (who, body) => who.post(`/reports/${id}/resolution`).send(body);

    await resolve(await forum.addEditor(), { action: 'dismiss' }).expect(204);
    await resolve(editor, { action: 'dismiss', messageId }).expect(404);
    await resolve(editor, { action: 'remove' }).expect(404);
    await resolve(editor, { action: 'remove', messageId: id }).expect(404);
    await resolve(member, { action: 'remove', messageId }).expect(403);
    expect((await readHistory(member)).items).toMatchObject([{ text: 'Unkind words' }]);

    await resolve(editor, { action: 'remove', messageId }).expect(204);
    await sender.hear('message.deleted', (removed) => removed.id === messageId);
    expect((await readHistory(member)).items).toMatchObject([{ text: null }]);
});
