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

/** Says whether there was one. A photo that is taken down does not stay on as the cover. */
export const deleteCoveragePhoto = async (db, gatheringId, id) => {
    const photo = await db
        .deleteFrom('coveragePhotos')
        .where((where) => where.and({ gatheringId, id }))
        .returning('mediaUrl')
        .executeTakeFirst();
    if (!photo) return false;

    await db
        .updateTable('gatherings')
        .set({ coverUrl: null })
        .where((where) => where.and({ id: gatheringId, coverUrl: photo.mediaUrl }))
        .execute();
    return true;
};
