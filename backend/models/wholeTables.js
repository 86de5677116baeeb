// Reads and writes every table by way of the catalogue, so that a new table needs nothing here.
import { sql } from 'kysely';

const ROWS_PER_FETCH = 2000;

const select = async (db, query) => (await query.execute(db)).rows;

/** Leaves out the migrator's own tables, and unlogged ones, which hold nothing that lasts. */
export const listTables = async (db) => {
    const rows = await select(
        db,
        sql`SELECT relname AS name FROM pg_class
            WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relpersistence = 'p'
                AND relname NOT LIKE 'kysely%'
            ORDER BY relname`
    );
    return rows.map(({ name }) => name);
};

export const listAppliedMigrations = async (db) =>
    (await select(db, sql`SELECT name FROM kysely_migration ORDER BY name`)).map(
        ({ name }) => name
    );

export const listSequences = (db) =>
    select(
        db,
        sql`SELECT sequencename AS name, last_value AS value FROM pg_sequences
            WHERE schemaname = 'public' AND last_value IS NOT NULL`
    );

/** One that no row holds may have no file: its upload failed, or it is being deleted. */
export const listMediaFiles = async (db) => {
    const rows = await db.selectFrom('media').select(['url', 'previewUrl', 'expiresAt']).execute();
    return rows.flatMap(({ url, previewUrl, expiresAt }) =>
        [url, previewUrl].filter(Boolean).map((each) => ({ url: each, isHeld: expiresAt === null }))
    );
};

/** Yields a table's rows in batches, each row as a line of JSON. */
export async function* readRows(db, table) {
    await sql`
        DECLARE whole_table NO SCROLL CURSOR FOR
        SELECT to_jsonb(source.*)::text AS line FROM ${sql.id(table)} AS source
    `.execute(db);
    for (;;) {
        const rows = await select(db, sql`FETCH ${sql.lit(ROWS_PER_FETCH)} FROM whole_table`);
        if (!rows.length) break;
        yield rows.map(({ line }) => line);
    }
    await sql`CLOSE whole_table`.execute(db);
}

/** Gives the function that inserts a batch of `readRows`' lines into the table. */
export const prepareInsert = async (db, table) => {
    const stored = await select(
        db,
        sql`SELECT attname AS name FROM pg_attribute
            WHERE attrelid = quote_ident(${table})::regclass
                AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`
    );
    const columns = sql.join(stored.map(({ name }) => sql.id(name)));
    return (lines) =>
        sql`
            INSERT INTO ${sql.id(table)} (${columns}) OVERRIDING SYSTEM VALUE
            SELECT ${columns}
            FROM jsonb_populate_recordset(NULL::${sql.id(table)}, ${`[${lines.join()}]`}::jsonb)
        `.execute(db);
};

/** Drops all that the migrations made. The migrator's record, and the host's extensions, stay. */
export const dropMigratedObjects = async (db) => {
    const objects = await select(
        db,
        sql`SELECT type, identity
            FROM pg_depend AS own, pg_identify_object(classid, objid, objsubid)
            WHERE refclassid = 'pg_namespace'::regclass AND refobjid = 'public'::regnamespace
                AND type IN ('table', 'view', 'sequence', 'function', 'procedure', 'type')
                AND identity NOT LIKE 'public.kysely%'
                AND NOT EXISTS (
                    SELECT FROM pg_depend
                    WHERE classid = own.classid AND objid = own.objid AND deptype IN ('e', 'i')
                )`
    );
    for (const { type, identity } of objects) {
        await sql.raw(`DROP ${type} IF EXISTS ${identity} CASCADE`).execute(db);
    }
};

/**
 * Empties every table and has `fill()` write them, in any order and with no trigger firing.
 * Foreign keys are checked at the end. Needs only the tables' owner, and no superuser.
 */
export const refillTables = async (db, fill) => {
    const tables = await listTables(db);
    const keys = await select(
        db,
        sql`SELECT relname AS "table", conname AS name, pg_get_constraintdef(key.oid) AS definition
            FROM pg_constraint AS key JOIN pg_class ON pg_class.oid = conrelid
            WHERE contype = 'f' AND connamespace = 'public'::regnamespace`
    );
    // Building an index once is several times faster than keeping it up row by row.
    const indexes = await select(
        db,
        sql`SELECT indexname AS name, indexdef AS definition FROM pg_indexes
            WHERE schemaname = 'public' AND tablename = ANY (${tables})
                AND indexname NOT IN (SELECT conname FROM pg_constraint)`
    );
    // An index's definition leaves these out.
    const statistics = await select(
        db,
        sql`SELECT format('ALTER INDEX %s ALTER %s SET STATISTICS %s', indexrelid::regclass, attnum,
                attstattarget) AS definition
            FROM pg_index JOIN pg_attribute ON attrelid = indexrelid WHERE attstattarget >= 0`
    );
    const alter = (table, change) => sql`ALTER TABLE ${sql.id(table)} ${change}`.execute(db);

    for (const { table, name } of keys) await alter(table, sql`DROP CONSTRAINT ${sql.id(name)}`);
    for (const { name } of indexes) await sql`DROP INDEX ${sql.id(name)}`.execute(db);
    for (const table of tables) await alter(table, sql`DISABLE TRIGGER USER`);
    await sql`TRUNCATE ${sql.join(tables.map((table) => sql.id(table)))}`.execute(db);

    await fill();

    for (const { definition } of [...indexes, ...statistics]) {
        await sql.raw(definition).execute(db);
    }
    for (const table of tables) await sql`ANALYZE ${sql.id(table)}`.execute(db);
    for (const table of tables) await alter(table, sql`ENABLE TRIGGER USER`);
    for (const { table, name, definition } of keys) {
        await alter(table, sql`ADD CONSTRAINT ${sql.id(name)} ${sql.raw(definition)}`);
    }
};

export const setSequence = (db, { name, value }) =>
    sql`SELECT setval(quote_ident(${name}), ${value})`.execute(db);

/** Tells devices that what they have cached of the room is no longer its history. */
export const renewRoomEpoch = (db) =>
    sql`UPDATE room_state SET epoch = gen_random_uuid()`.execute(db);

/** Whether another process is connected under the same application name as this one. */
export const hasOtherServers = async (db) => {
    const rows = await select(
        db,
        sql`SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND pid <> pg_backend_pid()
                AND application_name = current_setting('application_name')`
    );
    return rows.length > 0;
};
