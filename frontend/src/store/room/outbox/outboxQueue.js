import { getDeviceTime, getNowAsIso } from '../../../../../common/clock';
import { createRandomId } from '../../../services/device/randomId';
import { Failure } from '../../../utils/failures';
import { selectAccountId } from '../../account/accountSlice';
import { dropFileDrafts } from '../../fileDrafts';
import { stopAll, watchState } from '../../watching';
import { selectRoom } from '../roomSlice';
import { listMessages } from '../roomTables';

import { getLane, isMessageItem, WITHDRAWAL } from './outboxItems';
import { openShelf } from './outboxShelf';
import { itemDropped, itemsStored, selectItem, selectItems } from './outboxSlice';

const withoutBytes = ({ blob: _, ...details }) => details;

/** Keeps the store's items and the device's in step. The device always has an item first. */
export const openQueue = (store) => {
    const accountId = selectAccountId(store.getState());
    const shelf = openShelf(accountId);
    const lastAdditions = new Map();
    // Items whose files stay when they go: for Undo, or for the tab that removed them to deal with.
    const sparedIds = new Set();
    let lastOrder = 0;
    let newItemId = null;
    let isOpen = true;

    const find = (id) => (isOpen ? selectItem(store.getState(), id) : undefined);
    const drop = (id) => isOpen && store.dispatch(itemDropped(id));
    const dropSparingFiles = (id) => {
        if (find(id)) sparedIds.add(id);
        drop(id);
    };
    const show = (items, attachments) =>
        isOpen && store.dispatch(itemsStored({ items, attachments }));

    const forget = (item) =>
        Promise.allSettled([
            shelf.remove(item.id),
            sparedIds.delete(item.id) || shelf.discardFiles(item.attachment),
        ]);

    // By the clock, so that tabs agree, but never backwards.
    const takeOrder = () => {
        const lastQueued = selectItems(store.getState()).at(-1)?.order ?? 0;
        lastOrder = Math.max(getDeviceTime(), lastOrder + 1, lastQueued + 1);
        return lastOrder;
    };

    // A file that is lost shows no preview. Sending it is what says so.
    const openAttachments = async (items) => {
        const attachments = {};
        for (const { id, attachment } of items.filter((item) => item.attachment)) {
            const opened = await shelf.openFiles(attachment).catch(() => attachment);
            const { file, poster } = opened;
            attachments[id] = {
                ...opened,
                file: withoutBytes(file),
                poster: poster && withoutBytes(poster),
            };
        }
        return attachments;
    };

    const findArrivedIds = () => {
        const own = listMessages(selectRoom(store.getState()), 1).filter(
            ({ senderId }) => senderId === accountId
        );
        return new Set(own.map(({ clientId }) => clientId));
    };

    /** Takes up items from before a restart, or from another tab. Some may have arrived already. */
    const adopt = async (items) => {
        const attachments = await openAttachments(items.filter(({ id }) => !find(id)));
        const arrived = findArrivedIds();
        const hasArrived = (item) => isMessageItem(item) && arrived.has(item.id);
        show(
            items.filter((item) => !hasArrived(item)),
            attachments
        );
        await Promise.all(items.filter(hasArrived).map(forget));
    };

    // The app may have been ended between storing an item and dropping its draft.
    let adopted = shelf.readAll().then((items) => {
        if (isOpen) dropFileDrafts(store, [...items.map(({ id }) => id), ...findArrivedIds()]);
        return adopt(items);
    });

    const putAway = async (draft) => {
        if (draft.attachment && (find(draft.id) || findArrivedIds().has(draft.id))) return;
        const item = {
            ...draft,
            attachment: draft.attachment ? await shelf.keepFiles(draft.attachment) : null,
        };
        try {
            const attachments = await openAttachments([item]);
            if (!isOpen) throw new Failure({ code: 'cancelled' });
            await shelf.write(item);
            newItemId = item.id;
            show([item], attachments);
            newItemId = null;
        } catch (failure) {
            await shelf.discardFiles(item.attachment);
            throw failure;
        }
    };

    /** Resolves once the item is safe on the device. Copying a file holds up only its own lane. */
    const add = async (draft) => {
        await adopted;
        const item = {
            ...draft,
            queuedAt: getNowAsIso(),
            order: takeOrder(),
            failure: null,
        };
        const lane = getLane(item);
        const added = Promise.allSettled([lastAdditions.get(lane)]).then(() => putAway(item));
        lastAdditions.set(lane, added);
        return added;
    };

    /** The change holds for this run of the app even if the device has no room to record it. */
    const amend = async (id, changes) => {
        if (!find(id)) return;
        const item = { ...find(id), ...changes };
        await shelf.write(item).catch(() => {});
        if (find(id)) show([item]);
    };

    const retry = async (id) => {
        if (!find(id)?.failure) return;
        const item = {
            ...find(id),
            failure: null,
            order: takeOrder(),
            queuedAt: getNowAsIso(),
        };
        await shelf.write(item);
        if (find(id)) show([item]);
    };

    const retryAll = async () => {
        for (const { id } of selectItems(store.getState())) await retry(id);
    };

    const remove = (id) => shelf.remove(id).finally(() => drop(id));

    /** Takes a message out at once, and gives its item, whose files stay for `restore`. */
    const discard = async (id) => {
        const item = find(id);
        if (!item) return null;
        if (!item.payload.mediaUrl) {
            dropSparingFiles(id);
            return item;
        }

        // Once it is uploaded, it may be on its way to the room, or there already.
        const withdrawal = {
            ...item,
            id: createRandomId(),
            event: WITHDRAWAL,
            payload: { clientId: id },
            attachment: null,
            failure: null,
        };
        const written = shelf.write(withdrawal);
        show([withdrawal]);
        dropSparingFiles(id);
        await written;
        // The withdrawal uses up the id and the upload.
        const { mediaUrl: _, ...payload } = item.payload;
        const clientId = createRandomId();
        return { ...item, id: clientId, payload: { ...payload, clientId } };
    };

    const restore = async (item) => {
        await shelf.write(item);
        await adopt([item]);
    };

    const close = stopAll([
        watchState(store, selectItems, (items, before) => {
            const ids = new Set(items.map(({ id }) => id));
            before.filter(({ id }) => !ids.has(id)).forEach(forget);
        }),
        shelf.watchOtherTabs((id, item) => {
            adopted = adopted.then(() => (item ? adopt([item]) : dropSparingFiles(id)));
        }),
        () => (isOpen = false),
    ]);

    /** True only at the moment that the item first shows, when no other tab can have touched it. */
    const isBrandNew = (id) => id === newItemId;

    return {
        shelf,
        find,
        isBrandNew,
        add,
        amend,
        retry,
        retryAll,
        remove,
        discard,
        restore,
        close,
    };
};
