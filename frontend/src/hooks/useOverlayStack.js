import { useEffect, useId, useSyncExternalStore } from 'react';

// The sheets, dialogs and viewers that are open, the lowest first.
let openIds = [];
const listeners = new Set();

const replace = (ids) => {
    openIds = ids;
    listeners.forEach((listener) => listener());
};

const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

export const useHasOverlay = () => useSyncExternalStore(subscribe, () => openIds.length > 0);

/** Counts the caller as an open overlay while it is mounted. Says whether it is the one on top. */
export const useOverlayLayer = () => {
    const id = useId();
    useEffect(() => {
        replace([...openIds, id]);
        return () => replace(openIds.filter((each) => each !== id));
    }, [id]);
    return useSyncExternalStore(subscribe, () => openIds.at(-1) === id);
};
