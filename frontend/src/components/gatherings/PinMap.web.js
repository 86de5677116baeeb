import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import { selectHasNetwork } from '../../store/connectionSlice';
import { selectForum } from '../../store/forumSlice';

const BrowserMap = lazy(() => import('./BrowserMap.web'));

// Without a key, nothing of Google's is loaded.
const PinMap = ({ fallback = null, ...map }) => {
    const { mapsKey } = useSelector(selectForum);
    const hasNetwork = useSelector(selectHasNetwork);

    if (!mapsKey || !hasNetwork) return fallback;
    return (
        <ErrorBoundary fallback={fallback}>
            <Suspense fallback={fallback}>
                <BrowserMap {...map} apiKey={mapsKey} fallback={fallback} />
            </Suspense>
        </ErrorBoundary>
    );
};

export default PinMap;
