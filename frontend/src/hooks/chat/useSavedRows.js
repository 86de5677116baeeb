import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { PAGE_SIZES } from '../../../../common/limits';
import { selectIsConnected } from '../../store/connectionSlice';
import { createCriteria } from '../../store/room/roomFilters';
import { createSavedSelector, selectRoomFailure } from '../../store/room/roomSelectors';
import { selectRoom } from '../../store/room/roomSlice';
import { loadSavedMessages } from '../../store/room/savedSync';
import { retryNow } from '../../store/serverJob';

const selectHasSavedList = (state) => selectRoom(state).hasSavedList;

/** The member's saved messages, latest saved first, a page at a time. */
export const useSavedRows = (filter) => {
    const dispatch = useDispatch();
    const selectEntries = useMemo(() => createSavedSelector(createCriteria(filter)), [filter]);
    const entries = useSelector(selectEntries);
    const hasList = useSelector(selectHasSavedList);
    const isConnected = useSelector(selectIsConnected);
    const roomFailure = useSelector(selectRoomFailure);
    const [pageFailure, setPageFailure] = useState(null);
    const [extent, setExtent] = useState({});
    const count = extent.filter === filter ? extent.count : PAGE_SIZES.messages;

    // Joined into a string, so that the effect runs again only when the ids change.
    const lackingIds = entries
        .slice(0, count)
        .flatMap(({ id, isLacking }) => (isLacking ? id : []))
        .join();
    const load = useCallback(() => {
        setPageFailure(null);
        if (!lackingIds || !isConnected) return;
        dispatch(loadSavedMessages(lackingIds.split(','))).catch(setPageFailure);
    }, [dispatch, isConnected, lackingIds]);
    useEffect(load, [load]);

    const isWhole = hasList && !lackingIds;
    const failure = isWhole ? null : (roomFailure ?? pageFailure);
    // While the next page cannot be fetched, every loaded message is shown.
    const rows = useMemo(
        () => (failure ? entries : entries.slice(0, count)).filter(({ isLacking }) => !isLacking),
        [count, entries, failure]
    );

    return {
        rows,
        failure,
        isLoading: !isWhole && !failure,
        loadMore: () => {
            if (!isWhole || entries.length <= count) return;
            setExtent({ filter, count: count + PAGE_SIZES.messages });
        },
        retry: () => {
            dispatch(retryNow());
            load();
        },
    };
};
