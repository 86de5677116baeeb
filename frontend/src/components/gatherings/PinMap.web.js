import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import { selectHasNetwork } from '../../store/connectionSlice';
import { selectForum } from '../../store/forumSlice';

const BrowserMap = lazy(() => import('./BrowserMap.web'));

// Without a key, nothing of Google's is loaded.
const PinMap = (map) => {
    const { mapsKey } = useSelector(selectForum);
    const hasNetwork = useSelector(selectHasNetwork);

    if (!mapsKey || !hasNetwork) return null;
    return (
        <ErrorBoundary fallback={null}>
            <Suspense>
                <BrowserMap {...map} apiKey={mapsKey} />
            </Suspense>
        </ErrorBoundary>
    );
};

export default PinMap;
