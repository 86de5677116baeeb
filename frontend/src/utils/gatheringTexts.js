import { addMinutes } from 'date-fns/addMinutes';

import { createDateFormats } from './dateFormats';
import { isolate } from './text/bidi';

/** When the gathering that a reminder follows begins, or null. */
export const getGatheringStart = ({ fireAt, leadMinutes }) =>
    leadMinutes === null ? null : addMinutes(fireAt, leadMinutes);

/** Never "tomorrow", since a notification is written long before it is read. */
export const describeFullTime = ({ t, language }, when) => {
    const dates = createDateFormats(t, language);
    return t('common.dayAndTime', {
        day: dates.pattern(when, 'EEEE d MMMM'),
        time: dates.time(when),
    });
};

export const describeStart = (i18n, startsAt) =>
    i18n.t('reminders.starts', { when: describeFullTime(i18n, startsAt) });

export const describeCancellation = ({ t }, title) =>
    t('gatherings.cancelledTitle', { title: isolate(title) });
