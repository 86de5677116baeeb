import { sql } from 'kysely';

const inHours = (hours) => sql`now() + make_interval(hours => ${hours})`;

export const insertMailLink = (db, { hours, ...link }) =>
    db
        .insertInto('mailLinks')
        .values({ ...link, expiresAt: inHours(hours) })
        .execute();

/** Gives a link another hash and its whole time again. `hoursValid` is by purpose. */
export const rekeyMailLink = (db, oldHash, { tokenHash, hoursValid }) =>
    db
        .updateTable('mailLinks')
        .set({ tokenHash, expiresAt: inHours(sql`(${hoursValid}::jsonb ->> purpose)::integer`) })
        .where('tokenHash', '=', oldHash)
        .returning(['purpose', 'newEmail'])
        .executeTakeFirst();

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

/** Spares those whose mail still waits. */
export const deleteExpiredMailLinks = (db) =>
    db
        .deleteFrom('mailLinks')
        .where('expiresAt', '<=', sql`now()`)
        .where(sql`NOT EXISTS (SELECT FROM mail_queue WHERE token_hash = mail_links.token_hash)`)
        .execute();
