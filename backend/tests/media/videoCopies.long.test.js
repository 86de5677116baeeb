import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getDatabase } from '../../config/database.js';
import { probeVideo } from '../../services/media/ffmpeg.js';
import { lockFile } from '../../utils/lockFile.js';
import { readChangedMessages, seatMember } from '../support/devices.js';
import { download, upload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';
import { waitUntil } from '../support/waitUntil.js';

import { isOnDisk, readFixture } from './helpers.js';
import { askForMedia, sendWhole } from './tus.js';

const forum = useForum();
let sender;
let editor;

beforeAll(async () => {
    sender = await seatMember(forum);
    editor = await seatMember(forum, {}, forum.addEditor);
});

const uploadVideo = async (name) => upload(sender, await readFixture(name), { kind: 'video' });

const sendVideo = ({ url }) => sender.send({ type: 'video', mediaUrl: url, text: 'A clip' });

const hearCopy = ({ id }) => editor.hear('message.updated', (message) => message.id === id);

const probe = ({ url }) => probeVideo(path.join(forum.dataDir, url));

const findRow = ({ url }) =>
    getDatabase().selectFrom('media').selectAll().where('url', '=', url).executeTakeFirst();

/** Takes the turn that the copier needs, as another server would. */
const whilePaused = async (work) => {
    let lock;
    await waitUntil(async () => (lock = await lockFile(path.join(forum.dataDir, 'videos.lock'))));
    return work().finally(() => lock.close());
};

test('an HDR clip goes at once, and then becomes an upright H.264 copy with a poster', async () => {
    const uploadId = await sendWhole(sender, await readFixture('hdr-portrait.mov'));
    const { body: original } = await askForMedia(sender, uploadId, 'video').expect(201);
    const sent = await sendVideo(original);
    expect(sent.media).toMatchObject({ width: 1080, height: 1920, previewUrl: null });

    const updated = await hearCopy(sent);

    const { media } = updated;
    expect(updated).toMatchObject({
        seq: sent.seq,
        text: 'A clip',
        mediaUrl: media.url,
        senderId: sender.id,
    });
    expect(media).toMatchObject({ width: 720, height: 1280, durationSec: 1 });
    expect(await probe(media)).toMatchObject({
        picture: {
            codec_name: 'h264',
            pix_fmt: 'yuv420p',
            color_transfer: 'bt709',
            r_frame_rate: '30/1',
        },
        sound: { codec_name: 'aac' },
    });
    expect((await download(editor, media.url).expect(200)).body.includes('48.858')).toBe(false);
    // The clip is a strong red, which is a pale brown without tone mapping.
    const { dominant } = await sharp((await download(editor, media.previewUrl)).body).stats();
    expect(dominant.r / dominant.g).toBeGreaterThan(2.5);

    expect(await readChangedMessages(editor, sent.rev)).toMatchObject([{ id: sent.id, media }]);
    await askForMedia(sender, uploadId, 'video').expect(201, media);
    await download(sender, original.url).expect(404);
    await waitUntil(async () => !(await isOnDisk(forum, original.url)));
});

test('every message and report that holds a WebM follows, and the copy goes with the last', async () => {
    const original = await uploadVideo('browser-vp8.webm');
    const [kept, removed] = await whilePaused(async () => {
        const messages = [await sendVideo(original), await sendVideo(original)];
        await editor
            .post('/reports')
            .send({ messageId: messages[1].id, reason: 'spam' })
            .expect(201);
        await sender.act('message.delete', { messageId: messages[1].id });
        await editor.hear('reports.changed');
        editor.heard.length = 0;
        return messages;
    });

    const { media } = await hearCopy(kept);
    await editor.hear('reports.changed');
    await sender.act('message.delete', { messageId: kept.id });

    const [report] = (await editor.get('/reports')).body.items;
    expect(JSON.stringify(report)).toContain(removed.id);
    expect(JSON.stringify(report)).toContain(media.url);
    await download(editor, media.url).expect(200);
    await download(sender, media.url).expect(404);
    await editor.post(`/reports/${report.id}/resolution`).send({ action: 'dismiss' });
    await waitUntil(async () => !(await isOnDisk(forum, media.url)));
});

test('H.264 stays as it is, and a video that ffmpeg cannot read holds up no other', async () => {
    const fine = await uploadVideo('portrait-with-location.mov');
    const old = await uploadVideo('old-phone.mp4');
    const damaged = await uploadVideo('browser-vp8.webm');
    await writeFile(path.join(forum.dataDir, damaged.url), 'Not a video');

    const [sent] = [await sendVideo(old), await sendVideo(fine), await sendVideo(damaged)];

    expect((await probe((await hearCopy(sent)).media)).picture.codec_name).toBe('h264');
    await waitUntil(async () => (await findRow(damaged)).copyFailures === 3);
    expect(await findRow(fine)).toMatchObject({ playsEverywhere: true, memberHolds: 1 });
    await download(editor, damaged.url).expect(200);
});
