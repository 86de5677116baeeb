import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { getVotePercentage } from '../../../common/polls.js';
import { getDatabase } from '../../config/database.js';
import { connectDevice, draftPoll, seatMember, readHistory } from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let first;
let second;

beforeAll(async () => {
    first = await seatMember(forum);
    second = await seatMember(forum);
});

const openPoll = async (overrides) => {
    const message = await first.send(draftPoll(overrides));
    const toIds = (labels) =>
        message.poll.options.filter(({ label }) => labels.includes(label)).map(({ id }) => id);
    const vote = (member, labels) =>
        member.ask('poll.vote', { messageId: message.id, optionIds: toIds(labels) });
    return { ...message, toIds, vote };
};

const readLatest = async (member) => (await readHistory(member, { limit: 1 })).items[0];
const getPercentages = ({ options, voterCount }) =>
    options.map(({ votes }) => getVotePercentage(votes, voterCount));

describe('polls', () => {
    test('two votes for A give 2 votes, live, with no word of who voted', async () => {
        const { id, rev, poll, vote, toIds } = await openPoll();
        expect(poll).toMatchObject({ multiple: false, closesAt: null, myOptionIds: [] });
        await vote(first, 'A');
        expect((await vote(second, 'A')).poll).toMatchObject({ myOptionIds: toIds('A') });

        expect(await first.reachRev(rev + 2)).toEqual({
            messageId: id,
            rev: rev + 2,
            message: expect.objectContaining({ id, rev: rev + 2, sender: expect.anything() }),
            poll: {
                messageId: id,
                question: 'Where shall we meet?',
                multiple: false,
                closesAt: null,
                voterCount: 2,
                options: poll.options.map((option, index) => ({ ...option, votes: index ? 0 : 2 })),
            },
        });
    });

    test('multiple choice counts voters, not ticks', async () => {
        const { vote } = await openPoll({ multiple: true });
        await vote(first, 'AB');
        expect(getPercentages((await vote(second, 'A')).poll)).toEqual([100, 50, 0]);
    });

    test('a vote can be changed and taken back, and only a change spends a rev', async () => {
        const { id, rev, vote, toIds } = await openPoll({ multiple: true });
        const otherDevice = await connectDevice(forum.url, second);
        await vote(second, '');
        await vote(second, 'AB');
        await second.act('poll.vote', { messageId: id, optionIds: toIds('AB').reverse() });
        expect(getPercentages((await vote(second, 'C')).poll)).toEqual([0, 0, 100]);
        expect((await readLatest(second)).poll.myOptionIds).toEqual(toIds('C'));
        expect((await readLatest(first)).poll.myOptionIds).toEqual([]);
        expect(
            await otherDevice.hear('choice.changed', (c) => c.myOptionIds[0] === toIds('C')[0])
        ).toMatchObject({
            messageId: id,
            myOptionIds: toIds('C'),
            rev: rev + 2,
            poll: { voterCount: 1 },
        });

        expect((await vote(second, '')).poll).toMatchObject({ voterCount: 0, myOptionIds: [] });
        expect((await readLatest(first)).rev).toBe(rev + 3);
        expect(first.heard).not.toContainEqual({
            event: 'choice.changed',
            payload: expect.objectContaining({ messageId: id }),
        });
    });

    test('a refused vote leaves the earlier one standing', async () => {
        const other = await openPoll();
        const closesAt = new Date(Date.now() + 3_600_000).toISOString();
        const { id, vote, toIds } = await openPoll({ closesAt });
        const { poll } = await vote(second, 'A');

        expect((await vote(second, 'BC')).error.code).toBe('invalid');
        const foreign = { messageId: id, optionIds: other.toIds('B') };
        expect((await second.ask('poll.vote', foreign)).error.code).toBe('invalid');

        const closed = { closesAt: new Date(Date.now() - 1000).toISOString() };
        await sql`UPDATE messages SET poll = poll || ${closed} WHERE id = ${id}`.execute(
            getDatabase()
        );
        for (const labels of ['B', '']) {
            expect((await vote(second, labels)).error).toMatchObject({ reason: 'poll_closed' });
        }
        // A retry of the vote that counted is not a late vote.
        expect((await vote(second, 'A')).ok).toBe(true);
        expect((await readLatest(second)).poll).toEqual({
            ...poll,
            ...closed,
            myOptionIds: toIds('A'),
        });
    });

    test('only a poll that still stands takes votes', async () => {
        const { id, vote } = await openPoll();
        await vote(second, 'A');
        await first.act('message.delete', { messageId: id });
        expect((await vote(second, 'B')).error.reason).toBe('message_removed');
        const votes = getDatabase().selectFrom('pollVotes').selectAll().where('messageId', '=', id);
        expect(await votes.execute()).toEqual([]);

        const voteOn = (messageId) => second.ask('poll.vote', { messageId, optionIds: [] });
        expect((await voteOn((await first.send('Not a poll')).id)).error.code).toBe('invalid');
        expect((await voteOn(randomUUID())).error.code).toBe('not_found');
    });

    test('an option of 79 letters and an emoji is kept whole', async () => {
        const label = `${'a'.repeat(79)}😀`;
        expect((await openPoll({ options: [label, 'B'] })).poll.options[0].label).toBe(label);
    });
});

describe('reactions', () => {
    test('a member has one, which they can change and take back', async () => {
        const { id, rev } = await first.send('React to this');
        const react = async (member, emoji) =>
            (await member.act('message.react', { messageId: id, emoji })).reactions;

        await react(first, null);
        await react(first, '👍');
        await react(first, '👍');
        expect(await react(second, '👍')).toEqual([{ emoji: '👍', count: 2 }]);
        const reactions = await react(second, '❤️');
        expect(reactions).toEqual([
            { emoji: '👍', count: 1 },
            { emoji: '❤️', count: 1 },
        ]);
        expect(await first.reachRev(rev + 3)).toMatchObject({
            id,
            reactions,
            rev: rev + 3,
            text: 'React to this',
        });
        expect(await first.reachRev(rev + 3)).not.toHaveProperty('myReaction');
        expect(await readLatest(second)).toMatchObject({ reactions, myReaction: '❤️' });
        await second.hear('choice.changed', ({ myReaction }) => myReaction === '❤️');

        expect(await react(first, null)).toEqual([{ emoji: '❤️', count: 1 }]);
        expect(await readLatest(first)).toMatchObject({ rev: rev + 4, myReaction: null });
    });

    test('need a known emoji and a message that still stands', async () => {
        const { id: messageId } = await first.send('Soon gone');
        const react = (emoji) => second.ask('message.react', { messageId, emoji });
        expect((await react('🦆')).error.code).toBe('invalid');
        await first.act('message.delete', { messageId });
        expect((await react('👍')).error.reason).toBe('message_removed');
    });
});

test('every acknowledgement, and a choice’s own event, has the whole message', async () => {
    const { id: messageId, toIds } = await openPoll();
    const changes = [
        ['message.save', {}],
        ['poll.vote', { optionIds: toIds('A') }],
        ['message.react', { emoji: '👍' }],
        ['message.save', { saved: false }],
        ['message.delete', {}],
    ];
    for (const [event, change] of changes) {
        const { message } = await first.act(event, { messageId, ...change });
        expect(message).toEqual(await readLatest(first));
        if (!('optionIds' in change || 'emoji' in change)) continue;
        const choice = await first.hear('choice.changed', ({ rev }) => rev === message.rev);
        expect(choice.message).toEqual(message);
    }
});

describe('saving', () => {
    const readSaved = async (member, query = {}) =>
        (await member.get('/saved-messages').query(query).expect(200)).body;
    const readSavedIds = async (...args) => (await readSaved(...args)).items.map(({ id }) => id);

    test('is private, spends no rev, and does nothing the second time', async () => {
        const { id: messageId, rev } = await first.send('Keep this');
        await second.act('message.save', { messageId });
        const { items } = await readSaved(second);
        await second.act('message.save', { messageId });

        expect(items).toMatchObject([{ id: messageId, saved: true, savedAt: expect.any(String) }]);
        expect((await readSaved(second)).items).toEqual(items);
        expect(await readSavedIds(first)).toEqual([]);
        expect(await readHistory(first, { limit: 1 })).toMatchObject({
            rev,
            items: [{ saved: false }],
        });

        await second.act('message.save', { messageId, saved: false });
        expect(await second.hear('saved.changed', ({ saved }) => !saved)).toEqual({
            messageId,
            saved: false,
        });
        expect(await readSavedIds(second)).toEqual([]);
        const unknown = await second.ask('message.save', { messageId: randomUUID() });
        expect(unknown.error.code).toBe('not_found');
    });

    test('lists the latest save first, in pages and by filter', async () => {
        const ids = [await first.send('Text'), await openPoll(), await second.send('Own')].map(
            ({ id }) => id
        );
        for (const messageId of ids.toReversed()) await second.act('message.save', { messageId });

        const page = await readSaved(second, { limit: 2 });
        const rest = await readSaved(second, { cursor: page.nextCursor });
        expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
        expect(rest.nextCursor).toBeNull();
        expect(await readSavedIds(second, { type: 'poll' })).toEqual([ids[1]]);
        expect(await readSavedIds(second, { mine: true })).toEqual([ids[2]]);
        expect(await readSavedIds(second, { ids: `${ids[2]},${ids[0]}` })).toEqual([
            ids[0],
            ids[2],
        ]);
        expect(await readSavedIds(first, { ids: ids.join() })).toEqual([]);

        const readMarks = (known, member = second) =>
            member.get('/saved-messages/marks').query({ known });
        const { body: marks } = await readMarks('none').expect(200);
        expect(marks.items).toEqual(
            [...page.items, ...rest.items].map(({ id, savedAt, type, senderId }) => ({
                id,
                savedAt,
                type,
                mine: senderId === second.id,
            }))
        );
        await readMarks(marks.version).expect(204);
        expect((await readMarks(marks.version, first)).body.items).toEqual([]);
        await second.act('message.save', { messageId: ids[1], saved: false });
        expect((await readMarks(marks.version)).body.items).toHaveLength(2);
    });
});
