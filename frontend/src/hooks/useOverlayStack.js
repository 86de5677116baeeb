import { useEffect, useId, useSyncExternalStore } from 'react';

import { createWatchers } from '../utils/watchers';

// The sheets, dialogs and viewers that are open, the lowest first.
let openIds = [];
const watchers = createWatchers();

const replace = (ids) => {
    openIds = ids;
    watchers.tell();
};

export const useHasOverlay = () => useSyncExternalStore(watchers.watch, () => openIds.length > 0);

/** Counts the caller as an open overlay while it is mounted. Says whether it is the one on top. */
export const useOverlayLayer = () => {
    const id = useId();
    useEffect(() => {
        replace([...openIds, id]);
        return () => replace(openIds.filter((each) => each !== id));
    }, [id]);
    return useSyncExternalStore(watchers.watch, () => openIds.at(-1) === id);
};
