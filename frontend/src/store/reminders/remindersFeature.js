import { dismissShownNotifications } from '../../services/device/notifications';

import { keepNotificationsScheduled } from './notificationSchedule';
import { remindersSlice } from './remindersSlice';
import { keepRemindersSynced } from './reminderSync';

export const remindersFeature = {
    slices: [remindersSlice],
    tasks: [keepRemindersSynced, keepNotificationsScheduled],
    erase: dismissShownNotifications,
};
