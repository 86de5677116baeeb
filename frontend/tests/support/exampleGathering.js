export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

const THIS_HOUR = Math.floor(Date.now() / HOUR) * HOUR;

export const fromNow = (milliseconds) => new Date(THIS_HOUR + milliseconds).toISOString();

export const GATHERING = {
    id: '00000000-0000-4000-8000-0000000000a1',
    title: 'Weekly meeting',
    topic: 'Volunteering',
    startsAt: fromNow(2 * DAY),
    endsAt: fromNow(2 * DAY + 2 * HOUR),
    placeName: 'Hall (B)',
    lat: 30.0444,
    lng: 31.2357,
    status: 'upcoming',
    cover: null,
    photoCount: 0,
};

/** What a device has kept after listing these gatherings. */
export const storeGatherings = (...items) => ({
    lists: [{ name: 'gatherings', items, updatedAt: THIS_HOUR }],
});
