import { useEffect } from 'react';

import { useLatest } from '../useLatest';

/**
 * Tells of each size that a browser's element takes: none while it is hidden or covered.
 * `onLayout` would also measure every ancestor, which holds up a frame of a scroll.
 */
export const useElementSize = (element, onResize) => {
    const tell = useLatest(onResize);
    useEffect(() => {
        const observer = new ResizeObserver(([{ contentRect }]) => tell(contentRect));
        observer.observe(element.current);
        return () => observer.disconnect();
    }, [element, tell]);
};
