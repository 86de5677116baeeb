import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 45_000;

/** Resolves once `isMet()` gives something truthy. */
export const waitUntil = async (isMet) => {
    const deadline = Date.now() + PATIENCE_MS;
    while (!(await isMet())) {
        if (Date.now() > deadline) throw new Error(`Gave up waiting for ${isMet}`);
        await sleep(20);
    }
};
