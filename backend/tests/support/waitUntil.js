import { setTimeout as sleep } from 'node:timers/promises';

/** Gives the first truthy result of `check`, which may throw until then. */
export const waitUntil = async (check) => {
    const deadline = Date.now() + 45_000;
    let cause;
    while (Date.now() < deadline) {
        try {
            const result = await check();
            if (result) return result;
        } catch (error) {
            cause = error;
        }
        await sleep(25);
    }
    throw new Error(`This never came true: ${check}`, { cause });
};
