import { readdir, readFile } from 'node:fs/promises';

import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../migrations/', import.meta.url);

export const listMigrations = async () =>
    (await readdir(FOLDER))
        .filter((file) => file.endsWith('.sql'))
        .map((file) => file.slice(0, -4))
        .sort();

/** Runs a migration's SQL, and keeps no record of it. */
export const runMigration = async (db, name) =>
    sql.raw(await readFile(new URL(`${name}.sql`, FOLDER), 'utf8')).execute(db);

const getMigrations = async () =>
    Object.fromEntries(
        (await listMigrations()).map((name) => [name, { up: (db) => runMigration(db, name) }])
    );

/** Applies the missing migrations in one transaction and under a lock. Says if the forum is new. */
export const migrate = async (db, { mustExist = false } = {}) => {
    const migrator = new Migrator({
        db,
        provider: { getMigrations },
        allowUnorderedMigrations: true,
    });
    if (mustExist && !(await migrator.getMigrations()).some(({ executedAt }) => executedAt)) {
        throw new Error('it is empty, though DATA_DIR holds a forum. Check both settings.');
    }
    const { error, results } = await migrator.migrateToLatest();
    if (error?.message.startsWith('corrupted migrations')) {
        throw new Error('a newer release has used it. Update Youth Forum.');
    }
    if (error) {
        const failed = results?.find(({ status }) => status === 'Error');
        if (failed) error.message = `${failed.migrationName}: ${error.message}`;
        throw error;
    }
    return { isNew: results.some(({ migrationName }) => migrationName.startsWith('0001')) };
};
