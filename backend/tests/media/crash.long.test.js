import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, utimes } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';

import { readChangedMessages, seatMember } from '../support/devices.js';
import { spawnForum } from '../support/spawnForum.js';
import { download, upload } from '../support/uploads.js';
import { waitUntil } from '../support/waitUntil.js';

import { isReceiving, listFolder, openUpload, readFixture } from './helpers.js';
import { askForMedia, createUpload, readOffset, sendBytes } from './tus.js';

let forum;

beforeAll(async () => {
    forum = await spawnForum({ env: { PATH: '' } });
}, 180_000);

afterAll(() => forum?.dispose());

test('kill -9 during uploads loses no acknowledged file, and leaves no temporary one', async () => {
    const member = await forum.addMember();
    const resumable = randomBytes(2000);
    const uploadId = await createUpload(member, resumable.length);
    await sendBytes(member, uploadId, 0, resumable.subarray(0, 500)).expect(204);
    openUpload(forum, member);
    await waitUntil(() => isReceiving(forum));

    const acknowledged = [];
    const keepUploading = async () => {
        for (;;) {
            const bytes = randomBytes(200_000);
            acknowledged.push({ bytes, ...(await upload(member, bytes, { kind: 'file' })) });
        }
    };
    const uploading = Promise.allSettled([keepUploading(), keepUploading(), keepUploading()]);
    await waitUntil(() => acknowledged.length >= 10);
    await forum.kill();
    await uploading;

    const othersWork = [
        `${process.pid}@${hostname()}@live`,
        `${forum.pid}@another-host@live`,
    ].sort();
    for (const name of othersWork) await mkdir(path.join(forum.dataDir, 'incoming', name));
    const stale = path.join(forum.dataDir, 'incoming', '1@another-host@stale');
    await mkdir(stale);
    await utimes(stale, 0, 0);
    await forum.restart();
    await waitUntil(() => !existsSync(stale));

    expect(await readOffset(member, uploadId)).toBe(500);
    await sendBytes(member, uploadId, 500, resumable.subarray(500)).expect(204);
    acknowledged.push({ bytes: resumable, ...(await askForMedia(member, uploadId)).body });
    for (const { url, bytes } of acknowledged) {
        expect((await download(member, url).expect(200)).body.equals(bytes)).toBe(true);
    }
    expect((await listFolder(forum, 'incoming')).sort()).toEqual(othersWork);
});

test('without ffmpeg the server says so, and a later start with it makes the copy', async () => {
    const member = await seatMember(forum);
    const { url } = await upload(member, await readFixture('browser-vp8.webm'), { kind: 'video' });
    const { rev } = await member.send({ type: 'video', mediaUrl: url });
    await download(member, url).expect(200);
    const count = (text) => forum.output.split(text).length - 1;
    expect(count('ffmpeg is not installed')).toBe(count('is running at'));

    await forum.kill();
    forum.env.PATH = process.env.PATH;
    await forum.restart();

    await waitUntil(async () =>
        (await readChangedMessages(member, rev))[0]?.mediaUrl.endsWith('.mp4')
    );
});
