import { RECEIVED_EVENTS } from '../../../../common/events';
import { startServerJob } from '../serverJob';

import { uploadCoverage } from './coverageUploads';
import { gatheringsSlice, trimForCache } from './gatheringsSlice';
import { loadGatherings } from './gatheringThunks';
import { listenForPush } from './pushTask';
import { dropWithdrawnDrafts } from './withdrawnDrafts';

const keepGatheringsFresh = (store) =>
    startServerJob(store, () => store.dispatch(loadGatherings()), [
        RECEIVED_EVENTS.gatheringChanged,
    ]).stop;

export const gatheringsFeature = {
    slices: [gatheringsSlice],
    stored: [
        {
            name: 'gatherings',
            select: gatheringsSlice.selectSlice,
            trim: trimForCache,
            isCache: true,
        },
    ],
    tasks: [keepGatheringsFresh, listenForPush, uploadCoverage, dropWithdrawnDrafts],
};
