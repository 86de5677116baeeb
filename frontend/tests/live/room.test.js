import {
    countFrom,
    draftPoll,
    seatMember,
    uploadFile,
} from '../../../backend/tests/support/devices';
import { spawnForum } from '../../../backend/tests/support/spawnForum';

import {
    eventually,
    fileAttachment,
    readWholeRoom,
    sendMany,
    startPhone,
    switchOffPhones,
} from './support/phones';

let forum;
let friend;
let member;
let phone;

beforeAll(async () => {
    forum = await spawnForum();
});
beforeEach(async () => {
    friend = await seatMember(forum, { displayName: 'Example friend' });
    member = await forum.addMember();
    phone = await startPhone(forum, member);
});
afterEach(() => {
    switchOffPhones();
    friend.socket.close();
});
afterAll(() => forum.dispose());

const readOwnWords = async ({ id } = member) =>
    (await readWholeRoom(friend))
        .filter(({ senderId }) => senderId === id)
        .map(({ text, fileName }) => text ?? fileName);

const findRow = (id) => phone.read('selectRowById', id);
const listSeqs = (view) => phone.getRows(view).map(({ seq }) => seq);
const readDevice = () => [...phone.hardware.values.values()].join();

const changeStored = (part, change) => {
    const { values } = phone.hardware;
    const key = [...values.keys()].find((each) => each.includes(part));
    values.set(key, JSON.stringify(change(JSON.parse(values.get(key)))));
};

const whileClosed = async (happen) => {
    await phone.flushCache();
    phone.kill();
    const outcome = await happen();
    await phone.start();
    await phone.settle();
    return outcome;
};

describe('the outbox', () => {
    test('a lost acknowledgement and a killed app leave one copy', async () => {
        phone.loseAnswers();
        await phone.act('queueText', { text: 'Once' });
        await phone.act('queueText', { text: 'And on' });
        await friend.hear('message.created', ({ text }) => text === 'Once');
        await phone.restart();
        await phone.settle();

        expect(await readOwnWords()).toEqual(['Once', 'And on']);
        expect(phone.getRows().filter(({ isOwn }) => isOwn)).toMatchObject([
            { text: 'Once', localStatus: 'sent' },
            { text: 'And on', localStatus: 'sent' },
        ]);
    });

    test('what is queued offline outlives a restart and goes in order, with no tap', async () => {
        phone.setNetwork(false);
        await Promise.all(['A', 'B', 'C'].map((text) => phone.act('queueText', { text })));
        await phone.act('queueAttachment', { attachment: fileAttachment('محضر.txt') });
        await phone.restart();
        await eventually(() => expect(phone.read('selectUnsentCount')).toBe(4));

        phone.setNetwork(true);
        await phone.settle();
        expect(await readOwnWords()).toEqual(['A', 'B', 'C', 'محضر.txt']);
        await eventually(() => expect(phone.hardware.files.size).toBe(0));
    });

    test('an upload that the server no longer has is made again', async () => {
        phone.setNetwork(false);
        await phone.act('queueAttachment', { attachment: fileAttachment('notes.txt') });
        await whileClosed(() => {
            phone.hardware.hasNetwork = true;
            changeStored(':outbox:', (item) => ({
                ...item,
                payload: { ...item.payload, mediaUrl: '/media/swept-away' },
            }));
        });
        expect(await readOwnWords()).toEqual(['notes.txt']);
    });

    test('after a refused refresh it waits for its own member, and for nobody else', async () => {
        phone.setNetwork(false);
        await phone.act('queueText', { text: 'Mine alone' });
        const refreshToken = phone.hardware.secrets.get('refreshToken');
        await forum.visitor.post('/auth/logout').send({ refreshToken }).expect(204);
        phone.setNetwork(true);
        await eventually(() => expect(phone.read('selectClosedBecause')).toBe('unauthenticated'));

        const other = await forum.addMember();
        await phone.signIn(other);
        await phone.act('queueText', { text: 'Theirs' });
        await eventually(() => expect(phone.read('selectUnsentCount')).toBe(0));
        await phone.act('signOut');
        expect(await readOwnWords(other)).toEqual(['Theirs']);
        expect(await readOwnWords()).toEqual([]);

        await phone.signIn(member);
        await phone.settle();
        expect(await readOwnWords()).toEqual(['Mine alone']);
    });
});

test('all of a member’s messages leave a connected phone and one that was away', async () => {
    const away = await startPhone(forum, await forum.addMember());
    const [first] = await sendMany(friend, 600, 'Advert');
    await eventually(() => expect(away.getRows().at(-1).text).toBe('Advert 600'));
    await away.act('queueText', { text: 'Stop it', replyToId: first.id });
    await away.settle();
    away.setNetwork(false);

    const editor = await forum.addEditor();
    await editor.delete(`/members/${friend.id}/messages`).expect(204);
    away.setNetwork(true);
    for (const each of [phone, away]) {
        await eventually(() => {
            expect(each.getRows().at(-1).text).toBe('Stop it');
            expect(JSON.stringify(each.getRows())).not.toContain('Advert');
        });
        await each.flushCache();
        expect([...each.hardware.values.values()].join()).not.toContain('Advert');
    }
});

describe('blocks and reports', () => {
    const readBlockedIds = async () => (await member.get('/blocks')).body.items.map(({ id }) => id);

    test('made offline hold at once, outlive a restart, and arrive in order', async () => {
        const editor = await forum.addEditor();
        const { id: messageId } = await friend.send('Unkind');
        await eventually(() => expect(findRow(messageId).isBlocked).toBe(false));
        await phone.flushCache();
        phone.setNetwork(false);
        await phone.act('queueReport', { messageId, reason: 'harassment', note: null });
        for (const blocked of [true, false]) await phone.act('queueBlock', editor.user, blocked);
        await phone.act('queueBlock', friend.user, true);
        expect(findRow(messageId).isBlocked).toBe(true);

        await phone.restart();
        await eventually(() => expect(findRow(messageId).isBlocked).toBe(true));
        expect(await readBlockedIds()).toEqual([]);
        phone.setNetwork(true);
        await phone.settle();

        expect(await readBlockedIds()).toEqual([friend.id]);
        expect(phone.read('selectBlocked')).toMatchObject([{ id: friend.id }]);
        expect((await editor.get('/reports')).body.items).toMatchObject([
            { reason: 'harassment', message: { id: messageId } },
        ]);
    });

    test('that come too late still tell the editors, and bother nobody else', async () => {
        const editor = await forum.addEditor();
        const { id: messageId } = await friend.send('Soon gone');
        phone.setNetwork(false);
        await phone.act('queueReport', { messageId, reason: 'spam', note: null });
        await phone.act('queueBlock', friend.user, true);
        await friend.act('message.delete', { messageId });
        await friend.delete('/account').send({ password: friend.password }).expect(204);

        phone.setNetwork(true);
        await phone.settle();
        await eventually(() => expect(phone.read('selectBlocked')).toEqual([]));
        expect(phone.read('selectNotice')).toBeNull();
        expect((await editor.get('/reports')).body.items[0]).toMatchObject({
            reason: 'spam',
            message: { id: messageId, text: null },
        });
    });
});

describe('catching up', () => {
    test('a removal is erased from the room, the saved list, quotes and the device', async () => {
        const { url } = await uploadFile(friend, 'secret.txt');
        const original = await friend.send({ type: 'file', mediaUrl: url, text: 'A secret' });
        await sendMany(friend, 210);
        const reply = await friend.send({ text: 'Really?', replyToId: original.id });
        await eventually(() => expect(findRow(reply.id).replyTo.text).toBe('A secret'));
        await phone.act('queueSaving', original.id, true);
        await phone.settle();

        await whileClosed(() => friend.act('message.delete', { messageId: original.id }));
        const erased = { text: null, deletedAt: expect.any(String) };
        expect(phone.getSavedRows()).toMatchObject([{ ...erased, media: null, fileName: null }]);
        expect(findRow(reply.id).replyTo).toMatchObject(erased);
        expect(phone.hardware.forgottenUrls).toContain(url);
        await phone.flushCache();
        expect(readDevice()).not.toContain('secret');
    });

    test('500 messages, a vote, a rename and a departure leave no hole and nothing stale', async () => {
        const leaver = await seatMember(forum, { displayName: 'Example leaver' });
        const farewell = await leaver.send('Goodbye');
        const { id, poll } = await friend.send(draftPoll());
        await eventually(() => expect(findRow(id)).toBeDefined());

        await whileClosed(async () => {
            await sendMany(friend, 500);
            await friend.act('poll.vote', { messageId: id, optionIds: [poll.options[0].id] });
            await friend.patch('/account').send({ displayName: 'A new name' }).expect(200);
            await leaver.delete('/account').send({ password: leaver.password }).expect(204);
        });

        expect(listSeqs().slice(-502)).toEqual(countFrom(farewell.seq, 502));
        expect(findRow(id)).toMatchObject({
            poll: { voterCount: 1 },
            sender: { displayName: 'A new name' },
        });
        expect(findRow(farewell.id)).toMatchObject({ sender: null, senderId: null });
        expect(phone.read('selectUnreadCount')).toBe(502);
    });

    test.each([
        ['a new epoch', { epoch: 'before the restore', rev: 1_000_000 }, 0],
        ['a very long gap', { rev: 0 }, 2001],
    ])('%s drops the cache and keeps the outbox', async (_, position, earlierCount) => {
        await sendMany(friend, earlierCount);
        const { id } = await friend.send('As the server has it');
        await eventually(() => expect(findRow(id)).toBeDefined());
        phone.setNetwork(false);
        await phone.act('queueText', { text: 'Still goes' });

        await whileClosed(() => {
            phone.hardware.hasNetwork = true;
            changeStored(`cache:${member.id}:room`, (room) => ({
                ...room,
                ...position,
                messages: room.messages.map((message) => ({ ...message, text: 'Stale' })),
            }));
        });
        await eventually(() =>
            expect(phone.getRows().slice(-2)).toMatchObject([
                { text: 'As the server has it' },
                { text: 'Still goes', localStatus: 'sent' },
            ])
        );
    });
});

describe('views', () => {
    test('filters, search and a window reach old messages and leave the tail whole', async () => {
        const old = await friend.send('نلتقي في مَرَّاكُش');
        const latest = (await sendMany(friend, 180)).at(-1);
        phone = await startPhone(forum, member);
        const tail = listSeqs();
        expect(tail).toEqual(countFrom(latest.seq - 49, 50));

        const search = phone.getView({ filter: 'text', query: 'مراكش' });
        await phone.loadOlder(search);
        expect(listSeqs(search)).toEqual([old.seq]);
        expect(listSeqs()).toEqual(tail);

        const window = phone.getView({ aroundSeq: old.seq });
        await phone.loadOlder(window);
        expect(listSeqs(window).at(-1)).toBe(old.seq + 24);
        for (let page = 0; page < 3; page++) await phone.act('loadPage', window, 'newer');
        const [start] = listSeqs();
        expect(start).toBeLessThanOrEqual(old.seq);
        expect(listSeqs(window)).toEqual(countFrom(start, latest.seq - start + 1));
    });

    test('the unread count, the read mark and saves are shared by a member’s phones', async () => {
        const sent = await sendMany(friend, 70);
        await phone.act('queueText', { text: 'My own is not unread' });
        await phone.settle();
        const other = await startPhone(forum, member);
        const expectUnread = (count) =>
            eventually(() =>
                expect([phone, other].map((each) => each.read('selectUnreadCount'))).toEqual([
                    count,
                    count,
                ])
            );
        await expectUnread(70);

        phone.act('markRead', sent[4].seq);
        await expectUnread(65);
        await phone.act('queueBlock', friend.user, true);
        await expectUnread(0);
        await phone.settle();
        await other.act('queueBlock', friend.user, false);
        await expectUnread(65);

        // The second phone never held this one.
        await friend.act('message.delete', { messageId: sent[6].id });
        await expectUnread(64);

        await phone.act('queueSaving', sent[0].id, true);
        await eventually(() => expect(other.getSavedRows()).toMatchObject([{ text: 'Note 1' }]));

        phone.setNetwork(false);
        other.setNetwork(false);
        phone.act('markRead', sent[68].seq);
        await phone.act('queueSaving', sent[0].id, false);
        phone.setNetwork(true);
        await phone.settle();
        other.setNetwork(true);
        await expectUnread(1);
        await eventually(() => expect(other.getSavedRows()).toEqual([]));
    });
});
