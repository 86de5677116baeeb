import fs from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { getDatabase } from '../../config/database.js';
import { createClusterCopier } from '../../config/embedded/copyCluster.js';
import { refillTables } from '../../models/wholeTables.js';
import { readSnapshot } from '../../services/backup/snapshot.js';
import { seatMember } from '../support/devices.js';
import { useForum } from '../support/useForum.js';

const forum = useForum();
let member;

beforeAll(async () => {
    member = await seatMember(forum);
});

afterEach(() => jest.restoreAllMocks());

const readRoom = async (db) => ({
    ...(await db.selectFrom('roomState').select('seq').executeTakeFirst()),
    messages: await db.selectFrom('messages').select('id').execute(),
});

const takeSnapshot = (read) => readSnapshot(forum.dataDir, { onTaken: () => {}, read }, () => {});

test('a snapshot of a busy room is of one instant, and members send while it is read', async () => {
    const before = await member.send('Before');
    let isSending = true;
    const keepSending = async () => {
        while (isSending) await member.send('Meanwhile');
    };
    const sending = keepSending();

    const { after, seq, messages } = await takeSnapshot(async (db) => {
        isSending = false;
        return { after: await member.send('After'), ...(await readRoom(db)) };
    });
    await sending;

    expect(messages).toHaveLength(seq);
    expect(messages).toContainEqual({ id: before.id });
    expect(messages).not.toContainEqual({ id: after.id });
    expect(await fs.readdir(forum.dataDir)).not.toContain('snapshot');
}, 60_000);

test('a disk with no room for a copy still gives a snapshot', async () => {
    const { id } = await member.send('On a full disk');
    jest.spyOn(fs, 'statfs').mockResolvedValue({ bsize: 4096, blocks: 1e7, bavail: 100 });
    expect((await takeSnapshot(readRoom)).messages).toContainEqual({ id });
});

test('a second pass over a folder brings what was changed, added and removed', async () => {
    const [source, target] = ['source', 'target'].map((name) => path.join(forum.dataDir, name));
    // A file system with coarse times can give two writes the same one.
    const now = new Date();
    const write = async (name, text) => {
        await fs.writeFile(path.join(source, name), text);
        await fs.utimes(path.join(source, name), now, now);
    };
    await fs.mkdir(source);
    await write('changed', 'old');
    await write('removed', 'old');
    const bringUpToDate = createClusterCopier(source, target);
    jest.spyOn(Date, 'now').mockReturnValue(Number(now));
    await bringUpToDate();

    await write('changed', 'new');
    await write('added', 'new');
    await fs.rm(path.join(source, 'removed'));
    await bringUpToDate();

    expect((await fs.readdir(target)).sort()).toEqual(['added', 'changed']);
    expect(await fs.readFile(path.join(target, 'changed'), 'utf8')).toBe('new');
});

test('ANALYZE leaves out the search keys, also once a restore has built their indexes anew', async () => {
    const restore = await getDatabase().startTransaction().execute();
    try {
        await refillTables(restore, () => {});
        const { rows } = await sql`
            SELECT attstattarget AS target FROM pg_attribute WHERE attname = 'search_keys'
        `.execute(restore);
        expect(rows).toEqual([{ target: 0 }, { target: 0 }]);
    } finally {
        await restore.rollback().execute();
    }
});
