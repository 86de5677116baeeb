// What a closed phone app does when the system wakes it. It is the app's own store, connection and
// outbox, so there is no second sign-in to race the first. This only waits for them.
import {
    startBackgroundTask,
    stopBackgroundTask,
} from '../../services/device/notifications/backgroundTask';
import { isMemberPresent } from '../../services/device/notifications/presence';
import { disconnectSocket, reachServer } from '../../services/forumSocket';
import { Failure } from '../../utils/failures';
import { withTimeLimit } from '../../utils/timeLimit';
import { selectAccountId } from '../account/accountSlice';
import { flushStoredState } from '../persistence';
import { refillNotifications } from '../reminders/notificationSchedule';
import { readPermission } from '../reminders/notificationThunks';
import { waitForOutbox } from '../room/outbox/outboxTask';
import { whenJobsRest } from '../serverJob';

import { waitForPushMessages } from './pushTask';

// An upload that takes longer goes on from where it stopped at the next check.
const TIME_LIMIT_MS = 60_000;

const exchange = async (dispatch) => {
    // The connection of an app that was frozen is dead without knowing it.
    disconnectSocket();
    if (!(await reachServer())) throw new Failure({ code: 'unreachable' });
    await Promise.all([dispatch(waitForPushMessages()), dispatch(waitForOutbox())]);
    await whenJobsRest();
};

export const checkForum = () => async (dispatch, getState) => {
    if (!selectAccountId(getState())) return stopBackgroundTask();
    if (isMemberPresent()) return;
    await dispatch(readPermission());
    try {
        await withTimeLimit(exchange(dispatch), TIME_LIMIT_MS);
    } finally {
        await dispatch(refillNotifications());
        await flushStoredState();
    }
};

// Where the member has forbidden background work, the app still hears while it is open.
export const keepCheckingWhileClosed = () => {
    startBackgroundTask().catch(() => {});
    return () => stopBackgroundTask().catch(() => {});
};
