import { sql } from 'kysely';

import { fetchNewestFirst } from '../newestFirst.js';

const COLUMNS = ['id', 'code', 'expiresAt', 'maxUses', 'uses', 'createdAt'];

const state = sql`CASE
    WHEN revoked THEN 'revoked'
    WHEN uses >= max_uses THEN 'used_up'
    WHEN expires_at <= now() THEN 'expired'
    ELSE 'valid'
END`;

/** Gives nothing if the id is there already. */
export const insertInvitation = (db, values) =>
    db
        .insertInto('invitations')
        .values(values)
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning(COLUMNS)
        .executeTakeFirst();

export const findInvitation = (db, id) =>
    db.selectFrom('invitations').select(COLUMNS).where('id', '=', id).executeTakeFirst();

export const listInvitations = (db, page) =>
    fetchNewestFirst(
        db.selectFrom('invitations').select(COLUMNS).where('revoked', '=', false),
        ['createdAt', 'id'],
        page
    );

/** Gives whether there is such an invitation. */
export const markRevoked = async (db, id) => {
    const query = db.updateTable('invitations').set({ revoked: true }).where('id', '=', id);
    return (await query.executeTakeFirst()).numUpdatedRows > 0;
};

/** `valid`, `revoked`, `used_up`, `expired` or `unknown`. */
export const findInvitationState = async (db, code) => {
    const query = db.selectFrom('invitations').select(state.as('state')).where('code', '=', code);
    return (await query.executeTakeFirst())?.state ?? 'unknown';
};

/** Counts a use if the invitation is valid, and gives whether it was. Others wait for the commit. */
export const spendInvitation = async (db, code) => {
    const { numUpdatedRows } = await db
        .updateTable('invitations')
        .set({ uses: sql`uses + 1` })
        .where('code', '=', code)
        .where(state, '=', 'valid')
        .executeTakeFirst();
    return numUpdatedRows > 0;
};
