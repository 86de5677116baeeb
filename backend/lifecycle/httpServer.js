import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from '../app.js';
import { log } from '../config/log.js';
import { settings } from '../config/settings.js';
import { offerSetupCode } from '../services/editors.js';
import { finishDeliveries, startMailQueue } from '../services/mailQueue.js';
import { startMediaUpkeep } from '../services/mediaUpkeep.js';
import { startNewsUpkeep } from '../services/news/upkeep.js';
import { startSockets } from '../socket/index.js';
import { listen } from '../utils/listen.js';

const GRACE_MS = 3000;
// Longer than a reverse proxy keeps an idle connection, so that it never reuses a closed one.
const KEEP_ALIVE_MS = 125_000;
// A 50 MB video on a slow phone line.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

// Requests that are under way get a moment to finish.
const closeServer = async (server, stopSockets) => {
    const closed = once(server.close(), 'close');
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const graceTimer = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await stopSockets();
    await closed;
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
};

/** Serves the open forum's API, sockets and web app. Gives `{ url, port, stop }`. */
export const startHttpServer = async (chosen) => {
    const undoSteps = [];
    const stop = async () => {
        while (undoSteps.length) await undoSteps.pop()();
    };

    try {
        undoSteps.push(finishDeliveries, await startMediaUpkeep());

        const server = createServer(
            { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
            createApp(settings)
        );
        const stopSockets = await startSockets(server);
        undoSteps.push(() => closeServer(server, stopSockets), startNewsUpkeep());

        await offerSetupCode();
        const url = await listen(server, settings);
        settings.publicUrl = chosen.publicUrl ?? url;
        undoSteps.push(await startMailQueue());
        log.info(`Youth Forum is running at ${url}`);
        return { url, port: server.address().port, stop };
    } catch (error) {
        await stop();
        throw error;
    }
};
