import {
    useCallback,
    useContext,
    useDeferredValue,
    useEffect,
    useLayoutEffect,
    useMemo,
    useRef,
    useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { styles } from '../../../styles/components/chat/list/RoomListStyles';
import { getBubbleWidth } from '../../../styles/components/chat/message/MessageRowStyles';
import {
    findRowIndex,
    findSeqAt,
    foldBlocked,
    opensDay,
    opensRun,
} from '../../../utils/chat/roomLayout';
import { FullScreenContext } from '../media/MessageMediaHost';
import MessageRow from '../message/MessageRow';

import LatestButton from './LatestButton';
import MessageScroller from './MessageScroller';
import PageProgress from './PageProgress';

const LOAD_WITHIN_ROWS = 20;

/** `view` is from useRoomView and has rows; `readMark` is from useReadMark. */
const RoomList = ({ view, readMark, handlers }) => {
    const { t } = useTranslation();
    const bubbleWidth = getBubbleWidth(useWindowDimensions().width);
    const [isFullScreen] = useContext(FullScreenContext);
    const [isAtTop, setAtTop] = useState(false);
    const [isAtBottom, setAtBottom] = useState(true);
    const [isAboveOrigin, setAboveOrigin] = useState(false);
    const topSeq = useRef(null);
    const { hasOlder, hasNewer, loadOlder, loadNewer } = view;
    // The page that joins a window to the latest messages must not be followed to its end.
    const hadNewer = useDeferredValue(hasNewer);
    const { target, origin, query, isNarrowed, moves } = view;
    const highlight = isNarrowed ? query : '';
    const { unreadSeq, onSeen } = readMark;

    // A row's day pill and name depend on the row before it. The oldest one loaded is held back,
    // so that no row on the screen changes its height when an older page arrives.
    const [oldest, second] = view.rows;
    const heldBack = hasOlder && !isNarrowed && second && oldest.seq !== target.seq ? oldest : null;
    const rows = useMemo(
        () => foldBlocked(heldBack ? view.rows.slice(1) : view.rows),
        [heldBack, view.rows]
    );
    const targetIndex = target.seq ? findRowIndex(rows, target.seq) : -1;

    const renderRow = useCallback(
        ({ item: row, index }) => {
            const previous = rows[index - 1] ?? heldBack;
            const isFirstUnread =
                unreadSeq !== null &&
                row.seq >= unreadSeq &&
                (previous?.seq ?? row.seq - 1) < unreadSeq;
            const hasDayPill = !isNarrowed && opensDay(row, previous);
            return (
                <MessageRow
                    row={row}
                    hasDayPill={hasDayPill}
                    hasUnreadDivider={!isNarrowed && isFirstUnread}
                    opensRun={isNarrowed || hasDayPill || isFirstUnread || opensRun(row, previous)}
                    isResult={isNarrowed}
                    jump={target.isJump && index === targetIndex ? target : null}
                    highlight={highlight}
                    bubbleWidth={bubbleWidth}
                    handlers={handlers}
                />
            );
        },
        [
            bubbleWidth,
            handlers,
            heldBack,
            highlight,
            isNarrowed,
            rows,
            target,
            targetIndex,
            unreadSeq,
        ]
    );

    const follow = useCallback(
        ({ first, last, isAtEnd }) => {
            setAtTop(first === 0);
            setAtBottom(isAtEnd);
            if (!isNarrowed) {
                const isAtLatest = isAtEnd && !hasNewer;
                const seq = findSeqAt(rows, last);
                topSeq.current = findSeqAt(rows, first);
                setAboveOrigin(seq < origin?.seq);
                // From the end, the member goes on with whatever arrives next.
                moves.notePlace({ seq: isAtLatest ? seq + 1 : topSeq.current, isAtLatest });
                onSeen({ topSeq: topSeq.current, seq, isAtLatest });
            }
            if (hasOlder && first < LOAD_WITHIN_ROWS) loadOlder();
            if (hasNewer && rows.length - last < LOAD_WITHIN_ROWS) loadNewer();
        },
        [hasNewer, hasOlder, isNarrowed, loadNewer, loadOlder, moves, onSeen, origin, rows]
    );

    // The list holds its place by its top row, which a block can fold away.
    useLayoutEffect(() => {
        const holder = topSeq.current && rows[findRowIndex(rows, topSeq.current)];
        if (holder?.isBlocked && holder.seq !== topSeq.current) moves.returnToPlace();
    }, [moves, rows]);

    useEffect(() => () => onSeen({ seq: 0 }), [onSeen]);

    const wantsOlder = hasOlder && isAtTop;
    return (
        <>
            <MessageScroller
                label={t('chat.conversation')}
                rows={rows}
                renderRow={renderRow}
                target={target}
                targetIndex={targetIndex}
                follows={readMark.isReading && !isFullScreen && !hasNewer && !hadNewer}
                onViewChange={follow}
            />
            {(wantsOlder || (hasNewer && isAtBottom)) && (
                <PageProgress
                    hasFailed={Boolean(view.failure)}
                    onRetry={wantsOlder ? loadOlder : loadNewer}
                    style={wantsOlder ? styles.above : styles.below}
                />
            )}
            {(hasNewer || !isAtBottom) && (
                <LatestButton
                    countsUnread={!isNarrowed && !readMark.hasSkipped}
                    leadsBack={isAboveOrigin && !origin?.isAtLatest}
                    onPress={isAboveOrigin ? moves.returnToOrigin : moves.showLatest}
                />
            )}
        </>
    );
};

export default RoomList;
