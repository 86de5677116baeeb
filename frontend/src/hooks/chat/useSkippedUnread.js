import { useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { selectFirstUnread, selectLacksFirstUnread } from '../../store/room/readMark';
import { selectLastSeq, selectUnreadCount } from '../../store/room/roomSelectors';

/**
 * Keeps the list's moves to a `target` from reading what they pass. The read mark is a single seq,
 * so after such a leap it waits until the list is back at the first unread message.
 */
export const useSkippedUnread = (target) => {
    const store = useStore();
    const [hasSkipped, setSkipped] = useState(false);

    const leaps = useMemo(() => {
        let shown = { topSeq: 0, seq: 0 };
        let leap = null;
        let readsAll = false;
        let isAhead = false;

        const setAhead = (value) => setSkipped((isAhead = value));
        const isPast = () =>
            leap !== null || (!readsAll && selectLacksFirstUnread(store.getState()));

        // Until the list has landed, what it reports may be the place that it is leaving.
        const follow = (view = shown) => {
            shown = view;
            if (leap && shown.seq >= leap.seq) leap.hasLanded = true;
            const isBack = shown.seq > 0 && shown.topSeq <= selectFirstUnread(store.getState());
            if (leap?.hasLanded && isBack) leap = null;
            if (isAhead && !isPast()) setAhead(false);
        };

        return {
            follow,
            start: ({ seq = Infinity, readsAll: isAskedToReadAll }) => {
                const state = store.getState();
                readsAll = Boolean(isAskedToReadAll) && !isAhead;
                const maySkip = !readsAll && selectUnreadCount(state) > 0;
                leap = maySkip ? { seq: Math.min(seq, selectLastSeq(state)) } : null;
                follow();
            },
            /** Whether what is on the screen may be marked read. If not, `hasSkipped` turns true. */
            allowReading: () => {
                follow();
                if (shown.seq > 0) setAhead(isPast());
                return !isPast();
            },
        };
    }, [store]);

    useLayoutEffect(() => leaps.start(target), [leaps, target]);

    return { hasSkipped, leaps };
};
