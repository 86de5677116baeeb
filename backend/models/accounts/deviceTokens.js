import { sql } from 'kysely';

/** A sign-in has one token, and a token belongs to whoever sent it last. */
export const putDeviceToken = async (db, values) => {
    await db.deleteFrom('deviceTokens').where('signInId', '=', values.signInId).execute();
    await db
        .insertInto('deviceTokens')
        .values(values)
        .onConflict((conflict) =>
            conflict.column('token').doUpdateSet({ ...values, updatedAt: sql`now()` })
        )
        .execute();
};

export const findDeviceToken = async (db, signInId) => {
    const row = await db
        .selectFrom('deviceTokens')
        .select('token')
        .where('signInId', '=', signInId)
        .executeTakeFirst();
    return row?.token ?? null;
};
