import { Workbox } from 'workbox-window';

import { watchForeground } from './foreground';

/** Keeps the app for offline use. `onReady` gets a function that switches to a new version. */
export const watchForNewVersion = (onReady) => {
    if (__DEV__ || !navigator.serviceWorker) return;

    const worker = new Workbox('/sw.js');
    worker.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
        // Every open tab follows, since the old version's files are about to go.
        worker.addEventListener('controlling', () => window.location.reload());
        if (wasWaitingBeforeRegister) worker.messageSkipWaiting();
        else onReady(() => worker.messageSkipWaiting());
    });

    // Offline, both fail and are tried again on the next visit.
    worker.register().catch(() => {});
    watchForeground((isInFront) => isInFront && worker.update().catch(() => {}));
};
