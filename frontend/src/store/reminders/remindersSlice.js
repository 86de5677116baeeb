import { createSelector, createSlice } from '@reduxjs/toolkit';

import { setField } from '../setField';

export const remindersSlice = createSlice({
    name: 'reminders',
    initialState: {
        records: null,
        // Stands in for the server's list on a device that has yet to get all of it.
        firstPage: [],
        failure: null,
        permission: null,
        isAlarmTipDue: false,
    },
    reducers: {
        recordsRead: setField('records'),
        firstPageArrived: setField('firstPage'),
        syncFailed: setField('failure'),
        permissionRead: setField('permission'),
        alarmTipChanged: setField('isAlarmTipDue'),
    },
    selectors: {
        selectReminderRecords: (state) => state.records,
        selectIsListPartial: ({ records, firstPage }) => !records?.synced && firstPage.length > 0,
        selectReminderFailure: (state) => state.failure,
        /** 'granted', 'denied', 'unasked' or 'unsupported'; null until it has been read. */
        selectNotificationPermission: (state) => state.permission,
        selectIsAlarmTipDue: (state) => state.isAlarmTipDue,
        selectUnsentReminderCount: ({ records }) =>
            records ? records.added.length + records.deleted.length : 0,
    },
});

export const { recordsRead, firstPageArrived, syncFailed, permissionRead, alarmTipChanged } =
    remindersSlice.actions;
export const {
    selectReminderRecords,
    selectIsListPartial,
    selectReminderFailure,
    selectNotificationPermission,
    selectIsAlarmTipDue,
    selectUnsentReminderCount,
} = remindersSlice.selectors;

const selectFirstPage = (state) => remindersSlice.selectSlice(state).firstPage;

/** The server's list with the unsent changes on top. */
export const selectReminders = createSelector(
    [selectReminderRecords, selectFirstPage],
    (records, firstPage) => {
        if (!records) return [];
        const all = [
            ...records.added.map(({ reminder }) => reminder),
            ...(records.synced ?? firstPage),
        ];
        const byId = new Map(all.map((reminder) => [reminder.id, reminder]));
        records.deleted.forEach(({ id }) => byId.delete(id));
        return [...byId.values()];
    }
);
