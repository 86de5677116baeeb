// The only reader of the machine's clock. A phone's may be hours out, so a device keeps how far the
// server's is from it. On the server that offset stays 0.
const TOLERANCE_MS = 1000;

/** Every answer carries the server's time, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'Server-Time';

const listeners = new Set();
let offset = 0;

/** Only for waits and for order on this device. Never compare it with the server's data. */
export const getDeviceTime = () => Date.now();

/** The server's time, in milliseconds. */
export const getNow = () => getDeviceTime() + offset;

export const getNowAsIso = () => new Date(getNow()).toISOString();

/** What this device's clock will show at the server's `time`. */
export const toDeviceTime = (time) => time - offset;

export const setClockOffset = (milliseconds) => {
    offset = milliseconds;
    listeners.forEach((listener) => listener(offset));
};

/** Calls `onChange(offset)` whenever the clock is corrected. Gives a function that stops. */
export const watchClock = (onChange) => {
    listeners.add(onChange);
    return () => void listeners.delete(onChange);
};

/**
 * Takes an answer's time, which the server read between the device's `askedAt` and now. The clock
 * moves only as far as that proves it wrong, so a slow answer never spoils it.
 */
export const correctClock = (serverTime, askedAt) => {
    const nearest = Math.min(Math.max(offset, serverTime - getDeviceTime()), serverTime - askedAt);
    if (Math.abs(nearest - offset) > TOLERANCE_MS) setClockOffset(nearest);
};
