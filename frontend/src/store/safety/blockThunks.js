import { destroyBlock, fetchAllBlocks, putBlock } from '../../services/api/safetyService';

import { blocksLoaded, memberBlocked, memberUnblocked } from './safetySlice';

export const loadBlocks = () => async (dispatch) => {
    dispatch(blocksLoaded(await fetchAllBlocks()));
};

export const blockMember = (person) => async (dispatch) => {
    await putBlock(person.id);
    dispatch(memberBlocked(person));
};

export const unblockMember = (memberId) => async (dispatch) => {
    await destroyBlock(memberId);
    dispatch(memberUnblocked(memberId));
};
