import { sql } from 'kysely';

export const findUploadedBytes = async (db, { memberId, day }) => {
    const tally = await db
        .selectFrom('uploadTallies')
        .select('bytes')
        .where((where) => where.and({ memberId, day }))
        .executeTakeFirst();
    return tally?.bytes ?? 0;
};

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
