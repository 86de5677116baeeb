import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** `value`, once it has stopped changing. */
export const useSettledValue = (value, pauseMs = TYPING_PAUSE_MS) => {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), pauseMs);
        return () => clearTimeout(timer);
    }, [pauseMs, value]);
    return settled;
};
