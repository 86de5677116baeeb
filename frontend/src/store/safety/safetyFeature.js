import { RECEIVED_EVENTS } from '../../../../common/events';
import { fetchOpenReports } from '../../services/api/safetyService';
import { onServerEvent } from '../../services/forumSocket';
import { selectIsEditor } from '../account/accountSlice';
import { startServerJob } from '../serverJob';
import { stopAll, watchState } from '../watching';

import {
    loadBlocks,
    reportsCounted,
    safetySlice,
    selectBlockList,
    selectBlocksVersion,
    selectFormerSeqs,
} from './safetySlice';

const followBlocks = (store) => {
    const { dispatch, getState } = store;
    const job = startServerJob(store, {
        work: () => dispatch(loadBlocks()),
        events: [RECEIVED_EVENTS.blocksChanged],
        isUpToDate: ({ versions }) => versions.blocks === selectBlocksVersion(getState()),
    });
    const followPerson = ({ id }) =>
        selectBlockList(getState())?.some((person) => person.id === id) && job.request();
    return stopAll([job.stop, onServerEvent(RECEIVED_EVENTS.personUpdated, followPerson)]);
};

const countReports = (store) => {
    const takeSummary = ({ openReportCount }) => store.dispatch(reportsCounted(openReportCount));
    const work = async () => {
        const isEditor = selectIsEditor(store.getState());
        const count = isEditor ? (await fetchOpenReports({ limit: 1 })).openCount : 0;
        store.dispatch(reportsCounted(count));
    };
    const job = startServerJob(store, {
        work,
        events: [RECEIVED_EVENTS.reportsChanged],
        takeSummary,
    });
    return stopAll([job.stop, watchState(store, selectIsEditor, job.request)]);
};

export const safetyFeature = {
    slices: [safetySlice],
    stored: [
        { name: 'blocked', select: selectBlockList, isCache: true },
        { name: 'formerSeqs', select: selectFormerSeqs, isCache: true },
        { name: 'blocksVersion', select: selectBlocksVersion, isCache: true },
    ],
    tasks: [followBlocks, countReports],
};
