// An account's outbox on the device. Each item has its own key, so that tabs cannot undo each other.
import { keepFile, openKeptFile } from '../../../services/device/storage/keptFiles';
import {
    accountKey,
    readValue,
    readValues,
    removeValue,
    writeValue,
} from '../../../services/device/storage/keyValueStore';
import { watchOtherTabs } from '../../../services/device/storage/otherTabs';
import { Failure } from '../../../utils/failures';
import { keepOnce, releaseFiles } from '../../waitingFiles';

const getKey = (accountId, id = '') => accountKey(accountId, `outbox:${id}`);

export const readItems = (accountId) => readValues(getKey(accountId));

export const readItem = (accountId, id) => readValue(getKey(accountId, id));

export const writeItem = (accountId, item) =>
    writeValue(getKey(accountId, item.id), item).catch(() => {
        throw new Failure({ code: 'device_full' });
    });

/** `onChange` gets the id, and the item or null. */
export const watchItemsOfOtherTabs = (accountId, onChange) => {
    const prefix = getKey(accountId);
    return watchOtherTabs(prefix, (item, key) => onChange(key.slice(prefix.length), item));
};

export const releaseAttachment = (accountId, attachment) =>
    releaseFiles(accountId, [attachment?.file, attachment?.poster]);

/** Leaves its files. An item that cannot be erased is sent again, which the server ignores. */
export const eraseRecord = (accountId, id) => removeValue(getKey(accountId, id)).catch(() => {});

export const eraseItem = async (accountId, { id, attachment }) => {
    await eraseRecord(accountId, id);
    await releaseAttachment(accountId, attachment);
};

export const keepAttachment = async (accountId, { file, poster, ...details }) => ({
    ...details,
    file: await keepOnce(accountId, file),
    // A video can go without its poster.
    poster: poster ? await keepFile(accountId, poster).catch(() => null) : null,
});

export const openAttachment = async (accountId, { file, poster, ...details }) => ({
    ...details,
    file: await openKeptFile(accountId, file),
    poster: poster && (await openKeptFile(accountId, poster)),
});
