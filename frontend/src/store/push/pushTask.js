import i18n from '../../locales/i18n';
import { putDeviceToken } from '../../services/api/deviceTokenService';
import {
    dismissNotifications,
    isNotificationShown,
    showNotification,
} from '../../services/device/notifications/notifications';
import { isMemberPresent } from '../../services/device/notifications/presence';
import { createLocalPushService } from '../../services/pushService';
import { PREFIXES } from '../../utils/notificationIds';
import { selectAccountId, selectIsEditor } from '../account/accountSlice';
import { gatheringList } from '../gatherings/gatheringLists';
import { selectList } from '../lists/listsApi';
import { noticeShown } from '../noticeSlice';
import { selectShowsMessageText } from '../preferencesSlice';
import { notifyNow, selectCanNotify } from '../reminders/notificationThunks';
import { startServerJob } from '../serverJob';
import { stopAll, watchState } from '../watching';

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

const showMove =
    ({ gathering }) =>
    (dispatch, getState) => {
        const notification = describeMoved(gathering);
        if (!isMemberPresent()) return dispatch(notifyNow({ ...notification, alert: 'again' }));
        // An editor in front has most likely just moved it.
        if (!selectIsEditor(getState())) dispatch(noticeShown(notification.title));
    };

const withdrawMove = (id) => dismissNotifications(PREFIXES.moved + id);

const THUNKS = {
    chat: showGroup(describeChat),
    news: showGroup(describeNews),
    gatheringMoved: showMove,
    moveWithdrawn:
        ({ gathering }) =>
        () =>
            withdrawMove(gathering.id),
    gatheringCancelled: ({ gathering }) => notifyNow(describeCancelled(gathering)),
};

const selectGatheringData = (state) => gatheringList.endpoint.select()(state).data;

// A deletion has no event of its own: the gathering just leaves the list.
const withdrawDeletedMoves = (store) => {
    const listMovedIds = () =>
        (selectList(store.getState(), gatheringList)?.items ?? [])
            .filter(({ movedAt }) => movedAt)
            .map(({ id }) => id);
    let knownIds = listMovedIds();
    return watchState(store, selectGatheringData, () => {
        const ids = listMovedIds();
        Promise.allSettled(knownIds.filter((id) => !ids.includes(id)).map(withdrawMove));
        knownIds = ids;
    });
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
        startServerJob(store, register, [], isRegistered).stop,
        push.onMessage(show),
        withdrawDeletedMoves(store),
        () => services.delete(store.getState),
    ]);
};

export const waitForPushMessages = () => (_, getState) => services.get(getState)?.whenDelivered();
