import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';

import { MB } from '../../../common/limits.js';
import { readSnapshot } from '../../services/backup/snapshot.js';
import { download, sendUpload, upload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

import { expectRefusal, isReceiving, listFolder, openUpload } from './helpers.js';

const FILE = { kind: 'file' };
const DISK_FULL = { code: 'unavailable', reason: 'disk_full' };

const forum = useForum();
let member;

const setDisk = ({ sizeMb, freeMb }) =>
    jest.spyOn(fs, 'statfs').mockResolvedValue({ bsize: MB, blocks: sizeMb, bavail: freeMb });

const send = (megabytes) => sendUpload(member, Buffer.alloc(megabytes * MB), FILE);

beforeAll(async () => {
    member = await forum.addMember();
});

afterEach(() => jest.restoreAllMocks());

test.each([
    ['512 MB of a large disk', { sizeMb: 50_000, freeMb: 514 }],
    ['a third of a small disk', { sizeMb: 300, freeMb: 102 }],
])('uploads leave %s, and all else goes on', async (_name, disk) => {
    setDisk(disk);
    const { url } = await upload(member, Buffer.alloc(MB), FILE);

    await expectRefusal(send(3), 503, DISK_FULL);

    await download(member, url).expect(200);
    await member.patch('/account').send({ bio: 'Still works' }).expect(200);
});

test('a backup makes no copy of the database that would cut into the reserve', async () => {
    setDisk({ sizeMb: 50_000, freeMb: 512 + 1 });
    const folder = join(forum.dataDir, 'work');
    const reader = { onTaken: async () => {}, read: async () => ({ hasCopy: existsSync(folder) }) };

    expect(await readSnapshot(folder, reader, () => {})).toEqual({ hasCopy: false });
});

test('room that an unfinished upload will need is not given to another', async () => {
    setDisk({ sizeMb: 50_000, freeMb: 512 + 11 });
    const { upload: unfinished } = openUpload(forum, member, { 'Content-Length': 10 * MB });
    await waitUntil(() => isReceiving(forum));

    await expectRefusal(send(2), 503, DISK_FULL);

    unfinished.destroy();
    await waitUntil(async () => (await listFolder(forum, 'incoming')).length === 0);
    await send(2).expect(201);
});
