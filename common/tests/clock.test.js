import { correctClock, getNow, setClockOffset, toDeviceTime, watchClock } from '../clock.js';
import { getGatheringStatus } from '../gatherings.js';
import { isPollClosed } from '../polls.js';
import { laterThanNow } from '../rules.js';

const HOUR = 3_600_000;
const toIso = (time) => new Date(time).toISOString();

afterEach(() => setClockOffset(0));

test.each([
    ['fast', -HOUR],
    ['slow', HOUR],
])('on a device that is an hour %s, the server’s time decides', (_, offset) => {
    const serverTime = Date.now() + offset;
    correctClock(serverTime, Date.now());
    const [before, after] = [serverTime - HOUR / 2, serverTime + HOUR / 2].map(toIso);

    expect([before, after].map((closesAt) => isPollClosed({ closesAt }))).toEqual([true, false]);
    expect([before, after].map((endsAt) => getGatheringStatus({ endsAt }))).toEqual([
        'past',
        'upcoming',
    ]);
    expect([before, after].map((time) => Boolean(laterThanNow(time).problem))).toEqual([
        true,
        false,
    ]);
    expect(toDeviceTime(getNow())).toBeCloseTo(Date.now(), -3);
});

test('a slow answer leaves a right clock alone, and a clock that was set is followed', () => {
    const offsets = [];
    const stop = watchClock((offset) => offsets.push(Math.round(offset / HOUR)));
    correctClock(Date.now() - 19_000, Date.now() - 20_000);
    expect(offsets).toEqual([]);

    correctClock(Date.now() + HOUR, Date.now());
    correctClock(Date.now() + HOUR - 19_000, Date.now() - 20_000);
    correctClock(Date.now() + 500, Date.now());
    stop();
    expect(offsets).toEqual([1, 0]);
});
