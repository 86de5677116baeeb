import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createCriteria } from '../../store/room/roomFilters';
import { createViewSelectors, selectRoomFailure } from '../../store/room/roomSelectors';
import { selectHasRoom, selectIsCaughtUp } from '../../store/room/roomSlice';
import { loadPage } from '../../store/room/roomViews';
import { retryNow } from '../../store/serverJob';
import { useSettledValue } from '../useSettledValue';

const WANTED_MATCHES = 30;

// One request at a time for each side of a view. An outcome counts only for the view that asked.
const usePaging = (view) => {
    const dispatch = useDispatch();
    const requests = useRef(new WeakMap());
    const [outcome, setOutcome] = useState({});

    const load = useCallback(
        async (side) => {
            if (!requests.current.has(view)) requests.current.set(view, new Set());
            const sides = requests.current.get(view);
            if (sides.has(side)) return;
            sides.add(side);
            setOutcome({ view, side, isBusy: true });
            const failure = await dispatch(loadPage(view, side)).catch((error) => error);
            sides.delete(side);
            setOutcome((last) => (last.view === view ? { view, side, failure } : last));
        },
        [dispatch, view]
    );
    return [load, outcome.view === view ? outcome : {}];
};

/**
 * The room's rows, oldest first: the live tail, what a `filter` and a `query` leave of the whole
 * history, or a window around the message with `aroundSeq`.
 */
export const useRoomRows = ({ filter = 'all', query = '', aroundSeq = null } = {}) => {
    const dispatch = useDispatch();
    const view = useMemo(() => {
        const criteria = createCriteria(filter, query);
        return { criteria, aroundSeq: criteria ? null : aroundSeq };
    }, [aroundSeq, filter, query]);
    const { selectRange, selectRows } = useMemo(() => createViewSelectors(view), [view]);
    const range = useSelector(selectRange);
    const rows = useSelector(selectRows);
    const hasRoom = useSelector(selectHasRoom);
    const isCaughtUp = useSelector(selectIsCaughtUp);
    const roomFailure = useSelector(selectRoomFailure);
    const isTyping = useSettledValue(query) !== query;
    const [load, { side, isBusy = false, failure: pageFailure }] = usePaging(view);

    const hasOlder = range !== null && range.from > 1;
    const lacksMatches = view.criteria !== null && hasOlder && rows.length < WANTED_MATCHES;
    const needsPage = hasRoom && (range === null || lacksMatches);
    const failure = (hasRoom ? pageFailure : roomFailure) ?? null;

    useEffect(() => {
        if (needsPage && !isTyping && !isBusy && !pageFailure) load('older');
    }, [isBusy, isTyping, load, needsPage, pageFailure]);

    // A page that failed is asked for again when the connection is back.
    const failedPage = useRef(null);
    useEffect(() => {
        failedPage.current = pageFailure ? () => load(side) : null;
    });
    useEffect(() => {
        if (isCaughtUp) failedPage.current?.();
    }, [isCaughtUp]);

    return {
        rows,
        failure,
        hasOlder,
        hasNewer: range?.to !== undefined,
        isLoading: !failure && (!hasRoom || needsPage || isBusy),
        loadOlder: useCallback(() => load('older'), [load]),
        loadNewer: useCallback(() => load('newer'), [load]),
        retry: useCallback(() => {
            dispatch(retryNow());
            failedPage.current?.();
        }, [dispatch]),
    };
};
