import { randomBytes } from 'node:crypto';

import { readHistory } from '../../../backend/tests/support/devices';
import { spawnForum } from '../../../backend/tests/support/spawnForum';
import { download, drawPicture } from '../../../backend/tests/support/uploads';
import { MB } from '../../../common/limits';

import { createHardware } from './support/deviceModules';
import { eventually, switchOffPhones, switchOnPhone } from './support/phones';

let forum;

beforeAll(async () => {
    forum = await spawnForum();
});

afterAll(() => {
    switchOffPhones();
    return forum.dispose();
});

const toFile = (name, bytes) => ({ uri: name, name, size: bytes.length, blob: new Blob([bytes]) });

const startPhoneBehind = async (link) => {
    const member = await forum.addMember();
    const phone = await switchOnPhone(forum, { ...createHardware(), link });
    await phone.signIn(member);
    await phone.settle();
    return { member, phone };
};

test('a file arrives whole and costs its size once, through cuts and both restarts', async () => {
    const { member, phone } = await startPhoneBehind({ kbps: 20_000, cutEveryBytes: 1.3 * MB });
    const waitUntilSent = (count) =>
        eventually(() => expect(phone.countSentBytes()).toBeGreaterThan(count));
    const bytes = randomBytes(8 * MB);
    await phone.act('queueAttachment', {
        attachment: { kind: 'file', file: toFile('محضر.bin', bytes) },
    });

    await waitUntilSent(3 * MB);
    const sentBeforeRestart = phone.countSentBytes();
    await phone.restart();
    await waitUntilSent(2 * MB);
    await forum.restart();
    await phone.settle();

    const { items } = await readHistory(member);
    expect(items).toMatchObject([{ fileName: 'محضر.bin' }]);
    expect((await download(member, items[0].mediaUrl)).body.equals(bytes)).toBe(true);
    expect(sentBeforeRestart + phone.countSentBytes()).toBeLessThan(1.1 * bytes.length);
    await eventually(() => expect(phone.hardware.files.size).toBe(0));
});

test('a video that the server refuses goes as a file without being sent again', async () => {
    const { member, phone } = await startPhoneBehind();
    const file = toFile('clip.mov', randomBytes(MB));
    await phone.act('queueAttachment', { attachment: { kind: 'video', file } });
    await eventually(() => expect(phone.getRows().at(-1).failure.code).toBe('unsupported'));

    await phone.act('sendAsFile', phone.getRows().at(-1).clientId);
    await phone.settle();
    expect((await readHistory(member)).items[0]).toMatchObject({ type: 'file', fileSize: MB });
    expect(phone.countSentBytes()).toBeLessThan(1.1 * MB);
});

test('an avatar picked offline is set after a restart', async () => {
    const { member, phone } = await startPhoneBehind();
    phone.setNetwork(false);
    await phone.act('queueAvatar', toFile('me.jpg', await drawPicture().jpeg().toBuffer()));
    await phone.restart();
    phone.setNetwork(true);
    await phone.settle();
    expect((await member.get('/account')).body.avatarUrl).toMatch(/^\/media\//);
});
