import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { asMember, getDatabase } from '../../config/database.js';
import { connectDevice } from '../support/devices.js';
import { runAs } from '../support/runAs.js';
import { uploadPicture } from '../support/uploads.js';
import { useStaffedForum } from '../support/useForum.js';

import { announceGathering } from './helpers.js';

const { forum, editor, member } = useStaffedForum();
const HOUR_MS = 3_600_000;
const translation = { title: 'عنوان', body: 'نص' };
let first;
let second;

beforeAll(async () => {
    first = (await uploadPicture(editor)).url;
    second = (await uploadPicture(editor)).url;
});

const fromNow = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();
const send = (fields, author = editor) =>
    author.post('/news').send({ title: 'Title', body: 'Body', imageUrls: [first], ...fields });
const publish = async (fields) => (await send(fields).expect(201)).body;
const edit = async ({ id }, changes, status = 200) =>
    (await editor.patch(`/news/${id}`).send(changes).expect(status)).body;
const readPage = async (query, reader = member) =>
    (await reader.get('/news').query(query).expect(200)).body;
const listIds = async (...args) => (await readPage(...args)).items.map(({ id }) => id);
const listHeard = (device) =>
    device.heard.filter(({ event }) => event === 'news.changed').map(({ payload }) => payload.id);

describe('fields', () => {
    const publishWhole = () =>
        publish({
            language: 'en',
            translation,
            format: 'markdown',
            imageUrls: [first, second],
            captions: ['One', 'Two'],
            coverFocus: { x: 0.5, y: 0.1 },
        });

    test('an edit keeps what it does not name, and captions follow their pictures', async () => {
        const item = await publishWhole();
        expect(item).toMatchObject({ language: 'en', translation, captions: ['One', 'Two'] });
        expect(await edit(item, { title: 'New' })).toEqual({
            ...item,
            title: 'New',
            updatedAt: expect.any(String),
        });

        const third = (await uploadPicture(editor)).url;
        expect(await edit(item, { imageUrls: [first, third, second] })).toMatchObject({
            captions: ['One', '', 'Two'],
            coverFocus: { x: 0.5, y: 0.1 },
        });
        expect(await edit(item, { imageUrls: [second, first] })).toMatchObject({
            captions: ['Two', 'One'],
            coverFocus: null,
        });
        expect((await edit(item, { captions: ['Same', 'Same'] })).captions).toHaveLength(2);
        expect(await edit(item, { captions: [null], translation: null })).toMatchObject({
            captions: ['', ''],
            translation: null,
        });
    });

    test.each([
        [{ translation }, { language: { code: 'required' } }],
        [{ language: 'system' }, { language: { code: 'malformed' } }],
        [{ translation: { title: 'Alone' } }, { translation: { code: 'required', field: 'body' } }],
        [{ format: 'html' }, { format: { code: 'malformed' } }],
        [{ captions: ['a', 'b'] }, { captions: { code: 'too_many_items', count: 1 } }],
        [{ captions: ['a'.repeat(201)] }, { captions: { code: 'too_many_characters', index: 0 } }],
        [{ coverFocus: { x: 0, y: 2 } }, { coverFocus: { code: 'out_of_range', field: 'y' } }],
        [{ gatheringId: randomUUID() }, { gatheringId: { code: 'malformed' } }],
        [{ publishAt: 'soon' }, { publishAt: { code: 'malformed' } }],
    ])('a bad field is named (%#)', async (fields, problems) => {
        expect((await send(fields).expect(400)).body.error.fields).toMatchObject(problems);
    });

    test.each([
        ['translation', { title: 'أ', body: 'ب' }, { title: 'ج', body: 'د' }],
        ['captions', ['A', 'B'], ['C', 'D']],
        ['coverFocus', { x: 0, y: 0.3 }, null],
        ['publishAt', fromNow(HOUR_MS), fromNow(2 * HOUR_MS)],
    ])('two editors clash over %s', async (field, mine, theirs) => {
        const item = await publishWhole();
        const expected = { [field]: item[field] };

        await edit(item, { [field]: mine, expected });
        await edit(item, { [field]: theirs, expected }, 409);
        await edit(item, { [field]: theirs, expected: { [field]: mine } });
    });

    test('a deleted gathering is unlinked', async () => {
        const gathering = await announceGathering(editor);
        const item = await publish({ gatheringId: gathering.id });
        expect(item.gatheringId).toBe(gathering.id);

        const device = await connectDevice(forum.url, member);
        await editor.delete(`/gatherings/${gathering.id}`).expect(204);
        await device.hear('news.changed', ({ id }) => id === item.id);
        device.socket.close();

        await member.get(`/news/${item.id}`).expect(200, { ...item, gatheringId: null });
    });
});

describe('a scheduled item', () => {
    test('is out of reach for a member, by policy, with its pictures', async () => {
        const { url, previewUrl } = await uploadPicture(editor);
        const published = await publish();
        const { body: summary } = await member.get('/summary');
        const publishAt = fromNow(HOUR_MS);
        const item = await publish({ title: 'Surprise', imageUrls: [url, first], publishAt });
        const other = await forum.addEditor();

        for (const path of [`/news/${item.id}`, url, previewUrl]) {
            await member.get(path).expect(404);
            await other.get(path).expect(200);
        }
        await member.get(first).expect(200);
        expect(item.publishAt).toBe(publishAt);
        expect(await listIds({ scheduled: true }, other)).toContain(item.id);
        expect(await listIds({ scheduled: true })).toEqual([]);
        expect((await listIds({}, other))[0]).toBe(published.id);
        expect(await listIds({ q: 'surprise' })).toEqual([]);
        await member.get('/summary').expect(200, summary);
        await member.put(`/news/${item.id}/reaction`).send({ emoji: '👍' }).expect(404);
        const refusal = await send({ id: randomUUID() }, member).expect(403);
        await send({ id: item.id }, member).expect(403, refusal.body);

        const { rows } = await asMember(member.id, (db) =>
            sql`
                SELECT id::text FROM news WHERE id = ${item.id}
                UNION SELECT caption FROM news_pictures WHERE news_id = ${item.id}
                UNION SELECT url FROM media WHERE url = ${url}
                UNION SELECT unnest(find_matching_news('surprise', NULL, NULL, 9))::text
            `.execute(db)
        );
        expect(rows).toEqual([]);
        await runAs(member, sql`UPDATE news SET unannounced = false`);
        await member.get(`/news/${item.id}`).expect(404);
    });

    test('is told of to editors alone, and to members once, at its time', async () => {
        const [reader, writer] = await Promise.all(
            [member, editor].map((person) => connectDevice(forum.url, person))
        );
        const { url } = await uploadPicture(editor);
        const dropped = await publish({ publishAt: fromNow(HOUR_MS) });
        await editor.delete(`/news/${dropped.id}`).expect(204);
        const item = await publish({ imageUrls: [url], publishAt: fromNow(HOUR_MS) });
        await edit(item, { title: 'Edited' });
        const earlier = await publish();
        const { publishAt } = await edit(item, { publishAt: fromNow(500) });

        await reader.hear('news.changed', ({ id }) => id === item.id);
        expect((await readPage()).items[0]).toMatchObject({
            id: item.id,
            publishAt: null,
            publishedAt: publishAt,
        });
        await member.get(url).expect(200);
        const later = await publish();
        await reader.hear('news.changed', ({ id }) => id === later.id);
        expect(listHeard(reader)).toEqual([earlier.id, item.id, later.id]);
        expect(listHeard(writer)).toContain(dropped.id);
        [reader, writer].forEach(({ socket }) => socket.close());
    });

    test.each([null, '2020-01-01T00:00:00Z'])('goes to the top when set to %s', async (time) => {
        const item = await publish({ publishAt: fromNow(HOUR_MS) });
        await publish();
        const all = await listIds({ limit: 100 });
        const { items, nextCursor } = await readPage({ limit: 2 });

        const { publishedAt } = await edit(item, { publishAt: time });

        expect((await listIds())[0]).toBe(item.id);
        const rest = await listIds({ cursor: nextCursor, limit: 100 });
        expect([...items.map(({ id }) => id), ...rest]).toEqual(all);
        expect(await edit(item, { publishAt: time })).toMatchObject({ publishedAt });
    });
});

describe('search', () => {
    test('folds both languages and the captions, and skips symbols and addresses', async () => {
        const item = await publish({
            title: 'Café night',
            body: '## Plan\n\nA **bold** step, [the form](https://example.org/hidden)',
            format: 'markdown',
            language: 'en',
            translation: { title: 'أُمسِية', body: 'في *المكتبة* ٢٠٣٠' },
            captions: ["Rana's 100% \\ stage"],
        });
        const plain = await publish({ body: 'Two ** stars' });

        const found = [
            'CAFE',
            'a bold step',
            'the form',
            'امسيه',
            'في المكتبه 2030',
            "'s 100% \\",
            '%',
        ];
        for (const q of found) expect([q, await listIds({ q })]).toEqual([q, [item.id]]);
        for (const q of ['hidden', '##', 'night plan', '\u064e', '_']) {
            expect([q, await listIds({ q })]).toEqual([q, []]);
        }
        expect(await listIds({ q: '**' })).toEqual([plain.id]);

        await edit(item, { captions: ['Curtain'] });
        expect(await listIds({ q: 'stage' })).toEqual([]);
        expect(await listIds({ q: 'curtain' })).toEqual([item.id]);
    });

    test.each([
        ['common', 120],
        ['rare', 12],
    ])('pages through a %s word', async (q, count) => {
        await sql`
            INSERT INTO news (title, body, search_text, published_at)
            SELECT 'Old', 'Body', CASE WHEN number % ${120 / count} = 0 THEN ${q} ELSE '' END,
                timestamptz '2020-01-01' + number / 30 * interval '1 day'
            FROM generate_series(1, 120) AS number
        `.execute(getDatabase());

        const ids = [];
        let cursor;
        do {
            const page = await readPage({ q, limit: 7, cursor });
            ids.push(...page.items.map(({ id }) => id));
            cursor = page.nextCursor;
        } while (cursor);

        expect([ids.length, new Set(ids).size]).toEqual([count, count]);
    });
});
