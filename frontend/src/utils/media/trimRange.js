// The chosen part of a video is `{ start, end }` in seconds. A `clip` is `{ durationSec, starts,
// longestSec }`, and a part can begin only at one of its `starts`.
import { MEDIA_LIMITS } from '../../../../common/limits';

const SHORTEST_SEC = 1;
// Some stretches of a video take more bytes than others.
const SAFE_SHARE = 0.9;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** With `uncompressedBytes`, the video's size, a part must also fit the size limit as it is. */
export const toClip = ({ durationSec, starts }, uncompressedBytes = 0) => {
    const { bytes, seconds } = MEDIA_LIMITS.video;
    const fittingSec = Math.floor((durationSec * bytes * SAFE_SHARE) / uncompressedBytes);
    return {
        durationSec,
        starts: starts.filter((start, at) => at === 0 || start <= durationSec - SHORTEST_SEC),
        longestSec: clamp(fittingSec, SHORTEST_SEC, seconds),
    };
};

const endNear = ({ durationSec, longestSec }, start, seconds) => ({
    start,
    end: clamp(seconds, start + SHORTEST_SEC, Math.min(start + longestSec, durationSec)),
});

export const getFirstRange = (clip) => endNear(clip, clip.starts[0], Infinity);

/** A start that passes the end takes the whole part along. */
const moveStart = (clip, range, seconds) => {
    const start = clip.starts.reduce((nearest, each) =>
        Math.abs(each - seconds) < Math.abs(nearest - seconds) ? each : nearest
    );
    const hasPassed = start > range.end - SHORTEST_SEC;
    return endNear(clip, start, hasPassed ? start + range.end - range.start : range.end);
};

/** An end that makes the part too long pulls the start after it. */
const moveEnd = (clip, range, seconds) => {
    const end = Math.min(seconds, clip.durationSec);
    const earliest = Math.max(range.start, end - clip.longestSec);
    const start =
        clip.starts.find((each) => each >= earliest && each <= end - SHORTEST_SEC) ??
        clip.starts.findLast((each) => each <= earliest);
    return endNear(clip, start, end);
};

/** `edge` is 'start' or 'end'. */
export const moveEdge = (clip, range, edge, seconds) =>
    (edge === 'start' ? moveStart : moveEnd)(clip, range, seconds);

/** A step is to the next possible start, or to the next whole second of the end. */
export const stepEdge = (clip, range, edge, steps) => {
    if (edge === 'end') return moveEnd(clip, range, Math.round(range.end) + steps);
    const at = clamp(clip.starts.indexOf(range.start) + steps, 0, clip.starts.length - 1);
    return moveStart(clip, range, clip.starts[at]);
};
