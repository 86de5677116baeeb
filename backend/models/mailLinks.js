import { sql } from 'kysely';

export const insertMailLink = (db, { hours, ...link }) =>
    db
        .insertInto('mailLinks')
        .values({ ...link, expiresAt: sql`now() + make_interval(hours => ${hours})` })
        .execute();

/** Deletes a link that is still good, and gives it: a link works once. */
export const takeMailLink = (db, { tokenHash, purpose }) =>
    db
        .deleteFrom('mailLinks')
        .where('tokenHash', '=', tokenHash)
        .where('purpose', '=', purpose)
        .where('expiresAt', '>', sql`now()`)
        .returning(['memberId', 'newEmail'])
        .executeTakeFirst();

/** Deletes the links that match `{ memberId, purpose? }`. */
export const deleteMailLinks = (db, match) =>
    db
        .deleteFrom('mailLinks')
        .where((where) => where.and(match))
        .execute();

export const deleteExpiredMailLinks = (db) =>
    db
        .deleteFrom('mailLinks')
        .where('expiresAt', '<=', sql`now()`)
        .execute();
