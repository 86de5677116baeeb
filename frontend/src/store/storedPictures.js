import { openFileDrafts } from './fileDrafts';
import { uploadPicture } from './news/draftPictures';
import { selectNewsDrafts } from './news/newsDraftsSlice';
import { PICTURE_EVENTS } from './room/outbox/outboxItems';
import { queuePicture } from './room/outbox/outboxTask';

/**
 * Queues the pictures that are stored outside the outbox: 0.2.0's coverage photos, and news pictures
 * from 0.2.0 or from an app that was ended as it added them. What fails stays for the next start.
 */
export const queueStoredPictures = (store) => {
    const { dispatch, getState } = store;
    const coverage = openFileDrafts(store, 'coveragePhotos');
    const news = Object.values(selectNewsDrafts(getState())).flatMap(({ pictures }) => pictures);
    return Promise.allSettled([
        ...news.map(({ key }) => dispatch(uploadPicture(key))),
        ...coverage.list().map(async ({ id, gatheringId, kept, url }) => {
            const payload = { gatheringId, mediaUrl: url };
            await dispatch(
                queuePicture({ id, event: PICTURE_EVENTS.coverage, payload, file: kept })
            );
            await coverage.drop(id);
        }),
    ]);
};
