/** For state outside the store: `watch` suits useSyncExternalStore, and `tell` follows each change. */
export const createWatchers = () => {
    const listeners = new Set();
    return {
        watch: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        tell: () => listeners.forEach((listener) => listener()),
    };
};
