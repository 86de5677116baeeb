import { setTimeout as sleep } from 'node:timers/promises';

import { log } from '../config/log.js';

/**
 * Runs `task` until `signal` aborts. It pauses between runs, so that none pile up while the database
 * is away, and logs only the first of a series of failures.
 */
export const repeat = async (signal, pauseMs, task) => {
    let isFailing = false;
    while (!signal.aborted) {
        try {
            await task();
            isFailing = false;
        } catch (error) {
            if (!isFailing) log.warn(`A periodic task failed, and will retry: ${error.message}`);
            isFailing = true;
        }
        await sleep(pauseMs, null, { signal }).catch(() => {});
    }
};
