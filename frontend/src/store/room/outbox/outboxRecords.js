// Changes an open outbox's items, in the store and on the device together.
import { withTabLock } from '../../../services/device/storage/otherTabs';

import { isMessageItem } from './outboxItems';
import { itemDropped, itemsStored, selectItems } from './outboxSlice';
import {
    eraseRecord,
    openAttachment,
    readItem,
    releaseAttachment,
    writeItem,
} from './outboxStorage';

const withoutBytes = ({ blob: _, ...details }) => details;

export const listItems = ({ store, isOpen }) => (isOpen ? selectItems(store.getState()) : []);

export const findItem = (outbox, id) => listItems(outbox).find((item) => item.id === id);

/** By id, the files of those messages whose rows do not have them yet. */
export const openRowFiles = async (outbox, items) => {
    const attachments = {};
    for (const { id, attachment } of items.filter(isMessageItem)) {
        if (attachment?.file.id === findItem(outbox, id)?.attachment?.file.id) continue;
        // A lost file shows no picture, and is reported when it is sent.
        const opened = await openAttachment(outbox.accountId, attachment).catch(() => attachment);
        const { file, poster } = opened;
        attachments[id] = {
            ...opened,
            file: withoutBytes(file),
            poster: poster && withoutBytes(poster),
        };
    }
    return attachments;
};

export const showItems = ({ store, isOpen }, items, attachments) => {
    if (isOpen) store.dispatch(itemsStored({ items, attachments }));
};

/** Takes an item out of the store, and stops any work on it. */
export const hideItem = ({ store, isOpen, jobs, schedule }, id) => {
    for (const job of jobs.values()) if (job.id === id) job.cancellation.abort();
    schedule.reset(id);
    if (isOpen) store.dispatch(itemDropped(id));
};

/** The change holds for this run of the app even if the device has no room to record it. */
export const amendItem = async (outbox, id, changes, attachments) => {
    const old = findItem(outbox, id);
    if (!old) return;
    const item = { ...old, ...changes, version: (old.version ?? 0) + 1 };
    showItems(outbox, [item], attachments);
    await writeItem(outbox.accountId, item).catch(() => {});
};

export const removeItem = async (outbox, { id, attachment }) => {
    await eraseRecord(outbox.accountId, id);
    hideItem(outbox, id);
    await releaseAttachment(outbox.accountId, attachment);
};

/** Runs `work(item)` in one tab at a time, unless another tab changed or removed the item meanwhile. */
export const withItemLock = (outbox, lane, id, work) =>
    withTabLock(`outbox:${lane}`, async () => {
        const stored = await readItem(outbox.accountId, id);
        const item = findItem(outbox, id);
        if (!item) return;
        if (!stored) return hideItem(outbox, id);
        if (!(stored.version > (item.version ?? 0))) return work(item);
        const attachments = await openRowFiles(outbox, [stored]);
        if (findItem(outbox, id)) showItems(outbox, [stored], attachments);
    });
