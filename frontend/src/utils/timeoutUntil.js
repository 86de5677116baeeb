import { getNow } from '../../../common/clock';

// A long timer overflows in a browser, is warned of on Android, and stands still during sleep.
const LONGEST_WAIT_MS = 30_000;

/** A timer for the first of `times`, by the server's clock. It may end early, so `check` must look. */
export const setTimeoutUntil = (times, check) =>
    times.length > 0
        ? setTimeout(check, Math.min(LONGEST_WAIT_MS, Math.min(...times) - getNow()))
        : null;
