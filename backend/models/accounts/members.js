import { sql } from 'kysely';

import { foldText } from '../../../common/folding.js';
import { toWesternDigits } from '../../../common/text.js';
import { fetchNewestFirst } from '../newestFirst.js';

const USER_COLUMNS = [
    'id',
    'email',
    'phone',
    sql`without_overrides(display_name)`.as('displayName'),
    'avatarUrl',
    'bio',
    'role',
    'language',
    'suspended',
    'createdAt',
];

const withFoldedName = (values) =>
    values.displayName ? { ...values, foldedName: foldText(values.displayName) } : values;

const selectUsers = (db) => db.selectFrom('members').select(USER_COLUMNS);

export const findUser = (db, id) => selectUsers(db).where('id', '=', id).executeTakeFirst();

/** A user with their `passwordHash`, by `{ id }` or `{ email }`. Only the server may read it. */
export const findCredentials = (db, match) =>
    selectUsers(db)
        .select('passwordHash')
        .where((where) => where.and(match))
        .executeTakeFirst();

export const insertMember = (db, values) =>
    db
        .insertInto('members')
        .values(withFoldedName(values))
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();

const updateUser = (db, id, changes) =>
    db
        .updateTable('members')
        .set(withFoldedName(changes))
        .where('id', '=', id)
        .returning(USER_COLUMNS);

export const updateMember = (db, id, changes) => updateUser(db, id, changes).executeTakeFirst();

/** Like `updateMember`, but gives undefined if the password has changed since it was checked. */
export const updateCredentials = (db, { id, passwordHash }, changes) =>
    updateUser(db, id, changes).where('passwordHash', '=', passwordHash).executeTakeFirst();

export const deleteMember = (db, id) => db.deleteFrom('members').where('id', '=', id).execute();

/** Not true of a member whom a restored backup merely lacks: a deletion leaves its log entry. */
export const hasLeft = async (db, id) => {
    const { rows } = await sql`
        SELECT FROM room_log WHERE event = 'person.updated' AND subject_id = ${id}
            AND NOT EXISTS (SELECT FROM members WHERE id = ${id})
    `.execute(db);
    return rows.length > 0;
};

export const changeMembership = (db, id, { role = null, suspended = null }) =>
    sql`SELECT change_membership(${id}, ${role}, ${suspended})`.execute(db);

// A number is written with a country code of 1 to 3 digits, or else with a leading 0. So the pattern
// finds the digits after any zeros, and also what follows a code in a number that has none.
const toPhonePattern = (q) => {
    const typed = toWesternDigits(q).replace(/[\s\p{Cf}\p{Pd}()./]/gu, '');
    if (!/^\+?\d+$/.test(typed)) return null;
    const digits = typed.replace(/^\+?0*/, '');
    const mayHaveCode = /^(\+|00|[1-9]\d{9})/.test(typed);
    const splits = (mayHaveCode ? [1, 2, 3] : [])
        .map((length) => [digits.slice(0, length), digits.slice(length).replace(/^0/, '')])
        .filter(([, rest]) => rest.length >= 4)
        .map(([code, rest]) => `^((\\+|00)?${code})?0?${rest}`);
    return [digits.length < 3 ? typed.replace('+', '\\+') : digits, ...splits].join('|');
};

const matches = (q) => {
    const folded = foldText(q).trim();
    return sql`(
        strpos(folded_name, ${folded}) > 0 OR strpos(email, ${folded}) > 0
        OR phone ~ ${toPhonePattern(q)}
    )`;
};

export const listUsers = (db, { id, q, role, suspended, ...page }) =>
    fetchNewestFirst(
        selectUsers(db)
            .$if(id !== null, (query) => query.where('id', '=', id))
            .$if(role !== null, (query) => query.where('role', '=', role))
            .$if(suspended !== null, (query) => query.where('suspended', '=', suspended === 'true'))
            .$if(q !== null, (query) => query.where(matches(q))),
        ['createdAt', 'id'],
        page
    );

export const hasMembers = async (db) =>
    Boolean(await db.selectFrom('members').select('id').limit(1).executeTakeFirst());

/** When the longest-standing member joined. */
export const findFirstJoining = async (db) =>
    (await sql`SELECT min(created_at) AS at FROM members`.execute(db)).rows[0].at;
