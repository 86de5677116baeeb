import { createFile, MP4BoxBuffer } from 'mp4box';

import { blankBox, isForPlaying, listLeaves, listTrackKinds } from './boxes.js';

const TAG_BOXES = ['udta', 'meta'];
const LOCATION_TAG = /©xyz|loci|location|gps/i;

// Action cameras keep their route in a data track, and drones in subtitles.
const DATA_TRACKS = ['meta', 'camm'];
const TEXT_TRACKS = ['sbtl', 'subt', 'text'];
const POSITION_IN_TEXT = /GPS ?[(:]|latitude ?:|\$G[NP](RMC|GGA)/;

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
    if (!kinds.includes('vide')) return;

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
