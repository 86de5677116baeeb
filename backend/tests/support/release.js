// What the released code stored. See ../releases/README.md.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as tar from 'tar';

import { createClient } from './clients.js';
import { BACKEND } from './serverProcess.js';
import { spawnForum } from './spawnForum.js';
import { createTempDir, removeDir } from './testData.js';

const FOLDER = path.join(BACKEND, 'tests', 'releases', '0.2.0');

export const RELEASED_BACKUP = path.join(FOLDER, 'backup.tar.gz');

export const RELEASED_PASSWORD = 'a long example password';

export const readReleased = (name) => JSON.parse(readFileSync(path.join(FOLDER, `${name}.json`)));

/** A copy of the released DATA_DIR, as `storage` for `spawnForum`. */
export const unpackReleasedData = async () => {
    const dataDir = await createTempDir();
    await tar.extract({ file: path.join(FOLDER, 'data.tar.br'), cwd: dataDir });
    return { env: { DATA_DIR: dataDir }, dispose: () => removeDir(dataDir) };
};

export const spawnReleasedForum = async (env) =>
    spawnForum({ env, storage: await unpackReleasedData() });

export const signInToReleased = async (forum, email) => {
    const credentials = { email, password: RELEASED_PASSWORD };
    const { body } = await forum.visitor.post('/auth/login').send(credentials).expect(200);
    return {
        ...body,
        ...credentials,
        ...createClient(forum.url, body.accessToken),
        id: body.user.id,
    };
};

/** The end of the room's history, newest first, once a released device has sent its outbox. */
export const DRAINED_OUTBOX = [
    { type: 'image', text: 'Unsent photo', media: { width: 40, height: 30 } },
    {
        text: 'Unsent reply',
        replyToId: readReleased('answers')['member@example.org']['/messages'].items[0].id,
    },
    { text: 'Where are you?', reactions: [{ emoji: '👍', count: 1 }] },
];
