import { seatMember } from '../../../backend/tests/support/devices';
import { spawnForum } from '../../../backend/tests/support/spawnForum';

import { eventually, startPhone, switchOffPhones } from './support/phones';

let forum;

beforeAll(async () => {
    forum = await spawnForum();
});
afterEach(switchOffPhones);
afterAll(() => forum.dispose());

const leave = (member) => member.delete('/account').send({ password: member.password }).expect(204);

test('a sender’s badge follows their role, live and after time away', async () => {
    const editor = await forum.addEditor();
    const friend = await seatMember(forum);
    const { id } = await friend.send('Hello');
    friend.socket.close();
    const phone = await startPhone(forum, await forum.addMember());
    const setRole = (role) => editor.patch(`/members/${friend.id}`).send({ role }).expect(200);
    const expectBadge = (isEditor) =>
        eventually(() => expect(phone.read('selectRowById', id).sender.isEditor).toBe(isEditor));

    await setRole('editor');
    await expectBadge(true);
    await phone.flushCache();
    phone.kill();
    await setRole('member');
    await phone.start();
    await expectBadge(false);
});

test('a blocked member who leaves stays folded: live, offline, on a new device and in a quote', async () => {
    const [member, bully, friend] = await Promise.all([
        forum.addMember(),
        seatMember(forum),
        seatMember(forum),
    ]);
    const { id } = await bully.send('Unkind');
    await member.put(`/blocks/${bully.id}`).expect(204);
    const phone = await startPhone(forum, member);
    await leave(bully);
    const reply = await friend.send({ type: 'text', text: 'Ignore that', replyToId: id });
    friend.socket.close();

    const expectFolded = (device) => {
        expect(device.read('selectBlocked')).toEqual([]);
        expect(device.read('selectRowById', id)).toMatchObject({ sender: null, isBlocked: true });
        expect(device.read('selectRowById', reply.id)).toMatchObject({
            isBlocked: false,
            replyTo: { isBlocked: true },
        });
        expect(device.read('selectUnreadCount')).toBe(1);
    };
    await eventually(() => expectFolded(phone));
    await phone.flushCache();
    phone.setNetwork(false);
    await phone.restart();
    expectFolded(phone);
    expectFolded(await startPhone(forum, member));
});

test('a device that missed its account’s deletion says so, and keeps nothing', async () => {
    const member = await forum.addMember();
    const phone = await startPhone(forum, member);
    phone.setNetwork(false);
    await phone.act('queueText', { text: 'Never sent' });
    await leave(member);
    phone.setNetwork(true);

    await eventually(() => {
        expect(phone.read('selectClosedBecause')).toBe('account_deleted');
        expect([...phone.hardware.values].join()).not.toContain(member.id);
    });
});
