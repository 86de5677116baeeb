const HOUR_MS = 3_600_000;
const NOW = Date.now();

export const inHours = (hours) => new Date(NOW + hours * HOUR_MS).toISOString();

export const describeGathering = (hours = 48) => ({
    title: 'Weekly session',
    topic: 'Volunteering',
    startsAt: inHours(hours),
    endsAt: inHours(hours + 2),
    placeName: 'Hall B',
    lat: 0,
    lng: 0,
});

export const announceGathering = async (editor, hours) =>
    (await editor.post('/gatherings').send(describeGathering(hours)).expect(201)).body;
