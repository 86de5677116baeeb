import { layCable } from '../../../backend/tests/support/cable';
import { seatMember } from '../../../backend/tests/support/devices';
import { spawnForum } from '../../../backend/tests/support/spawnForum';

import { createHardware, replaceDeviceModules } from './support/deviceModules';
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

describe('a sign-in', () => {
    const hardware = createHardware();
    const { secrets } = hardware;
    let cable;
    let keeper;
    let api;
    let callAsVisitor;
    let onEnded;

    const countCalls = (url) =>
        callAsVisitor.mock.calls.filter(([request]) => request.url === url).length;

    beforeAll(async () => {
        cable = await layCable(forum.url);
        jest.resetModules();
        replaceDeviceModules(hardware, { cable });
        callAsVisitor = jest.spyOn(require('../../src/services/api/transport'), 'callAsVisitor');
        keeper = require('../../src/services/api/signInKeeper');
        ({ api } = require('../../src/services/api/memberCalls'));
    });
    afterAll(() => cable.unplug());

    /** Signs in, and holds an access token that looks fresh but that the server refuses. */
    const signInWithRefusedToken = async () => {
        const { email, password } = await forum.addMember();
        const { user, accessToken } = await keeper.requestSignIn('/auth/login', {
            email,
            password,
        });
        onEnded = jest.fn();
        keeper.setSignIn({ accountId: user.id, accessToken: `${accessToken}x`, onEnded });
        callAsVisitor.mockClear();
        return user;
    };

    test('five calls that get 401 together share one refresh', async () => {
        const { id } = await signInWithRefusedToken();
        const accounts = await Promise.all(Array.from({ length: 5 }, () => api.get('/account')));

        expect(accounts.map((account) => account.id)).toEqual(Array(5).fill(id));
        expect(countCalls('/auth/refresh')).toBe(1);
    });

    test('a refresh that cannot reach the server keeps the sign-in', async () => {
        const { id } = await signInWithRefusedToken();
        const refusedToken = keeper.peekAccessToken();
        cable.breakLink();
        await expect(keeper.getAccessToken(refusedToken)).rejects.toMatchObject({
            code: 'unreachable',
        });

        cable.mendLink();
        // Node may still offer a connection that was cut.
        await eventually(() => callAsVisitor({ url: '/forum' }));
        expect((await api.get('/account')).id).toBe(id);
        expect(onEnded).not.toHaveBeenCalled();
    });

    test('a refused refresh ends the sign-in', async () => {
        await signInWithRefusedToken();
        await forum.visitor
            .post('/auth/logout')
            .send({ refreshToken: secrets.get('refreshToken') })
            .expect(204);

        await expect(api.get('/account')).rejects.toMatchObject({ code: 'unauthenticated' });
        expect(onEnded.mock.calls).toEqual([['unauthenticated']]);
    });

    test('a refresh never borrows another member’s sign-in', async () => {
        await signInWithRefusedToken();
        secrets.set('refreshToken', (await forum.addMember()).refreshToken);
        await expect(api.get('/account')).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test('a stored sign-out is sent before the next sign-in', async () => {
        await signInWithRefusedToken();
        const refreshToken = secrets.get('refreshToken');
        await keeper.storeSignOut();
        const { id } = await signInWithRefusedToken();

        await forum.visitor.post('/auth/refresh').send({ refreshToken }).expect(401);
        expect((await api.get('/account')).id).toBe(id);
    });
});
