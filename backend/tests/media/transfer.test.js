import fs from 'node:fs';
import { open } from 'node:fs/promises';
import { Writable } from 'node:stream';

import { MB } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { download, sendUpload, upload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

import { isReceiving, listFolder, openUpload } from './helpers.js';

const FILE = { kind: 'file' };
const BYTES = Buffer.from([0, 255, 13, 10, 200, 1]);

const forum = useForum({ RATE_LIMITS: 'on' });
let member;

beforeAll(async () => {
    member = await forum.addMember();
});

afterEach(async () => {
    jest.restoreAllMocks();
    await waitUntil(async () => (await listFolder(forum, 'incoming')).length === 0);
});

describe('files', () => {
    test.each([
        ['محضر الاجتماع.pdf', `filename*=UTF-8''${encodeURIComponent('محضر الاجتماع.pdf')}`],
        ['a"b;c.txt', 'filename="a\\"b;c.txt"'],
        ['50%25.txt', "filename*=UTF-8''50%2525.txt"],
    ])('%s comes back byte for byte under its name', async (name, disposition) => {
        const media = await upload(member, BYTES, { ...FILE, name });

        expect(media).toMatchObject({ fileName: name, fileSize: BYTES.length, previewUrl: null });
        const { body, headers } = await download(member, media.url).expect(200);
        expect(body.equals(BYTES)).toBe(true);
        expect(headers['content-disposition']).toContain(disposition);
    });

    test.each([
        ['محضر.pdf', 'محضر.pdf'],
        ['../../secret', '.._.._secret'],
        ['photo\u202Egpj.exe', 'photogpj.exe'],
        ['a\r\nSet-Cookie: b', 'a Set-Cookie: b'],
        [`${'م'.repeat(300)}.pdf`, `${'م'.repeat(196)}.pdf`],
    ])('a name sent beside the file wins, and is made harmless (%#)', async (given, fileName) => {
        const request = sendUpload(member, BYTES, FILE).field('fileName', given);

        expect((await request.expect(201)).body).toMatchObject({ fileName });
    });

    test.each(['page.html', 'drawing.svg'])('%s downloads, and cannot run', async (name) => {
        const { url } = await upload(member, Buffer.from('<script>1</script>'), { ...FILE, name });

        expect((await download(member, url).expect(200)).headers).toMatchObject({
            'content-type': 'application/octet-stream',
            'content-disposition': expect.stringMatching(/^attachment;/),
            'content-security-policy': expect.stringContaining('sandbox'),
            'x-content-type-options': 'nosniff',
        });
    });
});

describe('downloading', () => {
    test('a range gives only its bytes, and only the member may cache them', async () => {
        const { url } = await upload(member, BYTES, FILE);

        const { body, headers } = await download(member, url).set('Range', 'bytes=0-1').expect(206);

        expect([...body]).toEqual([0, 255]);
        expect(headers['content-range']).toBe('bytes 0-1/6');
        expect(headers['cache-control']).toMatch(/^private, .*immutable/);
        expect(headers.vary).toContain('Cookie');
        await download(member, url).set('Range', 'bytes=99-').expect(416);
    });

    test("a visitor gets nothing, and the web app's cookie only reads", async () => {
        const { url } = await upload(member, BYTES, FILE);
        const { email, password } = member;
        const signIn = await forum.visitor
            .post('/auth/login')
            .send({ email, password, cookie: true });
        const cookies = signIn.headers['set-cookie']
            .map((cookie) => cookie.split(';')[0])
            .join('; ');

        await forum.visitor.get(url).expect(401);
        await forum.visitor.get(url).set('Cookie', cookies).expect(200);
        await sendUpload(forum.visitor, BYTES, FILE).set('Cookie', cookies).expect(401);
    });

    test.each(['..%2Fsecret', '%00', 'unknown.jpg'])('/media/%s is not found', async (name) => {
        await member.get(`/media/${name}`).expect(404);
    });
});

describe('uploading', () => {
    const TOO_LARGE = {
        status: 413,
        body: {
            error: {
                code: 'too_large',
                kind: 'file',
                maxMb: 20,
                message: expect.stringContaining('20 MB'),
            },
        },
    };

    test('a file may be exactly as large as the limit, and no larger', async () => {
        await upload(member, Buffer.alloc(20 * MB), FILE);

        expect(await sendUpload(member, Buffer.alloc(20 * MB + 1), FILE)).toMatchObject(TOO_LARGE);
    });

    test('a client that is still sending receives its refusal', async () => {
        expect(await sendUpload(member, Buffer.alloc(40 * MB), FILE)).toMatchObject(TOO_LARGE);
        await sendUpload(forum.visitor, Buffer.alloc(15 * MB), FILE).expect(401);
    });

    test.each([
        ['declares its size', { 'Content-Length': 500 * MB }, 0],
        ['does not', {}, 21 * MB],
    ])('an oversized upload that %s is refused before it ends', async (_name, headers, bytes) => {
        const { upload: request, answer } = openUpload(forum, member, headers);
        request.write(Buffer.alloc(bytes));

        expect(await answer).toMatchObject(TOO_LARGE);
        request.destroy();
    });

    test('an upload that is cut off leaves nothing behind', async () => {
        const before = await listFolder(forum, 'media');
        const { upload: request } = openUpload(forum, member);
        await waitUntil(() => isReceiving(forum));

        request.destroy();

        await waitUntil(async () => (await listFolder(forum, 'incoming')).length === 0);
        expect(await listFolder(forum, 'media')).toEqual(before);
    });

    test.each([
        ['no body', () => member.post('/media')],
        ['JSON', () => member.post('/media').send({ file: 'a' })],
        ['an unknown kind', () => sendUpload(member, BYTES, { kind: 'poll' })],
        ['another field', () => member.post('/media').attach('photo', BYTES, 'a')],
        ['two files', () => sendUpload(member, BYTES).attach('file', BYTES, 'b')],
        ['no boundary', () => member.post('/media').type('multipart/form-data').send('a')],
        [
            'no end',
            () => member.post('/media').type('multipart/form-data; boundary=a').send('--a\r\n'),
        ],
    ])('a request with %s is invalid', async (_name, send) => {
        expect((await send().expect(400)).body.error.code).toBe('invalid');
    });

    test('the file and its name are synced to the disk before the answer', async () => {
        const handle = await open(forum.dataDir);
        const sync = jest.spyOn(Object.getPrototypeOf(handle), 'sync');
        await handle.close();

        await upload(member, BYTES, FILE);

        expect(sync).toHaveBeenCalledTimes(2);
    });

    test('a full disk is reported, and the next upload works', async () => {
        const error = Object.assign(new Error('No space'), { code: 'ENOSPC', syscall: 'write' });
        jest.spyOn(fs, 'createWriteStream').mockImplementationOnce(
            () => new Writable({ write: (_chunk, _encoding, done) => done(error) })
        );

        const { body } = await sendUpload(member, Buffer.alloc(MB), FILE).expect(503);

        expect(body.error).toMatchObject({ code: 'unavailable', reason: 'disk_full' });
        await upload(member, BYTES, FILE);
    });

    test('unfinished uploads count against the allowance, until they are cut off', async () => {
        const heavy = await forum.addMember();
        const readTally = async () => {
            const tallies = getDatabase().selectFrom('uploadTallies').select('bytes');
            return (await tallies.where('memberId', '=', heavy.id).executeTakeFirst())?.bytes;
        };
        const unfinished = Array.from({ length: 51 }, () =>
            openUpload(forum, heavy, { 'Content-Length': 20 * MB })
        );
        await waitUntil(async () => (await readTally()) === 1020 * MB);

        await sendUpload(heavy, Buffer.alloc(5 * MB), FILE).expect(429);
        for (const { upload: request } of unfinished) request.destroy();

        await waitUntil(async () => (await readTally()) === 0);
        await upload(heavy, Buffer.alloc(5 * MB), FILE);
        expect(await readTally()).toBe(5 * MB);
    });

    test("a member's daily allowance is theirs alone, and renews the next day", async () => {
        const heavy = await forum.addMember();
        const setTally = (values) =>
            getDatabase()
                .updateTable('uploadTallies')
                .set(values)
                .where('memberId', '=', heavy.id)
                .execute();
        await upload(heavy, BYTES, FILE);
        await setTally({ bytes: 1023 * MB });

        const send = () => sendUpload(heavy, Buffer.alloc(0.75 * MB), FILE);
        const answers = await Promise.all([send(), send(), send()]);

        expect(answers.map(({ status }) => status).sort()).toEqual([201, 429, 429]);
        expect((await send()).body.error).toMatchObject({
            reason: 'upload_allowance',
            maxMb: 1024,
            retryAfterMs: expect.any(Number),
        });
        await upload(member, Buffer.alloc(MB), FILE);
        await setTally({ day: '2020-01-01' });
        await send().expect(201);
        await send().expect(201);
    });
});
