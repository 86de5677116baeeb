import { getNow } from '../../../../common/clock';

import { toNotification } from './notificationSchedule';
import { notifyNow } from './notificationThunks';

/** Fires each reminder that was still to come `before`, and whose gathering has moved it past. */
export const fireOvertakenReminders = (before, after) => (dispatch) => {
    const now = getNow();
    const waiting = before.filter(
        ({ fireAt, gatheringId }) => gatheringId && Date.parse(fireAt) > now
    );
    for (const reminder of after) {
        const time = Date.parse(reminder.fireAt);
        if (time <= now && waiting.some(({ id }) => id === reminder.id)) {
            dispatch(notifyNow(toNotification({ reminder, time })));
        }
    }
};
