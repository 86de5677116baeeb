import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { sql } from 'kysely';
import { io } from 'socket.io-client';

import { SENT_EVENTS } from '../../../common/events.js';
import { MESSAGE_TYPES, REACTIONS } from '../../../common/vocabulary.js';
import { getDatabase } from '../../config/database.js';
import { settings } from '../../config/settings.js';
import { announceToMember } from '../../services/announcer.js';
import {
    connectDevice,
    countFrom,
    draftMessage,
    draftPoll,
    seatMember,
    readHistory,
} from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let bystander;

beforeAll(async () => {
    bystander = await seatMember(forum);
});

const runAsServer = (statement) => sql.raw(statement).execute(getDatabase());
const sendAll = (device, count) =>
    Promise.all(countFrom(1, count).map((n) => device.ask('message.send', draftMessage(`${n}`))));

describe('the handshake', () => {
    test.each([undefined, 'nonsense', { nested: true }])('refuses the token %j', async (token) => {
        await expect(connectDevice(forum.url, { accessToken: token })).rejects.toMatchObject({
            data: { code: 'unauthenticated' },
        });
    });

    test('is by WebSocket only', async () => {
        const auth = { token: bystander.accessToken };
        const socket = io(forum.url, { transports: ['polling'], auth, reconnection: false });
        const [error] = await once(socket, 'connect_error');
        expect(error.description).toBe(400);
    });
});

test('an end that nobody announced refuses writes at once, and then closes the socket', async () => {
    const [suspended, signedOut] = [await seatMember(forum), await seatMember(forum)];
    await runAsServer(`UPDATE members SET suspended = true WHERE id = '${suspended.id}'`);
    await runAsServer(`DELETE FROM sign_ins WHERE member_id = '${signedOut.id}'`);
    const { rev } = await readHistory(bystander);

    for (const device of [suspended, signedOut])
        device.socket.emit('message.send', draftMessage('x'));
    await Promise.all([suspended.disconnected, signedOut.disconnected]);
    expect((await bystander.send('After them')).rev).toBe(rev + 1);
});

describe('the rate limit', () => {
    beforeAll(() => {
        settings.rateLimits = true;
    });
    afterAll(() => {
        settings.rateLimits = false;
    });

    test("passes 100 messages of a member's sockets, then one every two seconds", async () => {
        const member = await seatMember(forum);
        const devices = [member, await connectDevice(forum.url, member)];
        const startedAt = performance.now();
        const answers = (await Promise.all(devices.map((device) => sendAll(device, 150)))).flat();
        const refills = Math.ceil((performance.now() - startedAt) / 2000);

        const sent = answers.filter(({ ok }) => ok).length;
        expect(sent).toBeGreaterThanOrEqual(100);
        expect(sent).toBeLessThanOrEqual(100 + refills);
        const { error } = answers.at(-1);
        expect(error.code).toBe('rate_limited');
        expect(error.retryAfterMs).toBeGreaterThan(0);
        expect(error.retryAfterMs).toBeLessThanOrEqual(2000);
        expect((await bystander.send('Unaffected')).text).toBe('Unaffected');

        await sleep(error.retryAfterMs + 5);
        expect((await member.send('Paced')).text).toBe('Paced');
    });

    test('on messages holds up no repeat, vote, reaction or read mark', async () => {
        const member = await seatMember(forum);
        const draft = draftMessage(draftPoll());
        const { id: messageId, poll, seq } = await member.send(draft);
        expect((await sendAll(member, 300)).at(-1).ok).toBe(false);

        const repeats = await Promise.all([draft, draft].map(member.send));
        expect(repeats).toMatchObject([{ id: messageId }, { id: messageId }]);
        await member.act('poll.vote', { messageId, optionIds: [poll.options[0].id] });
        await member.act('message.react', { messageId, emoji: REACTIONS[0] });
        await member.put('/messages/read').send({ seq }).expect(204);
    });

    test('on other events holds up no message', async () => {
        const member = await seatMember(forum);
        const draft = draftMessage('Again and again');
        await member.send(draft);
        const repeats = countFrom(1, 300).map(() => member.ask('message.send', draft));
        expect((await Promise.all(repeats)).at(-1).error.code).toBe('rate_limited');
        expect((await member.send('A new one')).text).toBe('A new one');
    });
});

test('an oversized frame closes only that socket', async () => {
    const member = await seatMember(forum);
    member.socket.emit('message.send', draftMessage('a'.repeat(300_000)));
    expect(await member.disconnected).toBe('transport close');
    expect((await bystander.send('Unaffected')).text).toBe('Unaffected');
});

test('a reader that stalls is dropped, not buffered for', async () => {
    const stalled = await seatMember(forum);
    stalled.socket.io.engine.transport.ws.pause();
    // More than the operating system's buffers hold, so that the rest waits in the server.
    const filler = { text: 'a'.repeat(7000) };
    for (let count = 0; count < 3000; count++) announceToMember(stalled.id, 'filler', filler);

    // A paused reader only notices the end when it writes.
    const prodding = setInterval(() => stalled.socket.emit('prod'), 50);
    expect(await stalled.disconnected).toMatch(/^transport/);
    clearInterval(prodding);
    expect(stalled.heard.length).toBeLessThan(3000);
    expect((await bystander.send('Unaffected')).text).toBe('Unaffected');
});

test('a full disk refuses the whole batch, loses nothing, and passes', async () => {
    const { rev } = await readHistory(bystander);
    await runAsServer(`
        CREATE FUNCTION fill_disk() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
        CREATE TRIGGER fill_disk AFTER INSERT ON messages EXECUTE FUNCTION fill_disk()
    `);
    for (const { error } of await sendAll(bystander, 3)) {
        expect(error).toMatchObject({ code: 'unavailable', reason: 'disk_full' });
    }

    await runAsServer('DROP TRIGGER fill_disk ON messages');
    expect((await bystander.send('Room again')).rev).toBe(rev + 1);
});

test('malformed events, with or without an acknowledgement, are refused and break nothing', async () => {
    const member = await seatMember(forum);
    const { id, rev: firstRev, poll } = await member.send(draftPoll());
    const junk = fc.oneof(
        fc.jsonValue({ maxDepth: 2 }),
        fc.string({ unit: 'binary' }),
        fc.constantFrom('\0', '\ud800', '0000-01-01T00:00:00Z', Buffer.from('bytes'), 1e308)
    );
    const mostly = (valid) => fc.oneof({ arbitrary: valid, weight: 5 }, junk);
    const words = mostly(fc.string({ unit: 'grapheme', minLength: 1 }));
    const payloads = fc.record({
        clientId: mostly(fc.uuid()),
        type: mostly(fc.constantFrom(...MESSAGE_TYPES)),
        text: words,
        mediaUrl: words,
        replyToId: mostly(fc.constantFrom(id, null)),
        messageId: mostly(fc.constant(id)),
        optionIds: mostly(fc.array(mostly(fc.constant(poll.options[0].id)), { maxLength: 2 })),
        emoji: mostly(fc.constantFrom(...REACTIONS)),
        saved: mostly(fc.boolean()),
        pinned: mostly(fc.boolean()),
        albumId: mostly(fc.uuid()),
        mentionIds: mostly(fc.array(mostly(fc.uuid()), { maxLength: 2 })),
        poll: mostly(
            fc.record({
                question: words,
                options: mostly(fc.array(words, { minLength: 2, maxLength: 3 })),
                closesAt: mostly(
                    fc.date({ noInvalidDate: true }).map((date) => date.toISOString())
                ),
            })
        ),
    });
    const events = fc.constantFrom(...Object.values(SENT_EVENTS), 'error', 'constructor', 7);
    const calls = fc.sample(fc.tuple(events, fc.array(mostly(payloads), { maxLength: 2 })), {
        seed: 6,
        numRuns: 1500,
    });
    // Removals go last, so that votes and reactions meet a poll that stands.
    calls.sort(([a], [b]) => (a === SENT_EVENTS.deleteMessage) - (b === SENT_EVENTS.deleteMessage));

    const answers = await Promise.all(
        calls.map(([event, args]) => {
            member.socket.emit(event, ...args);
            return member.socket.emitWithAck(event, ...args);
        })
    );
    const outcomes = new Set(answers.map(({ ok, error }) => (ok ? 'ok' : error.code)));
    expect([...outcomes].sort()).toEqual(['conflict', 'forbidden', 'invalid', 'not_found', 'ok']);

    const { rev } = await member.send('The end');
    await member.reachRev(rev);
    const revs = member.getRoomEvents().map(({ payload }) => payload.rev);
    expect(revs.filter((heard) => heard >= firstRev)).toEqual(
        countFrom(firstRev, rev - firstRev + 1)
    );
});
