import { createCipheriv } from 'node:crypto';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';

import { download, drawPicture, sendUpload, upload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

import { expectRefusal, readFixture } from './helpers.js';

const LOCATION = '+48.8584+002.2945';

const forum = useForum();
let member;

beforeAll(async () => {
    member = await forum.addMember();
});

const fetchBytes = async (url) => (await download(member, url).expect(200)).body;

const readFirstPixel = async (url) => [
    ...(
        await sharp(await fetchBytes(url))
            .ensureAlpha()
            .raw()
            .toBuffer()
    ).subarray(0, 4),
];

const near = (channels) => channels.map((value) => expect.closeTo(value, -1.8));

const drawNoise = (width, height, channels) => {
    const seeded = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
    const pixels = seeded.update(Buffer.alloc(width * height * channels));
    return sharp(pixels, { raw: { width, height, channels } });
};

test('a sideways photo is turned upright, and loses its location', async () => {
    const blueEdge = await drawPicture({ width: 100, height: 300, background: 'blue' })
        .png()
        .toBuffer();
    const photo = await drawPicture({ width: 400, height: 300 })
        .composite([{ input: blueEdge, left: 0, top: 0 }])
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
        .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${LOCATION}</x:xmpmeta>`)
        .jpeg()
        .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({
        orientation: 6,
        exif: expect.anything(),
    });

    const media = await upload(member, photo);

    expect(media).toMatchObject({ width: 300, height: 400, fileName: null, durationSec: null });
    for (const url of [media.url, media.previewUrl]) {
        const { width, height, exif, xmp } = await sharp(await fetchBytes(url)).metadata();
        expect({ width, height, exif, xmp }).toEqual({ width: 300, height: 400 });
        expect(await readFirstPixel(url)).toEqual(near([0, 0, 255, 255]));
    }
});

test('a 12 MP photo is stored at 2048 px, with a sharp preview and a placeholder', async () => {
    const media = await upload(
        member,
        await drawPicture({ width: 4000, height: 3000 }).jpeg().toBuffer()
    );

    const bytes = await fetchBytes(media.url);
    expect(media).toMatchObject({ width: 2048, height: 1536, fileSize: bytes.length });
    expect(media.animated).toBe(false);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 2048 });
    expect(await sharp(await fetchBytes(media.previewUrl)).metadata()).toMatchObject({
        width: 960,
    });
    const { r, g } = thumbHashToAverageRGBA(Buffer.from(media.placeholder, 'base64'));
    expect(r - g).toBeGreaterThan(0.9);
});

test.each([
    [[1080, 9000], 1, [1080, 9000]],
    [[1440, 4000], 1, [1080, 3000]],
    [[4000, 1440], 6, [1080, 3000]],
    [[15_000, 500], 1, [12_000, 400]],
    [[3000, 1500], 1, [2048, 1024]],
])(
    'a long picture of %j, with orientation %i, is stored at %j',
    async ([width, height], orientation, stored) => {
        const picture = drawPicture({ width, height }).withMetadata({ orientation });

        const media = await upload(member, await picture.jpeg().toBuffer());

        expect([media.width, media.height]).toEqual(stored);
    }
);

test.each([3, 4])('twenty previews of %i-channel noise stay under 1 MB', async (channels) => {
    const { previewUrl } = await upload(
        member,
        await drawNoise(700, 500, channels).png().toBuffer()
    );

    expect((await fetchBytes(previewUrl)).length * 20).toBeLessThan(850_000);
});

const RED = [255, 0, 0, 255];
test.each([
    ['HEIC', () => readFixture('red.heic'), RED],
    ['AVIF', () => drawPicture().avif().toBuffer(), RED],
    ['WebP', () => drawPicture().webp().toBuffer(), RED],
    ['progressive JPEG', () => drawPicture().jpeg({ progressive: true }).toBuffer(), RED],
    ['16-bit PNG', () => drawPicture().toColourspace('rgb16').png().toBuffer(), RED],
    ['one-pixel PNG', () => drawPicture({ width: 1, height: 1 }).png().toBuffer(), RED],
    ['long thin PNG', () => drawPicture({ width: 9000, height: 2 }).png().toBuffer(), RED],
    ['transparent PNG', () => drawPicture().ensureAlpha(0.5).png().toBuffer(), [255, 0, 0, 128]],
    [
        'CMYK JPEG',
        () => drawPicture({ background: '#c83c3c' }).toColourspace('cmyk').jpeg().toBuffer(),
        [200, 60, 60, 255],
    ],
    [
        'grey JPEG',
        () => drawPicture({ background: 'grey' }).toColourspace('b-w').jpeg().toBuffer(),
        [128, 128, 128, 255],
    ],
])('a %s named .jpg keeps its colour', async (_name, draw, colour) => {
    const media = await upload(member, await draw(), { name: 'photo.jpg' });

    expect(await readFirstPixel(media.url)).toEqual(near(colour));
    expect(await readFirstPixel(media.previewUrl)).toEqual(near(colour));
});

test('an animated GIF still moves, at its own pace', async () => {
    const frames = await Promise.all(
        ['red', 'green', 'blue'].map((background) => drawPicture({ background }).png().toBuffer())
    );
    const delay = [100, 200, 300];
    const media = await upload(
        member,
        await sharp(frames, { join: { animated: true } })
            .gif({ delay })
            .toBuffer()
    );

    expect(media).toMatchObject({ width: 40, height: 30, animated: true });
    for (const url of [media.url, media.previewUrl]) {
        expect(await sharp(await fetchBytes(url)).metadata()).toMatchObject({
            pages: 3,
            delay,
        });
    }

    const noise = await drawNoise(200, 400, 3).raw().toBuffer();
    const raw = { width: 200, height: 400, channels: 3, pageHeight: 200 };
    const heavy = await upload(member, await sharp(noise, { raw }).gif().toBuffer());
    expect([heavy.animated, heavy.fileSize > 42_000]).toEqual([true, true]);
    expect((await fetchBytes(heavy.previewUrl)).length).toBeLessThanOrEqual(42_000);
});

const drawHugePng = async () => {
    const png = await drawPicture().png().toBuffer();
    png.writeUInt32BE(30_000, 16);
    png.writeUInt32BE(30_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
};

test.each([
    ['text', () => 'Not a picture', {}],
    ['an empty file', () => '', { reason: 'empty_file' }],
    ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', {}],
    ['TIFF', () => drawPicture().tiff().toBuffer(), {}],
    [
        'half a JPEG',
        async () => (await drawNoise(99, 99, 3).jpeg().toBuffer()).subarray(0, 2000),
        {},
    ],
    ['a 30,000×30,000 PNG', drawHugePng, { reason: 'too_many_pixels' }],
])('%s named .jpg is refused', async (_name, make, details) => {
    const request = sendUpload(member, Buffer.from(await make()), { name: 'photo.jpg' });

    await expectRefusal(request, 415, { code: 'unsupported', ...details });
});
