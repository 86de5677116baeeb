import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import fc from 'fast-check';

import { draftPoll, seatMember } from '../../../backend/tests/support/devices';
import { spawnForum } from '../../../backend/tests/support/spawnForum';
import { MOST_PINS } from '../../../common/limits';
import { REACTIONS } from '../../../common/vocabulary';

import {
    eventually,
    fileAttachment,
    readWholeRoom,
    sendMany,
    startPhone,
    switchOffPhones,
} from './support/phones';

// SEEDS=1,2,3 tries other stories.
const SEEDS = (process.env.SEEDS ?? '2027,106').split(',').map(Number);
const STEPS = 220;
const EDIT_MARK = ' edit ';

let forum;

beforeAll(async () => {
    forum = await spawnForum();
    const founder = await seatMember(forum);
    for (let round = 0; round < 6; round++) {
        await founder.send(draftPoll({ multiple: round % 2 === 0 }));
        await sendMany(founder, 20);
    }
    founder.socket.close();
});
afterEach(switchOffPhones);
afterAll(() => forum.dispose());

const pickRow = (phone, pick, isFit = () => true) => {
    const rows = phone.getRows().filter((row) => row.id && !row.deletedAt && isFit(row));
    // Mostly the latest few, so that the phones contend for them.
    return rows.at(-1 - (pick % Math.min(rows.length, pick % 3 ? 5 : Infinity)));
};

const onRow = (act, isFit) => (phone, pick, story) => {
    const row = pickRow(phone, pick, isFit);
    return row && act(phone, row, pick, story);
};

const choose = (story, phone, row, choice) => {
    const key = `${phone.member.id} ${row.id}`;
    story.choices.set(key, { ...story.choices.get(key), ...choice });
};

const write = (lane, queue) => async (phone, pick, story) => {
    const words = `${story.seed} ${lane} ${story.written.length}`;
    await queue(phone, words, pick % 4 === 0 ? pickRow(phone, pick)?.id : null);
    story.written.push({ phone, lane, words });
};

// Each is [weight, step].
const MOVES = {
    text: [
        10,
        write('words', (phone, text, replyToId) => phone.act('queueText', { text, replyToId })),
    ],
    mention: [
        2,
        (phone, pick, story) =>
            write('words', (_, text) => {
                const mentionIds = [story.memberIds[pick % 2]];
                story.links.set(text, { mentionIds });
                return phone.act('queueText', { text, mentionIds });
            })(phone, pick, story),
    ],
    // Files join an album as photos do, and need no decoding. Each phone keeps adding to its own.
    album: [
        2,
        (phone, pick, story) =>
            write('attachments', (_, name) => {
                const albumId = story.albumIds.get(phone);
                story.links.set(name, { albumId });
                return phone.act('queueAttachment', { attachment: fileAttachment(name), albumId });
            })(phone, pick, story),
    ],
    poll: [1, write('words', (phone, question) => phone.act('queuePoll', draftPoll({ question })))],
    file: [
        3,
        write('attachments', (phone, name) =>
            phone.act('queueAttachment', { attachment: fileAttachment(name) })
        ),
    ],
    vote: [
        4,
        onRow(
            (phone, row, pick, story) => {
                const ids = row.poll.options.slice(pick % 4, (pick % 4) + 1).map(({ id }) => id);
                choose(story, phone, row, { poll: expect.objectContaining({ myOptionIds: ids }) });
                return phone.act('queueVote', row.id, ids);
            },
            (row) => row.poll
        ),
    ],
    react: [
        4,
        onRow((phone, row, pick, story) => {
            const myReaction = REACTIONS[pick % 7] ?? null;
            choose(story, phone, row, { myReaction });
            return phone.act('queueReaction', row.id, myReaction);
        }),
    ],
    save: [
        3,
        onRow((phone, row, _, story) => {
            choose(story, phone, row, { saved: !row.saved });
            return phone.act('queueSaving', row.id, !row.saved);
        }),
    ],
    remove: [
        2,
        onRow(
            (phone, row, _, story) => {
                story.removed.add(describeWords(row));
                return phone.act('queueRemoval', row.id);
            },
            (row) => row.isOwn
        ),
    ],
    // Also of a message that is still unsent. Its words stay, with a mark after them.
    edit: [
        5,
        (phone, pick, story) => {
            const isFit = (row) => row.isOwn && row.type === 'text' && !row.deletedAt;
            const row = phone
                .getRows()
                .filter(isFit)
                .at(-1 - (pick % 2));
            if (!row) return;
            const text = `${describeWords(row)}${EDIT_MARK}${pick}`;
            story.edits.set(row.clientId, text);
            return phone.act('queueEdit', row, { text });
        },
    ],
    pin: [
        4,
        onRow(
            (phone, row) => phone.member.isEditor && phone.act('queuePin', row.id, !row.pinnedAt)
        ),
    ],
    closePoll: [
        1,
        onRow(
            (phone, row, _, story) => {
                story.closed.add(row.id);
                return phone.act('queuePollClosing', row.id);
            },
            (row) => row.poll && row.isOwn
        ),
    ],
    read: [1, onRow((phone, row) => phone.act('markRead', row.seq))],
    rename: [
        1,
        ({ member }, pick) => member.patch('/account').send({ displayName: `Name ${pick}` }),
    ],
    scroll: [2, (phone) => void phone.loadOlder().catch(() => {})],
    filter: [1, (phone) => void phone.loadOlder(phone.getView({ filter: 'poll' })).catch(() => {})],
    loseAnswers: [2, (phone) => phone.loseAnswers()],
    cut: [3, (phone) => phone.cut()],
    goOffline: [1, (phone) => phone.setNetwork(false)],
    goOnline: [4, (phone) => phone.setNetwork(true)],
    closeApp: [1, (phone) => phone.flushCache().then(phone.restart)],
    killApp: [1, (phone) => phone.restart()],
};

const step = fc.record({
    move: fc.oneof(
        ...Object.entries(MOVES).map(([name, [weight]]) => ({
            weight,
            arbitrary: fc.constant(name),
        }))
    ),
    who: fc.nat(2),
    pick: fc.nat(9999),
    // Not a wait for anything: it varies how far the exchanges get before the next step.
    gapMs: fc.constantFrom(0, 0, 5, 40),
});

const describeWords = ({ text, fileName, poll }) =>
    text?.split(EDIT_MARK)[0] ?? fileName ?? poll?.question;

const summarise = (message) => ({
    id: message.id,
    seq: message.seq,
    words: describeWords(message),
    text: message.text,
    editedAt: message.editedAt,
    pinnedAt: message.pinnedAt,
    albumId: message.albumId,
    mentionIds: message.mentionIds,
    sender: message.sender,
    isRemoved: message.deletedAt !== null,
    poll: message.poll,
    reactions: message.reactions,
    myReaction: message.myReaction,
    saved: message.saved,
    quote: message.replyTo && [message.replyTo.text, message.replyTo.sender],
});

test.each(SEEDS)(
    'through lost answers, cuts and restarts, all arrives once, in order, everywhere (seed %i)',
    async (seed) => {
        const [first, second] = [
            { ...(await forum.addEditor()), isEditor: true },
            await forum.addMember(),
        ];
        const phones = [];
        for (const member of [first, first, second]) phones.push(await startPhone(forum, member));
        const story = {
            seed,
            written: [],
            removed: new Set(),
            choices: new Map(),
            edits: new Map(),
            closed: new Set(),
            memberIds: [first.id, second.id],
            albumIds: new Map(phones.map((phone) => [phone, randomUUID()])),
            // By a message's words, its album or its mentions.
            links: new Map(),
        };

        const steps = fc.sample(fc.noBias(step), { seed, numRuns: STEPS });
        for (const [index, { move, who, pick, gapMs }] of steps.entries()) {
            await MOVES[move][1](phones[who], pick, story);
            if (index === STEPS / 2) await forum.kill().then(forum.restart);
            await pause(gapMs);
        }

        for (const phone of phones) {
            phone.setNetwork(false);
            phone.setNetwork(true);
        }
        for (const phone of phones) await phone.settle();

        const arrived = (await readWholeRoom(first)).filter(({ senderId }) =>
            [first.id, second.id].includes(senderId)
        );
        expect(arrived).toHaveLength(story.written.length);
        expect(arrived.filter(({ deletedAt }) => deletedAt)).toHaveLength(story.removed.size);
        for (const message of arrived) {
            expect(message).toMatchObject({ ...story.links.get(describeWords(message)) });
        }
        for (const phone of phones) {
            for (const lane of ['words', 'attachments']) {
                const written = story.written
                    .filter((each) => each.phone === phone && each.lane === lane)
                    .map(({ words }) => words)
                    .filter((words) => !story.removed.has(words));
                const inRoom = arrived
                    .map(describeWords)
                    .filter((words) => written.includes(words));
                expect(inRoom).toEqual(written);
            }
        }

        // The member with one phone: nothing else can have overruled their last choices.
        for (const message of await readWholeRoom(second)) {
            const choice = story.choices.get(`${second.id} ${message.id}`);
            if (message.deletedAt) continue;
            // A vote is refused if the poll closed first.
            const { poll: _, ...withoutVote } = choice ?? {};
            const isClosed = story.closed.has(message.id);
            expect(message).toMatchObject({ ...(isClosed ? withoutVote : choice) });
            if (isClosed) expect(message.poll.closesAt).toEqual(expect.any(String));
            const edit = message.senderId === second.id && story.edits.get(message.clientId);
            if (edit) expect(message.text).toBe(edit);
        }

        for (const phone of phones) {
            const room = (await readWholeRoom(phone.member)).map(summarise);
            const pins = room.filter(({ pinnedAt }) => pinnedAt).reverse();
            expect(pins.length).toBeLessThanOrEqual(MOST_PINS);
            // Before older pages are loaded: the bar needs none of them.
            await eventually(() =>
                expect(phone.read('selectPins')).toMatchObject(
                    pins.map(({ id, text, words }) => ({ id, text: text ?? words }))
                )
            );
            await eventually(async () => {
                await phone.loadOlder();
                // This fails until the last page, and more cheaply than a comparison of the rows.
                expect(phone.getRows().length).toBe(room.length);
                expect(phone.getRows().map(summarise)).toEqual(room);
                const { body } = await phone.member.get('/messages').query({ limit: 1 });
                expect(phone.read('selectUnreadCount')).toBe(body.unreadCount);
                const toMe = await phone.member.get('/messages').query({ toMe: true, limit: 100 });
                expect(
                    phone
                        .getRows()
                        .filter(({ concern }) => concern)
                        .map(({ id }) => id)
                        .reverse()
                ).toEqual(toMe.body.items.map(({ id }) => id));
            });
        }
    }
);
