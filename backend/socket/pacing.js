import { SENT_EVENTS } from '../../common/events.js';
import { settings } from '../config/settings.js';
import Refusal from '../utils/Refusal.js';

// A whole queue from a spell offline passes at once. After it, one more passes each interval.
const BURST = 100;
const INTERVALS_MS = { messages: 2000, others: 100 };

// A token bucket is kept as the time at which it will be full again.
const spend = (fullAt, bucket) => {
    const now = performance.now();
    const interval = INTERVALS_MS[bucket];
    const refilledAt = Math.max(fullAt[bucket], now) + interval;
    const retryAfterMs = Math.round(refilledAt - now - BURST * interval);
    if (retryAfterMs > 0) {
        throw new Refusal('rate_limited', 'Too many at once. Wait a moment.', { retryAfterMs });
    }
    fullAt[bucket] = refilledAt;
};

/** Paces each member across their sockets. New messages have a bucket to themselves. */
export const createPacer = () => {
    const members = new Map();

    const findMember = (id) => {
        if (!members.has(id)) members.set(id, { fullAt: { messages: 0, others: 0 }, stored: [] });
        return members.get(id);
    };

    /** Gives what `handle()` does, or refuses the event if the member's devices must wait. */
    const pace = async (memberId, event, payload, handle) => {
        // A check is a read, which the member's line at the database paces.
        if (!settings.rateLimits || event === SENT_EVENTS.checkRoom) return handle();
        const { fullAt, stored } = findMember(memberId);
        // Sending a stored message again adds nothing to the room.
        const isNew = event === SENT_EVENTS.sendMessage && !stored.includes(payload?.clientId);
        spend(fullAt, isNew ? 'messages' : 'others');

        const answer = await handle();
        if (isNew && stored.push(payload.clientId) > 2 * BURST) stored.shift();
        return answer;
    };

    const forgetRested = () => {
        for (const [id, { fullAt }] of members) {
            if (Math.max(...Object.values(fullAt)) < performance.now()) members.delete(id);
        }
    };

    return { pace, forgetRested };
};
