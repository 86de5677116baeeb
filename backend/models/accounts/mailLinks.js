import { sql } from 'kysely';

export const insertMailLink = (db, { hours, ...link }) =>
    db
        .insertInto('mailLinks')
        .values({ ...link, expiresAt: sql`now() + make_interval(hours => ${hours})` })
        .execute();

const isGoodLink = ({ tokenHash, purpose }) =>
    sql`token_hash = ${tokenHash} AND purpose = ${purpose} AND expires_at > now()`;

export const findMailLink = (db, link) =>
    db.selectFrom('mailLinks').select('memberId').where(isGoodLink(link)).executeTakeFirst();

/** Deletes a link that is still good, and gives it: a link works once. */
export const takeMailLink = (db, link) =>
    db
        .deleteFrom('mailLinks')
        .where(isGoodLink(link))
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
