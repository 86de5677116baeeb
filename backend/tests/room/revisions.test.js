import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { EDIT_HOURS, MOST_PINS } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { indexNewMessages } from '../../services/room/searchIndexer.js';
import {
    countFrom,
    draftPoll,
    readChangedMessages,
    readHistory,
    seatMember,
    uploadFile,
} from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let sender;
let reader;
let editor;

beforeAll(async () => {
    editor = await seatMember(forum, {}, forum.addEditor);
    sender = await seatMember(forum);
    reader = await seatMember(forum);
});

const listIds = async (query) => (await readHistory(reader, query)).items.map(({ id }) => id);
const updateIndex = () => indexNewMessages(new AbortController().signal);

describe('editing', () => {
    const edit = (member, { id }, text) => member.ask('message.edit', { messageId: id, text });

    test('reaches everyone, the catch-up and quotes, and a repeat spends no rev', async () => {
        const original = await sender.send('Meet at five');
        const reply = await reader.send({ text: 'Fine', replyToId: original.id });
        const { message } = await edit(sender, original, ' Meet at six ');

        const edited = { text: 'Meet at six', editedAt: expect.stringMatching(/Z$/) };
        expect(message).toEqual({ ...original, ...edited, rev: reply.rev + 1 });
        const { saved, myReaction, ...shared } = message;
        expect(await reader.hear('message.updated')).toEqual(shared);
        expect(await readChangedMessages(reader, reply.rev)).toEqual([message]);
        expect((await readHistory(reader)).items[0].replyTo.text).toBe('Meet at six');
        expect((await edit(sender, original, 'Meet at six')).message).toEqual(message);
    });

    test('is for the sender alone, of a text that stands', async () => {
        const [text, poll] = [await sender.send('Mine'), await sender.send(draftPoll())];
        const refusals = [
            [edit(reader, text, 'Theirs'), { code: 'forbidden' }],
            [edit(editor, text, 'Theirs'), { code: 'forbidden' }],
            [edit(sender, text, ' '), { fields: { text: { code: 'required' } } }],
            [edit(sender, text, 'a'.repeat(4001)), { code: 'invalid' }],
            [edit(sender, poll, 'A question'), { code: 'invalid' }],
            [edit(sender, { id: randomUUID() }, 'None'), { code: 'not_found' }],
        ];
        for (const [answer, error] of refusals) expect((await answer).error).toMatchObject(error);

        await sender.act('message.delete', { messageId: text.id });
        expect((await edit(sender, text, 'Back')).error.reason).toBe('message_removed');
    });

    test(`ends after ${EDIT_HOURS} hours`, async () => {
        const message = await sender.send('Old');
        const age = (minutes) =>
            sql`UPDATE messages SET created_at = now() - ${`${minutes} minutes`}::interval
                WHERE id = ${message.id}`.execute(getDatabase());

        await age(EDIT_HOURS * 60 - 1);
        expect((await edit(sender, message, 'In time')).ok).toBe(true);
        await age(EDIT_HOURS * 60 + 1);
        expect((await edit(sender, message, 'Late')).error.reason).toBe('edit_expired');
        // A retry of the edit that counted is not a late edit.
        expect((await edit(sender, message, 'In time')).ok).toBe(true);
    });

    test.each([
        ['indexed', updateIndex],
        ['not yet indexed', () => {}],
    ])('moves search to the new words of a caption that is %s', async (_, prepare) => {
        const { url } = await uploadFile(sender, 'agenda.txt');
        const file = await sender.send({ type: 'file', mediaUrl: url, text: 'Zebra' });
        const search = () => Promise.all(['zebra', 'مراكش', 'agenda'].map((q) => listIds({ q })));
        await prepare();

        await edit(sender, file, 'مَرَّاكُش');
        expect(await search()).toEqual([[], [file.id], [file.id]]);
        await updateIndex();
        expect(await search()).toEqual([[], [file.id], [file.id]]);
        expect((await edit(sender, file, '')).message.text).toBeNull();
        expect(await search()).toEqual([[], [], [file.id]]);
        await sender.act('message.delete', { messageId: file.id });
    });

    test('leaves a report its copy, and the new words can be reported too', async () => {
        const message = await sender.send('Unkind');
        const report = () =>
            reader.post('/reports').send({ messageId: message.id, reason: 'spam' });
        await report().expect(201);
        await edit(sender, message, 'Worse');
        await report().expect(201);
        await report().expect(200);

        const { body } = await editor.get('/reports').expect(200);
        expect(body.items.map((item) => item.message.text)).toEqual(['Worse', 'Unkind']);
    });
});

test(`editors pin up to ${MOST_PINS} messages, and a removal unpins`, async () => {
    const pin = (member, messageId, pinned = true) =>
        member.ask('message.pin', { messageId, pinned });
    const ids = [];
    for (const number of countFrom(0, MOST_PINS + 1)) {
        ids.push((await sender.send(`Notice ${number}`)).id);
    }
    expect((await pin(sender, ids[0])).error.code).toBe('forbidden');
    expect((await pin(editor, randomUUID())).error.code).toBe('not_found');

    const answers = await Promise.all(ids.map((id) => pin(editor, id)));
    expect(answers.pop().error).toMatchObject({ code: 'conflict', reason: 'too_many_pins' });
    const [{ message }] = answers;
    expect(message).toMatchObject({ pinnedAt: expect.stringMatching(/Z$/), editedAt: null });
    expect((await reader.reachRev(message.rev)).pinnedAt).toBe(message.pinnedAt);
    expect((await pin(editor, ids[0])).message).toEqual(message);
    expect(await listIds({ pinned: true })).toEqual(ids.slice(0, -1).reverse());
    const { items, pins } = await readHistory(reader, { limit: 1, withPins: true });
    expect([items, pins].map((list) => list.map(({ id }) => id).reverse())).toEqual([
        ids.slice(-1),
        ids.slice(0, -1),
    ]);
    expect(await listIds({ pinned: true, q: 'ICE 2', type: 'text' })).toEqual([ids[2]]);
    expect(await listIds({ pinned: true, after: message.seq, limit: 1 })).toEqual([ids[1]]);

    await sender.act('message.delete', { messageId: ids[0] });
    expect((await pin(editor, ids[0])).error.reason).toBe('message_removed');
    expect((await pin(editor, ids[0], false)).message.pinnedAt).toBeNull();
    expect((await pin(sender, ids[1], false)).error.code).toBe('forbidden');
    await pin(editor, ids[1], false);
    await pin(editor, ids.at(-1));
    expect(await listIds({ pinned: true })).toEqual(ids.slice(2).reverse());
});

test('a poll is closed by its sender or an editor, once, and keeps its votes', async () => {
    const close = (member, { id }) => member.ask('poll.close', { messageId: id });
    const later = new Date(Date.now() + 3_600_000).toISOString();
    for (const [closer, closesAt] of [
        [sender, null],
        [editor, later],
    ]) {
        const open = await sender.send(draftPoll({ closesAt }));
        const vote = (index) =>
            reader.ask('poll.vote', {
                messageId: open.id,
                optionIds: [open.poll.options[index].id],
            });
        await vote(0);
        expect((await close(reader, open)).error.code).toBe('forbidden');

        const { message } = await close(closer, open);
        const closedAt = new Date(message.poll.closesAt);
        expect(closedAt.toISOString()).toBe(message.poll.closesAt);
        expect(Math.abs(closedAt - Date.now())).toBeLessThan(60_000);
        const heard = await reader.hear('poll.updated', ({ rev }) => rev === message.rev);
        expect(heard.poll).toMatchObject({ closesAt: message.poll.closesAt, voterCount: 1 });
        expect((await vote(1)).error.reason).toBe('poll_closed');
        expect((await close(closer, open)).message).toEqual(message);
    }
    expect((await close(sender, await sender.send('No poll'))).error.code).toBe('invalid');
});
