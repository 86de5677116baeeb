import { readFile, writeFile } from 'node:fs/promises';

import { blankBox, isForPlaying, listLeaves, listTrackKinds } from './boxes.js';
import UnusableMedia from './UnusableMedia.js';

// A track of any other kind can hold a camera's whole route, mixed in with the frames.
const TRACK_KINDS = ['vide', 'soun'];

/** Copies an MP4 that mediabunny cannot rewrite, with all that a player does not need blanked. */
export const blankTags = async (source, target) => {
    const bytes = await readFile(source);
    const leaves = listLeaves(bytes);
    const isUsable =
        leaves.every(({ isWhole }) => isWhole) &&
        listTrackKinds(leaves).every((kind) => TRACK_KINDS.includes(kind));
    if (!isUsable) throw new UnusableMedia({ code: 'unsupported' });

    leaves.filter((leaf) => !isForPlaying(leaf)).forEach(blankBox);
    await writeFile(target, bytes);
};
