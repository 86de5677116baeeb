import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { watchForeground } from '../services/device/foreground';
import { selectHasNetwork } from '../store/connectionSlice';
import { loadForum } from '../store/forumSlice';

/** Loads the forum's details now, and when the network or the app returns: visitors have no socket. */
export const useFreshForum = () => {
    const dispatch = useDispatch();
    const hasNetwork = useSelector(selectHasNetwork);
    const [failure, setFailure] = useState(null);

    const reload = useCallback(() => {
        setFailure(null);
        dispatch(loadForum()).catch(setFailure);
    }, [dispatch]);

    useEffect(() => {
        if (!hasNetwork) return;
        reload();
        return watchForeground((isInFront) => isInFront && reload());
    }, [hasNetwork, reload]);

    return { failure, reload };
};
