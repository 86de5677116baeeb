import {
    defaultRangeExtractor,
    measureElement,
    observeElementOffset,
    useVirtualizer,
} from '@tanstack/react-virtual';
import { startTransition, useReducer, useState } from 'react';
import { flushSync } from 'react-dom';

const SPARE_ROWS = 4;
const ROWS_AT_A_TIME = 2;

// Each change to the page costs a layout and a paint, however few rows it brings.
const listNearby = ({ startIndex, endIndex, count }, lead) =>
    defaultRangeExtractor({
        startIndex: Math.floor((startIndex - lead) / ROWS_AT_A_TIME) * ROWS_AT_A_TIME,
        endIndex: Math.ceil((endIndex + lead) / ROWS_AT_A_TIME) * ROWS_AT_A_TIME,
        overscan: SPARE_ROWS,
        count,
    });

// Rows are mounted a step before they are shown, so that no frame both renders and lays them out.
const listMounted = (range) => listNearby(range, 1);
const listShown = (range) => listNearby(range, 0);

// A row that is hidden again is still being watched.
const measureUnlessHidden = (element, entry, list) =>
    element.hidden
        ? list.measurementsCache[list.indexFromElement(element)].size
        : measureElement(element, entry, list);

const hasGap = ({ range, options, elementsCache }) =>
    range !== null &&
    [range.startIndex, range.endIndex].some(
        (index) => elementsCache.get(options.getItemKey(index))?.hidden ?? true
    );

const isAtEnd = (list) =>
    list.getTotalSize() - list.scrollOffset - list.scrollRect?.height <
    list.options.scrollEndThreshold;

/**
 * A browser's virtual list that keeps its work out of the frames of a scroll. It places the `items`
 * and sizes their container itself, through `list.measureElement` and `list.containerRef`.
 */
export const useSmoothList = (options) => {
    const [, renderAgain] = useReducer((count) => count + 1, 0);
    // Rows that change their height cause no render, unless that moves the end in or out of view.
    const [, noteEnd] = useState(null);

    const list = useVirtualizer({
        ...options,
        rangeExtractor: listMounted,
        measureElement: measureUnlessHidden,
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
    const shown = list.range ? listShown({ ...list.range, count: options.count }) : [];
    const items = list
        .getVirtualItems()
        .map(({ key, index }) => ({ key, index, isHidden: !shown.includes(index) }));
    return { list, items, isAtEnd: isAtEnd(list) };
};
