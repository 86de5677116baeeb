import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import ExifReader from 'exifreader';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import sharp from 'sharp';

import { getDatabase } from '../../config/database.js';
import { updateMedia } from '../../models/media.js';
import { download, drawPicture, upload } from '../support/uploads.js';
import { useForum } from '../support/useForum.js';

import { readFixture } from './helpers.js';

const FILE = { kind: 'file' };
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"
 xmlns:GCamera="http://ns.google.com/photos/1.0/camera/" exif:GPSLatitude="31,57.234N" GCamera:MotionPhoto="1"
 xmlns:dc="http://purl.org/dc/elements/1.1/" dc:coverage="Amman">
<photoshop:City>Amman</photoshop:City></rdf:Description></rdf:RDF></x:xmpmeta>`;
// A TIFF of one tag, LocationInfo.
const NIKON_NOTE = Buffer.from(
    'Nikon\0\x02\x10\0\0MM\0*\0\0\0\x08\0\x01\0\x39\0\x07\0\0\0\x05\0\0\0\x1a\0\0\0\0Amman'
);
const LOCATION_IN_TEXT = /GPS|Amman|31[.,]\d\d|48\.858|loci|©xyz|MCC_Data\d/;

const forum = useForum();
let member;

beforeAll(async () => {
    member = await forum.addMember();
});

const drawPhoto = (format) =>
    drawPicture()
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 57/1 14/1' } })
        .withXmp(XMP)
        .toFormat(format)
        .toBuffer();

const fetchBytes = async (url) => (await download(member, url).expect(200)).body;

const sendAsFile = async (bytes) => fetchBytes((await upload(member, bytes, FILE)).url);

const listLocationTags = async (bytes) =>
    Object.keys(await ExifReader.load(bytes, { async: true })).filter((name) =>
        /GPS|City/.test(name)
    );

const readFrames = async (bytes) => {
    const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    const track = await input.getPrimaryVideoTrack();
    const frames = [];
    for await (const { data } of new EncodedPacketSink(track).packets()) frames.push(data);
    return { frames, rotation: await track.getRotation() };
};

test.each(['jpeg', 'png', 'webp'])('a %s keeps its pixels and orientation only', async (format) => {
    const photo = await drawPhoto(format);
    expect(await listLocationTags(photo)).toContain('GPSLatitudeRef');

    const served = await sendAsFile(photo);

    expect(await listLocationTags(served)).toEqual([]);
    expect(served.toString('latin1')).not.toMatch(LOCATION_IN_TEXT);
    expect((await sharp(served).metadata()).orientation).toBe(6);
    expect(await sharp(served).raw().toBuffer()).toEqual(await sharp(photo).raw().toBuffer());
});

test.each(['jpeg', 'png', 'webp'])(
    'a %s loses a location that only its XMP has',
    async (format) => {
        const readXmp = async (bytes) => String((await sharp(bytes).metadata()).xmp);
        const photo = await drawPicture().withXmp(XMP).toFormat(format).toBuffer();
        expect(await readXmp(photo)).toMatch(LOCATION_IN_TEXT);

        expect(await readXmp(await sendAsFile(photo))).not.toMatch(LOCATION_IN_TEXT);
    }
);

test("a photo loses a place that only its maker's own tags have", async () => {
    // sharp writes no text into a note, so the place stands beside it.
    const exif = { IFD0: { Make: 'Panasonic', Model: 'Amman' }, IFD2: { MakerNote: 'Amman' } };
    const photo = await drawPicture().withExif(exif).jpeg().toBuffer();
    expect(photo.toString('latin1')).toMatch(LOCATION_IN_TEXT);

    const served = await sendAsFile(Buffer.concat([photo, Buffer.from('MCC_Data416')]));

    expect(served.toString('latin1')).not.toMatch(LOCATION_IN_TEXT);
});

test('a JPEG loses a place in blocks that are not usual, and still opens', async () => {
    const toBlock = (marker, ...parts) => {
        const data = Buffer.concat(parts.map((part) => Buffer.from(part)));
        const length = data.length + 2;
        return Buffer.concat([Buffer.from([0xff, marker, length >> 8, length & 0xff]), data]);
    };
    const toXmpBlock = (text) => toBlock(0xe1, 'http://ns.adobe.com/xap/1.0/\0', text);
    const exif = { IFD0: { Make: 'Example', Model: 'Example', Software: 'Example' } };
    const photo = await drawPicture().withExif(exif).jpeg().toBuffer();
    const placed = drawPicture().withExif({ IFD3: { GPSMapDatum: 'Amman' } });

    const served = await sendAsFile(
        Buffer.concat([
            photo.subarray(0, 2),
            toBlock(0xeb, 'JP\0\0jumb{"exif:GPSLatitude":"31,57.234N"}'),
            toBlock(0xe1, (await sharp(await placed.jpeg().toBuffer()).metadata()).exif),
            toXmpBlock(Buffer.from(XMP, 'utf16le')),
            toXmpBlock(Buffer.from(XMP, 'utf16le').swap16()),
            photo.subarray(2),
            Buffer.from('\x1c\x02\0\0\x02\0\x02\x1c\x02\x5a\0\x05Amman'),
        ])
    );

    expect(served.toString('latin1').replaceAll('\0', '')).not.toMatch(LOCATION_IN_TEXT);
    expect(await sharp(served).raw().toBuffer()).toEqual(await sharp(photo).raw().toBuffer());
});

test('a HEIC loses its location, and still opens', async () => {
    const photo = await readFixture('red-with-location.heic');
    expect(await listLocationTags(photo)).toEqual(
        expect.arrayContaining(['GPSLatitudeRef', 'City'])
    );

    const served = await sendAsFile(photo);

    expect(await listLocationTags(served)).toEqual([]);
    await upload(member, served);
});

test.each(['with-location.tiff', 'with-location.dng'])(
    '%s loses its location, and keeps its pixels',
    async (name) => {
        const photo = Buffer.concat([await readFixture(name), NIKON_NOTE]);
        expect(await listLocationTags(photo)).toEqual(
            expect.arrayContaining(['GPSLatitudeRef', 'City'])
        );

        const served = await sendAsFile(photo);

        // It leads to a directory that is now empty.
        expect(await listLocationTags(served)).toEqual(['GPS Info IFD Pointer']);
        expect(served.toString('latin1')).not.toMatch(LOCATION_IN_TEXT);
        expect(await sharp(served).raw().toBuffer()).toEqual(await sharp(photo).raw().toBuffer());
    }
);

test.each(['portrait-with-location.mov', 'route-in-subtitles.mp4', 'with-location.webm'])(
    '%s loses its location, and keeps its frames',
    async (name) => {
        const video = await readFixture(name);
        expect(video.toString('latin1')).toMatch(LOCATION_IN_TEXT);

        const served = await sendAsFile(video);

        expect(served.toString('latin1')).not.toMatch(LOCATION_IN_TEXT);
        expect(await readFrames(served)).toEqual(await readFrames(video));
    }
);

test('a motion photo loses it in its second picture and its clip too, and still moves', async () => {
    const photo = await drawPhoto('jpeg');
    const clip = await readFixture('portrait-with-location.mov');

    const served = await sendAsFile(Buffer.concat([photo, photo, clip]));

    expect(served.toString('latin1')).not.toMatch(LOCATION_IN_TEXT);
    expect(served.toString('latin1')).toContain('GCamera:MotionPhoto="1"');
    expect(await listLocationTags(served.subarray(photo.length))).toEqual([]);
    expect(await readFrames(served.subarray(photo.length * 2))).toEqual(await readFrames(clip));
});

test.each([
    [
        'a photo with no location',
        () =>
            drawPicture()
                .withExif({ IFD0: { Make: 'Example' } })
                .jpeg()
                .toBuffer(),
    ],
    ['a video with none', () => readFixture('old-with-data-track.mp4')],
    ['a photo that is cut short', async () => (await drawPhoto('jpeg')).subarray(0, 10)],
    [
        'a document with a photo in it',
        async () => Buffer.concat([Buffer.from('%PDF-1.4\n'), await drawPhoto('jpeg')]),
    ],
])('%s stays byte for byte', async (_name, make) => {
    const bytes = await make();

    expect(await sendAsFile(bytes)).toEqual(bytes);
});

test('a photo that an earlier release stored loses its location before it is served', async () => {
    const photo = await drawPhoto('jpeg');
    const { url, fileSize } = await upload(member, photo, FILE);
    const stored = path.join(forum.dataDir, url);
    await writeFile(stored, photo);
    await updateMedia(getDatabase(), url, { locationRemoved: null });

    const [served, again] = await Promise.all([fetchBytes(url), fetchBytes(url)]);

    expect(await listLocationTags(served)).toEqual([]);
    expect(served).toHaveLength(fileSize);
    expect([again, await readFile(stored)]).toEqual([served, served]);
});
