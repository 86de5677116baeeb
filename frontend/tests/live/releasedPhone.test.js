import path from 'node:path';

import { readHistory } from '../../../backend/tests/support/devices';
import {
    DRAINED_OUTBOX,
    readReleased,
    signInToReleased,
    spawnReleasedForum,
} from '../../../backend/tests/support/release';

import { createHardware } from './support/deviceModules';
import { eventually, switchOffPhones, switchOnPhone } from './support/phones';

let forum;

beforeAll(async () => {
    forum = await spawnReleasedForum();
});

afterAll(() => {
    switchOffPhones();
    return forum.dispose();
});

test('a released phone is still signed in, and sends what it had queued', async () => {
    const { asyncStorage, secureStore, files } = readReleased('phone');
    const toKeptFile = ([uri, bytes]) => [
        path.basename(uri),
        new Blob([Buffer.from(bytes, 'base64')]),
    ];
    const phone = await switchOnPhone(forum, {
        ...createHardware(),
        values: new Map(Object.entries(asyncStorage)),
        secrets: new Map(Object.entries(secureStore)),
        files: new Map(Object.entries(files).map(toKeptFile)),
    });
    await phone.settle();

    const editor = await signInToReleased(forum, 'editor@example.org');
    expect((await readHistory(editor, { limit: 3 })).items).toMatchObject(DRAINED_OUTBOX);
    await eventually(async () =>
        expect((await editor.get('/account')).body.displayName).toBe('Unsent name')
    );
});
