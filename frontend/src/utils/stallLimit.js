import { Failure } from './failures';

const STALL_LIMIT_MS = 30_000;

/** Runs `work(signal, onActivity)`, and aborts it after 30 s with no activity. */
export const withStallLimit = async (signal, work) => {
    const request = new AbortController();
    const abort = () => request.abort();
    const aborted = new Promise((_, reject) =>
        request.signal.addEventListener('abort', () => {
            const stall = { code: 'unreachable', hasStalled: true };
            reject(new Failure(signal.aborted ? { code: 'cancelled' } : stall));
        })
    );
    let timer = setTimeout(abort, STALL_LIMIT_MS);
    const onActivity = () => {
        clearTimeout(timer);
        timer &&= setTimeout(abort, STALL_LIMIT_MS);
    };
    signal.addEventListener('abort', abort);
    if (signal.aborted) abort();
    try {
        return await Promise.race([aborted, work(request.signal, onActivity)]);
    } finally {
        clearTimeout(timer);
        timer = null;
        signal.removeEventListener('abort', abort);
    }
};
