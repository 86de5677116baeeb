import {
    defaultRangeExtractor,
    observeElementOffset,
    useVirtualizer,
} from '@tanstack/react-virtual';
import { startTransition, useReducer, useState } from 'react';
import { flushSync } from 'react-dom';

const SPARE_ROWS = 5;
const ROWS_AT_A_TIME = 2;

// Each change to the page costs a layout and a paint, however few rows it brings.
const listMountedIndexes = ({ startIndex, endIndex, ...range }) =>
    defaultRangeExtractor({
        ...range,
        startIndex: Math.floor(startIndex / ROWS_AT_A_TIME) * ROWS_AT_A_TIME,
        endIndex: Math.ceil(endIndex / ROWS_AT_A_TIME) * ROWS_AT_A_TIME,
    });

const hasGap = ({ range, options, elementsCache }) =>
    range !== null &&
    [range.startIndex, range.endIndex].some(
        (index) => !elementsCache.has(options.getItemKey(index))
    );

const isAtEnd = (list) =>
    list.getTotalSize() - list.scrollOffset - list.scrollRect?.height <
    list.options.scrollEndThreshold;

/**
 * A browser's virtual list that keeps its work out of the frames of a scroll. It places the items
 * and sizes their container itself, through `list.measureElement` and `list.containerRef`.
 */
export const useSmoothList = (options) => {
    const [, renderAgain] = useReducer((count) => count + 1, 0);
    // Rows that change their height cause no render, unless that moves the end in or out of view.
    const [, noteEnd] = useState(null);

    const list = useVirtualizer({
        ...options,
        overscan: SPARE_ROWS,
        rangeExtractor: listMountedIndexes,
        directDomUpdates: true,
        directDomUpdatesMode: 'position',
        useFlushSync: false,
        onChange: (changed) => noteEnd(isAtEnd(changed)),
        // The spare rows are rendered in slices between frames. Only a gap cannot wait.
        observeElementOffset: (watched, report) =>
            observeElementOffset(watched, (offset, isScrolling) => {
                startTransition(() => report(offset, isScrolling));
                if (hasGap(watched)) flushSync(renderAgain);
            }),
    });
    return { list, isAtEnd: isAtEnd(list) };
};
