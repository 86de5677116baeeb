import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { readHistory, seatMember } from '../support/devices.js';
import { startPostgres } from '../support/postgresCluster.js';
import { runCli } from '../support/runCli.js';
import { spawnForum } from '../support/spawnForum.js';
import { createStorage } from '../support/testData.js';
import { download, uploadPicture } from '../support/uploads.js';

// One forum, which begins on the embedded database and moves to PostgreSQL in the same folder.
let cluster;
let forum;
let member;
let backup;
let own;
let empty;

const listMedia = () => readdir(path.join(forum.dataDir, 'media'));

const expectRefused = async (env, args, pattern) => {
    const before = await listMedia();
    const { code, stderr } = await runCli({ PORT: '0', ...env }, ...args);
    expect([code, stderr]).toEqual([1, expect.stringMatching(pattern)]);
    expect(await listMedia()).toEqual(before);
};

beforeAll(async () => {
    cluster = await startPostgres();
    [own, empty] = [await createStorage(cluster.url), await createStorage(cluster.url)];
    forum = await spawnForum({ clusterUrl: null });
    own.env = { ...own.env, DATA_DIR: forum.dataDir };
    member = await seatMember(forum);
    await member.send({ type: 'image', mediaUrl: (await uploadPicture(member)).url });
    await forum.stop();
    backup = path.join(forum.dataDir, 'forum.tar.gz');
    await runCli(forum.env, 'backup', backup);
}, 180_000);

afterAll(async () => {
    await Promise.all([forum, own, empty].map(({ dispose }) => dispose()));
    await cluster.dispose();
});

test('only a restore moves a folder to PostgreSQL', async () => {
    await expectRefused(own.env, [], /Unset DATABASE_URL/);
    expect(await runCli(own.env, 'restore', backup)).toMatchObject({ code: 0, stderr: '' });

    forum.env.DATABASE_URL = own.env.DATABASE_URL;
    await forum.restart();
    const { items } = await readHistory(member);
    await download(member, items[0].mediaUrl).expect(200);
    await uploadPicture(member);
    await forum.stop();
});

test('with DATABASE_URL forgotten, nothing starts, is backed up or is erased', async () => {
    for (const args of [[], ['backup', '--replace', backup], ['restore', '--replace', backup]]) {
        await expectRefused({ DATA_DIR: forum.dataDir }, args, /Set DATABASE_URL/);
    }
    expect(existsSync(path.join(forum.dataDir, 'database'))).toBe(false);
});

test('nor with the DATABASE_URL of an empty database', async () => {
    const env = { ...empty.env, DATA_DIR: forum.dataDir };
    await expectRefused(env, [], /it is empty/);
    await expectRefused(env, ['backup', '--replace', backup], /it is empty/);
    await expectRefused(env, ['restore', '--replace', backup], /has media of neither/);
});

test('with the wrong DATA_DIR, a restore is refused and a backup says what it lacks', async () => {
    const env = { ...own.env, DATA_DIR: empty.env.DATA_DIR };
    await expectRefused(env, ['restore', '--replace', backup], /is not the folder of the forum/);
    await expectRefused(env, ['backup', '--replace', backup], /There is no forum/);

    await (await spawnForum({ sharing: { env } })).stop();
    await expectRefused(env, ['backup', `${backup}.2`], /lacks 2 of the forum's media files/);
});
