import i18n from '../../locales/i18n';
import { putDeviceToken } from '../../services/api/deviceTokenService';
import {
    dismissNotifications,
    isNotificationShown,
    showNotification,
} from '../../services/device/notifications/notifications';
import { createLocalPushService } from '../../services/pushService';
import { PREFIXES } from '../../utils/notificationIds';
import { selectAccountId } from '../account/accountSlice';
import { selectShowsMessageText } from '../preferencesSlice';
import { notifyNow, selectCanNotify } from '../reminders/notificationThunks';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

import { createPushSource } from './pushSource';
import { describeCancelled, describeChat, describeMoved, describeNews } from './pushTexts';

// Thunks find the open PushService by their store's `getState`.
const services = new WeakMap();

const showGroup =
    (describe) =>
    ({ type, items, isNew }) =>
    async (_, getState) => {
        const prefix = PREFIXES[type];
        // A group that has only lost an item does not come back once it was swiped away.
        const isWanted = items.length > 0 && (isNew || (await isNotificationShown(prefix)));
        if (!isWanted || !selectCanNotify(getState())) return dismissNotifications(prefix);
        const notification = describe(items, selectShowsMessageText(getState()));
        await showNotification({
            ...notification,
            alert: isNew ? 'again' : 'none',
            count: items.length,
            channel: { id: type, name: i18n.t(`common.tabs.${type}`) },
        });
        await dismissNotifications(prefix, notification.id);
    };

const THUNKS = {
    chat: showGroup(describeChat),
    news: showGroup(describeNews),
    gatheringMoved: ({ gathering }) => notifyNow({ ...describeMoved(gathering), alert: 'again' }),
    moveWithdrawn:
        ({ gathering }) =>
        () =>
            dismissNotifications(PREFIXES.moved + gathering.id),
    gatheringCancelled: ({ gathering }) => notifyNow(describeCancelled(gathering)),
};

export const listenForPush = (store) => {
    const accountId = selectAccountId(store.getState());
    const push = createLocalPushService(accountId, createPushSource(store));
    services.set(store.getState, push);

    const register = async () => putDeviceToken(await push.register());
    const isRegistered = async ({ deviceToken }) => deviceToken === (await push.register());

    // One that the system refuses must not hold back the rest.
    const show = (message) => Promise.allSettled([store.dispatch(THUNKS[message.type](message))]);

    return stopAll([
        startServerJob(store, { work: register, isUpToDate: isRegistered }).stop,
        push.onMessage(show),
        () => services.delete(store.getState),
    ]);
};

export const waitForPushMessages = () => (_, getState) => services.get(getState)?.whenDelivered();
