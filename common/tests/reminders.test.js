import { coordinates } from '../coordinates.js';
import { findNextTime, listComingTimes } from '../reminders.js';

const weekly = (fireAt, timeZone = 'Africa/Cairo') => ({ fireAt, repeat: 'weekly', timeZone });
const next = (reminder, after) => new Date(findNextTime(reminder, Date.parse(after))).toISOString();

test.each([
    [
        'summer time begins',
        '2027-04-24T16:00Z',
        'Africa/Cairo',
        '2027-04-24T16:00Z',
        '2027-05-01T15:00',
    ],
    [
        'summer time ends',
        '2027-10-23T15:00Z',
        'Africa/Cairo',
        '2027-10-30T15:30Z',
        '2027-10-30T16:00',
    ],
    [
        'years have passed',
        '2027-01-02T16:00Z',
        'Africa/Cairo',
        '2030-07-01T00:00Z',
        '2030-07-06T15:00',
    ],
    [
        'it is at midnight',
        '2027-01-01T18:15Z',
        'Asia/Kathmandu',
        '2027-01-02T00:00Z',
        '2027-01-08T18:15',
    ],
    [
        'the hour is skipped',
        '2027-03-21T01:30Z',
        'Europe/Berlin',
        '2027-03-22T00:00Z',
        '2027-03-28T01:30',
    ],
    [
        'the hour was skipped',
        '2027-03-21T01:30Z',
        'Europe/Berlin',
        '2027-03-29T00:00Z',
        '2027-04-04T00:30',
    ],
    [
        'the hour comes twice',
        '2027-10-24T00:30Z',
        'Europe/Berlin',
        '2027-10-25T00:00Z',
        '2027-10-31T00:30',
    ],
])('a weekly reminder keeps its wall-clock time when %s', (_, first, zone, after, expected) => {
    expect(next(weekly(first, zone), after)).toBe(`${expected}:00.000Z`);
});

test('a weekly reminder is not due before its first date', () => {
    expect(next(weekly('2027-01-21T16:00Z'), '2027-01-01T00:00Z')).toBe('2027-01-21T16:00:00.000Z');
});

test('a zone that the device does not know still repeats', () => {
    expect(next(weekly('2027-01-02T16:00Z', 'Europe/Renamed'), '2027-01-03T00:00Z')).toBe(
        '2027-01-09T16:00:00.000Z'
    );
});

test('weekly reminders leave room for a distant single one, and a past one takes none', () => {
    const distant = { fireAt: '2029-01-01T00:00Z', repeat: 'none' };
    const past = { fireAt: '2026-01-01T00:00Z', repeat: 'none' };
    const repeating = weekly('2027-01-02T16:00Z');
    const coming = listComingTimes([past, distant, repeating], Date.parse('2027-01-01'), 4);
    expect(coming.map(({ reminder }) => reminder)).toEqual([
        repeating,
        distant,
        repeating,
        repeating,
    ]);
});

test.each([
    ['30.0444, 31.2357', 30.0444, 31.2357],
    ['0,0', 0, 0],
    [' (−33.9 18.4) ', -33.9, 18.4],
    ['\u200F٣٠٫٠٤٤٤، ٣١٫٢٣٥٧', 30.0444, 31.2357],
    ['30,0444, 31,2357', 30.0444, 31.2357],
    ['33,57; -7,59', 33.57, -7.59],
    ['33.5731° N, 7.5898° W', 33.5731, -7.5898],
    ['30°02\'39.8"S 31°14′08.5″E', -30.044389, 31.235694],
    ['30.044420093712345, 31.235711912345678', 30.04442, 31.235712],
    [
        'https://www.google.com/maps/place/Hall/@30.1,31.1,17z/data=!3m1!8m2!3d1!4d2!8m2!3d32.2994!4d-9.2372!16s?entry=ttu',
        32.2994,
        -9.2372,
    ],
    [
        "https://www.google.com/maps/place/30%C2%B002'39.8%22N+31%C2%B014'08.5%22E/@30.1,31.1,17z",
        30.044389,
        31.235694,
    ],
    [
        'https://www.google.com/maps/dir/1,2/Hall/@30.1,31.1,9z/data=!2m2!1d31.25!2d30.05',
        30.05,
        31.25,
    ],
    ['https://www.google.com/maps/search/30.0444,+-31.2357?entry=tts', 30.0444, -31.2357],
    ['https://www.google.com/maps/search/?api=1&query=30.0444%2C31.2357', 30.0444, 31.2357],
    ['https://www.google.com/maps/@-33.9,18.4,15z', -33.9, 18.4],
    ['maps.google.com/?ll=1,2&q=loc:٣٠.٥,٣١.٥', 30.5, 31.5],
    ['قاعة 5، الدور 2\nhttps://maps.google.com/?q=30.5,31.5', 30.5, 31.5],
    ['https://maps.apple.com/?address=12,%2034%20Road%&ll=30.5,31.5&q=12,34%20Road', 30.5, 31.5],
    ['https://maps.apple.com/place?center=1,2&coordinate=30.5,31.5&name=Hall', 30.5, 31.5],
    ['https://www.openstreetmap.org/?mlon=31.5&mlat=30.5#map=17/30.1/31.1', 30.5, 31.5],
    ['https://www.openstreetmap.org/node/1#map=17/30.1/-31.1&layers=N', 30.1, -31.1],
    ['geo:30.5,31.5;u=35', 30.5, 31.5],
    ['geo:0,0?q=30.5,31.5(Hall%20B)', 30.5, 31.5],
])('the coordinates %s are read', (typed, lat, lng) => {
    expect(coordinates(typed)).toEqual({ value: { lat, lng } });
});

test.each(['30.0444', '91, 0', '0, 181', 'Cairo', '1, 2, 3', '31° E, 30° N', "30°61' 31°"])(
    '%s is no pair of coordinates',
    (typed) => expect(coordinates(typed)).toEqual({ problem: { code: 'coordinates' } })
);

test.each([
    'https://maps.app.goo.gl/AbC123',
    'Hall B goo.gl/maps/AbC123',
    'https://maps.apple/p/AbC.123',
    'https://osm.org/go/xS1a--?m=',
    'https://maps.google.com/?q=12+34+Street',
    'https://maps.google.com/?q=95,31',
    'geo:0,0?q=Cairo',
])('the link %s holds no place', (typed) =>
    expect(coordinates(typed)).toEqual({ problem: { code: 'link_without_place' } })
);
