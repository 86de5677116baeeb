import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getNow, toDeviceTime } from '../../../../../common/clock';
import { deviceKey, readValue, writeValue } from '../storage/keyValueStore';

const CHANNEL_ID = 'reminders';
const ASKED_KEY = deviceKey('askedForNotifications');

// iOS rounds a time down to the second, and refuses it unless it is still to come.
const SHORTEST_WAIT_MS = 1500;

export const NOTIFIES_WHILE_CLOSED = true;

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Android files notifications under a channel, and asks for no permission until there is one. */
export const nameNotificationChannel = async (name) => {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
    });
};

/** 'granted', 'denied' or 'unasked'. Android itself calls the last two both "denied". */
export const getNotificationPermission = async () => {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return status;
    return canAskAgain && !(await readValue(ASKED_KEY)) ? 'unasked' : 'denied';
};

export const requestNotificationPermission = async () => {
    await Notifications.requestPermissionsAsync();
    await writeValue(ASKED_KEY, true);
};

const post = ({ id, title, body }, trigger) =>
    Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { ...trigger, channelId: CHANNEL_ID },
    });

export const showNotification = (notification) => post(notification);

/**
 * Makes `[{ id, time, title, body }]` all that is scheduled. One whose time has come is left as it
 * is: Android may be late with it. The rest are set again, since a force stop drops Android's alarms.
 */
export const replaceScheduledNotifications = async (notifications) => {
    const wantedIds = new Set(notifications.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!wantedIds.has(identifier)) {
            await Notifications.cancelScheduledNotificationAsync(identifier);
        }
    }
    for (const notification of notifications) {
        if (notification.time - getNow() < SHORTEST_WAIT_MS) continue;
        await post(notification, {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: toDeviceTime(notification.time),
        });
    }
};

export const dismissShownNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Calls `onTap(id)` once for each tap, the one that started the app included, until it is stopped. */
export const watchNotificationTaps = (onTap) => {
    const take = (response) => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        onTap(response.notification.request.identifier);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
};
