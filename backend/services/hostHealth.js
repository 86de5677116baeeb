import { MB } from '../../common/limits.js';
import { getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import { findFirstJoining } from '../models/accounts/members.js';

import { findLastBackupTime } from './backup/lastBackup.js';
import { measureDisk } from './media/diskReserve.js';

const DAY_MS = 86_400_000;

// Well above the reserve, so that editors are warned before any upload is refused.
const LOW_DISK_BYTES = 2048 * MB;
const LOW_SHARE_OF_SMALL_DISK = 1 / 2;

// A weekly backup is never late, and a new forum has a day to make its first.
const BACKUP_DAYS = 8;
const FIRST_BACKUP_DAYS = 1;

const isOlderThan = (time, days) => Date.now() - time > days * DAY_MS;

/** What editors are told about the machine that the forum runs on. */
export const describeHost = async () => {
    const { freeBytes, totalBytes } = await measureDisk();
    const lastBackupAt = await findLastBackupTime(settings.dataDir);
    return {
        freeBytes,
        totalBytes,
        lastBackupAt,
        isDiskLow: freeBytes < Math.min(LOW_DISK_BYTES, totalBytes * LOW_SHARE_OF_SMALL_DISK),
        isBackupLate: lastBackupAt
            ? isOlderThan(lastBackupAt, BACKUP_DAYS)
            : isOlderThan(await findFirstJoining(getDatabase()), FIRST_BACKUP_DAYS),
    };
};
