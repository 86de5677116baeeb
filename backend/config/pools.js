import { sql } from 'kysely';
import pg from 'pg';

import { log } from './log.js';

// Time for PostgreSQL's own refusal to arrive, after which the connection is taken for dead.
const ANSWER_GRACE_MS = 2000;

const PREPARED_MARK = '/* prepared */';

/**
 * Each connection keeps a statement that holds this parsed and planned. Only for a frequent one with
 * a fixed text, whose best plan does not depend on its parameters.
 */
export const PREPARED = sql.raw(PREPARED_MARK);

const statementNames = new Map();

class PreparingClient extends pg.Client {
    query(text, ...rest) {
        if (!text.includes?.(PREPARED_MARK)) return super.query(text, ...rest);
        if (!statementNames.has(text)) statementNames.set(text, `kept_${statementNames.size}`);
        return super.query({ name: statementNames.get(text), text }, ...rest);
    }
}

export const createPool = (options) => {
    const created = new pg.Pool({ Client: PreparingClient, ...options });
    created.on('error', (error) => log.warn(`Lost a database connection: ${error.message}`));
    // A connection that breaks while in use fails its query; with no listener it would also crash.
    created.on('connect', (client) => client.on('error', () => {}));
    return created;
};

// `pg` would go on using a connection whose query it has given up on, with all else queued behind.
class ImpatientClient extends PreparingClient {
    query(...args) {
        return super.query(...args)?.catch((error) => {
            if (error.message === 'Query read timeout') this.end();
            throw error;
        });
    }
}

// PostgreSQL gives up too, or what a lost server left waiting or open would keep the room locked.
const limitTime = (ms) => ({
    Client: ImpatientClient,
    query_timeout: ms + ANSWER_GRACE_MS,
    onConnect: (client) =>
        client.query(
            `SET statement_timeout = ${ms}; SET idle_in_transaction_session_timeout = ${ms}`
        ),
});

/** One with a time limit, and one of a single connection with none. */
export const createPostgresPools = ({ databaseUrl, databaseTimeoutSec }) => {
    const options = {
        connectionString: databaseUrl,
        application_name: 'youth-forum',
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
        connectionTimeoutMillis: 10_000,
    };
    return [
        { ...options, ...limitTime(databaseTimeoutSec * 1000) },
        { ...options, max: 1 },
    ].map(createPool);
};
