// A tap on the spot of the one just before is a slip: by then the list has shifted or the sheet has
// closed, and it would press something else. TapGuard reports each touch here, as `{ x, y, at }`.

export const SECOND_TAP = { withinMs: 400, radius: 32 };

// A longer touch does not count as the first half of a double tap.
const LONGEST_TAP_MS = 500;

let touch = null;

export const isNear = (one, other) =>
    Math.hypot(one.x - other.x, one.y - other.y) <= SECOND_TAP.radius;

export const beginTouch = (start) => {
    touch = start;
};

/** Says whether it was a tap whose spot must be guarded. */
export const endTouch = (end) => {
    const start = touch;
    touch = null;
    return start !== null && isNear(start, end) && end.at - start.at <= LONGEST_TAP_MS;
};

/** A control that is made to be tapped again and again calls this while it is touched. */
export const allowSecondTap = () => {
    touch = null;
};
