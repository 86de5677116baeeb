import i18n from '../../locales/i18n';
import {
    getNotificationPermission,
    requestNotificationPermission,
    showNotification,
} from '../../services/device/notifications/notifications';
import { mayDelayAlarms } from '../../services/device/notifications/notificationSettings';
import { deviceKey, readValue, writeValue } from '../../services/device/storage/keyValueStore';
import { lastingNoticeShown, noticeShown } from '../noticeSlice';
import { selectNotificationsEnabled } from '../preferencesSlice';

import { alarmTipChanged, permissionRead, selectNotificationPermission } from './remindersSlice';

const ALARM_TIP_KEY = deviceKey('alarmTipSeen');

export const selectCanNotify = (state) =>
    selectNotificationsEnabled(state) && selectNotificationPermission(state) === 'granted';

export const reportNotificationFailure = () => noticeShown(i18n.t('reminders.notificationsFailed'));

export const readPermission = () => async (dispatch) => {
    dispatch(permissionRead(await getNotificationPermission().catch(() => 'denied')));
};

/** The system's question is put once, and not while the member has switched notifications off. */
export const askForNotifications = () => async (dispatch, getState) => {
    const state = getState();
    if (!selectNotificationsEnabled(state) || selectNotificationPermission(state) !== 'unasked')
        return;
    await requestNotificationPermission().catch(() => dispatch(reportNotificationFailure()));
    await dispatch(readPermission());
};

/** One notice: the system's where that is allowed, or else the app's own, which waits to be seen. */
export const notifyNow = (notification) => async (dispatch, getState) => {
    const showInApp = () => dispatch(lastingNoticeShown(notification.title));
    if (selectCanNotify(getState())) await showNotification(notification).catch(showInApp);
    else showInApp();
};

export const readAlarmTip = () => async (dispatch) => {
    dispatch(alarmTipChanged(mayDelayAlarms() && !(await readValue(ALARM_TIP_KEY))));
};

export const dismissAlarmTip = () => (dispatch) => {
    dispatch(alarmTipChanged(false));
    return writeValue(ALARM_TIP_KEY, true);
};
