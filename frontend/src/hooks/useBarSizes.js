import { useEffect, useId, useSyncExternalStore } from 'react';

import { createWatchers } from '../utils/watchers';

// A notice and the bars around it are drawn far apart, and make way for each other by these sizes.
const sizes = { header: new Map(), tabs: new Map(), rail: new Map(), notice: new Map() };
const watchers = createWatchers();

const addSizes = (kind) =>
    sizes[kind].size > 0 ? [...sizes[kind].values()].reduce((sum, each) => sum + each) : null;

/** The size of all the bars of a `kind`, or null if there are none. */
export const useBarsSize = (kind) => useSyncExternalStore(watchers.watch, () => addSizes(kind));

/** Counts a bar in, unless its `size` is null. */
export const useCountedBar = (kind, size) => {
    const id = useId();
    useEffect(() => {
        if (size === null) return;
        sizes[kind].set(id, size);
        watchers.tell();
        return () => {
            sizes[kind].delete(id);
            watchers.tell();
        };
    }, [size, id, kind]);
};
