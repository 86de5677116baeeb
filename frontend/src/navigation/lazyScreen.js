import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import ListPlaceholder from '../components/lists/ListPlaceholder';
import { selectConnectionStatus } from '../store/connectionSlice';

const UNREACHABLE = { code: 'unreachable' };

/** Stands in for a screen, and asks for its code again whenever the connection changes. */
const ScreenLoader = ({ load, onLoad }) => {
    const status = useSelector(selectConnectionStatus);
    const [error, setError] = useState(null);
    const [attempt, setAttempt] = useState(0);
    useEffect(() => void load().then(onLoad, setError), [attempt, load, onLoad, status]);

    if (!error) return <ListPlaceholder list={{ isLoading: true }} />;
    if (error.name !== 'AsyncRequireError') throw error;
    // A server that answers but lacks the file has a newer version of the app.
    const retry = () => (status === 'connected' ? reloadAppAsync() : setAttempt(attempt + 1));
    return <ListPlaceholder list={{ failure: UNREACHABLE, retry }} />;
};

/**
 * A screen that the web loads when it is first opened. With React's `lazy`, Suspense would hold
 * its spinner for 300 ms, however soon the code came.
 */
export const lazyScreen = (importScreen) => {
    let imported = null;
    const load = async () => (imported = await importScreen());

    return function LazyScreen(props) {
        const [loaded, setLoaded] = useState(imported);
        return loaded ? (
            <loaded.default {...props} />
        ) : (
            <ScreenLoader load={load} onLoad={setLoaded} />
        );
    };
};
