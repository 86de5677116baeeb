import { randomUUID } from 'node:crypto';

import { draftMessage, readHistory, seatMember } from '../support/devices.js';
import { uploadPicture } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let sender;
let reader;

beforeAll(async () => {
    sender = await seatMember(forum, { displayName: 'آمنة Example' });
    reader = await seatMember(forum, { displayName: 'Example reader' });
});

const listToMe = async (member, query) =>
    (await readHistory(member, { toMe: true, ...query })).items.map(({ text }) => text);

test('an album holds one sender’s messages', async () => {
    const albumId = randomUUID();
    const sendPicture = async (member) => {
        const { url: mediaUrl } = await uploadPicture(member);
        return member.ask('message.send', draftMessage({ type: 'image', mediaUrl, albumId }));
    };
    for (const answer of [await sendPicture(sender), await sendPicture(sender)]) {
        expect(answer.message.albumId).toBe(albumId);
    }
    expect((await sendPicture(reader)).error.fields).toEqual({ albumId: { code: 'malformed' } });
    expect((await reader.hear('message.created')).albumId).toBe(albumId);
});

test('toMe lists mentions and replies, and follows edits, removals and blocks', async () => {
    const own = await reader.send('Question');
    const mentionIds = [reader.id, randomUUID(), sender.id, reader.id];
    const mention = await sender.send({ text: 'Mention', mentionIds });
    expect(mention.mentionIds).toEqual([reader.id, sender.id]);
    const reply = await sender.send({ text: 'Reply', replyToId: own.id });
    await sender.send({ text: 'Both', replyToId: own.id, mentionIds: [reader.id] });
    await reader.send({ text: 'To myself', replyToId: own.id });

    expect(await listToMe(reader)).toEqual(['Both', 'Reply', 'Mention']);
    expect(await listToMe(reader, { after: mention.seq, limit: 1 })).toEqual(['Reply']);
    expect(await listToMe(reader, { q: 'MENT' })).toEqual(['Mention']);
    expect(await listToMe(sender)).toEqual([]);

    await sender.act('message.edit', { messageId: mention.id, text: 'Kept' });
    await sender.act('message.delete', { messageId: reply.id });
    expect(await listToMe(reader)).toEqual(['Both', 'Kept']);
    await sender.act('message.edit', { messageId: mention.id, text: 'Dropped', mentionIds: [] });
    expect(await listToMe(reader)).toEqual(['Both']);
    await reader.put(`/blocks/${sender.id}`).expect(204);
    expect(await listToMe(reader)).toEqual([]);
});

test('/people finds those who have written, by the search’s folding', async () => {
    const silent = await forum.addMember({ displayName: 'Example silent' });
    await reader.send('First');
    await sender.send('Latest');
    const find = async (query) => (await silent.get('/people').query(query).expect(200)).body;

    expect((await find({ q: 'امنه' })).items).toEqual([
        { id: sender.id, displayName: 'آمنة Example', avatarUrl: null, isEditor: false },
    ]);
    const page = await find({ q: 'EXAM', limit: 1 });
    expect(page.items).toMatchObject([{ id: sender.id }]);
    expect(await find({ q: 'EXAM', cursor: page.nextCursor })).toMatchObject({
        items: [{ id: reader.id }],
        nextCursor: null,
    });
    expect((await find({})).items).toHaveLength(2);
    expect((await find({ q: '%' })).items).toEqual([]);
    await forum.visitor.get('/people').expect(401);
});
