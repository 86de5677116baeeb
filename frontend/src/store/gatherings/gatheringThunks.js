import { toEdit } from '../../../../common/edits';
import {
    destroyCoveragePhoto,
    destroyGathering,
    patchGathering,
    postGathering,
} from '../../services/api/gatheringService';
import { ifNotFound, passOnCurrent } from '../../utils/failures';
import { draftDiscarded } from '../draftsSlice';
import { dropListItem, putListItem } from '../lists/listChanges';
import { flushStoredState } from '../persistence';

import { coverageList, dropCoverage, gatheringList } from './gatheringLists';

/** `id` is that of the gathering being edited; a new one has none. */
export const getGatheringDraftName = (id) => `gathering:${id ?? 'new'}`;

const forgetGathering = (id) => (dispatch) => {
    dispatch(dropCoverage(id));
    dispatch(dropListItem(gatheringList, id));
};

const forgetIfDeleted = (id, dispatch) => (failure) => {
    if (failure.code === 'not_found') dispatch(forgetGathering(id));
    throw failure;
};

const changeGathering = (id, changes) => async (dispatch) => {
    const take = (gathering) => dispatch(putListItem(gatheringList, gathering));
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
    await destroyGathering(id).catch(ifNotFound());
    dispatch(forgetGathering(id));
    dispatch(draftDiscarded(getGatheringDraftName(id)));
};

/** The draft's id is on disk first, so that trying again after a lost answer announces nothing twice. */
export const announceGathering = (id, values) => async (dispatch) => {
    await flushStoredState();
    const saved = await postGathering({ id, ...values });
    dispatch(putListItem(gatheringList, saved));
    // It differs if it is from an earlier try.
    await dispatch(editGathering(saved, values));
};

export const removeCoveragePhoto = (photo) => async (dispatch) => {
    await destroyCoveragePhoto(photo);
    dispatch(dropListItem(coverageList, photo.id, photo.gatheringId));
};
