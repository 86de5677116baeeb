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
import { foldAlbums, foldGrid, isPictured } from '../../../utils/chat/albums';
import {
    findLastSeqThrough,
    findRowIndex,
    findSeqAt,
    foldHidden,
    opensDay,
    opensRun,
} from '../../../utils/chat/roomLayout';
import GridLine from '../albums/GridLine';
import { FullScreenContext } from '../media/mediaContexts';
import MessageRow from '../message/MessageRow';

import { LatestButton, MentionsButton } from './CornerButtons';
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
    const { target, origin, query, showsResults, moves } = view;
    const highlight = showsResults ? query : '';
    const { unreadSeq, onSeen } = readMark;

    // What a search finds keeps its caption, and so is not put in a grid.
    const isGrid = isPictured({ type: view.filter }) && !query;
    const [startSeq] = useState(view.rows[0].seq ?? Infinity);
    const folded = useMemo(() => {
        if (isGrid) return foldGrid(view.rows, startSeq);
        return showsResults ? view.rows : foldAlbums(view.rows);
    }, [isGrid, showsResults, startSeq, view.rows]);

    // A row's day pill and name depend on the row before it. The oldest one loaded is hidden,
    // so that no row on the screen changes its height when an older page arrives.
    const [oldest, second] = folded;
    const isTarget = (oldest.seqs ?? [oldest.seq]).includes(target.seq);
    const hiddenOldest = hasOlder && !showsResults && second && !isTarget ? oldest : null;
    const rows = useMemo(
        () => foldHidden(hiddenOldest ? folded.slice(1) : folded),
        [folded, hiddenOldest]
    );
    const targetIndex = target.seq ? findRowIndex(rows, target.seq) : -1;
    const unreadIndex = unreadSeq === null ? -1 : findRowIndex(rows, unreadSeq);

    const renderRow = useCallback(
        ({ item: row, index }) => {
            if (row.type === 'grid') return <GridLine row={row} handlers={handlers} />;
            const previous = rows[index - 1] ?? hiddenOldest;
            const isFirstUnread =
                index === unreadIndex && (previous?.seq ?? row.seq - 1) < unreadSeq;
            const hasDayPill = !showsResults && opensDay(row, previous);
            return (
                <MessageRow
                    row={row}
                    hasDayPill={hasDayPill}
                    hasUnreadDivider={!showsResults && isFirstUnread}
                    opensRun={
                        showsResults || hasDayPill || isFirstUnread || opensRun(row, previous)
                    }
                    isResult={showsResults}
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
            hiddenOldest,
            highlight,
            showsResults,
            rows,
            target,
            targetIndex,
            unreadIndex,
            unreadSeq,
        ]
    );

    const follow = useCallback(
        ({ first, last, isAtEnd }) => {
            setAtTop(first === 0);
            setAtBottom(isAtEnd);
            if (!showsResults) {
                const isAtLatest = isAtEnd && !hasNewer;
                const seq = findLastSeqThrough(rows, last);
                topSeq.current = findSeqAt(rows, first);
                setAboveOrigin(seq < origin?.seq);
                // From the end, the member goes on with whatever arrives next.
                moves.notePlace({ seq: isAtLatest ? seq + 1 : topSeq.current, isAtLatest });
                onSeen({ topSeq: topSeq.current, seq, isAtLatest });
            }
            if (hasOlder && first < LOAD_WITHIN_ROWS) loadOlder();
            if (hasNewer && rows.length - last < LOAD_WITHIN_ROWS) loadNewer();
        },
        [hasNewer, hasOlder, showsResults, loadNewer, loadOlder, moves, onSeen, origin, rows]
    );

    // The list holds its place by its top row, which a block or a removal can fold away.
    useLayoutEffect(() => {
        const holder = topSeq.current && rows[findRowIndex(rows, topSeq.current)];
        if (holder?.fold && holder.seq !== topSeq.current) moves.returnToPlace();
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
            {!showsResults && (hasNewer || !isAtBottom || readMark.hasSkipped) && (
                <MentionsButton afterSeq={view.mentionSeq} onJump={moves.jumpToMention} />
            )}
            {(hasNewer || !isAtBottom) && (
                <LatestButton
                    countsUnread={!showsResults && !readMark.hasSkipped}
                    leadsBack={isAboveOrigin && !origin?.isAtLatest}
                    onPress={isAboveOrigin ? moves.returnToOrigin : moves.showLatest}
                />
            )}
        </>
    );
};

export default RoomList;
