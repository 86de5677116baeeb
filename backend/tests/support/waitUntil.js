import { setTimeout as sleep } from 'node:timers/promises';

/** Gives the first truthy result of `check`, which may throw until then. */
export const waitUntil = async (check) => {
    const start = Date.now();
    let cause;
    while (Date.now() < start + 45_000) {
        try {
            const result = await check();
            if (result) return result;
        } catch (error) {
            cause = error;
        }
        // A check is often a request, so a long wait makes fewer of them.
        await sleep(Math.min(10 + (Date.now() - start) / 8, 200));
    }
    throw new Error(`This never came true: ${check}`, { cause });
};
