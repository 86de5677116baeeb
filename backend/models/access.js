// Who may come in, and how. A restore carries this over from the forum that it replaces.
import { sql } from 'kysely';

const asTable = (table, rows) =>
    sql`jsonb_populate_recordset(NULL::${sql.id(table)}, ${rows}::jsonb)`;

/** A deleted member is one whom the room's log names, and who has no row. */
export const readAccess = async (db) => {
    const { rows } = await sql`
        SELECT
            (SELECT jsonb_agg(members)::text FROM members) AS members,
            (SELECT jsonb_agg(sign_ins)::text FROM sign_ins) AS sign_ins,
            (SELECT jsonb_agg(invitations)::text FROM invitations) AS invitations,
            (SELECT registration_open FROM forum) AS registration_open,
            ARRAY(
                SELECT subject_id FROM room_log WHERE event = 'person.updated'
                EXCEPT SELECT id FROM members
            ) AS deleted_ids
    `.execute(db);
    return rows[0];
};

const keepDeletions = async (db, ids) => {
    await sql`DELETE FROM members WHERE id = ANY (${ids})`.execute(db);
    // Those who joined after the backup are logged too, or a later backup would bring them back.
    await sql`
        SELECT log_room_change('person.updated', id) FROM unnest(${ids}::uuid[]) AS id
        WHERE id NOT IN (SELECT subject_id FROM room_log WHERE event = 'person.updated')
    `.execute(db);
};

// The replaced forum may be the older of the two, as when a move is rehearsed and then made.
const keepLaterChanges = async (db, members) => {
    const known = asTable('members', members);
    const { rows } = await sql`
        SELECT id FROM members JOIN ${known} AS known USING (id)
        WHERE members.access_changed_at IS NULL
            OR members.access_changed_at < known.access_changed_at
    `.execute(db);
    const update = (change) =>
        sql`
            UPDATE members SET ${change} FROM ${known} AS known
            WHERE known.id = members.id AND known.id = ANY (${rows.map(({ id }) => id)})
        `.execute(db);

    // First, since one member may have taken the address that another gave up.
    await update(sql`email = known.id::text`);
    await update(sql`
        email = known.email, password_hash = known.password_hash,
        role = known.role, suspended = known.suspended
    `);
    // Last, since the trigger has set it to now.
    await update(sql`access_changed_at = known.access_changed_at`);
};

const keepSignInsEnded = async (db, { members, signIns }) => {
    const isKnown = sql`member_id IN (SELECT id FROM ${asTable('members', members)})`;
    const known = asTable('sign_ins', signIns);
    await sql`DELETE FROM mail_links WHERE ${isKnown}`.execute(db);
    await sql`DELETE FROM sign_ins WHERE ${isKnown} AND id NOT IN (SELECT id FROM ${known})`.execute(
        db
    );
    await sql`
        UPDATE sign_ins SET
            generation = greatest(sign_ins.generation, known.generation),
            last_used_at = greatest(sign_ins.last_used_at, known.last_used_at)
        FROM ${known} AS known WHERE known.id = sign_ins.id
    `.execute(db);
};

const keepRegistrationClosed = async (db, { invitations, registrationOpen }) => {
    if (!registrationOpen) await sql`UPDATE forum SET registration_open = false`.execute(db);
    const known = asTable('invitations', invitations);
    // A revoked one that the backup lacks is kept too, or a later backup would bring it back.
    await sql`
        INSERT INTO invitations
        SELECT * FROM ${known} WHERE revoked OR id IN (SELECT id FROM invitations)
        ON CONFLICT (id) DO UPDATE SET
            revoked = invitations.revoked OR excluded.revoked,
            uses = greatest(invitations.uses, excluded.uses)
    `.execute(db);
};

/** Applies what `readAccess` gave. Members whom that forum never had stay as they are. */
export const keepAccess = async (db, access) => {
    await keepDeletions(db, access.deletedIds);
    await keepLaterChanges(db, access.members);
    await keepSignInsEnded(db, access);
    await keepRegistrationClosed(db, access);
};
