import { foldText } from '../../common/folding.js';
import { getGatheringStatus } from '../../common/gatherings.js';

// About 100 metres. A pin that shifts by less was only placed better.
const SAME_PLACE_DEGREES = 0.001;

const isSamePlace = (a, b) =>
    foldText(a.placeName) === foldText(b.placeName) &&
    Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_PLACE_DEGREES;

const isSameStart = (a, b) => Number(new Date(a.startsAt)) === Number(new Date(b.startsAt));

/** Whether an edit changes when or where members have to come. */
export const hasMoved = (before, after) =>
    getGatheringStatus(after) === 'upcoming' &&
    !(isSameStart(before, after) && isSamePlace(before, after));
