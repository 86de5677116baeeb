import { MB } from '../../common/limits.js';

const MAX_WAITING_PACKETS = 2000;
const MAX_UNSENT_BYTES = 4 * MB;
const CLOSING_GRACE_MS = 1000;

const listSockets = (engine) => Object.values(engine.clients).map(({ request }) => request.socket);

/** Sends all that waits for one device in one system call, instead of one call for each event. */
export const corkWrites = (engine) => {
    engine.on('flush', (connection) => connection.request.socket.cork());
    engine.on('drain', (connection) => connection.request.socket.uncork());
};

/**
 * Makes every device's writes wait for two turns of the event loop. In the first, the server reads
 * what senders wrote next and hands it to the database, which then commits during the fan-out.
 */
export const pauseWrites = (engine) => {
    const sockets = listSockets(engine);
    sockets.forEach((socket) => socket.cork());
    setImmediate(setImmediate, () => sockets.forEach((socket) => socket.uncork()));
};

/** Drops the devices that have stopped reading. They catch up when they connect again. */
export const dropStalledReaders = (engine) => {
    for (const { request, writeBuffer } of Object.values(engine.clients)) {
        const { socket } = request;
        // A polite close would itself wait behind all that is unread.
        if (writeBuffer.length > MAX_WAITING_PACKETS || socket.writableLength > MAX_UNSENT_BYTES) {
            socket.destroy();
        }
    }
};

/** Closes every socket, without waiting long for a device that has lost its network. */
export const closeSockets = async (io) => {
    const sockets = listSockets(io.engine);
    const timer = setTimeout(() => sockets.forEach((socket) => socket.destroy()), CLOSING_GRACE_MS);
    await io.close();
    clearTimeout(timer);
};
