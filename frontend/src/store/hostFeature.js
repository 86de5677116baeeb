// The server's disk and last backup, which only editors are told of.
import { createSlice } from '@reduxjs/toolkit';

import { getDeviceTime } from '../../../common/clock';
import { fetchSummary } from '../services/api/summaryService';

import { selectIsEditor } from './account/accountSlice';
import { selectIsConnected } from './connectionSlice';
import { startServerJob } from './serverJob';
import { stopAll } from './watching';

const FRESH_FOR_MS = 10_000;
// A connection can last for days.
const CHECK_EVERY_MS = 60 * 60_000;

const hostSlice = createSlice({
    name: 'host',
    initialState: { details: null, checkedAt: null },
    reducers: {
        hostChecked: {
            prepare: (details) => ({ payload: { details, checkedAt: getDeviceTime() } }),
            reducer: (_, { payload }) => payload,
        },
    },
});

export const { hostChecked } = hostSlice.actions;

/** The `host` of `GET /summary`, or null. */
export const selectHost = (state) => (selectIsEditor(state) && state.host.details) || null;

export const selectHostNeedsCare = (state) => {
    const host = selectHost(state);
    return Boolean(host?.isDiskLow || host?.isBackupLate);
};

const checkHost = () => async (dispatch, getState) => {
    if (selectIsEditor(getState())) dispatch(hostChecked((await fetchSummary()).host));
};

/** For when the figures come into view. If it fails, the last ones stay. */
export const refreshHost = () => (dispatch, getState) => {
    const { checkedAt } = getState().host;
    const isStale = checkedAt !== null && getDeviceTime() - checkedAt > FRESH_FOR_MS;
    if (isStale && selectIsConnected(getState())) dispatch(checkHost()).catch(() => {});
};

const followHost = (store) => {
    const job = startServerJob(store, {
        work: () => store.dispatch(checkHost()),
        dueWhen: [selectIsEditor],
        takeSummary: ({ host }) => store.dispatch(hostChecked(host)),
    });
    const checkAgain = () => {
        job.request();
        timer = setTimeout(checkAgain, CHECK_EVERY_MS);
    };
    let timer = setTimeout(checkAgain, CHECK_EVERY_MS);
    return stopAll([job.stop, () => clearTimeout(timer)]);
};

export const hostFeature = { slices: [hostSlice], tasks: [followHost] };
