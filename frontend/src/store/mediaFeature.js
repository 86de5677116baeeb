import { eraseKeptFiles } from '../services/device/keptFiles';
import { eraseCachedMedia } from '../services/device/mediaCache';

export const mediaFeature = {
    erase: [
        eraseCachedMedia,
        ({ accountId, keepsUnsent }) => keepsUnsent || eraseKeptFiles(accountId),
    ],
};
