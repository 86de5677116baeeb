import { RECEIVED_EVENTS } from '../../../../common/events';
import { destroyReminder, fetchReminders, putReminder } from '../../services/api/reminderService';
import { watchOtherTabs, withTabLock } from '../../services/device/otherTabs';
import { onServerEvent } from '../../services/forumSocket';
import { coalesce } from '../../utils/coalesce';
import { isTransient } from '../../utils/failures';
import { selectAccountId } from '../accountSlice';
import { selectHasNetwork } from '../connectionSlice';
import { stopAll, watchState } from '../watching';

import { getRecordPrefix, readRecords, removeRecord, writeRecord } from './reminderRecords';
import { selectReminders, selectUnsentReminderCount, syncEnded } from './remindersSlice';
import { mirrorRecords } from './reminderThunks';

const RETRY_PAUSE_MS = 15_000;

/** Says whether the change is done with. A refused reminder stays, and works, on this device. */
const sendChange = async ({ kind, id, reminder }) => {
    try {
        await (kind === 'deleted' ? destroyReminder(id) : putReminder(reminder));
        return true;
    } catch (failure) {
        if (failure.code === 'invalid') return false;
        // A conflict: it was deleted on another device.
        if (failure.code === 'conflict') return true;
        throw failure;
    }
};

// Changes are forgotten only once the list that holds them is kept. Sending one twice is harmless.
const exchange = async (accountId, isOpen) => {
    const { added, deleted } = await readRecords(accountId);
    const isDeleted = ({ id }) => deleted.some((record) => record.id === id);
    const done = added.filter(isDeleted);
    for (const change of [...deleted, ...added.filter((record) => !isDeleted(record))]) {
        if (isOpen() && (await sendChange(change))) done.push(change);
    }
    if (!isOpen()) return;
    await writeRecord(accountId, { kind: 'synced', reminders: await fetchReminders() });
    for (const change of done) await removeRecord(accountId, change);
};

export const keepRemindersSynced = (store) => {
    const accountId = selectAccountId(store.getState());
    const prefix = getRecordPrefix(accountId);
    const mirror = () => store.dispatch(mirrorRecords(accountId));
    let isOpen = true;
    let retry = null;

    const sync = coalesce(async () => {
        clearTimeout(retry);
        if (!isOpen || !selectHasNetwork(store.getState())) return;
        const failure = await withTabLock(prefix, () => exchange(accountId, () => isOpen)).catch(
            (error) => error
        );
        if (!isOpen) return;
        if (failure && isTransient(failure)) retry = setTimeout(sync, RETRY_PAUSE_MS);
        store.dispatch(syncEnded(failure ?? null));
        await mirror();
    });

    const followGathering = ({ id }) =>
        selectReminders(store.getState()).some(({ gatheringId }) => gatheringId === id) && sync();

    mirror().then(sync);
    return stopAll([
        onServerEvent('connect', sync),
        onServerEvent(RECEIVED_EVENTS.remindersChanged, sync),
        onServerEvent(RECEIVED_EVENTS.gatheringChanged, followGathering),
        watchState(store, selectUnsentReminderCount, (count, before) => count > before && sync()),
        watchOtherTabs(prefix, mirror),
        () => {
            isOpen = false;
            clearTimeout(retry);
        },
    ]);
};
