import { sql } from 'kysely';

import { fetchNewestFirst } from './newestFirst.js';

const selectBlocks = (db) =>
    db
        .selectFrom('blocks')
        .innerJoin('people', 'people.id', 'blocks.blockedId')
        .select(['id', 'displayName', 'avatarUrl', 'isEditor', 'blockedAt']);

/** The messages whose senders deleted their accounts while the member had them blocked. */
export const listFormerSeqs = async (db) => {
    const row = await db
        .selectFrom('formerBlocks')
        .select(sql`to_json(seqs)`.as('seqs'))
        .executeTakeFirst();
    return row?.seqs ?? [];
};

/** The people whom the member has blocked, latest first. */
export const listBlocks = (db, page) =>
    fetchNewestFirst(selectBlocks(db), ['blockedAt', 'id'], page);

export const personExists = async (db, id) =>
    Boolean(await db.selectFrom('people').select('id').where('id', '=', id).executeTakeFirst());

export const insertBlock = (db, blockedId) =>
    db
        .insertInto('blocks')
        .values({ blockedId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();

export const deleteBlock = (db, blockedId) =>
    db.deleteFrom('blocks').where('blockedId', '=', blockedId).execute();
