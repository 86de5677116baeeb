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
export const nameNotificationChannel = async (name, id = CHANNEL_ID) => {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(id, {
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

const post = ({ id, title, body, alert, count, channel }, trigger) =>
    Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
            title,
            body,
            sound: alert !== 'none',
            ...(alert === 'none' && { interruptionLevel: 'passive' }),
            // Android adds up its notifications' counts. On iOS one would replace the icon's.
            ...(count && Platform.OS === 'android' && { badge: count }),
        },
        trigger: { ...trigger, channelId: channel?.id ?? CHANNEL_ID },
    });

/**
 * Shows `{ id, title, body }`, in place of any with that id. It may add:
 *   alert    'again' to sound even when it replaces one, as a phone does anyway, or 'none'
 *   count    how many things it stands for
 *   channel  `{ id, name }`, which an Android member can silence by itself
 */
export const showNotification = async (notification) => {
    const { channel } = notification;
    if (channel) await nameNotificationChannel(channel.name, channel.id);
    await post(notification);
};

const listShownIds = async (prefix) =>
    (await Notifications.getPresentedNotificationsAsync())
        .map(({ request }) => request.identifier)
        .filter((id) => id.startsWith(prefix));

export const isNotificationShown = async (prefix) => (await listShownIds(prefix)).length > 0;

/** Dismisses those whose id starts with `prefix`, except `keptId`. */
export const dismissNotifications = async (prefix, keptId) => {
    for (const id of await listShownIds(prefix)) {
        if (id !== keptId) await Notifications.dismissNotificationAsync(id);
    }
};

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
