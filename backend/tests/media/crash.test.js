import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, utimes } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';

import { spawnForum } from '../support/spawnForum.js';
import { download, upload } from '../support/uploads.js';
import { waitUntil } from '../support/waitUntil.js';

import { isReceiving, listFolder, openUpload } from './helpers.js';

let forum;

beforeAll(async () => {
    forum = await spawnForum();
}, 180_000);

afterAll(() => forum?.dispose());

test('kill -9 during uploads loses no acknowledged file, and leaves no temporary one', async () => {
    const member = await forum.addMember();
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

    for (const { url, bytes } of acknowledged) {
        expect((await download(member, url).expect(200)).body.equals(bytes)).toBe(true);
    }
    expect((await listFolder(forum, 'incoming')).sort()).toEqual(othersWork);
});
