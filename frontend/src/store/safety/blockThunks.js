import { fetchBlocks } from '../../services/api/safetyService';

import { blocksLoaded, selectBlocksVersion, selectDeliveredBlockCount } from './safetySlice';

export const loadBlocks = () => async (dispatch, getState) => {
    const before = selectDeliveredBlockCount(getState());
    const list = await fetchBlocks(selectBlocksVersion(getState()));
    // A block that was delivered meanwhile may be missing from this answer.
    if (selectDeliveredBlockCount(getState()) !== before) await dispatch(loadBlocks());
    else if (list) dispatch(blocksLoaded(list));
};
