import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { watchForeground } from '../services/device/foreground';
import { selectConnectionStatus } from '../store/connectionSlice';
import {
    selectIsCaughtUp,
    selectLastReadSeq,
    selectUnreadCount,
} from '../store/room/roomSelectors';

import { useRoomActions } from './useRoomActions';

// A message that only flashes past has not been read.
const GLANCE_MS = 300;

// While a catch-up is on its way, nobody knows yet where the unread messages start.
const selectIsSettled = (state) =>
    selectIsCaughtUp(state) || ['offline', 'unreachable'].includes(selectConnectionStatus(state));

/**
 * Moves the read mark to what `onSeen(seq)` reports, while the member is looking. Each time that
 * they start to look with messages unread, it gives `unreadSeq` and calls `onUnread` with it.
 */
export const useReadMark = (onUnread) => {
    const store = useStore();
    const { markRead } = useRoomActions();
    const [isInFront, setInFront] = useState(true);
    const isLooking = useIsFocused() && isInFront;
    const isCaughtUp = useSelector(selectIsCaughtUp);
    const isReading = useSelector(selectIsSettled) && isLooking;
    const [unreadSeq, setUnreadSeq] = useState(null);
    const seen = useRef({ seq: 0, timer: null, isReading: false });

    useEffect(() => watchForeground(setInFront), []);

    useLayoutEffect(() => {
        const state = store.getState();
        if (!isLooking || selectUnreadCount(state) === 0) return;
        const seq = selectLastReadSeq(state) + 1;
        setUnreadSeq(seq);
        onUnread(seq);
    }, [isCaughtUp, isLooking, onUnread, store]);

    const onSeen = useCallback(
        (seq) => {
            const current = seen.current;
            current.seq = seq;
            if (!current.isReading) return;
            current.timer ??= setTimeout(() => {
                current.timer = null;
                if (current.seq) markRead(current.seq);
            }, GLANCE_MS);
        },
        [markRead]
    );

    useEffect(() => {
        const current = seen.current;
        current.isReading = isReading;
        onSeen(current.seq);
        return () => {
            clearTimeout(current.timer);
            current.timer = null;
        };
    }, [isReading, onSeen]);

    const clearDivider = useCallback(() => setUnreadSeq(null), []);
    return { isLooking, unreadSeq, onSeen, clearDivider };
};
