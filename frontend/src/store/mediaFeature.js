import { eraseCachedMedia } from '../services/device/media/mediaCache';
import { eraseKeptFiles, listKeptFiles } from '../services/device/storage/keptFiles';

import { selectAccountId } from './account/accountSlice';
import { releaseFiles } from './fileRelease';

// Time for another tab to store the record of a file that it has just copied.
const SWEEP_DELAY_MS = 60_000;

// An app that is ended between a file's copy and its record leaves a file that nothing refers to.
const sweepKeptFiles = ({ getState }) => {
    const accountId = selectAccountId(getState());
    const sweep = (ids) =>
        releaseFiles(
            accountId,
            ids.map((id) => ({ id }))
        );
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
