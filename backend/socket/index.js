import { Server } from 'socket.io';

import { log } from '../config/log.js';
import { settings } from '../config/settings.js';
import { attachAnnouncer } from '../services/announcer.js';
import { openFeed } from '../services/room/feed.js';
import { finishWrites } from '../services/room/writer.js';

import { checkSignIn, joinChannels, recheckSignIns } from './admission.js';
import { answerEvents } from './events.js';
import { closeSockets, corkWrites, dropStalledReaders } from './flowControl.js';
import { joinOtherServers } from './otherServers.js';
import { createPacer } from './pacing.js';

const OPTIONS = {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 256 * 1024,
    connectTimeout: 15_000,
};

// Pauses between runs, so that none pile up while the database is away.
const repeat = (pauseMs, task) => {
    let stopped = false;
    const timer = setTimeout(async () => {
        try {
            await task();
        } catch (error) {
            log.debug(`A periodic check failed: ${error.message}`);
        }
        if (!stopped) timer.refresh();
    }, pauseMs);
    return () => {
        stopped = true;
        clearTimeout(timer);
    };
};

/** Serves the live room beside the HTTP API. Gives the function that stops it. */
export const startSockets = async (httpServer) => {
    const io = new Server(OPTIONS);
    const feed = await openFeed((event, payload) => io.local.emit(event, payload));
    const wakeOtherServers = settings.databaseUrl ? joinOtherServers(io, feed.catchUp) : () => {};
    const pacer = createPacer();

    io.use(checkSignIn);
    io.on('connection', (socket) => {
        joinChannels(socket);
        answerEvents(socket, pacer.pace);
    });
    io.attach(httpServer);
    corkWrites(io.engine);
    attachAnnouncer(io, { feed, wakeOtherServers });

    const stops = [
        pacer.stop,
        repeat(1000, () => dropStalledReaders(io.engine)),
        // A server can die, or lose its connection, between a commit and telling anyone.
        repeat(2000, feed.catchUp),
        repeat(5000, () => recheckSignIns(io)),
    ];

    return async () => {
        for (const stop of stops) stop();
        await finishWrites();
        attachAnnouncer(undefined, undefined);
        await closeSockets(io);
        await Promise.all([finishWrites(), feed.whenIdle()]);
    };
};
