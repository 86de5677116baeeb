import { RECEIVED_EVENTS } from '../../../../common/events';
import { fetchOpenReports } from '../../services/api/safetyService';
import { selectIsEditor } from '../account/accountSlice';
import { startServerJob } from '../serverJob';
import { stopAll, watchState } from '../watching';

import { loadBlocks } from './blockThunks';
import { reportsCounted, safetySlice, selectBlockList, selectFormerSeqs } from './safetySlice';

const followBlocks = (store) =>
    startServerJob(store, () => store.dispatch(loadBlocks()), [RECEIVED_EVENTS.blocksChanged]).stop;

const followReports = (store) => {
    const count = async () => {
        const isEditor = selectIsEditor(store.getState());
        store.dispatch(
            reportsCounted(isEditor ? (await fetchOpenReports({ limit: 1 })).openCount : 0)
        );
    };
    const job = startServerJob(store, count, [RECEIVED_EVENTS.reportsChanged]);
    return stopAll([job.stop, watchState(store, selectIsEditor, job.request)]);
};

export const safetyFeature = {
    slices: [safetySlice],
    stored: [
        { name: 'blocked', select: selectBlockList, isCache: true },
        { name: 'formerSeqs', select: selectFormerSeqs, isCache: true },
    ],
    tasks: [followBlocks, followReports],
};
