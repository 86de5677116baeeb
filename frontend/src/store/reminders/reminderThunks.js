import { createRandomId } from '../../services/device/randomId';
import { Failure } from '../../utils/failures';
import { selectAccountId } from '../account/accountSlice';

import { askForNotifications } from './notificationThunks';
import { readRecords, writeRecord } from './reminderRecords';
import { recordsRead, selectReminders } from './remindersSlice';

let latestRead = 0;

export const mirrorRecords = (accountId) => async (dispatch, getState) => {
    const read = ++latestRead;
    const records = await readRecords(accountId);
    if (read === latestRead && accountId === selectAccountId(getState())) {
        dispatch(recordsRead(records));
    }
};

/** A change is on the device before it shows. */
const keepChange = (record) => async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    await writeRecord(accountId, record).catch(() => {
        throw new Failure({ code: 'device_full' });
    });
    await dispatch(mirrorRecords(accountId));
};

export const addReminder = (details) => (dispatch) => {
    const id = createRandomId();
    const reminder = {
        id,
        note: null,
        repeat: 'none',
        gatheringId: null,
        leadMinutes: null,
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        ...details,
    };
    // Not awaited: the reminder is saved whatever the answer, and however long it takes.
    dispatch(askForNotifications());
    return dispatch(keepChange({ kind: 'added', id, reminder }));
};

/** Choosing the same time again adds nothing. */
export const addGatheringReminder = (details) => async (dispatch, getState) => {
    const isSame = ({ gatheringId, fireAt }) =>
        gatheringId === details.gatheringId && fireAt === details.fireAt;
    if (!selectReminders(getState()).some(isSame)) await dispatch(addReminder(details));
};

export const deleteReminder = (id) => keepChange({ kind: 'deleted', id });

/** Under a new id, since the server never takes a deleted one back. */
export const restoreReminder = (reminder) => {
    const id = createRandomId();
    return keepChange({ kind: 'added', id, reminder: { ...reminder, id } });
};
