import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import OperatorError from '../utils/OperatorError.js';

import { startHousekeeping } from './embedded/housekeeping.js';
import { claimEmbeddedDatabase } from './embedded/index.js';
import { migrate } from './migrate.js';
import { createPool, createPostgresPools } from './pools.js';

// Counts and positions stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

let pool;
let database;
let patientDatabase;

// Whatever keeps us from connecting is an outage, and never the caller's fault.
const connect = (from) =>
    from.connect().catch((cause) => {
        const code = cause.code === 'ENOSPC' ? cause.code : 'DATABASE_DOWN';
        throw Object.assign(new Error(cause.message || cause.code, { cause }), { code });
    });

const createDatabase = (from) =>
    new Kysely({
        dialect: new PostgresDialect({ pool: { connect: () => connect(from) } }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });

/** Connects, and migrates with these options. Gives `{ isNew, close }`. */
export const openDatabase = async (settings, migration) => {
    const embedded = settings.databaseUrl ? null : await claimEmbeddedDatabase(settings.dataDir);
    const pools = embedded ? [createPool(embedded.poolOptions)] : createPostgresPools(settings);
    [pool] = pools;
    database = createDatabase(pool);
    patientDatabase = createDatabase(pools.at(-1));

    const stopHousekeeping = embedded && startHousekeeping(database);
    const close = async () => {
        await stopHousekeeping?.();
        await Promise.all(pools.map((each) => each.end()));
        await embedded?.release();
    };
    try {
        return { ...(await migrate(patientDatabase, migration)), close };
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

/** The same with no time limit, for migrations, backups and restores. */
export const getPatientDatabase = () => patientDatabase;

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
