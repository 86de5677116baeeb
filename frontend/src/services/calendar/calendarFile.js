import ICAL from 'ical.js';
import { tzlib_get_ical_block as findZoneBlock } from 'timezones-ical-library';

import { getNow } from '../../../../common/clock';
import { toWallClock } from '../../../../common/reminders';

// A line may have 75 bytes, and the library does not count the space that begins a folded one.
ICAL.foldLength = 74;

const toUtc = (time) => ICAL.Time.fromJSDate(new Date(time), true);

const createComponent = (name, values) => {
    const component = new ICAL.Component(name);
    for (const [property, value] of Object.entries(values)) {
        if (value != null) component.addPropertyWithValue(property, value);
    }
    return component;
};

/** A zone that the library lacks is left out, and the calendar then takes the reader's own. */
const repeatWeekly = (calendar, event, times, timeZone) => {
    const [block] = findZoneBlock(timeZone);
    const zone = block && ICAL.Component.fromString(block);
    if (zone) calendar.addSubcomponent(zone);
    for (const [name, time] of Object.entries(times)) {
        const wallClock = new Date(toWallClock(time, timeZone)).toISOString().slice(0, 19);
        const property = event.updatePropertyWithValue(
            name,
            ICAL.Time.fromDateTimeString(wallClock)
        );
        if (zone) property.setParameter('tzid', zone.getFirstPropertyValue('tzid'));
    }
    event.addPropertyWithValue('rrule', new ICAL.Recur({ freq: 'WEEKLY' }));
};

/**
 * An iCalendar file with one event and its alarm. `start` and `end` are milliseconds. With
 * `weeklyIn`, a time zone, it repeats at the same time on that zone's clocks.
 */
export const writeCalendarFile = ({
    id,
    title,
    note,
    start,
    end,
    place,
    alarmMinutes,
    weeklyIn,
}) => {
    const calendar = createComponent('vcalendar', {
        version: '2.0',
        prodid: '-//Youth Forum Chat//EN',
    });
    const event = createComponent('vevent', {
        uid: id,
        dtstamp: toUtc(getNow()),
        // A calendar replaces the event that it has only by one with a higher number.
        sequence: Math.floor(getNow() / 10_000),
        dtstart: toUtc(start),
        dtend: toUtc(end),
        summary: title,
        description: note,
        location: place?.placeName,
        geo: place && [place.lat, place.lng],
    });
    event.addSubcomponent(
        createComponent('valarm', {
            action: 'DISPLAY',
            description: title,
            trigger: ICAL.Duration.fromSeconds(-60 * alarmMinutes),
        })
    );
    if (weeklyIn) repeatWeekly(calendar, event, { dtstart: start, dtend: end }, weeklyIn);
    calendar.addSubcomponent(event);
    return `${calendar}\r\n`;
};
