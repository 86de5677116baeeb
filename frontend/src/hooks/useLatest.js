import { useCallback, useRef } from 'react';

/** A function that never changes, and calls the `callback` of the latest render. */
export const useLatest = (callback) => {
    const latest = useRef(callback);
    latest.current = callback;
    return useCallback((...args) => latest.current(...args), []);
};
