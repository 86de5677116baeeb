import { announceGathering } from '../content/helpers.js';
import { seatMember } from '../support/devices.js';
import { useStaffedForum } from '../support/useForum.js';

const { forum, editor, member } = useStaffedForum();

const read = async (who, path) => (await who.get(path).expect(200)).body;

test('the summary has what a device would otherwise ask for one by one', async () => {
    const cancel = async (hours) => {
        const { id } = await announceGathering(editor, hours);
        return (await editor.patch(`/gatherings/${id}`).send({ status: 'cancelled' })).body;
    };
    const coming = await cancel(48);
    await cancel(-48);
    await announceGathering(editor);
    const sender = await seatMember(forum);
    const { id: messageId } = await sender.send('An advert');
    sender.socket.close();
    await member.post('/reports').send({ messageId, reason: 'spam' }).expect(201);
    await member.put('/device-token').send({ token: 'local-a', platform: 'web' }).expect(204);

    const versionOf = async (path) => (await read(member, `${path}?known=none`)).version;
    expect(await read(member, '/summary')).toEqual({
        account: await read(member, '/account'),
        forum: await read(member, '/forum'),
        cancellations: [coming],
        moves: [],
        deviceToken: 'local-a',
        openReportCount: 0,
        versions: {
            news: expect.any(String),
            gatherings: expect.any(String),
            blocks: await versionOf('/blocks'),
            reminders: await versionOf('/reminders'),
            saves: await versionOf('/saved-messages/marks'),
        },
    });
    expect(await read(editor, '/summary')).toMatchObject({ deviceToken: null, openReportCount: 1 });
});
