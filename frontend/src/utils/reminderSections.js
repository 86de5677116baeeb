import { startOfDay } from 'date-fns/startOfDay';

import { findNextTime } from '../../../common/reminders';

/** `{ key, day, data: [{ reminder, time }] }` for each coming day, then the past with no `day`. */
export const groupReminders = (reminders, now) => {
    const rows = reminders
        .map((reminder) => ({
            reminder,
            time: findNextTime(reminder, now) ?? Date.parse(reminder.fireAt),
        }))
        .sort((a, b) => a.time - b.time);

    const sections = [];
    for (const row of rows.filter(({ time }) => time > now)) {
        const day = startOfDay(row.time).getTime();
        if (sections.at(-1)?.day !== day) sections.push({ key: String(day), day, data: [] });
        sections.at(-1).data.push(row);
    }

    const past = rows.filter(({ time }) => time <= now).reverse();
    return past.length > 0 ? [...sections, { key: 'past', data: past }] : sections;
};
