// Keeps one member from filling the disk. A day runs from midnight UTC.
import { MB } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { settings } from '../../config/settings.js';
import { addUploadedBytes, subtractUploadedBytes } from '../../models/uploadTallies.js';
import Refusal from '../../utils/Refusal.js';

const DAILY_MB = 1024;
const DAY_MS = 24 * 60 * 60 * 1000;
// Even a tiny file takes a row and a place in a folder.
const LEAST_CHARGE_BYTES = 100_000;

const getToday = () => new Date().toISOString().slice(0, 10);

const refuseUntilTomorrow = () =>
    new Refusal('rate_limited', `A member can upload at most ${DAILY_MB} MB a day.`, {
        reason: 'upload_allowance',
        maxMb: DAILY_MB,
        retryAfterMs: DAY_MS - (Date.now() % DAY_MS),
    });

const toCharge = (bytes) => Math.max(bytes, LEAST_CHARGE_BYTES);

/**
 * Counts an upload of up to `bytes` before any of it is received, or refuses it. Gives the function
 * that corrects the count to the bytes that were kept, which may be none.
 */
export const spendAllowance = async (memberId, bytes) => {
    if (!settings.rateLimits) return async () => {};
    const tally = { memberId, day: getToday() };
    const charged = toCharge(bytes);
    const isWithin = await addUploadedBytes(getDatabase(), {
        ...tally,
        bytes: charged,
        max: DAILY_MB * MB,
    });
    if (!isWithin) throw refuseUntilTomorrow();

    return async (keptBytes) => {
        const excess = charged - (keptBytes && toCharge(keptBytes));
        if (excess !== 0) await subtractUploadedBytes(getDatabase(), { ...tally, bytes: excess });
    };
};
