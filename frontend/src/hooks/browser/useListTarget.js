import { useLayoutEffect, useState } from 'react';

import { useLatest } from '../useLatest';

import { useElementSize } from './useElementSize';

/**
 * Scrolls a virtual `list` to each new `target`. It aims again until it is there: an older page
 * moves the target's index, and a screen that another covers cannot scroll.
 */
export const useListTarget = ({ list, scroller, target, targetIndex }) => {
    const [scrolling] = useState({ reached: null, onSettled: null });

    const aim = useLatest(() => {
        if (scrolling.reached === target || scroller.current.clientHeight === 0) return;
        const onSettled = (isReached) => {
            if (scrolling.onSettled !== onSettled) return;
            scrolling.reached = target;
            const isTall = list.measurementsCache[targetIndex]?.size > list.scrollRect.height;
            if (isReached && isTall) list.scrollToIndex(targetIndex, { align: 'start' });
        };
        scrolling.onSettled = onSettled;
        const align = target.isJump ? 'center' : 'start';
        if (targetIndex < 0) list.scrollToEnd({ onSettled });
        else list.scrollToIndex(targetIndex, { align, onSettled });
    });

    useLayoutEffect(aim, [aim, target, targetIndex]);
    useElementSize(scroller, aim);
};
