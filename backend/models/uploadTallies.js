import { sql } from 'kysely';

export const subtractUploadedBytes = (db, { memberId, day, bytes }) =>
    db
        .updateTable('uploadTallies')
        .set((row) => ({ bytes: row('bytes', '-', bytes) }))
        .where((where) => where.and({ memberId, day }))
        .execute();

/** Adds to the day's tally unless that would take it past `max`. Says whether it did. */
export const addUploadedBytes = async (db, { memberId, day, bytes, max }) => {
    const { rows } = await sql`
        INSERT INTO upload_tallies AS tally VALUES (${memberId}, ${day}, ${bytes})
        ON CONFLICT (member_id) DO UPDATE
        SET day = excluded.day,
            bytes = excluded.bytes + CASE WHEN tally.day = excluded.day THEN tally.bytes ELSE 0 END
        WHERE tally.day <> excluded.day OR tally.bytes + excluded.bytes <= ${max}
        RETURNING bytes
    `.execute(db);
    return rows.length > 0;
};
