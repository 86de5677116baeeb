import { createSlice } from '@reduxjs/toolkit';

import { fetchBlocks } from '../../services/api/safetyService';
import { accountOpened } from '../account/accountActions';
import { setField } from '../setField';

/** The list of people after a block or an unblock. */
export const applyBlock = (people, { person, blocked }) => [
    ...(blocked ? [person] : []),
    ...(people ?? []).filter(({ id }) => id !== person.id),
];

export const safetySlice = createSlice({
    name: 'safety',
    // `blocked` is the server's list, or null until the device has it, and `blocksVersion` the
    // server's name for it. `formerSeqs` are the messages of blocked members who have left.
    initialState: {
        blocked: null,
        formerSeqs: [],
        blocksVersion: null,
        deliveredBlockCount: 0,
        openReportCount: 0,
    },
    reducers: {
        blocksLoaded: (state, { payload: { items, formerSeqs = [], version } }) => {
            state.formerSeqs = formerSeqs;
            state.blocked = items;
            state.blocksVersion = version;
        },
        blockDelivered: (state, { payload }) => {
            state.blocked = applyBlock(state.blocked, payload);
            state.blocksVersion = null;
            state.deliveredBlockCount += 1;
        },
        reportsCounted: setField('openReportCount'),
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (state, { payload }) => {
            state.blocked = payload.stored.blocked ?? null;
            state.formerSeqs = payload.stored.formerSeqs ?? [];
            state.blocksVersion = (state.blocked && payload.stored.blocksVersion) ?? null;
        }),
    selectors: {
        selectBlockList: (state) => state.blocked,
        selectFormerSeqs: (state) => state.formerSeqs,
        selectBlocksVersion: (state) => state.blocksVersion,
        selectDeliveredBlockCount: (state) => state.deliveredBlockCount,
        selectOpenReportCount: (state) => state.openReportCount,
    },
});

export const { blockDelivered, reportsCounted } = safetySlice.actions;
const { blocksLoaded } = safetySlice.actions;
export const { selectBlockList, selectBlocksVersion, selectFormerSeqs, selectOpenReportCount } =
    safetySlice.selectors;
const { selectDeliveredBlockCount } = safetySlice.selectors;

export const loadBlocks = () => async (dispatch, getState) => {
    const before = selectDeliveredBlockCount(getState());
    const list = await fetchBlocks(selectBlocksVersion(getState()));
    // A block that was delivered meanwhile may be missing from this answer.
    if (selectDeliveredBlockCount(getState()) !== before) await dispatch(loadBlocks());
    else if (list) dispatch(blocksLoaded(list));
};
