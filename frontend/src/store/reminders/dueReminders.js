import { getNow, watchClock } from '../../../../common/clock';
import { findNextTime } from '../../../../common/reminders';
import i18n from '../../locales/i18n';
import { isMemberPresent, watchPresence } from '../../services/device/notifications/presence';
import { cacheKey, readValue, writeValue } from '../../services/device/storage/keyValueStore';
import { withTabLock } from '../../services/device/storage/otherTabs';
import { describeCancellation } from '../../utils/gatheringTexts';
import { isolate } from '../../utils/text/bidi';
import { setTimeoutUntil } from '../../utils/timeoutUntil';
import { selectAccountId } from '../account/accountSlice';
import { lastingNoticeShown } from '../noticeSlice';
import { stopAll, watchState } from '../watching';

import { MOST_LATE_MS } from './notificationSchedule';
import { selectCanNotify } from './notificationThunks';
import { selectNotificationPermission, selectReminders } from './remindersSlice';

const describe = ({ title, gatheringCancelled }) =>
    gatheringCancelled
        ? describeCancellation(i18n, title)
        : i18n.t('reminders.due', { title: isolate(title) });

const listDue = (reminders, now) =>
    reminders.flatMap((reminder) => {
        const time = findNextTime(reminder, now - MOST_LATE_MS);
        return time !== null && time <= now ? { reminder, id: `${reminder.id}@${time}` } : [];
    });

/** Where the system may not notify, a due reminder shows in the app, once the member is there. */
export const showDueReminders = (store) => {
    const key = cacheKey(selectAccountId(store.getState()), 'toldReminders');
    let timer;

    const tell = async () => {
        const toldIds = (await readValue(key)) ?? [];
        const state = store.getState();
        const due = listDue(selectReminders(state), getNow());
        const untold = due.filter(({ id }) => !toldIds.includes(id));
        if (untold.length === 0 || !selectNotificationPermission(state)) return;
        if (!selectCanNotify(state)) {
            if (!isMemberPresent()) return;
            untold.forEach(({ reminder }) =>
                store.dispatch(lastingNoticeShown(describe(reminder)))
            );
        }
        await writeValue(
            key,
            due.map(({ id }) => id)
        );
    };

    const check = () => {
        const now = getNow();
        const times = selectReminders(store.getState()).flatMap(
            (one) => findNextTime(one, now) ?? []
        );
        clearTimeout(timer);
        timer = setTimeoutUntil(times, check);
        // If it cannot be stored, the worst is that it is told twice.
        withTabLock(key, tell).catch(() => {});
    };

    check();
    return stopAll([
        watchState(store, selectReminders, check),
        watchState(store, selectNotificationPermission, check),
        watchPresence(check),
        watchClock(check),
        () => clearTimeout(timer),
    ]);
};
