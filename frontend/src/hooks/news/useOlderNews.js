import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectConnectionStatus } from '../../store/connectionSlice';
import { selectHasOlderNews } from '../../store/news/newsSlice';
import { loadOlderNews } from '../../store/news/newsThunks';

/** The next page of the news list. One that failed is asked for again when the connection is back. */
export const useOlderNews = () => {
    const dispatch = useDispatch();
    const hasOlder = useSelector(selectHasOlderNews);
    const isConnected = useSelector(selectConnectionStatus) === 'connected';
    const [failure, setFailure] = useState(null);
    const request = useRef('idle');

    const load = useCallback(async () => {
        if (request.current === 'running') return;
        request.current = 'running';
        setFailure(null);
        try {
            await dispatch(loadOlderNews());
            request.current = 'idle';
        } catch (error) {
            request.current = 'failed';
            setFailure(error);
        }
    }, [dispatch]);

    useEffect(() => {
        if (isConnected && request.current === 'failed') load();
    }, [isConnected, load]);

    return { hasOlder, failure, load };
};
