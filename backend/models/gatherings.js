import { sql } from 'kysely';

import { fetchNewestFirst } from './newestFirst.js';

const HAS_STATUS = {
    cancelled: sql`cancelled`,
    upcoming: sql`NOT cancelled AND ends_at > now()`,
    past: sql`NOT cancelled AND ends_at <= now()`,
};

const STATUS = sql`CASE
    WHEN ${HAS_STATUS.cancelled} THEN 'cancelled'
    WHEN ${HAS_STATUS.upcoming} THEN 'upcoming'
    ELSE 'past'
END`;

// The one that an editor chose, or else the first photo that was added.
const COVER = sql`describe_media(coalesce(cover_url, (
    SELECT media_url FROM coverage_photos WHERE gathering_id = gatherings.id
    ORDER BY uploaded_at, id LIMIT 1
)))`;

const PHOTO_COUNT = sql`(SELECT count(*) FROM coverage_photos WHERE gathering_id = gatherings.id)`;

const selectGatherings = (db) =>
    db
        .selectFrom('gatherings')
        .select(['id', 'title', 'topic', 'startsAt', 'endsAt', 'placeName', 'lat', 'lng'])
        .select([STATUS.as('status'), COVER.as('cover'), PHOTO_COUNT.as('photoCount')])
        .select(['movedAt', 'planChangedBy']);

const toGathering = (row) => row && { ...row, coverUrl: row.cover?.url ?? null };

export const listGatherings = async (db, { status, ...page }) => {
    const query = selectGatherings(db).$if(status !== null, (all) => all.where(HAS_STATUS[status]));
    return (await fetchNewestFirst(query, ['startsAt', 'id'], page)).map(toGathering);
};

/** The cancellations that still matter: those of gatherings that would not have ended yet. */
export const listComingCancellations = async (db) =>
    (
        await selectGatherings(db)
            .where(sql`cancelled AND ends_at > now()`)
            .execute()
    ).map(toGathering);

export const listComingMoves = async (db) =>
    (
        await selectGatherings(db)
            .where(HAS_STATUS.upcoming)
            .where('movedAt', 'is not', null)
            .execute()
    ).map(toGathering);

export const findGathering = async (db, id) =>
    toGathering(await selectGatherings(db).where('id', '=', id).executeTakeFirst());

export const findNextGathering = async (db) =>
    toGathering(
        await selectGatherings(db)
            .where(HAS_STATUS.upcoming)
            .orderBy('startsAt')
            .orderBy('id')
            .limit(1)
            .executeTakeFirst()
    );

/** The gathering, which no other editor can change until the transaction ends. */
export const lockGathering = async (db, id) =>
    toGathering(
        await selectGatherings(db).where('id', '=', id).forNoKeyUpdate().executeTakeFirst()
    );

export const updateGathering = (db, id, changes) =>
    db.updateTable('gatherings').set(changes).where('id', '=', id).execute();

export const markMoved = (db, id) => updateGathering(db, id, { movedAt: sql`clock_timestamp()` });

/** Says whether it was new: an id that is already there changes nothing. */
export const insertGathering = async (db, { coverUrl, ...values }) => {
    const row = await db
        .insertInto('gatherings')
        .values(values)
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst();
    // Not in the insert, which would hold the file even for a row that it then skips.
    if (row && coverUrl) await updateGathering(db, row.id, { coverUrl });
    return Boolean(row);
};

/** Says whether it was there. Its coverage and every member's reminders of it go too. */
export const deleteGathering = async (db, id) =>
    Boolean(
        await db.deleteFrom('gatherings').where('id', '=', id).returning('id').executeTakeFirst()
    );
