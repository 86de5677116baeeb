import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** A phone app has no title. */
export const addUnreadCount = (title) => title;

// Android's icon counts the notifications by itself. There, setting a count of 0 would dismiss them
// all, reminders included.
export const showUnreadCount = async (count) => {
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
};
