import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import { styles } from '../../../styles/components/chat/list/MessageScrollerStyles';

// As a share of the list's height.
const FOLLOW_WITHIN = 0.1;
const END_SLACK = 48;
const VIEWABILITY = { minimumViewTime: 0, viewAreaCoveragePercentThreshold: 4 };

const getKey = (row) => row.key;
const getType = (row) => row.type;

// A row's height is known only once it has been drawn.
const showRow = async (list, index, isCentred) => {
    await list.scrollToIndex({ index, viewPosition: isCentred ? 0.5 : 0 });
    const isTall = list.getLayout(index)?.height > list.getWindowSize().height;
    if (isCentred && isTall) await list.scrollToIndex({ index });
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

    useEffect(() => {
        if (!isLoaded || reached.current === target) return;
        reached.current = target;
        if (targetIndex < 0) list.current.scrollToEnd({ animated: false });
        else showRow(list.current, targetIndex, target.isJump);
    }, [isLoaded, target, targetIndex]);

    const report = (changes) => {
        view.current = { ...view.current, ...changes };
        if (view.current.last >= 0) onViewChange(view.current);
    };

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

    // The keyboard and a growing composer shorten the list, which would hide the newest rows.
    const keepEnd = () => {
        if (isLoaded && view.current.isAtEnd) list.current.scrollToEnd({ animated: false });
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
            maintainVisibleContentPosition={{
                startRenderingFromBottom: true,
                autoscrollToBottomThreshold: follows ? FOLLOW_WITHIN : -1,
            }}
            contentContainerStyle={styles.content}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            viewabilityConfig={VIEWABILITY}
            onViewableItemsChanged={reportRows}
            onScroll={reportEnd}
            onLayout={keepEnd}
            onLoad={() => setLoaded(true)}
        />
    );
};

export default MessageScroller;
