import { useEffect, useState } from 'react';

import { watchForeground } from '../services/device/foreground';

const MINUTE_MS = 60_000;

/** The time, renewed as each minute begins and when the app comes back. */
export const useNow = () => {
    const [now, setNow] = useState(Date.now);
    useEffect(() => watchForeground(() => setNow(Date.now())), []);
    useEffect(() => {
        const timer = setTimeout(
            () => setNow(Math.max(Date.now(), now + 1)),
            MINUTE_MS - (Date.now() % MINUTE_MS)
        );
        return () => clearTimeout(timer);
    }, [now]);
    return now;
};
