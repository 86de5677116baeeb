// Stands in for expo-notifications, with the permission answers that each system gives.
import { Platform } from 'react-native';

export const system = {};

export const resetSystem = () =>
    Object.assign(system, {
        permission: {
            status: Platform.OS === 'ios' ? 'undetermined' : 'denied',
            canAskAgain: true,
        },
        answer: 'granted',
        askCount: 0,
        failure: null,
        channels: {},
        scheduled: new Map(),
        // All that was ever shown, and by id what still is.
        shown: [],
        tray: new Map(),
        badge: 0,
        lastResponse: null,
    });

resetSystem();

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = (handler) => Object.assign(system, handler);
export const setNotificationChannelAsync = async (id, channel) => {
    system.channels[id] = channel;
};

export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = async () => {
    system.askCount += 1;
    system.permission = { status: system.answer, canAskAgain: Platform.OS === 'android' };
};

export const scheduleNotificationAsync = async (request) => {
    if (system.failure) throw system.failure;
    if (request.trigger.type) system.scheduled.set(request.identifier, request);
    else {
        system.shown.push(request.content);
        system.tray.set(request.identifier, request);
    }
};
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);
export const dismissAllNotificationsAsync = async () => {
    system.shown = [];
    system.tray.clear();
};
export const getPresentedNotificationsAsync = async () =>
    [...system.tray.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => system.tray.delete(id);

// As the library's BadgeHelper.kt does.
export const setBadgeCountAsync = async (count) => {
    if (count === 0 && Platform.OS === 'android') system.tray.clear();
    system.badge = count;
};

const tapListeners = new Set();

export const tapNotification = (identifier) => {
    system.lastResponse = { notification: { request: { identifier } } };
    tapListeners.forEach((listener) => listener(system.lastResponse));
};
export const addNotificationResponseReceivedListener = (listener) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
};
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => {
    system.lastResponse = null;
};
