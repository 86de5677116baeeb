import { eraseCachedMedia } from '../services/device/media/mediaCache';
import { eraseKeptFiles } from '../services/device/storage/keptFiles';

import { sweepKeptFiles } from './waitingFiles';

export const mediaFeature = {
    tasks: [sweepKeptFiles],
    erase: [
        eraseCachedMedia,
        ({ accountId, keepsUnsent }) => keepsUnsent || eraseKeptFiles(accountId),
    ],
};
