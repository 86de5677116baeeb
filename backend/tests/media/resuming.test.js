import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import Tinypool from 'tinypool';

import { MB } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { updateUpload } from '../../models/uploads.js';
import { removeExpiredUploads } from '../../services/media/uploadsFolder.js';
import { download, drawPicture, sendUpload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

import { expectRefusal, listFolder, readFixture } from './helpers.js';
import {
    askForMedia,
    beginUpload,
    createUpload,
    readOffset,
    sendBytes,
    sendWhole,
    TUS,
} from './tus.js';

const BYTES = randomBytes(3000);
const GONE = { code: 'not_found', reason: 'media_gone' };

const forum = useForum({ RATE_LIMITS: 'on' });
let member;
let picture;

beforeAll(async () => {
    member = await forum.addMember();
    picture = await drawPicture().jpeg().toBuffer();
});

afterEach(() => jest.restoreAllMocks());

const measureStored = async (id) => (await fs.stat(path.join(forum.dataDir, 'uploads', id))).size;

/** Holds every conversion back until `release()`. */
const holdConversions = () => {
    const { run } = Tinypool.prototype;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const runs = jest.spyOn(Tinypool.prototype, 'run').mockImplementation(async function (...args) {
        await released;
        return run.apply(this, args);
    });
    return { release, listKinds: () => runs.mock.calls.map(([{ kind }]) => kind) };
};

describe('sending', () => {
    test.each(['is cut', 'goes silent'])('goes on from where a link %s', async (fate) => {
        const id = await createUpload(member, BYTES.length, { filename: 'محضر.pdf' });
        const first = request(`${forum.url}/uploads/${id}`, {
            method: 'PATCH',
            headers: {
                ...TUS,
                Authorization: `Bearer ${member.accessToken}`,
                'Content-Type': 'application/offset+octet-stream',
                'Content-Length': BYTES.length,
                'Upload-Offset': 0,
            },
        }).on('error', () => {});
        first.write(BYTES.subarray(0, 1000));
        await waitUntil(async () => (await measureStored(id)) === 1000);
        if (fate === 'is cut') first.destroy();

        expect(await readOffset(member, id)).toBe(1000);
        await expectRefusal(askForMedia(member, id), 409, { reason: 'upload_unfinished' });
        await sendBytes(member, id, 0, BYTES).expect(409);
        await sendBytes(member, id, 1000, BYTES).expect(413);
        await sendBytes(member, id, 1000, BYTES.subarray(1000)).expect(204);

        const { body: media } = await askForMedia(member, id).expect(201);
        expect(media).toMatchObject({ fileName: 'محضر.pdf', fileSize: BYTES.length });
        expect((await download(member, media.url)).body).toEqual(BYTES);
        expect([await readOffset(member, id), await measureStored(id)]).toEqual([BYTES.length, 0]);
        first.destroy();
    });

    test("is for members, and nobody reaches another's upload", async () => {
        const other = await forum.addMember();
        const id = await sendWhole(member, BYTES, { memberId: other.id });
        const own = await createUpload(other, 1);

        await beginUpload(forum.visitor, 1).expect(401);
        await other.head(`/uploads/${id}`).set(TUS).expect(404);
        await other.head(`/uploads/${own}?a=/${id}`).set(TUS).expect('Upload-Length', '1');
        await sendBytes(other, id, 0, BYTES).expect(404);
        await other.delete(`/uploads/${id}`).set(TUS).expect(404);
        await expectRefusal(askForMedia(other, id), 404, GONE);
        await member.get(`/uploads/${id}`).expect(404);
        await askForMedia(member, id).expect(201);
    });

    test.each([
        [50 * MB + 1, {}, 413, { code: 'too_large', maxMb: 50 }],
        [10 * MB + 1, { kind: 'image' }, 413, { code: 'too_large', kind: 'image', maxMb: 10 }],
        [0, {}, 415, { reason: 'empty_file' }],
        [1, { kind: 'constructor' }, 400, { code: 'invalid' }],
    ])('of %i bytes as %j is refused at its creation', (size, metadata, status, error) =>
        expectRefusal(beginUpload(member, size, metadata), status, error)
    );

    test('needs its length, and says what it offers', async () => {
        await member.post('/uploads').set(TUS).set('Upload-Defer-Length', '1').expect(501);

        const { headers } = await forum.visitor.options('/uploads').expect(204);
        expect(headers).toMatchObject({
            'tus-version': '1.0.0',
            'tus-extension': expect.stringContaining('creation'),
        });
    });

    test('counts against the allowance from its creation, and only once', async () => {
        const heavy = await forum.addMember();
        for (let count = 0; count < 20; count += 1) await createUpload(heavy, 50 * MB);
        await createUpload(heavy, 23 * MB);
        const last = await sendWhole(heavy, Buffer.alloc(MB));

        await expectRefusal(beginUpload(heavy, 1), 429, { reason: 'upload_allowance' });
        await askForMedia(heavy, last).expect(201);
    });

    test("stops at the disk's reserve, and goes on when there is room", async () => {
        const id = await createUpload(member, BYTES.length);
        const disk = jest
            .spyOn(fs, 'statfs')
            .mockResolvedValue({ bsize: MB, blocks: 9000, bavail: 512 });

        await expectRefusal(beginUpload(member, 1), 503, { reason: 'disk_full' });
        await expectRefusal(sendBytes(member, id, 0, BYTES), 503, { reason: 'disk_full' });

        disk.mockRestore();
        await sendBytes(member, id, 0, BYTES).expect(204);
    });

    test('leaves nothing once it is cancelled, or a day old', async () => {
        const [cancelled, old, fresh] = await Promise.all(
            [1, 2, 3].map(() => sendWhole(member, BYTES))
        );
        await updateUpload(getDatabase(), old, {
            createdAt: new Date(Date.now() - 25 * 3_600_000),
        });
        for (const id of [old, fresh])
            await fs.utimes(path.join(forum.dataDir, 'uploads', id), 0, 0);

        await member.delete(`/uploads/${cancelled}`).set(TUS).expect(204);
        await removeExpiredUploads();

        const names = await listFolder(forum, 'uploads');
        expect([cancelled, old, fresh].filter((id) => names.includes(id))).toEqual([fresh]);
        for (const id of [cancelled, old, randomUUID()])
            await expectRefusal(askForMedia(member, id), 404, GONE);
    });
});

describe('converting', () => {
    test('happens once, though the first client leaves and others ask meanwhile', async () => {
        const id = await sendWhole(member, picture);
        const { release, listKinds } = holdConversions();
        const ask = () => askForMedia(member, id, 'image');

        const first = ask();
        first.end(() => {});
        await waitUntil(() => listKinds().length === 1);
        first.abort();
        const asking = Promise.all([ask(), ask()]);
        release();

        const answers = [...(await asking), await ask()].map(({ status, body }) => [status, body]);
        expect(answers[0]).toEqual([201, expect.objectContaining({ width: 40 })]);
        expect(answers).toEqual([answers[0], answers[0], answers[0]]);
        expect(listKinds()).toEqual(['image']);
        await askForMedia(member, id, 'file').expect(409);
    });

    test('that is refused is not repeated, and the bytes can still go as a file', async () => {
        const id = await sendWhole(member, await readFixture('61-seconds.mp4'));
        const runs = jest.spyOn(Tinypool.prototype, 'run');
        const tooLong = { code: 'too_long', kind: 'video', maxSeconds: 60 };

        await expectRefusal(askForMedia(member, id, 'video'), 413, tooLong);
        await expectRefusal(askForMedia(member, id, 'video'), 413, tooLong);

        expect(runs).toHaveBeenCalledTimes(1);
        await askForMedia(member, id, 'file').expect(201);
    });

    test("applies the kind's limit, and takes a poster and a waveform", async () => {
        const large = await sendWhole(member, Buffer.alloc(10 * MB + 1));
        await expectRefusal(askForMedia(member, large, 'image'), 413, { maxMb: 10 });

        const video = await sendWhole(member, await readFixture('portrait-with-location.mov'));
        const withPoster = (poster) =>
            member.post('/media?kind=video').field('uploadId', video).attach('poster', poster, 'a');
        await withPoster(BYTES).expect(415);
        await download(member, (await withPoster(picture).expect(201)).body.previewUrl).expect(200);

        const voice = await sendWhole(member, await readFixture('phone-voice.m4a'));
        const { body } = await askForMedia(member, voice, 'voice').send({ waveform: [1, 50] });
        expect(body.waveform).toEqual([1, 50]);
    });

    test('takes turns between members, and skips a whole file whose client has left', async () => {
        const other = await forum.addMember();
        const voice = await readFixture('phone-voice.m4a');
        const { release, listKinds } = holdConversions();
        // Each upload's file is in its work folder once it has been received.
        const waitForFiles = (count) =>
            waitUntil(async () => (await listFolder(forum, 'incoming')).length === count * 2);

        const many = Promise.all(
            [1, 2, 3, 4, 5, 6].map(() => sendUpload(member, picture).expect(201))
        );
        await waitForFiles(6);
        const leaving = sendUpload(member, voice, { kind: 'video' });
        leaving.end(() => {});
        const one = sendUpload(other, voice, { kind: 'voice' }).expect(201).then();
        await waitForFiles(8);
        leaving.abort();
        release();

        await Promise.all([many, one]);
        await waitForFiles(0);
        expect(listKinds().indexOf('voice')).toBeLessThan(4);
        expect(listKinds()).not.toContain('video');
    });
});
