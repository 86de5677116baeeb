import { createSelector, createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
    name: 'reminders',
    initialState: {
        records: null,
        failure: null,
        permission: null,
        isAlarmTipDue: false,
    },
    reducers: {
        recordsRead: (state, { payload }) => {
            state.records = payload;
        },
        syncFailed: (state, { payload: failure }) => {
            state.failure = failure;
        },
        permissionRead: (state, { payload }) => {
            state.permission = payload;
        },
        alarmTipChanged: (state, { payload }) => {
            state.isAlarmTipDue = payload;
        },
    },
    selectors: {
        selectReminderRecords: (state) => state.records,
        selectReminderFailure: (state) => state.failure,
        /** 'granted', 'denied', 'unasked' or 'unsupported'; null until it has been read. */
        selectNotificationPermission: (state) => state.permission,
        selectIsAlarmTipDue: (state) => state.isAlarmTipDue,
        selectUnsentReminderCount: ({ records }) =>
            records ? records.added.length + records.deleted.length : 0,
    },
});

export const { recordsRead, syncFailed, permissionRead, alarmTipChanged } = remindersSlice.actions;
export const {
    selectReminderRecords,
    selectReminderFailure,
    selectNotificationPermission,
    selectIsAlarmTipDue,
    selectUnsentReminderCount,
} = remindersSlice.selectors;

/** The server's list with the unsent changes on top. */
export const selectReminders = createSelector([selectReminderRecords], (records) => {
    if (!records) return [];
    const all = [...records.added.map(({ reminder }) => reminder), ...(records.synced ?? [])];
    const byId = new Map(all.map((reminder) => [reminder.id, reminder]));
    records.deleted.forEach(({ id }) => byId.delete(id));
    return [...byId.values()];
});
