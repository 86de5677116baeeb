import { watchForeground } from '../services/device/foreground';
import { writeValue } from '../services/device/storage/keyValueStore';
import { watchOtherTabs } from '../services/device/storage/otherTabs';

import { stopAll, watchState } from './watching';

const WRITE_DELAY_MS = 400;

const unwritten = new Map();
let timer = null;

/** Writes now all that is waiting. What cannot be written stays in memory for the next change. */
export const flushStoredState = () => {
    clearTimeout(timer);
    timer = null;
    const writes = [...unwritten].map(([key, getValue]) => writeValue(key, getValue()));
    unwritten.clear();
    return Promise.allSettled(writes);
};

/**
 * Keeps what `select` gives under `key`, cut down by `trim`, until it is stopped. With the action
 * `changedInOtherTab`, it takes over what another browser tab stores, and so never overwrites that.
 */
export const keepStored = (store, key, { select, trim = (value) => value, changedInOtherTab }) =>
    stopAll([
        watchState(store, select, (value) => {
            unwritten.set(key, () => trim(value));
            timer ??= setTimeout(flushStoredState, WRITE_DELAY_MS);
        }),
        watchOtherTabs(key, (value, changedKey) => {
            if (!changedInOtherTab || changedKey !== key) return;
            const hasOwnChange = unwritten.has(key);
            store.dispatch(changedInOtherTab(value));
            // Written back later, it could undo that tab's next change.
            if (!hasOwnChange) unwritten.delete(key);
        }),
        () => unwritten.delete(key),
    ]);

export const flushWhenLeaving = () =>
    watchForeground((isInFront) => isInFront || flushStoredState());
