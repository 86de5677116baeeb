import { discardKeptFile } from '../services/device/storage/keptFiles';
import { accountKey, readValues } from '../services/device/storage/keyValueStore';

import { flushStoredState } from './persistence';

/**
 * Deletes those of the kept `files` that no stored record refers to: a draft and an outbox item can
 * share one. It never throws, since a file that stays behind is swept up at the next start.
 */
export const releaseFiles = async (accountId, files) => {
    const kept = files.filter(Boolean);
    if (kept.length === 0) return;
    await flushStoredState();
    const records = await readValues(accountKey(accountId)).then(JSON.stringify, () => null);
    const unused = kept.filter(({ id }) => records && !records.includes(id));
    await Promise.allSettled(unused.map((file) => discardKeptFile(accountId, file)));
};
