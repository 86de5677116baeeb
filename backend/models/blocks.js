import { fetchNewestFirst } from './newestFirst.js';

export const selectBlocks = (db) =>
    db
        .selectFrom('blocks')
        .innerJoin('people', 'people.id', 'blocks.blockedId')
        .select(['id', 'displayName', 'avatarUrl', 'blockedAt']);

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
