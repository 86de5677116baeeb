import { dismissShownNotifications } from '../../services/device/notifications/notifications';

import { showDueReminders } from './dueReminders';
import { keepNotificationsScheduled } from './notificationSchedule';
import { removeRecord } from './reminderRecords';
import { remindersSlice, selectUnsentReminderCount } from './remindersSlice';
import { keepRemindersSynced } from './reminderSync';

export const remindersFeature = {
    slices: [remindersSlice],
    unsent: [{ name: 'reminders', selectCount: selectUnsentReminderCount }],
    tasks: [keepRemindersSynced, keepNotificationsScheduled, showDueReminders],
    // Of a sign-in that the server ended, only the unsent changes stay on the device.
    erase: ({ accountId }) =>
        Promise.all([removeRecord(accountId, { kind: 'synced' }), dismissShownNotifications()]),
};
