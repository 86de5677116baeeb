import { MemoryStore } from 'express-rate-limit';

import { settings } from '../config/settings.js';
import Refusal from '../utils/Refusal.js';

// A whole queue from a spell offline passes at once; a flood is held to ten events a second.
const EVENTS_PER_WINDOW = 100;
const WINDOW_MS = 10_000;

/** `pace(memberId)` counts an event, and refuses it if the member's devices must wait. */
export const createPacer = () => {
    const counts = new MemoryStore();
    counts.init({ windowMs: WINDOW_MS });

    const pace = async (memberId) => {
        if (!settings.rateLimits) return;
        const { totalHits, resetTime } = await counts.increment(memberId);
        if (totalHits <= EVENTS_PER_WINDOW) return;
        const retryAfterMs = Math.max(resetTime - Date.now(), 1);
        throw new Refusal('rate_limited', 'Too many at once. Wait a moment.', { retryAfterMs });
    };
    return { pace, stop: () => counts.shutdown() };
};
