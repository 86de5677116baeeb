import { isMemberPresent, watchPresence } from './presence';

const LOCK = 'leading-tab';

/**
 * Tells whether this tab is the one that notifies: the one that was last in front, or else any one.
 * So no two tabs notify, and no hidden tab does while another is in use.
 */
export const watchLeadingTab = (onChange) => {
    // On plain HTTP there are neither locks nor notifications.
    if (!navigator.locks) {
        onChange(true);
        return () => {};
    }
    let isLeading = false;
    let request = null;

    const report = (leads) => onChange((isLeading = leads));
    const ask = (steal) => {
        request?.abort();
        request = new AbortController();
        const { signal } = request;
        const hold = () =>
            new Promise((release) => {
                if (signal.aborted) return release();
                signal.addEventListener('abort', release);
                report(true);
            });
        navigator.locks.request(LOCK, steal ? { steal } : { signal }, hold).catch((error) => {
            // Another tab has taken the lock, so this one queues for it again.
            if (signal.aborted || error.name !== 'AbortError') return;
            report(false);
            ask(false);
        });
    };

    ask(isMemberPresent());
    const stopWatching = watchPresence((isPresent) => isPresent && !isLeading && ask(true));
    return () => {
        stopWatching();
        request.abort();
    };
};
