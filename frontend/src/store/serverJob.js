import { fetchSummary } from '../services/api/summaryService';
import { connectSocket, onServerEvent } from '../services/forumSocket';
import { coalesce } from '../utils/coalesce';

import { selectHasNetwork, selectIsConnected } from './connectionSlice';
import { stopAll, watchState } from './watching';

const RETRY_DELAYS_MS = [1000, 3000, 10_000];

const jobs = new Set();
const runs = new Set();

const track = (start) => () => {
    const run = start().finally(() => runs.delete(run));
    runs.add(run);
    return run;
};

/** Resolves once no job is at work. One that has failed, and waits to try again, is not. */
export const whenJobsRest = async () => {
    while (runs.size > 0) await Promise.all(runs);
};

/**
 * Runs `work` on each connection and on `request()`, one run at a time: requests made during a run
 * share one more. While connected, a failed run is made again.
 *
 * `events`       the server's events that ask for a run
 * `dueWhen`      selectors that ask for a run whenever they give a new value that is truthy
 * `isUpToDate`   whether a connection's `GET /summary` makes that connection's run needless
 * `takeSummary`  takes from that summary what the run would have fetched
 */
export const startServerJob = (
    store,
    { work, events = [], dueWhen = [], isUpToDate, takeSummary }
) => {
    let isStopped = false;
    let failures = 0;
    let timer = null;
    let isRequested = false;
    let latestSummary = null;

    const isSettledBySummary = async () => {
        const asked = latestSummary;
        const summary = await asked;
        // A later connection has a run of its own.
        if (isStopped || asked !== latestSummary) return true;
        if (!summary || (isUpToDate && !(await isUpToDate(summary)))) return false;
        takeSummary?.(summary);
        return true;
    };

    const runOnce = async () => {
        clearTimeout(timer);
        if (isStopped) return;
        const isOnlyConnecting = !isRequested && failures === 0;
        isRequested = false;
        try {
            if (!(isOnlyConnecting && (await isSettledBySummary()))) await work();
            failures = 0;
        } catch {
            const delay = RETRY_DELAYS_MS[failures++] ?? RETRY_DELAYS_MS.at(-1);
            if (!isStopped) timer = setTimeout(requestIfConnected, delay);
        }
    };
    const run = track(coalesce(runOnce));

    const request = () => {
        isRequested = true;
        return run();
    };

    const checkSummary = () => {
        latestSummary = fetchSummary().catch(() => null);
        return run();
    };

    const requestIfConnected = () => selectIsConnected(store.getState()) && request();

    jobs.add(request);
    const stop = stopAll([
        onServerEvent('connect', isUpToDate || takeSummary ? checkSummary : request),
        ...events.map((event) => onServerEvent(event, request)),
        ...dueWhen.map((select) => watchState(store, select, (due) => due && requestIfConnected())),
        () => {
            isStopped = true;
            jobs.delete(request);
            clearTimeout(timer);
        },
    ]);
    return { request: requestIfConnected, stop };
};

/** For a "Try again" button: does now what the back-offs would do later. */
export const retryNow = () => (_, getState) => {
    if (selectIsConnected(getState())) jobs.forEach((request) => request());
    else if (selectHasNetwork(getState())) connectSocket();
};
