import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { useNotices } from './useNotices';
import { useRoomRows } from './useRoomRows';

const WHOLE_ROOM = { filter: 'all', search: null };

/**
 * The part of the room that is on the screen, with its rows: a `filter`, a `search` (null while
 * closed), a window `aroundSeq`, and the `target` to scroll to, which without a `seq` is the end.
 */
export const useRoomView = () => {
    const { notifyFailure } = useNotices();
    const [view, setView] = useState({ ...WHOLE_ROOM, aroundSeq: null, target: {} });
    const { filter, search, aroundSeq } = view;
    const query = search?.trim() ?? '';
    const isNarrowed = filter !== 'all' || query !== '';
    const room = useRoomRows({ filter, query, aroundSeq });

    // The moves keep their identity, or every row would render again with each message.
    const shown = useRef(null);
    useLayoutEffect(() => {
        shown.current = { ...view, rows: isNarrowed ? [] : room.rows };
    });

    const moves = useMemo(() => {
        const change = (changes) => setView((old) => ({ ...old, ...changes }));
        const showEnd = (changes) => change({ ...changes, aroundSeq: null, target: {} });
        const showInRoom = (target) => {
            const isLoaded = shown.current.rows.some(({ seq }) => seq === target.seq);
            change({
                ...WHOLE_ROOM,
                target,
                aroundSeq: isLoaded ? shown.current.aroundSeq : target.seq,
            });
        };
        return {
            setFilter: (chosen) => showEnd({ filter: chosen }),
            setSearch: (typed) => showEnd({ search: typed }),
            closeSearch: () => (shown.current.search ? showEnd : change)({ search: null }),
            openSearch: () => change({ search: '' }),
            showLatest: () => showEnd({}),
            showWholeRoom: () => showEnd(WHOLE_ROOM),
            jumpTo: (seq) => showInRoom({ seq, isJump: true }),
            showUnread: (seq) => {
                if (shown.current.filter === 'all' && shown.current.search === null)
                    showInRoom({ seq });
            },
        };
    }, []);

    // A part of the past that cannot be fetched gives way to what the device holds.
    const windowFailure = aroundSeq !== null && room.rows.length === 0 && room.failure;
    useEffect(() => {
        if (!windowFailure) return;
        notifyFailure(windowFailure);
        moves.showLatest();
    }, [moves, notifyFailure, windowFailure]);

    return { ...view, ...room, query, isNarrowed, moves };
};
