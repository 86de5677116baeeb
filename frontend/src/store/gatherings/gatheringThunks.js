import { getNow } from '../../../../common/clock';
import { toEdit } from '../../../../common/edits';
import {
    destroyCoveragePhoto,
    destroyGathering,
    fetchCancellations,
    fetchCoveragePhotos,
    fetchGathering,
    fetchGatherings,
    patchGathering,
    postGathering,
} from '../../services/api/gatheringService';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { passOnCurrent } from '../../utils/failures';
import { getMediaUrls } from '../../utils/media/mediaUrls';
import { draftDiscarded } from '../draftsSlice';
import { flushStoredState } from '../persistence';

import {
    coverageLoaded,
    gatheringRemoved,
    gatheringSaved,
    isPast,
    listingFailed,
    listingLoaded,
    selectCoverage,
    selectListing,
} from './gatheringsSlice';

const PAST_PAGE_SIZE = 20;

// `{ pastCount }` while it is under way. A load that overtakes it must bring at least as many.
let latestLoad = null;

/** Reads again all that is shown, and `extraCount` older gatherings. */
export const loadGatherings =
    (extraCount = 0) =>
    async (dispatch, getState) => {
        const shownCount = selectListing(getState())?.items.filter(isPast).length ?? 0;
        const pastCount = Math.max(
            latestLoad?.pastCount ?? PAST_PAGE_SIZE,
            shownCount + extraCount
        );
        const load = (latestLoad = { pastCount });
        try {
            const [upcoming, past, cancelled] = await Promise.all([
                fetchGatherings({ status: 'upcoming' }),
                fetchGatherings({ status: 'past' }, pastCount),
                fetchCancellations(),
            ]);
            if (load !== latestLoad) return;
            // One that ended or was cancelled between the answers is in two of them.
            const all = [...upcoming.items, ...past.items, ...cancelled];
            const items = [...new Map(all.map((item) => [item.id, item])).values()];
            dispatch(
                listingLoaded({ items, hasOlder: past.nextCursor !== null, updatedAt: getNow() })
            );
        } catch (failure) {
            if (load === latestLoad && failure.code !== 'cancelled')
                dispatch(listingFailed(failure));
            throw failure;
        } finally {
            if (load === latestLoad) latestLoad = null;
        }
    };

/** For a load that nobody waits for: a failure shows where the list would be. */
export const refreshGatherings = () => (dispatch) => dispatch(loadGatherings()).catch(() => {});

export const loadOlderGatherings = () => loadGatherings(PAST_PAGE_SIZE);

/** `id` is that of the gathering being edited; a new one has none. */
export const getGatheringDraftName = (id) => `gathering:${id ?? 'new'}`;

const forgetGathering = (id) => (dispatch, getState) => {
    forgetCachedMedia(selectCoverage(getState(), id)?.photos.flatMap(getMediaUrls) ?? []);
    dispatch(gatheringRemoved(id));
};

const forgetIfDeleted = (id, dispatch) => (failure) => {
    if (failure.code === 'not_found') dispatch(forgetGathering(id));
    throw failure;
};

const changeGathering = (id, changes) => async (dispatch) => {
    const take = (gathering) => dispatch(gatheringSaved(gathering));
    await patchGathering(id, changes)
        .then(take, passOnCurrent(take))
        .catch(forgetIfDeleted(id, dispatch));
};

/** With the status, the server refuses it if the gathering has been cancelled meanwhile. */
export const editGathering = (original, values, began) => async (dispatch) => {
    const edit = toEdit(values, original, began);
    if (edit) await dispatch(changeGathering(original.id, { ...edit, status: 'upcoming' }));
};

export const cancelGathering = (id) => async (dispatch) => {
    await dispatch(changeGathering(id, { status: 'cancelled' }));
    dispatch(draftDiscarded(getGatheringDraftName(id)));
};

export const deleteGathering = (id) => async (dispatch) => {
    await destroyGathering(id).catch((failure) => {
        if (failure.code !== 'not_found') throw failure;
    });
    dispatch(forgetGathering(id));
    dispatch(draftDiscarded(getGatheringDraftName(id)));
};

/** The draft's id is on disk first, so that trying again after a lost answer announces nothing twice. */
export const announceGathering = (id, values) => async (dispatch) => {
    await flushStoredState();
    const saved = await postGathering({ id, ...values });
    dispatch(gatheringSaved(saved));
    // It differs if it is from an earlier try.
    await dispatch(editGathering(saved, values));
};

export const loadCoverage = (id) => async (dispatch, getState) => {
    const [gathering, photos] = await Promise.all([
        fetchGathering(id),
        fetchCoveragePhotos(id),
    ]).catch(forgetIfDeleted(id, dispatch));
    const isGone = ({ url }) => !photos.some((photo) => photo.url === url);
    forgetCachedMedia(
        selectCoverage(getState(), id)?.photos.filter(isGone).flatMap(getMediaUrls) ?? []
    );
    dispatch(coverageLoaded({ id, gathering, photos, updatedAt: getNow() }));
};

export const removeCoveragePhoto = (photo) => async (dispatch) => {
    await destroyCoveragePhoto(photo);
    await dispatch(loadCoverage(photo.gatheringId));
};
