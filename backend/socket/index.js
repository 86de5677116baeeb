import { Server } from 'socket.io';

import { settings } from '../config/settings.js';
import { attachAnnouncer } from '../services/announcer.js';
import { finishClearings } from '../services/room/clearing.js';
import { openFeed } from '../services/room/feed.js';
import { indexNewMessages, indexOlderPolls } from '../services/room/searchIndexer.js';
import { finishWrites } from '../services/room/writer.js';
import { repeat } from '../utils/repeat.js';

import { checkSignIn, joinChannels, recheckSignIns } from './admission.js';
import { answerEvents } from './events.js';
import { closeSockets, corkWrites, dropStalledReaders, paceWrites } from './flowControl.js';
import { joinOtherServers } from './otherServers.js';
import { createPacer } from './pacing.js';

const OPTIONS = {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 256 * 1024,
    connectTimeout: 15_000,
    // A device leaves a silent link after both together. Most of that is the wait for an answer,
    // which on a slow link queues behind an upload's bytes.
    pingInterval: 5000,
    pingTimeout: 12_000,
};

/** Serves the live room beside the HTTP API. Gives the function that stops it. */
export const startSockets = async (httpServer) => {
    const io = new Server(OPTIONS);
    const feed = await openFeed((events) => {
        // One event is quickest sent straight away.
        if (events.length > 1) corkAllSockets();
        for (const [event, payload] of events) io.local.emit(event, payload);
    });
    const wakeOtherServers = settings.databaseUrl ? joinOtherServers(io, feed.catchUp) : () => {};
    const pacer = createPacer();

    io.use(checkSignIn);
    io.on('connection', (socket) => {
        joinChannels(socket);
        answerEvents(socket, pacer.pace);
    });
    io.attach(httpServer);
    corkWrites(io.engine);
    const corkAllSockets = paceWrites(io.engine);
    attachAnnouncer(io, { feed, wakeOtherServers });

    const running = new AbortController();
    const { signal } = running;
    const tasks = [
        repeat(signal, 1000, () => dropStalledReaders(io.engine)),
        repeat(signal, 1000, () => indexNewMessages(signal)),
        repeat(signal, 3_600_000, () => indexOlderPolls(signal)),
        repeat(signal, 60_000, () => finishClearings(signal)),
        // A server can die, or lose its connection, between a commit and telling anyone.
        repeat(signal, 2000, feed.catchUp),
        repeat(signal, 5000, () => recheckSignIns(io)),
        repeat(signal, 60_000, pacer.forgetRested),
    ];

    return async () => {
        running.abort();
        attachAnnouncer(undefined, undefined);
        await closeSockets(io);
        await Promise.all([...tasks, finishWrites(), feed.whenIdle()]);
    };
};
