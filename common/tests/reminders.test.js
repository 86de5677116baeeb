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
])('the coordinates %s are read', (typed, lat, lng) => {
    expect(coordinates(typed)).toEqual({ value: { lat, lng } });
});

test.each(['30.0444', '91, 0', '0, 181', 'Cairo', '1, 2, 3', '31° E, 30° N', "30°61' 31°"])(
    '%s is no pair of coordinates',
    (typed) => expect(coordinates(typed)).toEqual({ problem: { code: 'coordinates' } })
);
