const DAY_MS = 86_400_000;
const WEEK_MS = 7 * DAY_MS;

const clocks = new Map();

// Only plain numeric parts are asked of Intl: Hermes lacks the offset names that zone libraries read.
const PARTS = ['year', 'month', 'day', 'hour', 'minute', 'second'];
const CLOCK_FORMAT = {
    ...Object.fromEntries(PARTS.map((part) => [part, 'numeric'])),
    hour12: false,
};

const createClock = (timeZone) => {
    try {
        return new Intl.DateTimeFormat('en-US', { ...CLOCK_FORMAT, timeZone });
    } catch {
        // An old phone may not know a zone's newer name. Its own zone is the best guess.
        return new Intl.DateTimeFormat('en-US', CLOCK_FORMAT);
    }
};

const getClock = (timeZone) => {
    if (!clocks.has(timeZone)) clocks.set(timeZone, createClock(timeZone));
    return clocks.get(timeZone);
};

/** What the zone's clocks show at `time`, as if that were UTC. */
export const toWallClock = (time, timeZone) => {
    const [month, day, year, hour, minute, second] = getClock(timeZone).format(time).match(/\d+/g);
    return Date.UTC(
        year,
        month - 1,
        day,
        hour % 24,
        minute,
        second,
        new Date(time).getUTCMilliseconds()
    );
};

/** A time that the clocks skip moves on with them; one that they repeat counts the first time. */
const fromWallClock = (wallClock, timeZone) => {
    const [byOldOffset, byNewOffset] = [wallClock - DAY_MS, wallClock + DAY_MS].map(
        (near) => wallClock - (toWallClock(near, timeZone) - near)
    );
    const isShown = (time) => toWallClock(time, timeZone) === wallClock;
    return !isShown(byOldOffset) && isShown(byNewOffset) ? byNewOffset : byOldOffset;
};

/** The first time later than `after` that a reminder is due, in milliseconds, or null. */
export const findNextTime = ({ fireAt, repeat, timeZone }, after) => {
    const first = Date.parse(fireAt);
    if (first > after) return first;
    if (repeat !== 'weekly') return null;

    const wallClock = toWallClock(first, timeZone);
    for (let week = Math.max(1, Math.floor((after - first) / WEEK_MS)); ; week += 1) {
        const time = fromWallClock(wallClock + week * WEEK_MS, timeZone);
        if (time > after) return time;
    }
};

/**
 * At most `limit` coming `{ reminder, time }`. Every reminder gets its next time, soonest first,
 * before a weekly one gets a further week.
 */
export const listComingTimes = (reminders, after, limit) => {
    const coming = [];
    let round = reminders.map((reminder) => ({ reminder, time: after }));
    while (round.length > 0 && coming.length < limit) {
        round = round
            .map(({ reminder, time }) => ({ reminder, time: findNextTime(reminder, time) }))
            .filter(({ time }) => time !== null)
            .sort((a, b) => a.time - b.time);
        coming.push(...round);
    }
    return coming.slice(0, limit);
};
