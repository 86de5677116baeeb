import { askBeforeClosing } from '../closingGuard.web';

import { HAS_INDEXED_DB, HAS_LOCAL_STORAGE } from './browserStorage.web';

// Firefox asks the member, which a message that leaves at once is not worth.
const ASK_AFTER_MS = 2000;

let hasAsked = false;

const askToPersist = () => {
    hasAsked = true;
    navigator.storage?.persist?.().catch(() => {});
};

/** Asks the browser not to clear what is stored, or the member not to lose it. Gives the undo. */
export const protectStorage = () => {
    const timer = hasAsked ? null : setTimeout(askToPersist, ASK_AFTER_MS);
    const stopAsking = HAS_LOCAL_STORAGE && HAS_INDEXED_DB ? null : askBeforeClosing();
    return () => {
        clearTimeout(timer);
        stopAsking?.();
    };
};
