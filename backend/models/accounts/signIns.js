import { sql } from 'kysely';

import { PREPARED } from '../../config/pools.js';

export const SIGN_IN_DAYS = 90;

const lapsedBefore = sql`now() - make_interval(days => ${SIGN_IN_DAYS})`;

/** Null if the password has changed since it was checked, or the member is gone. */
export const insertSignIn = async (db, { id, passwordHash }) => {
    const { rows } = await sql`
        INSERT INTO sign_ins (member_id)
        SELECT id FROM members WHERE id = ${id} AND password_hash = ${passwordHash} FOR SHARE
        RETURNING id, member_id, generation
    `.execute(db);
    return rows[0] ?? null;
};

export const findSignedInMember = (db, signInId) =>
    db
        .selectFrom('signIns')
        .innerJoin('members', 'members.id', 'signIns.memberId')
        .select(['members.id', 'role', 'suspended'])
        .modifyFront(PREPARED)
        .where('signIns.id', '=', signInId)
        .where('lastUsedAt', '>', lapsedBefore)
        .executeTakeFirst();

/** Those of these sign-ins that still let their member in, each with the member's role. */
export const findStandingSignIns = (db, signInIds) =>
    db
        .selectFrom('signIns')
        .innerJoin('members', 'members.id', 'signIns.memberId')
        .select(['signIns.id', 'role'])
        .where('signIns.id', '=', sql`ANY (${signInIds})`)
        .where('lastUsedAt', '>', lapsedBefore)
        .where('suspended', '=', false)
        .execute();

/**
 * Spends refresh token number `generation`. The one before the newest still counts, and leads to
 * the same successor, because the answer that carried the newest may have been lost.
 */
export const advanceSignIn = (db, { id, generation }) =>
    db
        .updateTable('signIns')
        .set({ generation: generation + 1, lastUsedAt: sql`now()` })
        .where('id', '=', id)
        .where('generation', '<=', generation + 1)
        .returning(['id', 'memberId', 'generation'])
        .executeTakeFirst();

export const deleteSignIn = (db, id) => db.deleteFrom('signIns').where('id', '=', id).execute();

export const deleteSignInsOf = (db, memberId) =>
    db.deleteFrom('signIns').where('memberId', '=', memberId).execute();

/** Gives the `{ id }` of each. */
export const deleteOtherSignIns = (db, { id, signInId }) =>
    db
        .deleteFrom('signIns')
        .where('memberId', '=', id)
        .where('id', '<>', signInId)
        .returning('id')
        .execute();

export const deleteLapsedSignInsOf = (db, memberId) =>
    db
        .deleteFrom('signIns')
        .where('memberId', '=', memberId)
        .where('lastUsedAt', '<=', lapsedBefore)
        .execute();
