import { RECEIVED_EVENTS } from '../../../../common/events';
import { fetchGathering } from '../../services/api/gatheringService';
import { ifNotFound } from '../../utils/failures';
import { draftDiscarded, selectDraftNames } from '../draftsSlice';
import { startServerJob } from '../serverJob';

import { getGatheringDraftName } from './gatheringThunks';

const PREFIX = getGatheringDraftName('');

const listEditedIds = (state) =>
    selectDraftNames(state)
        .filter((name) => name.startsWith(PREFIX) && name !== getGatheringDraftName())
        .map((name) => name.slice(PREFIX.length));

const isWithdrawn = (id) =>
    fetchGathering(id).then(({ status }) => status === 'cancelled', ifNotFound(true));

/** Changes to a cancelled or deleted gathering can never be saved. An open form keeps its text. */
export const dropWithdrawnDrafts = (store) => {
    const drop = async () => {
        for (const id of listEditedIds(store.getState())) {
            if (await isWithdrawn(id)) store.dispatch(draftDiscarded(getGatheringDraftName(id)));
        }
    };
    return startServerJob(store, { work: drop, events: [RECEIVED_EVENTS.gatheringChanged] }).stop;
};

export const gatheringsFeature = {
    tasks: [dropWithdrawnDrafts],
};
