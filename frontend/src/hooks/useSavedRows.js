import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createNarrowing } from '../store/room/roomFilters';
import { createSavedSelector, selectRoomFailure } from '../store/room/roomSelectors';
import { selectRoom } from '../store/room/roomSlice';
import { retryNow } from '../store/serverJob';

const selectHasSavedList = (state) => selectRoom(state).hasSavedList;

/** The member's saved messages, latest saved first. The device holds them all. */
export const useSavedRows = (filter) => {
    const dispatch = useDispatch();
    const selectRows = useMemo(() => createSavedSelector(createNarrowing(filter)), [filter]);
    const rows = useSelector(selectRows);
    const hasList = useSelector(selectHasSavedList);
    const roomFailure = useSelector(selectRoomFailure);
    const failure = hasList ? null : roomFailure;
    return { rows, failure, isLoading: !hasList && !failure, reload: () => dispatch(retryNow()) };
};
