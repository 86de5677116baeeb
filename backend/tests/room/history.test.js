import {
    connectDevice,
    countFrom,
    draftPoll,
    seatMember,
    readHistory,
} from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let sender;
let reader;

// Seqs 1–500 are the sender's texts, 501 their poll, 502 the reader's text and 503 their poll.
beforeAll(async () => {
    sender = await seatMember(forum);
    reader = await seatMember(forum);
    await Promise.all(countFrom(1, 500).map((number) => sender.send(`Number ${number}`)));
    await sender.send(draftPoll());
    await reader.send('An answer');
    await reader.send(draftPoll());
});

const getSeqs = ({ items }) => items.map(({ seq }) => seq);
const readSeqs = async (query) => getSeqs(await readHistory(reader, query));
const readChanges = async (since) =>
    (await reader.get('/messages/changes').query({ since }).expect(200)).body;

describe('history', () => {
    test('comes in pages of 50, newest first, with no hole', async () => {
        const pages = [await readHistory(reader)];
        while (pages.at(-1).nextCursor) {
            pages.push(await readHistory(reader, { cursor: pages.at(-1).nextCursor }));
        }
        expect(pages[0]).toMatchObject({ rev: 503, epoch: expect.any(String) });
        expect(pages[0].items).toHaveLength(50);
        expect(pages.flatMap(getSeqs)).toEqual(countFrom(1, 503).reverse());
        expect(pages.at(-1).items.at(-1).text).toBe('Number 1');
    });

    test('can be read both ways from any place', async () => {
        expect(await readSeqs({ before: 100, limit: 2 })).toEqual([99, 98]);
        const newer = await readHistory(reader, { after: 499, limit: 2 });
        expect(getSeqs(newer)).toEqual([501, 500]);
        const newest = await readHistory(reader, { cursor: newer.nextCursor, limit: 2 });
        expect([getSeqs(newest), newest.nextCursor]).toEqual([[503, 502], null]);
    });

    test('is filtered by type, by sender and by both', async () => {
        expect(await readSeqs({ type: 'poll' })).toEqual([503, 501]);
        expect(await readSeqs({ type: 'poll', after: 0, limit: 1 })).toEqual([501]);
        expect(await readSeqs({ type: 'voice' })).toEqual([]);
        expect(await readSeqs({ mine: true })).toEqual([503, 502]);
        expect(await readSeqs({ mine: true, type: 'text' })).toEqual([502]);
    });

    test.each([
        'cursor=nonsense',
        'limit=101',
        'type=sticker',
        'before=-1',
        'after=99999999999999999999',
        'q=a%00',
        `q=${'a'.repeat(101)}`,
    ])('refuses bad query %#', (query) => reader.get(`/messages?${query}`).expect(400));

    test.each(['/messages', '/messages/changes?since=0', '/saved-messages', '/blocks', '/reports'])(
        '%s is closed to visitors',
        (path) => forum.visitor.get(path).expect(401)
    );
});

describe('read marks', () => {
    const markRead = (seq) => reader.put('/messages/read').send({ seq }).expect(204);

    test('count what others wrote, only move forward, and reach the other devices', async () => {
        const otherDevice = await connectDevice(forum.url, reader);
        expect(await readHistory(reader)).toMatchObject({ lastReadSeq: 0, unreadCount: 501 });

        await markRead(498);
        await markRead(3);
        expect(await otherDevice.hear('read.changed')).toEqual({ seq: 498 });
        expect(await readHistory(reader)).toMatchObject({ lastReadSeq: 498, unreadCount: 3 });
        expect(await readHistory(sender)).toMatchObject({ lastReadSeq: 0, unreadCount: 2 });

        await markRead(1_000_000);
        expect(await readHistory(reader)).toMatchObject({ lastReadSeq: 503, unreadCount: 0 });
    });

    test('a new member starts with nothing unread', async () => {
        const newcomer = await forum.addMember();
        expect(await readHistory(newcomer)).toMatchObject({ lastReadSeq: 503, unreadCount: 0 });
    });

    test('a removed message is not unread, and stays only in the unfiltered list', async () => {
        const { id, seq } = await sender.send(draftPoll());
        await sender.act('message.delete', { messageId: id });
        expect(await readHistory(reader, { limit: 1 })).toMatchObject({
            items: [{ seq }],
            unreadCount: 0,
        });
        expect(await readSeqs({ type: 'poll' })).toEqual([503, 501]);
    });
});

describe('catching up', () => {
    test('500 messages that arrived meanwhile come with no hole', async () => {
        const answers = [await readChanges(0)];
        while (answers.at(-1).more) answers.push(await readChanges(answers.at(-1).rev));

        const { rev, epoch } = await readHistory(reader);
        expect(answers.flatMap(getSeqs)).toEqual(countFrom(1, 504));
        expect(answers.at(-1)).toMatchObject({ rev, epoch });
        expect(await readChanges(rev)).toEqual({ items: [], people: [], rev, epoch, more: false });
    });

    test('gives each changed message and person once, as they stand, oldest change first', async () => {
        const { rev, items } = await readHistory(reader, { before: 3 });
        const [second, first] = items;
        await reader.act('message.react', { messageId: first.id, emoji: '😂' });
        await sender.act('message.delete', { messageId: second.id });
        await reader.act('message.react', { messageId: first.id, emoji: '👍' });
        for (const displayName of ['Example once', 'Example twice', 'Example twice']) {
            await sender.patch('/account').send({ displayName }).expect(200);
        }

        const person = {
            id: sender.id,
            displayName: 'Example twice',
            avatarUrl: null,
            isEditor: false,
        };
        expect(await reader.reachRev(rev + 5)).toEqual({ id: sender.id, person, rev: rev + 5 });
        expect(await readChanges(rev)).toMatchObject({
            items: [
                { id: second.id, text: null },
                { id: first.id, myReaction: '👍', sender: person },
            ],
            people: [person],
            rev: rev + 5,
            more: false,
        });
    });

    test('a deleted account leaves its messages and its vote, as a former member', async () => {
        const [{ id: messageId, poll }] = (await readHistory(reader, { mine: true })).items;
        await sender.act('poll.vote', { messageId, optionIds: [poll.options[0].id] });
        await sender.act('message.save', { messageId });
        const { rev } = await readHistory(reader);

        await sender.delete('/account').send({ password: sender.password }).expect(204);

        expect(await sender.disconnected).toBe('io server disconnect');
        expect(await reader.reachRev(rev + 1)).toEqual({
            id: sender.id,
            person: null,
            rev: rev + 1,
        });
        expect((await readChanges(rev)).people).toEqual([
            { id: sender.id, displayName: null, avatarUrl: null, former: true },
        ]);
        expect((await readHistory(reader, { q: 'number 500' })).items).toMatchObject([
            { text: 'Number 500', senderId: null, sender: null },
        ]);
        expect((await readHistory(reader, { mine: true })).items[0].poll.voterCount).toBe(1);
    });
});
