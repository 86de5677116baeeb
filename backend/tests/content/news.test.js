import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { connectDevice } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { uploadPicture } from '../support/uploads.js';
import { useStaffedForum } from '../support/useForum.js';

const { forum, editor, member } = useStaffedForum();
let picture;

beforeAll(async () => {
    picture = await uploadPicture(editor);
});

const send = (fields, author = editor) =>
    author
        .post('/news')
        .send({ title: 'Title', body: 'Body', imageUrls: [picture.url], ...fields });

const publish = async (...args) => (await send(...args).expect(201)).body;

const readPage = async (query) => (await member.get('/news').query(query).expect(200)).body;

test('a new forum has no news, and a visitor cannot ask', async () => {
    expect(await readPage()).toEqual({ items: [], nextCursor: null });
    await forum.visitor.get('/news').expect(401);
});

test('a published item comes first, with its pictures in order', async () => {
    await publish();
    const second = await uploadPicture(editor);
    const imageUrls = [second.url, picture.url];

    const item = await publish({ title: ' <b>خبر</b> ', body: 'One\r\nTwo', imageUrls });

    expect(item).toEqual({
        id: expect.any(String),
        title: '<b>خبر</b>',
        body: 'One\nTwo',
        imageUrls,
        images: [second, picture],
        captions: ['', ''],
        coverFocus: null,
        language: null,
        translation: null,
        format: 'plain',
        gatheringId: null,
        publishAt: null,
        reactions: [],
        reactedAt: null,
        myReaction: null,
        authorId: editor.id,
        publishedAt: expect.stringMatching(/Z$/),
        updatedAt: item.publishedAt,
    });
    expect((await readPage()).items[0]).toEqual(item);
    await member.get(`/news/${item.id}`).expect(200, item);
});

test('a picture that is listed twice is kept once', async () => {
    const { url } = await uploadPicture(editor);

    expect((await publish({ imageUrls: [url, url] })).imageUrls).toEqual([url]);
});

test('a double tap or a retry publishes once', async () => {
    const id = randomUUID();

    const answers = await Promise.all([send({ id }), send({ id }), send({ id })]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    await send({ id, title: 'Another' }).expect(200, answers[0].body);
});

test.each([
    [{ title: '😀'.repeat(121) }, { title: { code: 'too_many_characters', count: 120 } }],
    [{ body: ' ' }, { body: { code: 'required' } }],
    [{ body: 'a\0' }, { body: { code: 'malformed' } }],
    [{ imageUrls: [] }, { imageUrls: { code: 'too_few_items', count: 1 } }],
    [{ imageUrls: [...'abcdefghijk'] }, { imageUrls: { code: 'too_many_items', count: 10 } }],
])('a bad field is named (%#)', async (fields, problems) => {
    expect((await send(fields).expect(400)).body.error.fields).toEqual(problems);
});

test('the longest title and body are stored whole', async () => {
    const longest = { title: '😀'.repeat(120), body: '😀'.repeat(5000) };

    expect(await publish(longest)).toMatchObject(longest);
});

test('another editor may keep, reorder, drop and add pictures', async () => {
    const other = await forum.addEditor();
    const dropped = await uploadPicture(editor);
    const added = await uploadPicture(other);
    const item = await publish({ imageUrls: [picture.url, dropped.url] });
    const edit = (changes) => other.patch(`/news/${item.id}`).send(changes);

    await edit({ title: 'Lost', imageUrls: ['/media/unknown.jpg'] }).expect(400);
    await member.get(`/news/${item.id}`).expect(200, item);
    await edit({ imageUrls: [added.url, picture.url] }).expect(200);
    const { body } = await edit({ body: 'Edited' }).expect(200);

    expect(body).toMatchObject({
        title: 'Title',
        body: 'Edited',
        images: [added, picture],
        authorId: editor.id,
        publishedAt: item.publishedAt,
    });
    expect(body.updatedAt > item.updatedAt).toBe(true);
    await member.get(dropped.url).expect(404);
});

test('of two edits of one field, the one that has not seen the other is refused', async () => {
    const { id } = await publish();
    const edit = (changes) => editor.patch(`/news/${id}`).send(changes);
    const retitle = (title) => edit({ title, expected: { title: 'Title' } });

    const answers = await Promise.all(['One', 'Two'].map(retitle));
    const [saved, refused] = answers.sort((one, other) => one.status - other.status);
    expect([saved.status, refused.status]).toEqual([200, 409]);
    expect(refused.body.error).toMatchObject({ reason: 'changed_meanwhile', current: saved.body });

    await retitle(saved.body.title).expect(200);
    const { body } = await edit({ body: 'Other', expected: { body: 'Body' } }).expect(200);
    expect(body).toMatchObject({ title: saved.body.title, body: 'Other' });
    const [imageUrls, unseen] = [[(await uploadPicture(editor)).url], ['/media/earlier']];
    await edit({ imageUrls, expected: { imageUrls: unseen } }).expect(409);
    await edit({ imageUrls, expected: { imageUrls: body.imageUrls } }).expect(200);
});

test('members hear of each change', async () => {
    const device = await connectDevice(forum.url, member);
    const { id } = await publish();
    await send({ id }).expect(200);
    await editor.patch(`/news/${id}`).send({ title: 'Edited' }).expect(200);
    await editor.delete(`/news/${id}`).expect(204);
    const last = await publish();

    await device.hear('news.changed', (payload) => payload.id === last.id);
    expect(device.heard.map(({ payload }) => payload.id)).toEqual([id, id, id, last.id]);
    device.socket.close();

    await member.get(`/news/${id}`).expect(404);
    await editor.patch(`/news/${id}`).send({ title: 'Edited' }).expect(404);
    await editor.delete(`/news/${id}`).expect(404);
});

test("an item outlives its author's account", async () => {
    const leaver = await forum.addEditor();
    const own = await uploadPicture(leaver);
    const item = await publish({ imageUrls: [own.url] }, leaver);

    await leaver.delete('/account').send({ password: leaver.password }).expect(204);

    await member.get(`/news/${item.id}`).expect(200, { ...item, authorId: null });
    await member.get(own.url).expect(200);
});

test('paging repeats and skips nothing, through equal times and new items', async () => {
    await sql`
        INSERT INTO news (title, body, published_at)
        SELECT 'Old', 'Body', '2020-01-01' FROM generate_series(1, 45)
    `.execute(getDatabase());
    const { items: all } = await readPage({ limit: 100 });

    let page = await readPage();
    expect(page.items).toHaveLength(20);
    const seen = [...page.items];
    while (page.nextCursor) {
        await publish();
        page = await readPage({ cursor: page.nextCursor });
        seen.push(...page.items);
    }

    expect(seen).toEqual(all);
    await member.get('/news?cursor=nonsense').expect(400);
});

test('a member cannot write news, even with SQL', async () => {
    const item = await publish();
    const own = await uploadPicture(member);
    await send({ imageUrls: [own.url] }, member).expect(403);
    await member.patch(`/news/${item.id}`).send({ title: 'Mine' }).expect(403);
    await member.delete(`/news/${item.id}`).expect(403);

    for (const insert of [
        sql`INSERT INTO news (title, body) VALUES ('Mine', 'Mine')`,
        sql`INSERT INTO news_pictures VALUES (${item.id}, ${own.url}, 2)`,
    ]) {
        await expect(runAs(member, insert)).rejects.toMatchObject({ code: '42501' });
    }
    await runAs(
        member,
        sql`UPDATE news SET title = 'Mine'; DELETE FROM news_pictures; DELETE FROM news`
    );
    await member.get(`/news/${item.id}`).expect(200, item);
});
