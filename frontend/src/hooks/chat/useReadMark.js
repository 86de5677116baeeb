import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { watchForeground } from '../../services/device/foreground';
import { selectConnectionStatus } from '../../store/connectionSlice';
import { selectFirstToRead, selectFirstUnread } from '../../store/room/readMark';
import {
    selectLastReadSeq,
    selectLastSeq,
    selectUnreadCount,
} from '../../store/room/roomSelectors';
import { selectIsCaughtUp } from '../../store/room/roomSlice';
import { watchState } from '../../store/watching';

import { useRoomActions } from './useRoomActions';
import { useSkippedUnread } from './useSkippedUnread';

// A message counts as read once it has been on the screen at both ends of a glance.
const GLANCE_MS = 300;

// While a catch-up is on its way, nobody knows yet where the unread messages start.
const selectIsSettled = (state) =>
    selectIsCaughtUp(state) || ['offline', 'unreachable'].includes(selectConnectionStatus(state));

const selectDividerSeq = (state) =>
    selectUnreadCount(state) > 0 ? selectFirstUnread(state) : null;

/**
 * Moves the read mark to the `seq` that `onSeen` reports, while the member is looking. When they
 * come back to unread messages, `unreadSeq` is the first, and the view moves to it unless they
 * had left the list scrolled back. It also follows what they have read on another device.
 */
export const useReadMark = ({ target, moves: { showUnread, showEndAfter, goToUnread } }) => {
    const store = useStore();
    const { markRead } = useRoomActions();
    const { hasSkipped, leaps } = useSkippedUnread(target);
    const [isInFront, setInFront] = useState(true);
    const isLooking = useIsFocused() && isInFront;
    const isCaughtUp = useSelector(selectIsCaughtUp);
    const isReading = useSelector(selectIsSettled) && isLooking;
    const [leftOffSeq, setLeftOffSeq] = useState(null);
    const unreadSeq = useSelector((state) => leftOffSeq && selectFirstToRead(state, leftOffSeq));
    const [reading] = useState({
        seq: 0,
        timer: null,
        isLooking: false,
        isActive: false,
        isAtLatest: true,
        // Nothing that is read lies below the screen.
        isAtFront: true,
        // A read mark past this one was made on another device.
        markedSeq: 0,
        wasCaughtUp: false,
    });

    useEffect(() => watchForeground(setInFront), []);

    useLayoutEffect(() => {
        if (target.isJump) Object.assign(reading, { isAtLatest: false, isAtFront: false });
    }, [reading, target]);

    useLayoutEffect(() => {
        const state = store.getState();
        const hasDisconnected = reading.wasCaughtUp && !isCaughtUp;
        Object.assign(reading, { wasCaughtUp: isCaughtUp, isLooking });
        const lastReadSeq = selectLastReadSeq(state);
        const seq = selectDividerSeq(state);
        if (!isLooking && !seq) setLeftOffSeq(null);
        if (!isLooking || hasDisconnected) return;

        const wasReadElsewhere = lastReadSeq > reading.markedSeq;
        reading.markedSeq = lastReadSeq;
        const shouldMove = wasReadElsewhere ? reading.isAtFront : reading.isAtLatest;
        setLeftOffSeq((old) => ((shouldMove && seq) || wasReadElsewhere ? seq : (old ?? seq)));
        if (!shouldMove) return;
        if (seq) showUnread(seq);
        else showEndAfter(selectLastSeq(state));
    }, [isCaughtUp, isLooking, reading, showEndAfter, showUnread, store]);

    // The list stays where it is, or two devices in front would push each other down the room.
    useEffect(() => {
        if (!isLooking) return;
        return watchState(store, selectLastReadSeq, (lastReadSeq) => {
            if (lastReadSeq <= reading.markedSeq) return;
            const seq = selectDividerSeq(store.getState());
            setLeftOffSeq((old) => old && seq);
        });
    }, [isLooking, reading, store]);

    const markSoon = useCallback(() => {
        const glance = () => {
            const { seq } = reading;
            reading.timer = setTimeout(() => {
                reading.timer = null;
                if (!leaps.allowReading()) return;
                const seenSeq = Math.min(seq, reading.seq);
                reading.markedSeq = Math.max(reading.markedSeq, seenSeq);
                markRead(seenSeq);
                if (reading.seq > seq) glance();
            }, GLANCE_MS);
        };
        if (!reading.timer) glance();
    }, [leaps, markRead, reading]);

    useLayoutEffect(() => {
        if (!isReading) return;
        reading.isActive = true;
        markSoon();
        return () => {
            clearTimeout(reading.timer);
            Object.assign(reading, { isActive: false, timer: null });
        };
    }, [isReading, markSoon, reading]);

    const onSeen = useCallback(
        ({ topSeq, seq, isAtLatest }) => {
            leaps.follow({ topSeq, seq });
            // Before the reading starts, arrivals take the list from its end without the member.
            const isMembersMove = reading.isActive || isAtLatest || seq < reading.seq;
            reading.seq = seq;
            if (!seq || !reading.isLooking || !isMembersMove) return;
            reading.isAtLatest = isAtLatest;
            reading.isAtFront = isAtLatest || seq >= reading.markedSeq;
            if (reading.isActive) markSoon();
        },
        [leaps, markSoon, reading]
    );

    const clearDivider = useCallback(() => setLeftOffSeq(null), []);
    const resumeReading = () => {
        const seq = selectFirstUnread(store.getState());
        setLeftOffSeq(seq);
        goToUnread(seq);
    };
    return { isLooking, isReading, hasSkipped, unreadSeq, onSeen, clearDivider, resumeReading };
};
