export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** 16:00 UTC, some days from today. */
export const daysAhead = (days) => (Math.floor(Date.now() / DAY) + days) * DAY + 16 * HOUR;

export const toIso = (time) => new Date(time).toISOString();

/** What a date input takes for this time, in the browser's zone. */
export const toTyped = (time) =>
    new Date(time)
        .toLocaleString('sv', { timeZone: 'Africa/Cairo' })
        .slice(0, 16)
        .replace(' ', 'T');

export const toClock = (time) => toTyped(time).slice(-5);

export const announce = async (editor, title, start) => {
    const { body } = await editor
        .post('/gatherings')
        .send({
            title,
            topic: 'Volunteering',
            startsAt: toIso(start),
            endsAt: toIso(start + 2 * HOUR),
            placeName: 'Community hall',
            lat: 30.0444,
            lng: 31.2357,
        })
        .expect(201);
    return body;
};
