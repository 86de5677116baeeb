import { fetchNewestFirst } from './newestFirst.js';

const selectPhotos = (db, gatheringId) =>
    db
        .selectFrom('coveragePhotos')
        .innerJoin('media', 'url', 'mediaUrl')
        .select(['id', 'gatheringId', 'uploadedAt'])
        .select(['url', 'width', 'height', 'previewUrl', 'placeholder'])
        .where('gatheringId', '=', gatheringId);

export const listCoveragePhotos = (db, gatheringId, page) =>
    fetchNewestFirst(selectPhotos(db, gatheringId), ['uploadedAt', 'id'], page);

export const findCoveragePhoto = (db, gatheringId, url) =>
    selectPhotos(db, gatheringId).where('url', '=', url).executeTakeFirst();

export const insertCoveragePhoto = (db, gatheringId, mediaUrl) =>
    db.insertInto('coveragePhotos').values({ gatheringId, mediaUrl }).execute();

/** Says whether there was one. */
export const deleteCoveragePhoto = async (db, gatheringId, id) => {
    const { numDeletedRows } = await db
        .deleteFrom('coveragePhotos')
        .where((where) => where.and({ gatheringId, id }))
        .executeTakeFirst();
    return numDeletedRows > 0;
};
