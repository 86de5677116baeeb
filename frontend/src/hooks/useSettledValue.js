import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** `value`, once it has stopped changing. */
export const useSettledValue = (value) => {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [value]);
    return settled;
};
