import { useEffect, useRef } from 'react';

// Longer than the gaps between a moving scroller's events.
const STILL_MS = 120;

/**
 * `afterSwipe(action)` acts at once, or when a swiped scroller has come to rest: Chromium finishes
 * a swipe even after the page has scrolled elsewhere. Call the other two from the scroller's events.
 */
export const useAfterSwipe = () => {
    const restTimer = useRef(null);
    const waiting = useRef(null);

    const putOffRest = () => {
        clearTimeout(restTimer.current);
        restTimer.current = setTimeout(() => {
            restTimer.current = null;
            waiting.current?.();
        }, STILL_MS);
    };

    // Stopping the timer would not do: the web's scroller reports once more after it has gone.
    useEffect(
        () => () => {
            waiting.current = null;
        },
        []
    );

    return {
        afterSwipe: (action) => {
            if (restTimer.current === null) action();
            else waiting.current = action;
        },
        noteSwipe: () => {
            waiting.current = null;
            putOffRest();
        },
        noteScroll: () => {
            if (restTimer.current !== null) putOffRest();
        },
    };
};
