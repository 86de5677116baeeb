// No query here names a member: the table's policy confines each to the caller's own rows.
import { getLeadTime } from '../../common/gatherings.js';

import { fetchNewestFirst } from './newestFirst.js';

const TOMBSTONE = {
    deleted: true,
    title: null,
    note: null,
    fireAt: null,
    repeat: null,
    timeZone: null,
    gatheringId: null,
    leadMinutes: null,
    gatheringDeleted: false,
};

export const selectReminders = (db) =>
    db
        .selectFrom('reminders')
        .leftJoin('gatherings', 'gatherings.id', 'gatheringId')
        .select(['reminders.id', 'memberId as userId', 'reminders.title', 'note', 'createdAt'])
        .select(['fireAt', 'repeat', 'timeZone', 'gatheringId', 'leadMinutes'])
        .select(['startsAt', 'cancelled', 'gatheringDeleted'])
        .where('deleted', '=', false);

const toReminder = ({ startsAt, cancelled, gatheringDeleted, ...row }) => ({
    ...row,
    fireAt: row.leadMinutes === null ? row.fireAt : getLeadTime(startsAt, row.leadMinutes),
    // Each device names a reminder's notifications after the reminder.
    localNotificationId: row.id,
    gatheringCancelled: cancelled ?? gatheringDeleted,
});

export const listReminders = async (db, page) => {
    const rows = await fetchNewestFirst(selectReminders(db), ['createdAt', 'reminders.id'], page);
    return rows.map(toReminder);
};

export const findReminder = async (db, id) => {
    const row = await selectReminders(db).where('reminders.id', '=', id).executeTakeFirst();
    return row && toReminder(row);
};

/** Creates or replaces a reminder. One that was deleted stays deleted. */
export const putReminder = (db, id, values) =>
    db
        .insertInto('reminders')
        .values({ id, ...values })
        .onConflict((conflict) =>
            conflict.column('id').doUpdateSet(values).where('reminders.deleted', 'is', false)
        )
        .execute();

/** Also for an id that has not arrived yet, which then never will. */
export const buryReminder = (db, id) => putReminder(db, id, TOMBSTONE);
