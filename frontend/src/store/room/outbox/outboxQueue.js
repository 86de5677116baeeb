// Puts items into an open outbox and takes them out. Each change ends by calling the sender.
import pLimit from 'p-limit';

import { getDeviceTime, getNowAsIso } from '../../../../../common/clock';
import { askBeforeClosing } from '../../../services/device/closingGuard';
import { createRandomId } from '../../../services/device/randomId';
import { Failure } from '../../../utils/failures';
import { selectIsConnected } from '../../connectionSlice';
import { selectRoom } from '../roomSlice';
import { listMessages } from '../roomTables';

import { getLane, isMessageItem, isRefused, WITHDRAWAL, withoutUpload } from './outboxItems';
import { amendItem, findItem, hideItem, listItems, openRowFiles, showItems } from './outboxRecords';
import { sendDueItems } from './outboxSender';
import {
    eraseItem,
    eraseRecord,
    keepAttachment,
    releaseAttachment,
    writeItem,
} from './outboxStorage';

/** The `clientId` of each of the member's own messages that the room holds. */
export const listArrivedIds = ({ store, accountId }) =>
    listMessages(selectRoom(store.getState()), 1)
        .filter(({ senderId }) => senderId === accountId)
        .map(({ clientId }) => clientId);

const takeLastPlace = (outbox) => {
    const isBacklog = !selectIsConnected(outbox.store.getState());
    if (isBacklog) outbox.schedule.resetBacklogWait();
    // By the clock, so that tabs agree, but never backwards.
    const lastOrder = Math.max(outbox.lastOrder, listItems(outbox).at(-1)?.order ?? 0);
    outbox.lastOrder = Math.max(getDeviceTime(), lastOrder + 1);
    return { order: outbox.lastOrder, queuedAt: getNowAsIso(), isBacklog };
};

/** Takes up stored items, from before a restart or from another tab. Some may have arrived already. */
export const adoptItems = async (outbox, items) => {
    const attachments = await openRowFiles(outbox, items);
    const arrivedIds = new Set(listArrivedIds(outbox));
    const arrived = items.filter(({ id }) => arrivedIds.has(id));
    const unsent = items.filter(({ id }) => !arrivedIds.has(id));
    showItems(outbox, unsent, attachments);
    sendDueItems(outbox);
    await Promise.all(arrived.map((item) => eraseItem(outbox.accountId, item)));
};

const storeAndSend = async (outbox, { attachment: picked, ...details }) => {
    const { accountId } = outbox;
    // A draft is queued under its own id, so it is queued once however often it is sent.
    if (picked && (findItem(outbox, details.id) || listArrivedIds(outbox).includes(details.id))) {
        return;
    }
    const attachment = picked ? await keepAttachment(accountId, picked) : null;
    const item = { ...details, attachment, failure: null };
    try {
        const attachments = await openRowFiles(outbox, [item]);
        if (!outbox.isOpen) throw new Failure({ code: 'cancelled' });
        await writeItem(accountId, item);
        showItems(outbox, [item], attachments);
    } catch (failure) {
        await releaseAttachment(accountId, attachment);
        throw failure;
    }
    sendDueItems(outbox, item.id);
};

/** Resolves once the item is safe on the device. Copying a file holds up only its own lane. */
export const addItem = async (outbox, draft) => {
    await outbox.loaded;
    const inTurn = (outbox.additions[getLane(draft)] ??= pLimit(1));
    const item = { id: createRandomId(), ...draft, ...takeLastPlace(outbox) };
    const storing = inTurn(storeAndSend, outbox, item);
    return item.attachment ? storing.finally(askBeforeClosing()) : storing;
};

/** A refused item goes to the end. One that failed in an outage keeps its place. */
export const retryItem = async (outbox, id, changes, rowFiles) => {
    const item = findItem(outbox, id);
    if (!item?.failure) return;
    const place = isRefused(item) && takeLastPlace(outbox);
    outbox.schedule.reset(id);
    await amendItem(outbox, id, { ...changes, ...place, failure: null }, rowFiles);
    sendDueItems(outbox);
};

/** Takes an item out at once and gives it, or null. Its files stay, for `restoreItem`. */
export const discardItem = async (outbox, id) => {
    const item = findItem(outbox, id);
    if (!item) return null;
    // Once it is uploaded, a message may be on its way to the room, or there already.
    const withdrawal = isMessageItem(item) &&
        item.payload.mediaUrl && {
            id: createRandomId(),
            event: WITHDRAWAL,
            payload: { clientId: id },
            queuedAt: item.queuedAt,
            order: item.order,
            attachment: null,
            failure: null,
        };
    if (withdrawal) showItems(outbox, [withdrawal]);
    hideItem(outbox, id);
    await Promise.all([
        withdrawal && writeItem(outbox.accountId, withdrawal),
        eraseRecord(outbox.accountId, id),
    ]).finally(() => sendDueItems(outbox));
    if (!withdrawal) return item;

    // The withdrawal uses up the id and the upload.
    const { payload, ...upload } = withoutUpload(item);
    const clientId = createRandomId();
    return { ...item, ...upload, id: clientId, payload: { ...payload, clientId } };
};

export const restoreItem = async (outbox, item) => {
    await writeItem(outbox.accountId, item);
    await adoptItems(outbox, [item]);
};
