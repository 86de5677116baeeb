import { createFile, MP4BoxBuffer } from 'mp4box';

import { blankBox, isForPlaying, listLeaves, listTrackKinds } from './boxes.js';

const TAG_BOXES = ['udta', 'meta'];
const LOCATION_TAG = /©xyz|loci|location|gps|city|country/i;

// Action cameras keep their route in a data track, and drones in subtitles.
const DATA_TRACKS = ['meta', 'camm'];
const TEXT_TRACKS = ['sbtl', 'subt', 'text'];
const POSITION_IN_TEXT = /GPS ?[(:]|latitude ?:|\$G[NP](RMC|GGA)/;

const MATROSKA_START = '\x1a\x45\xdf\xa3';
// A tag's name, perhaps its language, and the id and size of its text. A size takes one byte or two.
const MATROSKA_LOCATION =
    /\x45\xa3[\x80-\xfe][\w.-]{0,40}(?:location|gps|city|country).{0,80}?\x44\x87([\x80-\xfe]|[\x40-\x7f].)/gis;

const readTracks = (clip) => {
    // MP4Box gives up at some tags, so it is shown a copy with none.
    const copy = Buffer.from(new Uint8Array(clip).buffer);
    listLeaves(copy)
        .filter((leaf) => !isForPlaying(leaf))
        .forEach(blankBox);
    const file = createFile();
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(copy.buffer, 0));
    return (file.moov?.traks ?? []).map(({ mdia, samples = [] }) => ({
        kind: mdia.hdlr.handler,
        samples: samples.map(({ offset, size }) => clip.subarray(offset, offset + size)),
    }));
};

const mayHoldRoute = ({ kind, samples }) =>
    DATA_TRACKS.includes(kind) ||
    (TEXT_TRACKS.includes(kind) && samples.some((sample) => POSITION_IN_TEXT.test(sample)));

/** Blanks the location of the MP4 or MOV that `clip` begins with. Anything else is left alone. */
export const blankVideoLocation = (clip) => {
    const leaves = listLeaves(clip);
    const kinds = listTrackKinds(leaves);
    // Canon's raw photos are built like a video, and need their data track to be developed.
    if (!kinds.includes('vide') || clip.toString('latin1', 8, 12) === 'crx ') return;

    leaves
        .filter(
            ({ type, box }) => TAG_BOXES.includes(type) && LOCATION_TAG.test(box.toString('latin1'))
        )
        .forEach(blankBox);

    if (![...DATA_TRACKS, ...TEXT_TRACKS].some((kind) => kinds.includes(kind))) return;
    for (const { samples } of readTracks(clip).filter(mayHoldRoute)) {
        for (const sample of samples) sample.fill(0);
    }
};

/** The same for a WebM or MKV. */
export const blankMatroskaLocation = (bytes) => {
    if (bytes.toString('latin1', 0, MATROSKA_START.length) !== MATROSKA_START) return;
    for (const { index, 0: head, 1: size } of bytes
        .toString('latin1')
        .matchAll(MATROSKA_LOCATION)) {
        const start = index + head.length;
        const length = bytes.readUIntBE(start - size.length, size.length) % 128 ** size.length;
        bytes.subarray(start, start + length).fill(0);
    }
};
