import { useEffect, useState } from 'react';

import ListStandIn from '../components/common/ListStandIn';

/**
 * A screen that the web loads when it is first opened. With React's `lazy`, Suspense would hold
 * its spinner for 300 ms, however soon the code came.
 */
export const lazyScreen = (importScreen) => {
    let imported = null;

    const LazyScreen = (props) => {
        const [{ Screen, error }, setOutcome] = useState({ Screen: imported });
        useEffect(() => {
            if (Screen) return;
            importScreen().then(
                (module) => setOutcome({ Screen: (imported = module.default) }),
                (failure) => setOutcome({ error: failure })
            );
        }, [Screen]);

        if (error) throw error;
        return Screen ? <Screen {...props} /> : <ListStandIn isLoading />;
    };
    return LazyScreen;
};
