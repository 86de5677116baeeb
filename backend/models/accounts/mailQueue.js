import { sql } from 'kysely';

// Longer than a mail server can take to time out. It lapses only if its server died.
const CLAIM_END = sql`now() + interval '2 minutes'`;

const MAIL = ['id', 'memberId', 'tokenHash', 'gatheringId', 'gathering', 'timeZone', 'tries'];

/** Queues the mail of a link, already claimed by the caller, and gives it. */
export const insertClaimedMail = (db, { memberId, tokenHash }) =>
    db
        .insertInto('mailQueue')
        .values({ memberId, tokenHash, claimedUntil: CLAIM_END })
        .returning(MAIL)
        .executeTakeFirstOrThrow();

/** The next mail that is due, which no other server then takes. Links go first: someone is waiting. */
export const claimDueMail = (db) =>
    db
        .updateTable('mailQueue')
        .set({ claimedUntil: CLAIM_END })
        .where(
            sql`id = (
                SELECT id FROM mail_queue WHERE due_at <= now() AND claimed_until <= now()
                ORDER BY token_hash IS NULL, due_at LIMIT 1 FOR UPDATE SKIP LOCKED
            )`
        )
        .returning(MAIL)
        .executeTakeFirst();

export const postponeMail = (db, { id, tries }, seconds) =>
    db
        .updateTable('mailQueue')
        .set({
            tries: tries + 1,
            dueAt: sql`now() + make_interval(secs => ${seconds})`,
            claimedUntil: sql`DEFAULT`,
        })
        .where('id', '=', id)
        .execute();

export const makeAllMailDue = (db) =>
    db
        .updateTable('mailQueue')
        .set({ dueAt: sql`now()` })
        .execute();

export const deleteMail = (db, { id }) => db.deleteFrom('mailQueue').where('id', '=', id).execute();

/** Gives how many there were. */
export const deleteMailOlderThan = async (db, hours) => {
    const { numDeletedRows } = await db
        .deleteFrom('mailQueue')
        .where('queuedAt', '<', sql`now() - make_interval(hours => ${hours})`)
        .executeTakeFirst();
    return Number(numDeletedRows);
};
