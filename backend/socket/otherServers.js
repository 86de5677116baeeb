import { createAdapter } from '@socket.io/postgres-adapter';

import { getPool } from '../config/database.js';
import { log } from '../config/log.js';

const ROOM_ADVANCED = 'room.advanced';

const createAdapterPool = (pool) => {
    let lastQuery = Promise.resolve();
    return {
        // One at a time, so that events reach the other servers in the order of their announcing.
        query(...args) {
            const result = lastQuery.then(() => pool.query(...args));
            lastQuery = result.catch(() => {});
            return result;
        },
        // The adapter never gives back a listening connection that broke, which would drain the pool.
        async connect() {
            const client = await pool.connect();
            const { release } = client;
            const discard = () => {
                client.release = () => {};
                client.off('end', discard);
                release(true);
            };
            client.release = discard;
            return client.on('end', discard);
        },
    };
};

/**
 * Joins the servers that share this PostgreSQL. The room's events do not travel this way, since
 * they could overtake each other: a server is only woken, and reads them from the log in order.
 * Gives the function that wakes the others.
 */
export const joinOtherServers = (io, onRoomAdvanced) => {
    const errorHandler = (error) => log.warn(`Cannot reach the other servers: ${error.message}`);
    io.adapter(createAdapter(createAdapterPool(getPool()), { errorHandler }));
    io.on(ROOM_ADVANCED, onRoomAdvanced);
    return () => io.serverSideEmit(ROOM_ADVANCED);
};
