import { useEffect, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { findInstallWay, watchInstallation } from '../../services/device/installing/installing';
import { offerSettled, selectIsOfferSettled } from '../../store/joining/joiningSlice';

const INSTALLED = 'installed';

/** How the web app can be installed here, as `findInstallWay` gives it, or null if it has been. */
export const useInstallWay = () => {
    const dispatch = useDispatch();
    const way = useSyncExternalStore(watchInstallation, findInstallWay);
    // A tab cannot tell that the app is installed. After a removal, the browser prompts again.
    const wasInstalled = useSelector((state) => selectIsOfferSettled(state, INSTALLED));
    useEffect(() => {
        if (way === INSTALLED) dispatch(offerSettled(INSTALLED));
    }, [dispatch, way]);
    return way === INSTALLED || (wasInstalled && way !== 'prompt') ? null : way;
};
