import { useEffect, useState } from 'react';

import { getNow, watchClock } from '../../../common/clock';
import { watchForeground } from '../services/device/foreground';

const MINUTE_MS = 60_000;

/** The server's time, renewed as each minute begins and when the app comes back. */
export const useNow = () => {
    const [now, setNow] = useState(getNow);
    useEffect(() => watchForeground(() => setNow(getNow())), []);
    useEffect(() => watchClock(() => setNow(getNow())), []);
    useEffect(() => {
        const timer = setTimeout(
            () => setNow(Math.max(getNow(), now + 1)),
            MINUTE_MS - (getNow() % MINUTE_MS)
        );
        return () => clearTimeout(timer);
    }, [now]);
    return now;
};
