import { createContext, use, useEffect } from 'react';

/** A function that keeps the present theme and gives the undo. Only Android has one. */
export const ThemeHoldContext = createContext(null);

/** Has a change of the system's theme wait while `isHeld`, where it would mount the screen anew. */
export const useThemeHold = (isHeld) => {
    const hold = use(ThemeHoldContext);
    useEffect(() => (isHeld ? hold?.() : undefined), [hold, isHeld]);
};
