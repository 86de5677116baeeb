import { eraseCachedMedia } from '../services/device/media/mediaCache';
import {
    discardKeptFile,
    eraseKeptFiles,
    listKeptFiles,
} from '../services/device/storage/keptFiles';
import { accountKey, readValues } from '../services/device/storage/keyValueStore';

import { selectAccountId } from './account/accountSlice';

// Time for another tab to store the record of a file that it has just copied.
const SWEEP_DELAY_MS = 60_000;

const discardUnheld = async (accountId, ids) => {
    const stored = JSON.stringify(await readValues(accountKey(accountId)));
    const unheld = ids.filter((id) => !stored.includes(id));
    await Promise.all(unheld.map((id) => discardKeptFile(accountId, { id })));
};

// An app that is ended between a file's copy and its record leaves a file that nothing holds.
const sweepKeptFiles = ({ getState }) => {
    const accountId = selectAccountId(getState());
    const sweep = (ids) => discardUnheld(accountId, ids).catch(() => {});
    const timer = listKeptFiles(accountId).then(
        (ids) => ids.length > 0 && setTimeout(sweep, SWEEP_DELAY_MS, ids),
        () => {}
    );
    return () => timer.then(clearTimeout);
};

export const mediaFeature = {
    tasks: [sweepKeptFiles],
    erase: [
        eraseCachedMedia,
        ({ accountId, keepsUnsent }) => keepsUnsent || eraseKeptFiles(accountId),
    ],
};
