import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as tar from 'tar';

import { lockFile } from '../../utils/lockFile.js';
import { connectDevice } from '../support/devices.js';
import { serveInProcess } from '../support/inProcess.js';
import {
    readReleased,
    RELEASED_BACKUP,
    RELEASED_PASSWORD,
    signInToReleased,
    unpackReleasedData,
} from '../support/release.js';
import { runCli } from '../support/runCli.js';
import { BACKEND } from '../support/serverProcess.js';
import { logIn, refresh } from '../support/signInSteps.js';
import { spawnForum } from '../support/spawnForum.js';
import { createStorage } from '../support/testData.js';
import { download } from '../support/uploads.js';
import { waitUntil } from '../support/waitUntil.js';

test.each(Object.entries(readReleased('migrations')))('%s is as released', async (file, hash) => {
    const bytes = await readFile(path.join(BACKEND, 'migrations', file));
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(hash);
});

const readReleasedMedia = async () => {
    const files = new Map();
    const onReadEntry = (entry) =>
        entry.type === 'File' && files.set(`/${entry.path}`, entry.concat());
    await tar.list({ file: RELEASED_BACKUP, onReadEntry }, ['media']);
    return files;
};

// On PostgreSQL where TEST_DATABASE_URL is set.
const restoreReleasedBackup = async () => {
    const storage = await createStorage();
    // By the real command, which must open the database itself, and then end.
    const restored = await runCli(storage.env, 'restore', RELEASED_BACKUP);
    expect(restored).toMatchObject({ code: 0, stderr: '' });
    return storage;
};

test.each([
    ['data folder', unpackReleasedData],
    ['backup', restoreReleasedBackup],
])(
    'the released %s opens whole, and its forum carries on',
    async (_, prepareStorage) => {
        const storage = await prepareStorage();
        // Otherwise the released video may give way to its H.264 copy before it is compared.
        const copyingLock = await lockFile(path.join(storage.env.DATA_DIR, 'videos.lock'));
        const forum = await spawnForum({ storage, serve: serveInProcess });
        try {
            for (const [email, answers] of Object.entries(readReleased('answers'))) {
                const member = await signInToReleased(forum, email);
                await member.get('/news/unread').expect(200, { count: 0, items: [] });
                for (const [url, answer] of Object.entries(answers)) {
                    const { body } = await member.get(url).expect(200);
                    // The upgrade spends a rev on the one editor, so that devices learn of the badge.
                    const upgraded = answer.rev ? { ...answer, rev: answer.rev + 1 } : answer;
                    expect({ [url]: body }).toMatchObject({ [url]: upgraded });
                }
            }
            const editor = await signInToReleased(forum, 'editor@example.org');
            const findNews = async () => (await editor.get('/news?q=اول')).body.items[0];
            expect(await waitUntil(findNews)).toMatchObject({ format: 'plain', translation: null });
            const media = await readReleasedMedia();
            expect(media.size).toBe(15);
            for (const [url, bytes] of media) {
                expect((await download(editor, url).expect(200)).body).toEqual(await bytes);
            }

            const password = RELEASED_PASSWORD;
            await logIn(forum, { email: 'suspended@example.org', password }).expect(403);
            await logIn(forum, { email: 'former@example.org', password }).expect(401);
            const { body } = await refresh(forum, readReleased('phone').secureStore).expect(200);
            const device = await connectDevice(forum.url, body);
            expect(await device.send('After the upgrade')).toMatchObject({ seq: 10 });
        } finally {
            await forum.dispose();
            await copyingLock.close();
        }
    },
    180_000
);
