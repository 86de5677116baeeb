// Copies of local files that outlive a restart. A kept file is plain data that its owner stores:
// the local file's details, with an `id` in place of its `uri`.
import { Directory, File, Paths } from 'expo-file-system';

import { Failure } from '../../../utils/failures';
import { createRandomId } from '../randomId';

// Found afresh each time: iOS moves the documents folder when the app is updated.
const getFolder = (accountId) => new Directory(Paths.document, 'kept', accountId);

const getCopy = (accountId, { id }) => new File(getFolder(accountId), id);

const remove = (entry) => {
    if (entry.exists) entry.delete();
};

export const keepFile = async (accountId, { uri, ...details }) => {
    const original = new File(uri);
    if (!original.exists) throw new Failure({ code: 'media_gone' });
    // iOS's players go by the extension.
    const kept = { ...details, id: createRandomId() + (/\.\w{1,8}$/.exec(uri)?.[0] ?? '') };
    try {
        getFolder(accountId).create({ intermediates: true, idempotent: true });
        await original.copy(getCopy(accountId, kept));
    } catch {
        remove(getCopy(accountId, kept));
        throw new Failure({ code: 'device_full' });
    }
    return kept;
};

export const openKeptFile = async (accountId, { id, ...details }) => {
    const copy = getCopy(accountId, { id });
    if (!copy.exists) throw new Failure({ code: 'media_gone' });
    // A resumable upload needs the exact size, which a picker may not have given.
    return { ...details, uri: copy.uri, size: copy.size };
};

/** The ids of all that the account keeps. */
export const listKeptFiles = async (accountId) => {
    const folder = getFolder(accountId);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
};

export const discardKeptFile = async (accountId, kept) => remove(getCopy(accountId, kept));

export const eraseKeptFiles = async (accountId) => remove(getFolder(accountId));
