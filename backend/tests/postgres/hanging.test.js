import path from 'node:path';

import pg from 'pg';

import { layCable } from '../support/cable.js';
import { draftMessage, readHistory, seatMember } from '../support/devices.js';
import { startPostgres } from '../support/postgresCluster.js';
import { runCli } from '../support/runCli.js';
import { spawnForum } from '../support/spawnForum.js';
import { createStorage } from '../support/testData.js';
import { waitUntil } from '../support/waitUntil.js';

const TIMEOUT_SEC = 2;

let cluster;
let storage;
let cable;
let forum;
let admin;

beforeAll(async () => {
    cluster = await startPostgres();
    storage = await createStorage(cluster.url);
    const url = new URL(storage.env.DATABASE_URL);
    cable = await layCable(url);
    url.port = new URL(cable.url).port;
    const env = { DATABASE_URL: url.href, DATABASE_TIMEOUT_SEC: String(TIMEOUT_SEC) };
    forum = await spawnForum({ sharing: storage, env });
    admin = new pg.Client(storage.env.DATABASE_URL);
    await admin.connect();
}, 180_000);

afterAll(async () => {
    await admin.end();
    await forum.dispose();
    cable.unplug();
    await storage.dispose();
    await cluster.dispose();
});

const expectRecovery = async (begin, end) => {
    const member = await seatMember(forum);
    const draft = draftMessage('Held up');
    await begin();
    expect((await member.ask('message.send', draft)).error.code).toBe('unavailable');
    await end?.();
    await waitUntil(() => member.act('message.send', draft));
    const { items } = await waitUntil(() => readHistory(member, { mine: true }));
    expect(items).toMatchObject([{ text: draft.text }]);
};

test('a write that waits too long for a lock is refused, and the room carries on', () =>
    expectRecovery(
        () => admin.query('BEGIN; SELECT FROM room_state FOR UPDATE'),
        () => admin.query('COMMIT')
    ));

test('a backup waits for longer than that', async () => {
    await admin.query('BEGIN; LOCK TABLE news');
    const backup = runCli(forum.env, 'backup', path.join(forum.dataDir, 'slow.tar.gz'));
    const findLongWait = `SELECT FROM pg_locks WHERE NOT granted
        AND waitstart < clock_timestamp() - interval '${TIMEOUT_SEC + 3} seconds'`;
    await waitUntil(async () => (await admin.query(findLongWait)).rowCount);
    await admin.query('COMMIT');
    expect(await backup).toMatchObject({ code: 0, stderr: '' });
});

test('connections that fall silent are given up, and the server still stops', async () => {
    await expectRecovery(cable.silence);
    cable.silence();
    expect(await forum.stop()).toBe(0);
});
