import { useMemo, useState } from 'react';

const WHOLE_ROOM = { filter: 'all', search: null };

/**
 * Which part of the room is on the screen: a filter, a `search` (null while closed), a window
 * `aroundSeq`, and the `target` to scroll to: the latest (no `seq`), the first unread, or a jump.
 */
export const useRoomView = () => {
    const [view, setView] = useState({ ...WHOLE_ROOM, aroundSeq: null, target: {} });

    const moves = useMemo(() => {
        const change = (changes) => setView((old) => ({ ...old, ...changes }));
        const narrow = (changes) => change({ ...changes, aroundSeq: null, target: {} });
        return {
            setFilter: (filter) => narrow({ filter }),
            setSearch: (search) => narrow({ search }),
            openSearch: () => change({ search: '' }),
            showLatest: () => narrow({}),
            showWholeRoom: () => narrow(WHOLE_ROOM),
            showInRoom: (target, aroundSeq) => change({ ...WHOLE_ROOM, target, aroundSeq }),
        };
    }, []);

    const query = view.search?.trim() ?? '';
    return { ...view, query, isNarrowed: view.filter !== 'all' || query !== '', moves };
};
