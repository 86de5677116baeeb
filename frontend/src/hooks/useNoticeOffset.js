import { useEffect, useId, useSyncExternalStore } from 'react';

import { createWatchers } from '../utils/watchers';

// The heights of the bars that lie between the header and a notice.
const heights = new Map();
const watchers = createWatchers();

const addHeights = () => [...heights.values()].reduce((sum, height) => sum + height, 0);

export const useNoticeOffset = () => useSyncExternalStore(watchers.watch, addHeights);

export const useLoweredNotices = (height) => {
    const id = useId();
    useEffect(() => {
        heights.set(id, height);
        watchers.tell();
        return () => {
            heights.delete(id);
            watchers.tell();
        };
    }, [height, id]);
};
