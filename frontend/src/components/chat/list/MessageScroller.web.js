import { memo, useLayoutEffect, useRef } from 'react';

import { spacing } from '../../../constants/theme';
import { useElementSize } from '../../../hooks/browser/useElementSize';
import { useListKeys } from '../../../hooks/browser/useListKeys';
import { useListTarget } from '../../../hooks/browser/useListTarget';
import { useSmoothList } from '../../../hooks/browser/useSmoothList';
import { browserStyles } from '../../../styles/components/chat/list/MessageScrollerStyles';

const END_SLACK = 48;
const TYPICAL_HEIGHTS = {
    text: 76,
    voice: 110,
    file: 110,
    image: 280,
    video: 280,
    poll: 300,
    grid: 130,
};

const estimateHeight = ({ type }) => TYPICAL_HEIGHTS[type];
const sumHeights = (rows) => rows.reduce((sum, row) => sum + estimateHeight(row), 0);

// The list places its items, so a scroll renders only those that it brings in.
const Item = memo(({ ref, row, index, renderRow }) => (
    <div ref={ref} role="listitem" data-index={index} style={browserStyles.row}>
        {renderRow({ item: row, index })}
    </div>
));
Item.displayName = 'Item';

// FlashList shifts when a browser prepends a page, and an inverted list reverses the keys, text
// selection and a screen reader's order. This one keeps the rows in the page in reading order.
const MessageScroller = ({
    label,
    rows,
    renderRow,
    target,
    targetIndex,
    follows,
    onViewChange,
}) => {
    const scroller = useRef(null);
    const content = useRef(null);
    const lastSize = useRef(null);

    const { list, wasAtEnd } = useSmoothList({
        content,
        onViewChange,
        rows,
        getScrollElement: () => scroller.current,
        estimateSize: (index) => estimateHeight(rows[index]),
        initialOffset: () => sumHeights(rows.slice(0, targetIndex)),
        anchorTo: 'end',
        followOnAppend: follows,
        scrollEndThreshold: END_SLACK,
        paddingEnd: spacing.sm,
    });

    // The list follows only a new last row, and an arrival goes above the rows that are unsent.
    const lastRows = useRef(rows);
    useLayoutEffect(() => {
        const before = lastRows.current;
        lastRows.current = rows;
        const hasSameEnd = !rows.at(-1).seq && rows.at(-1).key === before.at(-1).key;
        if (follows && hasSameEnd && rows.length > before.length && wasAtEnd()) list.scrollToEnd();
    }, [follows, list, rows, wasAtEnd]);

    useListTarget({ list, scroller, target, targetIndex });
    const keyProps = useListKeys({ list, scroller, inheritsFocus: target.isJump });

    // The latest message stays in view at any new size. A larger one counts too: as a keyboard
    // closes, the list grows and then loses room to the bars that return, all in one frame.
    // A screen that another covers has no size.
    useElementSize(scroller, (now) => {
        const before = lastSize.current;
        if (before?.height && now.height && wasAtEnd()) list.scrollToEnd();
        lastSize.current = now;
    });

    return (
        <div style={browserStyles.frame}>
            <div
                ref={scroller}
                role="region"
                aria-label={label}
                {...keyProps}
                style={browserStyles.scroller}
            >
                <div ref={content} role="list" style={browserStyles.content}>
                    {list.getVirtualItems().map(({ key, index }) => (
                        <Item
                            key={key}
                            ref={list.measureElement}
                            row={rows[index]}
                            index={index}
                            renderRow={renderRow}
                        />
                    ))}
                </div>
            </div>
        </div>
    );
};

export default MessageScroller;
