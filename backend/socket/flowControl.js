const MAX_WAITING_PACKETS = 2000;

/** Sends all that waits for one device in one system call, instead of one call for each event. */
export const corkWrites = (engine) => {
    engine.on('flush', (connection) => connection.request.socket.cork());
    engine.on('drain', (connection) => connection.request.socket.uncork());
};

/** Drops the devices that have stopped reading. They catch up when they connect again. */
export const dropStalledReaders = (engine) => {
    for (const connection of Object.values(engine.clients)) {
        // A polite close would itself wait behind all that is unread.
        if (connection.writeBuffer.length > MAX_WAITING_PACKETS) {
            connection.request.socket.destroy();
        }
    }
};
