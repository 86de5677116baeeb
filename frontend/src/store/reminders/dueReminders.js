import { getNow, watchClock } from '../../../../common/clock';
import { findNextTime } from '../../../../common/reminders';
import i18n from '../../locales/i18n';
import { describeCancellation } from '../../utils/gatheringTexts';
import { isolate } from '../../utils/text/bidi';
import { lastingNoticeShown } from '../noticeSlice';
import { stopAll, watchState } from '../watching';

import { selectCanNotify } from './notificationThunks';
import { selectReminders } from './remindersSlice';

// A long timer overflows, and stands still while the device sleeps.
const LONGEST_WAIT_MS = 30_000;

const describe = ({ title, gatheringCancelled }) =>
    gatheringCancelled
        ? describeCancellation(i18n, title)
        : i18n.t('reminders.due', { title: isolate(title) });

/** Where the system may not notify, a reminder that comes due while the app is open shows in it. */
export const showDueReminders = (store) => {
    const shown = new Set();
    let waiting = [];
    let timer;

    const check = () => {
        const state = store.getState();
        const now = getNow();
        const reminders = selectCanNotify(state) ? [] : selectReminders(state);
        const due = waiting.filter(
            ({ reminder, key, time }) =>
                time <= now && !shown.has(key) && reminders.some(({ id }) => id === reminder.id)
        );
        due.forEach(({ key }) => shown.add(key));

        waiting = reminders.flatMap((reminder) => {
            const time = findNextTime(reminder, now);
            return time === null ? [] : { reminder, time, key: `${reminder.id}@${time}` };
        });
        clearTimeout(timer);
        if (waiting.length > 0) {
            const wait = Math.min(LONGEST_WAIT_MS, ...waiting.map(({ time }) => time - now));
            timer = setTimeout(check, wait);
        }

        const lines = due.map(({ reminder }) => describe(reminder));
        if (lines.length > 0) store.dispatch(lastingNoticeShown(lines.join('\n')));
    };

    check();
    return stopAll([
        watchState(store, selectReminders, check),
        watchState(store, selectCanNotify, check),
        watchClock(check),
        () => clearTimeout(timer),
    ]);
};
