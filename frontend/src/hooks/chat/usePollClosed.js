import { useEffect, useReducer } from 'react';

import { getNow, watchClock } from '../../../../common/clock';
import { isPollClosed } from '../../../../common/polls';

// Android warns of long timers, and a browser fires a very long one at once.
const LONGEST_WAIT_MS = 60_000;

/** Turns true by itself at the poll's closing time. */
export const usePollClosed = (poll) => {
    const [checks, checkAgain] = useReducer((count) => count + 1, 0);
    const isClosed = isPollClosed(poll);
    const { closesAt } = poll;

    useEffect(() => watchClock(checkAgain), []);
    useEffect(() => {
        if (!closesAt || isClosed) return;
        const wait = Math.min(Date.parse(closesAt) - getNow(), LONGEST_WAIT_MS);
        const timer = setTimeout(checkAgain, wait);
        return () => clearTimeout(timer);
    }, [checks, closesAt, isClosed]);

    return isClosed;
};
