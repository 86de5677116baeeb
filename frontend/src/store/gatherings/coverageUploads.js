// A photo on its way to a gathering's coverage is a file draft with its `gatheringId`, its `url`
// once it is uploaded, and the `failure` that makes it wait.
import { postCoveragePhoto } from '../../services/api/gatheringService';
import { uploadAttachment } from '../../services/api/mediaService';
import { dropPrepared } from '../../services/attachmentPreparation';
import { withTabLock } from '../../services/device/storage/otherTabs';
import { onServerEvent } from '../../services/forumSocket';
import { compressPicture } from '../../services/pictureCompression';
import { coalesce } from '../../utils/coalesce';
import { isTransient } from '../../utils/failures';
import { FILE_DRAFTS, openFileDrafts, selectFileDrafts } from '../fileDrafts';
import { stopAll, watchState } from '../watching';

export const selectCoverageUploads = (state) => selectFileDrafts(state, FILE_DRAFTS.coverage);

/** Adds the photos one by one, whichever screen is open, and again after a lost connection. */
export const uploadCoverage = (store) => {
    const photos = openFileDrafts(store, FILE_DRAFTS.coverage);
    const stopping = new AbortController();
    const { signal } = stopping;
    const findNext = () => !signal.aborted && photos.list().find(({ failure }) => !failure);

    const upload = async (photo) => {
        const file = await photos.open(photo);
        const attachment = await compressPicture(file);
        const { url } = await uploadAttachment(attachment, { signal }).finally(() =>
            dropPrepared({ file, attachment })
        );
        return url;
    };

    const send = async (photo) => {
        let { url } = photo;
        try {
            // The URL is kept, so that trying again after a lost answer adds no second copy.
            url ??= await upload(photo);
            photos.note({ ...photo, url });
            await postCoveragePhoto(photo.gatheringId, url);
            await photos.drop(photo.id);
        } catch ({ code = 'internal', reason, kind, maxMb }) {
            if (signal.aborted) return;
            // The file goes last, so another tab has added this photo.
            if (code === 'media_gone') return photos.drop(photo.id);
            // The gathering was deleted.
            if (code === 'not_found') return photos.drop(photo.id);
            if (reason === 'media_gone' && photo.url) return photos.note({ ...photo, url: null });
            photos.note({ ...photo, url, failure: { code, reason, kind, maxMb } });
        }
    };

    const drain = coalesce(() =>
        withTabLock('coverage', async () => {
            while (findNext()) await send(findNext());
        })
    );

    const resume = () => {
        const interrupted = photos.list().filter(({ failure }) => failure && isTransient(failure));
        interrupted.forEach((photo) => photos.note({ ...photo, failure: null }));
        drain();
    };

    return stopAll([
        onServerEvent('connect', resume),
        watchState(store, selectCoverageUploads, drain),
        () => stopping.abort(),
    ]);
};
