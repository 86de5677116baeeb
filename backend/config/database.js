import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { createLines } from '../utils/lines.js';
import OperatorError from '../utils/OperatorError.js';
import Refusal from '../utils/Refusal.js';

import { startHousekeeping } from './embedded/housekeeping.js';
import { claimEmbeddedDatabase } from './embedded/index.js';
import { migrate } from './migrate.js';
import { createPool, createPostgresPools, PREPARED } from './pools.js';
import { settings } from './settings.js';

// Counts and positions stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Far more than all of a member's devices ask when they start together.
const MOST_WAITING_PER_MEMBER = 100;
const MEMBER_SHARE_OF_POOL = 1 / 4;

let pool;
let memberLines;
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
export const openDatabase = async (migration) => {
    const embedded = settings.databaseUrl ? null : await claimEmbeddedDatabase(settings.dataDir);
    const pools = embedded ? [createPool(embedded.poolOptions)] : createPostgresPools(settings);
    [pool] = pools;
    memberLines = createLines(Math.ceil(pool.options.max * MEMBER_SHARE_OF_POOL));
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

/** Opens the embedded database that was copied into `dataDir`. Gives `{ db, close }`. */
export const openEmbeddedCopy = async (dataDir) => {
    const { poolOptions, release } = await claimEmbeddedDatabase(dataDir);
    const ownPool = createPool(poolOptions);
    return { db: createDatabase(ownPool), close: () => ownPool.end().finally(release) };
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

const confineTo = (db, memberId) =>
    sql`
        SELECT ${PREPARED} set_config('role', 'forum_member', true),
            set_config('forum.member_id', ${memberId}, true)
    `.execute(db);

/**
 * Runs `work(db)` in a transaction that the policies and grants of one member confine. A member's
 * transactions wait in a line of their own, so that however many there are, others' pass between.
 */
export const asMember = async (memberId, work) => {
    if (settings.rateLimits && memberLines.countJobs(memberId) >= MOST_WAITING_PER_MEMBER) {
        throw new Refusal('rate_limited', 'Too many at once. Wait a moment.', {
            retryAfterMs: 1000,
        });
    }
    return memberLines.run(memberId, () =>
        asServer(async (db) => {
            await confineTo(db, memberId);
            return work(db);
        })
    );
};
