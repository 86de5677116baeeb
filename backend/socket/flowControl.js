import { MB } from '../../common/limits.js';

const MAX_WAITING_PACKETS = 2000;
const MAX_UNSENT_BYTES = 4 * MB;
const DEVICES_PER_TURN = 64;
const CLOSING_GRACE_MS = 1000;

const listSockets = (engine) => Object.values(engine.clients).map(({ request }) => request.socket);

/** Sends all that waits for one device in one system call, instead of one call for each event. */
export const corkWrites = (engine) => {
    engine.on('flush', (connection) => connection.request.socket.cork());
    engine.on('drain', (connection) => connection.request.socket.uncork());
};

/**
 * Gives the function to call before a fan-out. It corks every device's socket, and uncorks them a
 * few devices at a time. In between, the server answers requests and commits the next batch.
 */
export const paceWrites = (engine) => {
    const corked = new Set();

    const releaseSome = () => {
        for (const socket of [...corked].slice(0, DEVICES_PER_TURN)) {
            corked.delete(socket);
            socket.uncork();
        }
        if (corked.size > 0) setImmediate(releaseSome);
    };

    return () => {
        if (corked.size === 0) setImmediate(releaseSome);
        for (const socket of listSockets(engine).filter((each) => !corked.has(each))) {
            corked.add(socket);
            socket.cork();
        }
    };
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
