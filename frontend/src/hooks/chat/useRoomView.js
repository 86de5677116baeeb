import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { createCriteria } from '../../store/room/roomFilters';
import { useNotices } from '../useNotices';

import { useRoomRows } from './useRoomRows';

const WHOLE_ROOM = { filter: 'all', search: null };

const toQuery = (search) => search?.trim() ?? '';
const getCriteriaKey = ({ filter, search }) => createCriteria(filter, toQuery(search))?.key;

// Each move needs a `target` of its own, or the list would take it to be reached already.
const goTo = ({ seq, aroundSeq = null } = {}) => ({ aroundSeq, target: { seq } });

/**
 * The part of the room that is on the screen, with its rows: a `filter`, a `search` (null while
 * closed), a window `aroundSeq`, and the `target` to scroll to, which without a `seq` is the end.
 * `origin` is the place that a jump left, and `mentionSeq` the last mention that was stepped to.
 * The list is a new one whenever its `key` changes.
 */
export const useRoomView = () => {
    const { notifyFailure } = useNotices();
    const [view, setView] = useState({ ...WHOLE_ROOM, ...goTo(), origin: null, mentionSeq: 0 });
    const { filter, search, aroundSeq } = view;
    const query = toQuery(search);
    const criteria = getCriteriaKey(view);
    const showsResults = Boolean(criteria);
    const room = useRoomRows({ filter, query, aroundSeq });

    // The moves keep their identity, or every row would render again with each message.
    const shown = useRef(null);
    useLayoutEffect(() => {
        shown.current = { ...view, criteria, rows: showsResults ? [] : room.rows };
    });

    const moves = useMemo(() => {
        // Where the member last was in the whole room: `{ seq, aroundSeq, isAtLatest }`.
        let place = { isAtLatest: true };

        const change = (changes) => setView((old) => ({ ...old, ...changes }));
        const locate = (seq) => {
            const isLoaded = shown.current.rows.some((row) => row.seq === seq);
            return { seq, aroundSeq: isLoaded ? shown.current.aroundSeq : seq };
        };
        const setCriteria = (changes) => {
            const next = getCriteriaKey({ ...shown.current, ...changes });
            const hasChanged = next !== shown.current.criteria;
            change({ ...changes, ...(hasChanged && goTo(next ? undefined : place)) });
        };
        const findOrigin = () => {
            const { origin } = shown.current;
            return origin?.seq > place.seq ? origin : place;
        };
        const resumeAt = (next, move = goTo(next)) => {
            place = next;
            if (!shown.current.criteria) change(move);
        };
        const showLatest = (changes) =>
            change({ ...changes, aroundSeq: null, target: { readsAll: true }, origin: null });
        const jump = (seq, changes) =>
            change({
                ...WHOLE_ROOM,
                ...goTo(locate(seq)),
                ...changes,
                target: { seq, isJump: true },
                origin: findOrigin(),
            });

        return {
            setFilter: (chosen) => setCriteria({ filter: chosen }),
            setSearch: (typed) => setCriteria({ search: typed }),
            closeSearch: () => setCriteria({ search: null }),
            openSearch: () => setCriteria({ search: '' }),
            showLatest: () => showLatest({}),
            showWholeRoom: () => showLatest(WHOLE_ROOM),
            jumpTo: (seq) => jump(seq),
            jumpToMention: (seq) => jump(seq, { mentionSeq: seq }),
            showRow: (seq) => change({ target: { seq } }),
            goToUnread: (seq) => change({ ...WHOLE_ROOM, ...goTo(locate(seq)), origin: null }),
            clearCriteria: () => setCriteria(WHOLE_ROOM),
            isAtLatest: () => place.isAtLatest,
            showUnread: (seq) => resumeAt(locate(seq)),
            showEndAfter: (lastSeq) => resumeAt({ seq: lastSeq + 1, isAtLatest: true }, goTo()),
            notePlace: ({ seq, isAtLatest }) => {
                const { origin, aroundSeq } = shown.current;
                if (place.seq < origin?.seq && seq >= origin.seq) change({ origin: null });
                place = { seq, isAtLatest, aroundSeq };
            },
            returnToPlace: () => change(goTo(place)),
            leaveWindow: () =>
                change(goTo(place.aroundSeq === shown.current.aroundSeq ? undefined : place)),
            returnToOrigin: () => change({ ...goTo(shown.current.origin), origin: null }),
        };
    }, []);

    // If a window cannot be fetched, the view returns to the loaded messages.
    const windowFailure = aroundSeq !== null && room.rows.length === 0 && room.failure;
    useEffect(() => {
        if (!windowFailure) return;
        notifyFailure(windowFailure);
        moves.leaveWindow();
    }, [moves, notifyFailure, windowFailure]);

    return { ...view, ...room, key: `${criteria} ${aroundSeq}`, query, showsResults, moves };
};
