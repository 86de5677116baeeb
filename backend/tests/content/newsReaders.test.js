import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { connectDevice } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { uploadPicture } from '../support/uploads.js';
import { useStaffedForum } from '../support/useForum.js';

const { forum, editor, member } = useStaffedForum();
const TOMORROW = new Date(Date.now() + 86_400_000).toISOString();
const FORBIDDEN = { code: '42501' };
let imageUrls;

beforeAll(async () => {
    imageUrls = [(await uploadPicture(editor)).url];
});

const publish = async (fields) => {
    const item = { title: 'Title', body: 'Body', imageUrls, ...fields };
    return (await editor.post('/news').send(item).expect(201)).body;
};
const read = async (who, path) => (await who.get(path).expect(200)).body;
const react = async (who, { id }, emoji, status = 200) =>
    (await who.put(`/news/${id}/reaction`).send({ emoji }).expect(status)).body;
const listUnread = async (who) => (await read(who, '/news/unread')).items.map(({ id }) => id);

describe('unread news', () => {
    test('is what others published since the member joined, until it is read or deleted', async () => {
        await publish();
        const reader = await forum.addMember();
        expect((await read(reader, '/summary')).unreadNews).toEqual({ count: 0, items: [] });

        const [first, second, third] = [await publish(), await publish(), await publish()];
        expect((await read(reader, '/summary')).unreadNews).toEqual({
            count: 3,
            items: [third, second, first].map(({ id, publishedAt }) => ({ id, publishedAt })),
        });
        expect(await listUnread(editor)).toEqual([]);

        const otherDevice = await connectDevice(forum.url, reader);
        await reader.put(`/news/${second.id}/read`).expect(204);
        await reader.put(`/news/${second.id}/read`).expect(204);
        await otherDevice.hear('news.read');
        otherDevice.socket.close();
        await editor.patch(`/news/${second.id}`).send({ title: 'Edited' }).expect(200);
        await editor.delete(`/news/${third.id}`).expect(204);
        expect(await listUnread(reader)).toEqual([first.id]);
        expect(await listUnread(member)).toContain(second.id);
        await reader.put(`/news/${third.id}/read`).expect(404);
    });

    test('names each of 150 items, since a device marks only those that are named', async () => {
        const reader = await forum.addMember();
        const db = getDatabase();
        await sql`
            INSERT INTO news (title, body, author_id)
            SELECT 'One of many', 'Body', ${editor.id} FROM generate_series(1, 150)
        `.execute(db);
        expect(await listUnread(reader)).toHaveLength(150);
        await db.deleteFrom('news').where('title', '=', 'One of many').execute();
    });

    test('is cleared up to a time, which moves neither back nor into the future', async () => {
        const reader = await forum.addMember();
        const clear = (upTo) => reader.put('/news/read').send({ upTo }).expect(204);
        const [seen, later] = [await publish(), await publish()];

        await clear(seen.publishedAt);
        await clear('2020-01-01T00:00:00Z');
        expect(await listUnread(reader)).toEqual([later.id]);

        await clear(TOMORROW);
        const next = await publish();
        expect(await listUnread(reader)).toEqual([next.id]);
        await clear();
        expect(await listUnread(reader)).toEqual([]);
    });

    test('counts a scheduled item from its time, also for an editor who looked at it', async () => {
        const readers = [await forum.addMember(), await forum.addEditor()];
        const { id } = await publish({ publishAt: TOMORROW });
        for (const reader of readers) {
            await reader.put(`/news/${id}/read`).expect(404);
            await reader.put('/news/read').send({}).expect(204);
            expect(await listUnread(reader)).toEqual([]);
        }

        const device = await connectDevice(forum.url, readers[0]);
        await sql`UPDATE news SET published_at = now() + interval '1 ms' WHERE id = ${id}`.execute(
            getDatabase()
        );
        await device.hear('news.changed', (changed) => changed.id === id);
        device.socket.close();
        for (const reader of readers) expect(await listUnread(reader)).toEqual([id]);
    });
});

describe('a reaction', () => {
    test('replaces the last one, reaches everyone as totals, and is no edit', async () => {
        const item = await publish();
        const { versions } = await read(member, '/summary');
        const [own, other] = await Promise.all(
            [member, editor].map((who) => connectDevice(forum.url, who))
        );

        await react(editor, item, '❤️');
        await react(member, item, '❤️');
        const changed = await react(member, item, '👍');
        const { id, reactedAt } = changed;
        const reactions = [
            { emoji: '❤️', count: 1 },
            { emoji: '👍', count: 1 },
        ];
        expect(changed).toEqual({ ...item, reactions, reactedAt, myReaction: '👍' });
        expect(await react(member, item, '👍')).toEqual(changed);

        const isLast = (payload) => payload.reactedAt === reactedAt;
        const mine = { id, reactions, reactedAt, myReaction: '👍' };
        expect(await other.hear('news.reacted', isLast)).toEqual({ id, reactions, reactedAt });
        expect(await own.hear('news.reacted', isLast)).toEqual(mine);
        expect(other.heard.map(({ event }) => event)).not.toContain('news.changed');
        [own, other].forEach(({ socket }) => socket.close());

        const summary = await read(member, '/summary');
        expect(summary.versions.news).toBe(versions.news);
        expect(summary.newsReactions[0]).toEqual(mine);
        expect((await read(editor, '/news')).items[0]).toMatchObject({ myReaction: '❤️' });
        expect(await react(member, item, null)).toMatchObject({
            reactions: [reactions[0]],
            myReaction: null,
        });
    });

    test('counts once for each member, whatever their devices send at once', async () => {
        const item = await publish();
        const emojis = ['👍', '😂', null, '👍', '🙏', '😂'];
        await Promise.all(
            emojis.flatMap((emoji) => [member, editor].map((who) => react(who, item, emoji)))
        );
        await react(member, item, '😮');
        expect((await react(editor, item, '😮')).reactions).toEqual([{ emoji: '😮', count: 2 }]);
    });

    test('is one of the set, to an item that is out', async () => {
        const waiting = await publish({ publishAt: TOMORROW });
        await react(member, await publish(), '💩', 400);
        await react(member, { id: randomUUID() }, '👍', 404);
        await react(member, waiting, '👍', 404);
        await react(editor, waiting, '👍', 404);
        await react(forum.visitor, waiting, '👍', 401);
    });
});

describe('by policy', () => {
    const TABLES = ['news_reads', 'news_reactions'];
    const selectRowsOf = ({ id }, table) =>
        sql`SELECT news_id FROM ${sql.table(table)} WHERE member_id = ${id}`;

    test('who read or reacted is theirs alone, and goes with their account', async () => {
        const reader = await forum.addMember();
        const item = await publish();
        await reader.put(`/news/${item.id}/read`).expect(204);
        await react(reader, item, '👍');

        for (const table of TABLES) {
            const query = selectRowsOf(reader, table);
            expect((await runAs(reader, query)).rows).toHaveLength(1);
            expect((await runAs(member, query)).rows).toEqual([]);
            expect((await runAs(editor, query)).rows).toEqual([]);
            const forged = sql`
                INSERT INTO ${sql.table(table)} (news_id, member_id) VALUES (${item.id}, ${member.id})
            `;
            await expect(runAs(editor, forged)).rejects.toMatchObject(FORBIDDEN);
        }
        const overwrite = sql`UPDATE news_reactions SET emoji = '😢' WHERE news_id = ${item.id}`;
        await runAs(editor, overwrite);
        await expect(
            runAs(editor, sql`UPDATE news_reaction_totals SET reactions = '[]'`)
        ).rejects.toMatchObject(FORBIDDEN);

        await reader.delete('/account').send({ password: reader.password }).expect(204);
        for (const table of TABLES) {
            expect((await selectRowsOf(reader, table).execute(getDatabase())).rows).toEqual([]);
        }
        const { reactions } = await read(member, `/news/${item.id}`);
        expect(reactions).toEqual([{ emoji: '👍', count: 1 }]);
    });

    test('an item that is hidden again shows no totals, and takes no rows', async () => {
        const item = await publish();
        await react(editor, item, '👍');
        await editor.patch(`/news/${item.id}`).send({ publishAt: TOMORROW }).expect(200);

        const { newsReactions } = await read(member, '/summary');
        expect(newsReactions.map(({ id }) => id)).not.toContain(item.id);
        for (const table of TABLES) {
            const insert = sql`INSERT INTO ${sql.table(table)} (news_id) VALUES (${item.id})`;
            await expect(runAs(member, insert)).rejects.toMatchObject(FORBIDDEN);
        }
    });
});
