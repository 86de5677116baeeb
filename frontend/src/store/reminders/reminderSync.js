import { getNow } from '../../../../common/clock';
import { RECEIVED_EVENTS } from '../../../../common/events';
import { destroyReminder, fetchReminders, putReminder } from '../../services/api/reminderService';
import { watchOtherTabs, withTabLock } from '../../services/device/storage/otherTabs';
import { onServerEvent } from '../../services/forumSocket';
import { selectAccountId } from '../account/accountSlice';
import { startServerJob } from '../serverJob';
import { stopAll } from '../watching';

import { toNotification } from './notificationSchedule';
import { notifyNow } from './notificationThunks';
import { getRecordPrefix, readRecords, removeRecord, writeRecord } from './reminderRecords';
import {
    firstPageArrived,
    selectReminderRecords,
    selectReminders,
    syncFailed,
} from './remindersSlice';
import { mirrorRecords } from './reminderThunks';

const OF_DELETED_GATHERING = { gatheringId: null, leadMinutes: null, gatheringCancelled: true };

// As one text, which stays the same until the unsent changes differ.
const selectUnsentIds = (state) => {
    const { added = [], deleted = [] } = selectReminderRecords(state) ?? {};
    return [...added, ...deleted].map(({ kind, id }) => kind + id).join();
};

/** Says whether the change is done with. A refused reminder stays, and works, on this device. */
const sendChange = async ({ kind, id, reminder }) => {
    try {
        await (kind === 'deleted' ? destroyReminder(id) : putReminder(reminder));
        return true;
    } catch (failure) {
        if (failure.fields?.gatheringId && reminder.gatheringId)
            return sendChange({ kind, id, reminder: { ...reminder, ...OF_DELETED_GATHERING } });
        if (failure.code === 'invalid') return false;
        // A conflict: it was deleted on another device.
        if (failure.code === 'conflict') return true;
        throw failure;
    }
};

// Changes are forgotten only once the list that holds them is kept. Sending one twice is harmless.
const exchange = async (accountId, { isOpen, showFirstPage, onReplaced }) => {
    const { synced, version, added, deleted } = await readRecords(accountId);
    const isDeleted = ({ id }) => deleted.some((record) => record.id === id);
    const done = added.filter(isDeleted);
    for (const change of [...deleted, ...added.filter((record) => !isDeleted(record))]) {
        if (isOpen() && (await sendChange(change))) done.push(change);
    }
    if (!isOpen()) return;
    const list = await fetchReminders(version, synced ? null : showFirstPage);
    if (list) {
        await writeRecord(accountId, {
            kind: 'synced',
            reminders: list.items,
            version: list.version,
        });
        onReplaced([...added.map(({ reminder }) => reminder), ...(synced ?? [])], list.items);
    }
    for (const change of done) await removeRecord(accountId, change);
};

/** Fires each reminder that was still to come `before`, and whose gathering has moved it past. */
const fireOvertakenReminders = (before, after) => (dispatch) => {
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

export const keepRemindersSynced = (store) => {
    const accountId = selectAccountId(store.getState());
    const prefix = getRecordPrefix(accountId);
    const mirror = () => store.dispatch(mirrorRecords(accountId));
    let isOpen = true;
    const listener = {
        isOpen: () => isOpen,
        showFirstPage: (reminders) => isOpen && store.dispatch(firstPageArrived(reminders)),
        // Only the tab that replaces the stored list sees the difference, so each fires once.
        onReplaced: (...lists) => isOpen && store.dispatch(fireOvertakenReminders(...lists)),
    };

    const sync = async () => {
        try {
            await withTabLock(prefix, () => exchange(accountId, listener));
        } catch (failure) {
            if (isOpen) store.dispatch(syncFailed(failure));
            throw failure;
        }
        await mirror();
    };
    const isUpToDate = async ({ versions }) => {
        const { version, added, deleted } = await readRecords(accountId);
        return version === versions.reminders && added.length + deleted.length === 0;
    };
    const { request, stop } = startServerJob(store, {
        work: sync,
        events: [RECEIVED_EVENTS.remindersChanged],
        dueWhen: [selectUnsentIds],
        isUpToDate,
    });

    const followGathering = ({ id }) =>
        selectReminders(store.getState()).some(({ gatheringId }) => gatheringId === id) &&
        request();

    mirror();
    return stopAll([
        stop,
        onServerEvent(RECEIVED_EVENTS.gatheringChanged, followGathering),
        watchOtherTabs(prefix, mirror),
        () => {
            isOpen = false;
        },
    ]);
};
