import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectConnectionStatus } from '../../store/connectionSlice';
import { selectNewsItem } from '../../store/news/newsSlice';
import { loadNewsItem } from '../../store/news/newsThunks';

/** The item at once if the device has it, checked with the server on each connection. */
export const useNewsItem = (id) => {
    const dispatch = useDispatch();
    const item = useSelector((state) => selectNewsItem(state, id));
    const isConnected = useSelector(selectConnectionStatus) === 'connected';
    const [failure, setFailure] = useState(null);
    const [wasSeen, setSeen] = useState(false);
    if (item && !wasSeen) setSeen(true);

    const reload = useCallback(() => {
        setFailure(null);
        if (id) dispatch(loadNewsItem(id)).catch(setFailure);
    }, [dispatch, id]);
    useEffect(reload, [reload, isConnected]);

    return { item, failure, isGone: !item && (wasSeen || failure?.code === 'not_found'), reload };
};
