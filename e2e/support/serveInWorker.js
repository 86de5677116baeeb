import { readSettings } from '../../backend/config/settings.js';
import { startForum } from '../../backend/lifecycle/supervisor.js';

/** Serves a forum from Playwright's worker, which loads the server's code once for all its tests. */
export const serveInWorker = async (env) => {
    const { url, stop } = await startForum(readSettings({ LOG_LEVEL: 'error', ...env }));
    let stopped;
    return { url, end: () => (stopped ??= stop()) };
};
