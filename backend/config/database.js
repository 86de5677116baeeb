import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import OperatorError from '../utils/OperatorError.js';

import { startHousekeeping } from './embedded/housekeeping.js';
import { claimEmbeddedDatabase } from './embedded/index.js';
import { log } from './log.js';
import { migrate } from './migrate.js';

// Counts and positions stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

let pool;
let database;

const createPool = (options) => {
    const created = new pg.Pool(options);
    created.on('error', (error) => log.warn(`Lost a database connection: ${error.message}`));
    // A connection that breaks while in use fails its query; with no listener it would also crash.
    created.on('connect', (client) => client.on('error', () => {}));
    return created;
};

// Whatever keeps us from connecting is an outage, and never the caller's fault.
const connect = () =>
    pool.connect().catch((cause) => {
        const code = cause.code === 'ENOSPC' ? cause.code : 'DATABASE_DOWN';
        throw Object.assign(new Error(cause.message || cause.code, { cause }), { code });
    });

/** Connects and migrates. Gives `{ isNew, close }`. */
export const openDatabase = async ({ databaseUrl, dataDir }, migrations) => {
    const embedded = databaseUrl ? null : await claimEmbeddedDatabase(dataDir);
    pool = createPool(
        embedded?.poolOptions ?? {
            connectionString: databaseUrl,
            application_name: 'youth-forum',
            keepAlive: true,
            keepAliveInitialDelayMillis: 10_000,
            connectionTimeoutMillis: 10_000,
        }
    );
    database = new Kysely({
        dialect: new PostgresDialect({ pool: { connect } }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });

    const stopHousekeeping = embedded && startHousekeeping(database);
    const close = async () => {
        await stopHousekeeping?.();
        await pool.end();
        await embedded?.release();
    };
    try {
        return { ...(await migrate(database, migrations)), close };
    } catch (error) {
        await close();
        const name = embedded ? 'the embedded database' : 'the database at DATABASE_URL';
        throw new OperatorError(`Cannot open ${name}: ${error.message}`);
    }
};

export const getPool = () => pool;

/**
 * For a single statement with the server's own rights. Never use it inside a transaction: the
 * embedded database has one connection, which the transaction holds.
 */
export const getDatabase = () => database;

/** Runs `work(db)` in a transaction with the server's own rights. */
export const asServer = (work) => database.transaction().execute(work);

/** Runs `work(db)` in a transaction that the policies and grants of one member confine. */
export const asMember = (memberId, work) =>
    asServer(async (db) => {
        await sql`
            SELECT set_config('role', 'forum_member', true),
                set_config('forum.member_id', ${memberId}, true)
        `.execute(db);
        return work(db);
    });
