import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

import { WAVEFORM } from '../../../common/limits.js';
import { download, drawPicture, sendUpload, upload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

import { expectRefusal, readFixture } from './helpers.js';

const LOCATION = '+48.8584+002.2945';

const forum = useForum();
let member;

beforeAll(async () => {
    member = await forum.addMember();
});

const inspectRecording = async (url) => {
    const { body: bytes, type } = await download(member, url).expect(200);
    const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    const codecs = await Promise.all((await input.getTracks()).map((track) => track.getCodec()));
    return { bytes, input, type, codecs: codecs.sort() };
};

describe('video', () => {
    test("a phone's video keeps its rotation and sound, loses its location, and starts fast", async () => {
        const original = await readFixture('portrait-with-location.mov');
        expect(original.includes(LOCATION)).toBe(true);

        const { body: media } = await sendUpload(member, original, { kind: 'video' })
            .attach('poster', await drawPicture().jpeg().toBuffer(), 'poster.jpg')
            .expect(201);

        expect(media).toMatchObject({
            width: 48,
            height: 64,
            durationSec: 2,
            placeholder: expect.any(String),
        });
        await download(member, media.previewUrl).expect('Content-Type', 'image/webp');
        const { bytes, input, ...stored } = await inspectRecording(media.url);
        expect(stored).toEqual({ type: 'video/mp4', codecs: ['aac', 'avc'] });
        expect(await (await input.getPrimaryVideoTrack()).getRotation()).toBe(270);
        expect(bytes.includes(LOCATION)).toBe(false);
        expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    });

    test.each([
        ['browser-vp8.webm', { type: 'video/webm', codecs: ['opus', 'vp8'] }],
        ['browser-h264.webm', { type: 'video/mp4', codecs: ['aac', 'avc'] }],
    ])('%s, which states no duration, is stored as %j', async (name, stored) => {
        const media = await upload(member, await readFixture(name), { kind: 'video' });

        expect(media).toMatchObject({ width: 72, height: 96, durationSec: 2, previewUrl: null });
        expect(await inspectRecording(media.url)).toMatchObject(stored);
    });

    test('a codec that cannot be rewritten keeps its frames, and still loses its location', async () => {
        const original = await readFixture('old-phone.mp4');
        expect(original.includes('loci')).toBe(true);

        const media = await upload(member, original, { kind: 'video' });

        expect(media).toMatchObject({ width: 64, height: 48, durationSec: 2 });
        const { body: bytes } = await download(member, media.url).expect(200);
        const tags = original.indexOf('udta');
        expect(bytes.subarray(0, tags)).toEqual(original.subarray(0, tags));
        expect(bytes.toString('latin1', tags).replaceAll('\0', '')).toBe('free');
    });

    test.each([
        ['old-with-data-track.mp4', 415, { code: 'unsupported' }],
        ['61-seconds.mp4', 413, { code: 'too_long', kind: 'video', maxSeconds: 60 }],
        ['ac3-sound.mp4', 415, { code: 'unsupported' }],
        ['phone-voice.m4a', 415, { code: 'unsupported' }],
        ['red.heic', 415, { code: 'unsupported' }],
    ])('%s is refused', async (name, status, error) => {
        await expectRefusal(
            sendUpload(member, await readFixture(name), { kind: 'video' }),
            status,
            error
        );
    });
});

describe('voice', () => {
    const KIND = { kind: 'voice' };
    const waveform = Array.from({ length: WAVEFORM.bars }, (_, index) => index);

    test.each(['browser-voice.webm', 'phone-voice.m4a'])(
        '%s is stored as AAC .m4a with no tags',
        async (name) => {
            const { body: media } = await sendUpload(member, await readFixture(name), KIND)
                .field('waveform', JSON.stringify(waveform))
                .expect(201);

            expect(media).toMatchObject({
                url: expect.stringMatching(/\.m4a$/),
                durationSec: 2,
                waveform,
            });
            const { bytes, type, codecs } = await inspectRecording(media.url);
            expect({ type, codecs }).toEqual({ type: 'audio/mp4', codecs: ['aac'] });
            expect(bytes.includes('loci')).toBe(false);
        }
    );

    test('an audio file keeps the name that is sent with it, and a recording has none', async () => {
        const bytes = await readFixture('tagged-voice.mp3');
        const { body } = await sendUpload(member, bytes, KIND)
            .field('fileName', 'نشيد/\u202Eone.mp3')
            .expect(201);

        expect(body).toMatchObject({ fileName: 'نشيد_one.mp3', durationSec: 2, waveform: null });
        expect((await upload(member, bytes, KIND)).fileName).toBeNull();
    });

    test('an MP3 stays one, without its tags', async () => {
        const original = await readFixture('tagged-voice.mp3');
        expect(original.includes(LOCATION)).toBe(true);

        const media = await upload(member, original, KIND);

        const { bytes, type, codecs } = await inspectRecording(media.url);
        expect({ type, codecs }).toEqual({ type: 'audio/mpeg', codecs: ['mp3'] });
        expect(media.durationSec).toBe(2);
        expect(bytes.includes(LOCATION)).toBe(false);
    });

    test.each(['[0, 0.25, 0.5]', '[0, 128, 256]'])('the waveform %s is scaled', async (text) => {
        const { body } = await sendUpload(member, await readFixture('phone-voice.m4a'), KIND)
            .field('waveform', text)
            .expect(201);

        expect(body.waveform).toEqual([0, 50, 100]);
    });

    test('a take of over five minutes is refused by its real length', async () => {
        const rate = 8000;
        const header = Buffer.from('RIFF....WAVEfmt ....................data....');
        const length = rate * 301;
        [
            [4, length + 36],
            [16, 16],
            [20, 0x10001],
            [24, rate],
            [28, rate],
            [32, 0x80001],
            [40, length],
        ].forEach(([offset, value]) => header.writeUInt32LE(value, offset));

        const request = sendUpload(member, Buffer.concat([header, Buffer.alloc(length)]), KIND);

        await expectRefusal(request, 413, {
            code: 'too_long',
            maxSeconds: 300,
            message: expect.stringContaining('300'),
        });
    });

    test.each([
        ['too long', JSON.stringify(Array(501).fill(1))],
        ['negative', JSON.stringify(waveform.with(0, -1))],
        ['not numbers', JSON.stringify(waveform.map(String))],
        ['not JSON', 'loud'],
    ])('a waveform that is %s is refused', async (_name, text) => {
        const request = sendUpload(member, await readFixture('phone-voice.m4a'), KIND).field(
            'waveform',
            text
        );

        await expectRefusal(request, 400, { fields: { waveform: { code: 'malformed' } } });
    });

    test('a video with no sound is refused', async () => {
        const request = sendUpload(member, await readFixture('61-seconds.mp4'), KIND);

        await expectRefusal(request, 415, { code: 'unsupported' });
    });
});
