import { rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { tidyDatabase } from '../../config/embedded/housekeeping.js';
import { draftMessage, seatMember, readHistory } from '../support/devices.js';
import { serveInProcess } from '../support/inProcess.js';
import { runCli } from '../support/runCli.js';
import { BACKEND } from '../support/serverProcess.js';
import { expectRefusal } from '../support/signInSteps.js';
import { spawnForum } from '../support/spawnForum.js';
import { createTempDir, removeDir } from '../support/testData.js';
import { sendUpload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

describe('a server on the embedded database', () => {
    let folder;
    let forum;

    beforeAll(async () => {
        folder = await createTempDir();
        const env = {
            NODE_OPTIONS: `--require ${JSON.stringify(`${BACKEND}/tests/support/watchedDisk.cjs`)}`,
            SYNC_TALLY: path.join(folder, 'syncs'),
            DISK_FULL_FLAG: path.join(folder, 'full'),
        };
        forum = await spawnForum({ env, clusterUrl: null });
    });

    afterAll(() => Promise.all([forum.dispose(), removeDir(folder)]));

    test('syncs each commit before it answers', async () => {
        const member = await forum.addMember();
        const countSyncs = async () => (await stat(forum.env.SYNC_TALLY)).size;
        for (let commit = 0; commit < 20; commit++) {
            const before = await countSyncs();
            await member
                .patch('/account')
                .send({ bio: `Edit ${commit}` })
                .expect(200);
            expect(await countSyncs()).toBeGreaterThan(before);
        }
    });

    test('keeps a second server out of its folder', async () => {
        const member = await forum.addMember();
        const second = await runCli({ DATA_DIR: forum.dataDir, PORT: '0' });
        expect(second).toMatchObject({
            code: 1,
            stderr: `Another server is already using ${forum.dataDir}.\n`,
        });
        await member.get('/account').expect(200, member.user);
    });

    test('acknowledges nothing while the disk is full, and recovers by itself', async () => {
        const member = await seatMember(forum);
        await member.send('Before');
        const refused = draftMessage('Refused, then sent again');
        const diskFull = { code: 'unavailable', reason: 'disk_full' };

        await writeFile(forum.env.DISK_FULL_FLAG, '');
        const upload = sendUpload(member, Buffer.from('Example minutes'), { kind: 'file' });
        expect(await expectRefusal(upload, 503, 'unavailable')).toMatchObject(diskFull);
        expect((await member.ask('message.send', refused)).error).toMatchObject(diskFull);
        await member.patch('/account').send({ bio: 'Refused' }).expect(503);

        await rm(forum.env.DISK_FULL_FLAG);
        await waitUntil(() => forum.visitor.get('/health').expect(200));
        await member.act('message.send', refused);
        const { items } = await readHistory(member);
        expect(items.map(({ text }) => text)).toEqual([refused.text, 'Before']);
        await member.get('/account').expect(200, member.user);
    });

    test('says what to do with a database of another PostgreSQL version', async () => {
        await forum.stop();
        await writeFile(path.join(forum.dataDir, 'database', 'PG_VERSION'), '17\n');
        await expect(serveInProcess(forum.env)).rejects.toThrow(/made by PostgreSQL 17.*backup/);
    });
});

describe('housekeeping', () => {
    useForum();

    test('keeps a table that is rewritten from growing', async () => {
        const run = (text) => sql.raw(text).execute(getDatabase());
        const rewrite = async () => {
            await run('UPDATE churn SET number = number + 1');
            await tidyDatabase(getDatabase());
            return (await run("SELECT pg_relation_size('churn') AS size")).rows[0].size;
        };

        await run('CREATE TABLE churn AS SELECT generate_series(1, 5000) AS number');
        const settled = await rewrite();
        for (let round = 0; round < 5; round++) {
            expect(await rewrite()).toBeLessThanOrEqual(settled * 1.1);
        }
    });
});
