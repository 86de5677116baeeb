// What the device keeps of a member's reminders. No two writers share a key, so tabs cannot
// overwrite each other, and the store only mirrors these records:
//   synced      `{ kind, reminders, version }`   the server's list, written only by a sync
//   added:ID    `{ kind, id, reminder }`         not yet sent
//   deleted:ID  `{ kind, id }`                   not yet sent
import {
    accountKey,
    readValues,
    removeValue,
    writeValue,
} from '../../services/device/storage/keyValueStore';

export const getRecordPrefix = (accountId) => accountKey(accountId, 'reminders:');

const getKey = (accountId, { kind, id }) =>
    getRecordPrefix(accountId) + (id ? `${kind}:${id}` : kind);

export const writeRecord = (accountId, record) => writeValue(getKey(accountId, record), record);

export const removeRecord = (accountId, record) => removeValue(getKey(accountId, record));

export const readRecords = async (accountId) => {
    const records = await readValues(getRecordPrefix(accountId));
    const ofKind = (kind) => records.filter((record) => record.kind === kind);
    const [{ reminders = null, version } = {}] = ofKind('synced');
    return {
        synced: reminders,
        version,
        added: ofKind('added'),
        deleted: ofKind('deleted'),
    };
};
