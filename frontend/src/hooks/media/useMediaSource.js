import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { getAccessToken, peekAccessToken } from '../../services/api/signInKeeper';
import { toMediaSource } from '../../services/device/media/mediaSources';
import { selectConnectionStatus } from '../../store/connectionSlice';
import { watchState } from '../../store/watching';
import { isOnServer } from '../../utils/media/mediaUrls';

const FIRST_LOAD = { attempt: 0, hasFailed: false };

/**
 * The `source` of a Media URL or a local `uri`, for expo-image, expo-audio and expo-video. Call
 * `onError` when it fails to load: a new `source` with a fresh token follows once, and then
 * `hasFailed`, until `retry` or the next connection. `onLoad` earns that second try again.
 */
export const useMediaSource = (url) => {
    const store = useStore();
    const [load, setLoad] = useState({ url, ...FIRST_LOAD });
    if (load.url !== url) setLoad({ url, ...FIRST_LOAD });
    const { attempt, hasFailed } = load;
    const renewedAfter = useRef(null);

    // Kept while a token is renewed, or a playing video would start again.
    const { source, token } = useMemo(() => {
        if (!url || !isOnServer(url)) return { source: url ? { uri: url } : null };
        const token = peekAccessToken();
        return { source: toMediaSource(url, { token, attempt }), token };
    }, [url, attempt]);

    const update = useCallback(
        (change) =>
            setLoad((old) =>
                old.url === url && old.attempt === attempt ? { ...old, ...change } : old
            ),
        [url, attempt]
    );
    const retry = useCallback(
        () => update({ attempt: attempt + 1, hasFailed: false }),
        [update, attempt]
    );

    const onError = useCallback(() => {
        const fail = () => update({ hasFailed: true });
        const last = renewedAfter.current;
        if (!url || !isOnServer(url) || (last?.url === url && last.attempt + 1 === attempt)) {
            return fail();
        }
        renewedAfter.current = { url, attempt };
        getAccessToken(token).then(retry, () => {
            renewedAfter.current = null;
            fail();
        });
    }, [url, attempt, token, retry, update]);

    const onLoad = useCallback(() => {
        renewedAfter.current = null;
    }, []);

    useEffect(() => {
        if (!hasFailed) return;
        return watchState(store, selectConnectionStatus, (now) => now === 'connected' && retry());
    }, [hasFailed, retry, store]);

    return { source, attempt, hasFailed, onError, onLoad, retry };
};
