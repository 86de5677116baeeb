import { readdir, readFile } from 'node:fs/promises';

import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../migrations/', import.meta.url);

export const listMigrations = async () =>
    (await readdir(FOLDER))
        .filter((file) => file.endsWith('.sql'))
        .map((file) => file.slice(0, -4));

const toMigration = (name) => ({
    up: async (db) => sql.raw(await readFile(new URL(`${name}.sql`, FOLDER), 'utf8')).execute(db),
});

const createMigrator = (db, names) => {
    const migrations = Object.fromEntries(names.map((name) => [name, toMigration(name)]));
    return new Migrator({
        db,
        provider: { getMigrations: async () => migrations },
        allowUnorderedMigrations: true,
    });
};

// The rows of a backup from before such a migration still fit a database that has had it.
const keepsTables = (name) => name.endsWith('_functions');

/**
 * Applies the missing migrations, all of them or `only` those named, in one transaction and under a
 * lock. Says whether the forum is new.
 */
export const migrate = async (db, { only, mustExist }) => {
    const known = await listMigrations();
    const applied = (await createMigrator(db, known).getMigrations())
        .filter(({ executedAt }) => executedAt)
        .map(({ name }) => name);
    if (mustExist && applied.length === 0) {
        throw new Error('it is empty, though DATA_DIR holds a forum. Check both settings.');
    }
    const names = only ? [...only, ...applied.filter(keepsTables)] : known;
    const { error, results } = await createMigrator(db, names).migrateToLatest();
    if (error?.message.startsWith('corrupted migrations')) {
        throw new Error(
            only
                ? 'it is newer than the backup. Restore into a new DATA_DIR or an empty database.'
                : 'a newer release has used it. Update Youth Forum.'
        );
    }
    if (error) {
        const failed = results?.find(({ status }) => status === 'Error');
        if (failed) error.message = `${failed.migrationName}: ${error.message}`;
        throw error;
    }
    return { isNew: results.some(({ migrationName }) => migrationName.startsWith('0001')) };
};
