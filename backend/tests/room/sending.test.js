import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import {
    connectDevice,
    countFrom,
    draftMessage,
    seatMember,
    readHistory,
    uploadFile,
} from '../support/devices.js';
import { upload, uploadPicture } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let sender;
let reader;
let editor;

beforeAll(async () => {
    // The appointment spends rev 1, before anyone is connected.
    editor = await seatMember(forum, {}, forum.addEditor);
    sender = await seatMember(forum, { displayName: 'Example sender' });
    reader = await seatMember(forum);
});

const readRev = async () => (await readHistory(reader, { limit: 1 })).rev;

describe('sending', () => {
    test('a text is acknowledged, reaches everyone and is in the history', async () => {
        const draft = draftMessage('  نلتقي غدا في Hall B\n');
        const { message } = await sender.act('message.send', draft);

        expect(message).toEqual({
            id: expect.any(String),
            clientId: draft.clientId,
            seq: 1,
            rev: 2,
            type: 'text',
            text: 'نلتقي غدا في Hall B',
            senderId: sender.id,
            sender: {
                id: sender.id,
                displayName: 'Example sender',
                avatarUrl: null,
                isEditor: false,
            },
            media: null,
            mediaUrl: null,
            mediaDurationSec: null,
            fileName: null,
            fileSize: null,
            poll: null,
            replyToId: null,
            replyTo: null,
            reactions: [],
            albumId: null,
            mentionIds: [],
            createdAt: new Date(message.createdAt).toISOString(),
            editedAt: null,
            pinnedAt: null,
            deletedAt: null,
            saved: false,
            myReaction: null,
        });
        const { saved, myReaction, ...shared } = message;
        expect(await reader.hear('message.created')).toEqual(shared);
        expect(await sender.hear('message.created')).toEqual(shared);
        expect((await readHistory(reader)).items).toEqual([message]);
    });

    test.each(['<b>hi</b>', '{{name}}', '$t(x)', '%', '_', `'); -- \\ "`, `${'a'.repeat(3999)}😀`])(
        'text %# is kept as typed',
        async (text) => expect((await sender.send(text)).text).toBe(text)
    );

    test.each([
        [{ text: ' \u200f ' }, 'text', 'required'],
        [{ text: 'a'.repeat(4001) }, 'text', 'too_many_characters'],
        [{ text: 'a\0b' }, 'text', 'malformed'],
        [{ text: 'hi', clientId: '7' }, 'clientId', 'malformed'],
        [{ type: 'image' }, 'mediaUrl', 'required'],
        [{ text: 'hi', replyToId: randomUUID() }, 'replyToId', 'malformed'],
    ])('bad message %# is refused by field and spends no rev', async (content, field, code) => {
        const rev = await readRev();
        expect(await sender.ask('message.send', draftMessage(content))).toMatchObject({
            ok: false,
            error: { code: 'invalid', fields: { [field]: { code } } },
        });
        expect(await readRev()).toBe(rev);
    });

    test('a repeat gives the same message, in one batch, from another device or once removed', async () => {
        const draft = draftMessage('Only once');
        const rev = await readRev();
        const otherDevice = await connectDevice(forum.url, sender);
        const answers = await Promise.all(
            [sender, sender, otherDevice].map((device) => device.act('message.send', draft))
        );
        const { message } = answers[0];
        expect(answers).toEqual(Array(3).fill({ ok: true, message }));
        expect(await readRev()).toBe(rev + 1);

        await sender.act('message.delete', { messageId: message.id });
        const again = await sender.act('message.send', draft);
        expect(again.message).toMatchObject({ id: message.id, text: null });
        expect(await readRev()).toBe(rev + 2);
    });

    test('another member may use the same clientId', async () => {
        const { clientId, id } = await sender.send('Mine');
        const other = await reader.send({ clientId, text: 'Theirs' });
        expect(other).toMatchObject({ text: 'Theirs', senderId: reader.id });
        expect(other.id).not.toBe(id);
    });

    test('a refusal fails nothing else in its batch and leaves no gap', async () => {
        const answers = await Promise.all(
            [
                'A',
                { text: 'Reply to nothing', replyToId: randomUUID() },
                'B',
                { type: 'file', mediaUrl: `/media/${randomUUID()}` },
                'C',
            ].map((content) => sender.ask('message.send', draftMessage(content)))
        );
        expect(answers.map(({ ok }) => ok)).toEqual([true, false, true, false, true]);
        expect(answers[3].error).toMatchObject({ code: 'invalid', reason: 'media_gone' });
        const sent = answers.filter(({ ok }) => ok).map(({ message }) => message);
        expect(sent.map(({ text }) => text)).toEqual(['A', 'B', 'C']);
        expect(sent.map(({ seq }) => seq)).toEqual(countFrom(sent[0].seq, 3));
    });

    test('only its uploader may attach a file, and only as its own kind', async () => {
        const media = await uploadFile(sender, 'محضر الاجتماع.pdf');
        for (const [device, type] of [
            [reader, 'file'],
            [sender, 'image'],
        ]) {
            const draft = draftMessage({ type, mediaUrl: media.url });
            expect((await device.ask('message.send', draft)).error.code).toBe('invalid');
        }

        expect(
            await sender.send({ type: 'file', mediaUrl: media.url, text: 'Notes' })
        ).toMatchObject({
            text: 'Notes',
            media,
            mediaUrl: media.url,
            fileName: 'محضر الاجتماع.pdf',
            fileSize: media.fileSize,
        });
        await reader.get(media.url).expect(200);
    });

    test.each([
        ['image', 'red.heic'],
        ['video', 'browser-vp8.webm'],
        ['voice', 'phone-voice.m4a'],
    ])('a message of type %s carries its media to the room', async (type, fixture) => {
        const bytes = await readFile(new URL(`../media/fixtures/${fixture}`, import.meta.url));
        const media = await upload(sender, bytes, { kind: type });
        const { id } = await sender.send({ type, mediaUrl: media.url });
        expect(await reader.hear('message.created', (message) => message.id === id)).toMatchObject({
            type,
            text: null,
            media,
            mediaDurationSec: media.durationSec,
        });
    });

    test('a new avatar is announced, and is on the messages that follow', async () => {
        const { url: avatarUrl } = await uploadPicture(sender);
        await sender.patch('/account').send({ avatarUrl }).expect(200);
        const { person } = await reader.hear('person.updated');
        expect(person).toEqual({
            id: sender.id,
            displayName: 'Example sender',
            avatarUrl,
            isEditor: false,
        });
        expect((await sender.send('A new look')).sender).toEqual(person);
    });
});

describe('removing', () => {
    test('is for the sender and for editors, and a repeat spends no rev', async () => {
        const [first, second] = [await sender.send('First'), await sender.send('Second')];
        const refused = await reader.ask('message.delete', { messageId: first.id });
        expect(refused.error.code).toBe('forbidden');
        const unknown = await reader.ask('message.delete', { messageId: randomUUID() });
        expect(unknown.error.code).toBe('not_found');

        await sender.act('message.delete', { messageId: first.id });
        await sender.act('message.delete', { messageId: first.id });
        await editor.act('message.delete', { messageId: second.id });
        expect(await reader.hear('message.deleted', ({ id }) => id === second.id)).toEqual({
            id: second.id,
            deletedAt: expect.stringMatching(/Z$/),
            rev: second.rev + 2,
            message: expect.objectContaining({ id: second.id, text: null, rev: second.rev + 2 }),
        });
    });

    test('erases the content from the database, the files, Saved and quotes', async () => {
        const { url } = await uploadFile(sender, 'hidden-name.txt');
        const original = await sender.send({ type: 'file', mediaUrl: url, text: 'hidden caption' });
        const messageId = original.id;
        const reply = await reader.send({ text: 'Thanks', replyToId: messageId });
        expect(reply).toMatchObject({
            replyToId: messageId,
            replyTo: {
                id: messageId,
                seq: original.seq,
                sender: original.sender,
                text: 'hidden caption',
            },
        });
        await reader.act('message.save', { messageId });
        await reader.act('message.react', { messageId, emoji: '👍' });

        await sender.act('message.delete', { messageId });

        const deletedAt = expect.any(String);
        const erased = { id: messageId, text: null, media: null, mediaUrl: null, fileName: null };
        const { items } = await readHistory(reader, { limit: 2 });
        expect(items[0].replyTo).toMatchObject({ text: null, deletedAt });
        expect(items[1]).toMatchObject({ ...erased, deletedAt, reactions: [], myReaction: null });
        expect((await reader.get('/saved-messages')).body.items).toMatchObject([erased]);
        await reader.get(url).expect(404);
        const { rows } = await sql`
            SELECT id FROM messages WHERE messages::text LIKE '%hidden%'
            UNION ALL SELECT message_id FROM message_reactions
        `.execute(getDatabase());
        expect(rows).toEqual([]);
    });

    test('a reply that was queued before its original went is still sent', async () => {
        const { id } = await sender.send('Soon gone');
        await sender.act('message.delete', { messageId: id });
        const reply = await reader.send({ text: 'Late', replyToId: id });
        expect(reply.replyTo).toMatchObject({ id, text: null, deletedAt: expect.any(String) });
    });
});

test('every device hears each rev once, in the same order, whatever spends it', async () => {
    const busy = async (member, round) => {
        const { id: messageId } = await member.send(`Round ${round}`);
        await Promise.all([
            member.ask('message.react', { messageId, emoji: '👍' }),
            member.ask('message.delete', { messageId }),
            member
                .patch('/account')
                .send({ displayName: `Example ${round}` })
                .expect(200),
        ]);
    };
    const members = [sender, reader, editor];
    await Promise.all(members.flatMap((member) => countFrom(1, 10).map((n) => busy(member, n))));

    const rev = await readRev();
    await Promise.all(members.map((member) => member.reachRev(rev)));
    expect(sender.getRoomEvents().map(({ payload }) => payload.rev)).toEqual(
        countFrom(1, rev).slice(1)
    );
    expect(reader.getRoomEvents()).toEqual(sender.getRoomEvents());
    expect(editor.getRoomEvents()).toEqual(sender.getRoomEvents());
});
