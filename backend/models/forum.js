import { sql } from 'kysely';

const DETAILS = ['name', 'rules', 'contact', 'registrationOpen'];

const needsEditor = sql`NOT EXISTS (SELECT FROM members WHERE role = 'editor' AND NOT suspended)`;

/** Only the server may read it. */
export const findForum = (db) =>
    db
        .selectFrom('forum')
        .select([...DETAILS, 'setupCode', needsEditor.as('needsEditor')])
        .executeTakeFirstOrThrow();

/** Like `findForum`, and holds off any other change to who is an editor until the commit. */
export const lockForum = async (db) => {
    await db.selectFrom('forum').select('onlyRow').forUpdate().execute();
    return findForum(db);
};

/** What editors may change, which no other can until the transaction ends. */
export const lockForumDetails = (db) =>
    db.selectFrom('forum').select(DETAILS).forUpdate().executeTakeFirstOrThrow();

export const updateForum = (db, changes) => db.updateTable('forum').set(changes).execute();

export const countAccounts = async (db) =>
    (await db.selectFrom('members').select(db.fn.countAll().as('count')).executeTakeFirst()).count;
