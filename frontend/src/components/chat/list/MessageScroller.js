import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import { useLatest } from '../../../hooks/useLatest';
import { styles } from '../../../styles/components/chat/list/MessageScrollerStyles';

const END_SLACK = 48;
const VIEWABILITY = { minimumViewTime: 0, viewAreaCoveragePercentThreshold: 4 };

// FlashList's own following is left off: it would overrule a scroll to the unread messages.
const HOLDING_PLACE = { startRenderingFromBottom: true };

const getKey = (row) => row.key;
const getType = (row) => row.type;

const showLastRow = (list, rows) =>
    list.scrollToIndex({ index: rows.length - 1, viewPosition: 1, viewOffset: END_SLACK });

// A row's height is known only once it has been drawn.
const showRow = async (list, index, isCentred, isWanted) => {
    await list.scrollToIndex({ index, viewPosition: isCentred ? 0.5 : 0 });
    const isTall = list.getLayout(index)?.height > list.getWindowSize().height;
    if (isCentred && isTall && isWanted()) await list.scrollToIndex({ index });
};

/**
 * The room's list, oldest first. It scrolls to `targetIndex` (-1 is the end) whenever `target`
 * changes, and tells `onViewChange({ first, last, isAtEnd })` which rows are on the screen.
 */
const MessageScroller = ({
    label,
    rows,
    renderRow,
    target,
    targetIndex,
    follows,
    onViewChange,
}) => {
    const list = useRef(null);
    const [isLoaded, setLoaded] = useState(false);
    const [startIndex] = useState(targetIndex < 0 ? undefined : targetIndex);
    const reached = useRef(null);
    const hasScrolled = useRef(false);
    const view = useRef({ first: 0, last: -1, isAtEnd: true });

    // Arrivals lengthen the rows, and the keyboard or a growing composer shortens the list.
    // FlashList's own scrollToEnd acts after a delay, by when the list may have a new target.
    const keepEnd = () => {
        if (reached.current !== target || !view.current.isAtEnd) return;
        list.current.getNativeScrollRef().scrollToEnd({ animated: false });
    };

    const scrollToTarget = useLatest(async (isWanted) => {
        if (targetIndex < 0) await showLastRow(list.current, rows);
        else await showRow(list.current, targetIndex, target.isJump, isWanted);
        if (!isWanted()) return;
        reached.current = target;
        if (targetIndex < 0) keepEnd();
    });

    // It aims again if an older page moves the target's index before the list is there.
    useEffect(() => {
        if (!isLoaded || reached.current === target) return;
        let isCurrent = true;
        scrollToTarget(() => isCurrent);
        return () => (isCurrent = false);
    }, [isLoaded, scrollToTarget, target, targetIndex]);

    const report = (changes) => {
        view.current = { ...view.current, ...changes };
        if (view.current.last >= 0) onViewChange(view.current);
    };

    // A page that only lengthens a folded line brings no new row into view, so FlashList is silent.
    const rowCount = useRef(null);
    const reportAgain = useLatest(() => report({}));
    useEffect(() => {
        const isSameCount = rowCount.current === rows.length;
        rowCount.current = rows.length;
        if (!isSameCount) return;
        const frame = requestAnimationFrame(reportAgain);
        return () => cancelAnimationFrame(frame);
    }, [reportAgain, rows]);

    const reportRows = ({ viewableItems }) => {
        const indexes = viewableItems.map(({ index }) => index);
        if (indexes.length === 0) return;
        const last = Math.max(...indexes);
        // A list that opens at its first row sends no scroll event.
        const isAtEnd = hasScrolled.current ? view.current.isAtEnd : last === rows.length - 1;
        report({ first: Math.min(...indexes), last, isAtEnd });
    };

    const reportEnd = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        hasScrolled.current = true;
        const isAtEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < END_SLACK;
        if (isAtEnd !== view.current.isAtEnd) report({ isAtEnd });
    };

    return (
        <FlashList
            ref={list}
            aria-label={label}
            data={rows}
            keyExtractor={getKey}
            getItemType={getType}
            renderItem={renderRow}
            initialScrollIndex={startIndex}
            maintainVisibleContentPosition={HOLDING_PLACE}
            contentContainerStyle={styles.content}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            viewabilityConfig={VIEWABILITY}
            onViewableItemsChanged={reportRows}
            onScroll={reportEnd}
            onLayout={keepEnd}
            onContentSizeChange={() => follows && keepEnd()}
            onLoad={() => setLoaded(true)}
        />
    );
};

export default MessageScroller;
