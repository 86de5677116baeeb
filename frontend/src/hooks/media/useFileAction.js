import { useSyncExternalStore } from 'react';

import {
    cancelDownload,
    getDownloadProgress,
    runDownload,
    watchDownloads,
} from '../../services/downloads';
import { useNotices } from '../useNotices';

/** Runs one download at a time for a `{ url, fileName }`, and shows why it failed. */
export const useFileAction = (media) => {
    const { notifyFailure } = useNotices();
    const progress = useSyncExternalStore(watchDownloads, () => getDownloadProgress(media.url));
    return {
        progress,
        isBusy: progress !== null,
        run: (action) =>
            runDownload(media.url, (transfer) => action(media, transfer)).catch(notifyFailure),
        cancel: () => cancelDownload(media.url),
    };
};
