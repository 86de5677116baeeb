import { subMinutes } from 'date-fns/subMinutes';

import { getNow } from './clock.js';
import { TEXT_LIMITS } from './limits.js';
import { clipText } from './text.js';

/** Time alone turns a cached "upcoming" into "past". */
export const getGatheringStatus = ({ status, endsAt }, now = getNow()) => {
    if (status === 'cancelled') return status;
    return now < Date.parse(endsAt) ? 'upcoming' : 'past';
};

/** Problems by field, in the form that `checkFields` gives, or null. */
export const findScheduleProblems = ({ startsAt, endsAt }) =>
    new Date(endsAt) > new Date(startsAt) ? null : { endsAt: { code: 'ends_before_start' } };

export const toReminderTitle = ({ title }) => clipText(title, TEXT_LIMITS.reminderTitle.max).trim();

export const getLeadTime = (startsAt, leadMinutes) =>
    subMinutes(new Date(startsAt), leadMinutes).toISOString();
