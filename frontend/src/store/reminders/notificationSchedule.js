import { getNow, watchClock } from '../../../../common/clock';
import { listComingTimes } from '../../../../common/reminders';
import i18n from '../../locales/i18n';
import { watchForeground } from '../../services/device/foreground';
import {
    nameNotificationChannel,
    replaceScheduledNotifications,
} from '../../services/device/notifications/notifications';
import { coalesce } from '../../utils/coalesce';
import { describeCancellation, describeStart, getGatheringStart } from '../../utils/gatheringTexts';
import { selectAccountId } from '../account/accountSlice';
import { stopAll, waitForState, watchState } from '../watching';

import {
    readAlarmTip,
    readPermission,
    reportNotificationFailure,
    selectCanNotify,
} from './notificationThunks';
import {
    selectNotificationPermission,
    selectReminderRecords,
    selectReminders,
} from './remindersSlice';

// All that iOS keeps. Each week is scheduled by its date, since a repeating trigger knows neither
// a first date nor a time zone.
const MOST_SCHEDULED = 64;
// A device that slept through a reminder still shows it for this long.
export const MOST_LATE_MS = 6 * 3_600_000;

export const toNotification = ({ reminder, time }) => {
    const startsAt = getGatheringStart(reminder);
    const { id, title, note, gatheringCancelled } = reminder;
    return {
        id: `${id}@${time}`,
        time,
        title: gatheringCancelled ? describeCancellation(i18n, title) : title,
        body: note ?? (startsAt && !gatheringCancelled ? describeStart(i18n, startsAt) : undefined),
    };
};

const planNotifications = (state) => {
    if (!selectCanNotify(state)) return [];
    const since = getNow() - MOST_LATE_MS;
    return listComingTimes(selectReminders(state), since, MOST_SCHEDULED).map(toNotification);
};

// One queue for all accounts, so that a sign-out's clearing cannot land after the next sign-in.
let planned = [];
const applyPlan = coalesce(async () => {
    await nameNotificationChannel(i18n.t('more.notifications'));
    await replaceScheduledNotifications(planned);
});

const schedule = (notifications) => {
    planned = notifications;
    return applyPlan();
};

/** For an app that has been frozen in the background, where time has used up what was scheduled. */
export const refillNotifications = () => async (dispatch, getState) => {
    await dispatch(
        waitForState(() => !selectAccountId(getState()) || selectReminderRecords(getState()))
    );
    await schedule(planNotifications(getState()));
};

export const keepNotificationsScheduled = (store) => {
    const update = () => {
        const state = store.getState();
        // Until both are read, what the last run scheduled stands.
        if (!selectReminderRecords(state) || !selectNotificationPermission(state)) return;
        schedule(planNotifications(state)).catch(() => store.dispatch(reportNotificationFailure()));
    };
    const recheck = () => store.dispatch(readPermission()).then(update);

    recheck();
    store.dispatch(readAlarmTip());
    i18n.on('languageChanged', update);
    return stopAll([
        watchState(store, selectReminders, update),
        watchState(store, selectCanNotify, update),
        watchClock(update),
        watchForeground((isInFront) => isInFront && recheck()),
        () => i18n.off('languageChanged', update),
        // Nobody is left to tell of a failure.
        () => schedule([]).catch(() => {}),
    ]);
};
