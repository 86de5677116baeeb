import { getDatabase } from '../../backend/config/database.js';
import { readSettings } from '../../backend/config/settings.js';
import { startForum } from '../../backend/lifecycle/supervisor.js';
import { renewRoomEpoch } from '../../backend/models/wholeTables.js';

/** Serves a forum from Playwright's worker, which loads the server's code once for all its tests. */
export const serveInWorker = async (env) => {
    const { url, stop } = await startForum(readSettings({ LOG_LEVEL: 'error', ...env }));
    // New forums are copies of one database, and the server's code caches messages by epoch.
    const isNew = env.PORT === '0';
    if (isNew) await renewRoomEpoch(getDatabase());
    let stopped;
    return { url, end: () => (stopped ??= stop()) };
};
