// Keeps one member from filling the disk. A day runs from midnight UTC.
import { MB } from '../../../common/limits.js';
import { getDatabase } from '../../config/database.js';
import { settings } from '../../config/settings.js';
import { addUploadedBytes, findUploadedBytes } from '../../models/uploadTallies.js';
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

/** Refuses an upload of this size before any of it has been received. */
export const checkAllowance = async (memberId, bytes) => {
    if (!settings.rateLimits) return;
    const used = await findUploadedBytes(getDatabase(), { memberId, day: getToday() });
    if (used + bytes > DAILY_MB * MB) throw refuseUntilTomorrow();
};

export const spendAllowance = async (memberId, bytes) => {
    if (!settings.rateLimits) return;
    const isWithin = await addUploadedBytes(getDatabase(), {
        memberId,
        day: getToday(),
        bytes: Math.max(bytes, LEAST_CHARGE_BYTES),
        max: DAILY_MB * MB,
    });
    if (!isWithin) throw refuseUntilTomorrow();
};
