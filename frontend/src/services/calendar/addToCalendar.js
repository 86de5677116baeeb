import i18n from '../../locales/i18n';
import { failAsUnreachable } from '../../utils/failures';
import { describeStart, getGatheringStart } from '../../utils/gatheringTexts';
import { openText } from '../device/files/fileOpening';

const GATHERING_ALARM_MINUTES = 60;
const REMINDER_LENGTH_MS = 15 * 60_000;

const addToCalendar = async (event) => {
    const { writeCalendarFile } = await import('./calendarFile').catch(failAsUnreachable);
    const text = writeCalendarFile(event);
    await openText({ text, fileName: `${event.title}.ics`, type: 'text/calendar' });
};

export const addGatheringToCalendar = ({ id, title, topic, startsAt, endsAt, ...place }) =>
    addToCalendar({
        id,
        title,
        note: topic,
        start: Date.parse(startsAt),
        end: Date.parse(endsAt),
        place,
        alarmMinutes: GATHERING_ALARM_MINUTES,
    });

export const addReminderToCalendar = (reminder) => {
    const { id, title, note, fireAt, repeat, timeZone } = reminder;
    const startsAt = getGatheringStart(reminder);
    return addToCalendar({
        id,
        title,
        note: note ?? (startsAt && describeStart(i18n, startsAt)),
        start: Date.parse(fireAt),
        end: Date.parse(fireAt) + REMINDER_LENGTH_MS,
        alarmMinutes: 0,
        weeklyIn: repeat === 'weekly' && timeZone,
    });
};
