import { readdir, readFile } from 'node:fs/promises';

import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../migrations/', import.meta.url);

const getMigrations = async () => {
    const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
    const run = (file) => async (db) =>
        sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db);
    return Object.fromEntries(files.map((file) => [file.slice(0, -4), { up: run(file) }]));
};

/** Applies what is missing, in one transaction and under a lock. Says whether the forum is new. */
export const migrate = async (db) => {
    const migrator = new Migrator({
        db,
        provider: { getMigrations },
        allowUnorderedMigrations: true,
    });
    const { error, results } = await migrator.migrateToLatest();
    if (error) {
        const failed = results?.find(({ status }) => status === 'Error');
        if (failed) error.message = `${failed.migrationName}: ${error.message}`;
        throw error;
    }
    return { isNew: results.some(({ migrationName }) => migrationName.startsWith('0001')) };
};
