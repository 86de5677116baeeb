import {
    defaultRangeExtractor,
    elementScroll,
    measureElement,
    observeElementOffset,
    observeElementRect,
    Virtualizer,
} from '@tanstack/virtual-core';
import { useCallback, useLayoutEffect, useReducer, useState } from 'react';
import { flushSync } from 'react-dom';
import { shallowEqual } from 'react-redux';

import { fillScreen, topUp } from '../../utils/chat/rowBatches';
import { useLatest } from '../useLatest';

// The one length that each element was last given. Reading it back from the style is slow.
const lengths = new WeakMap();

const setPixels = (element, property, pixels) => {
    if (!element || lengths.get(element) === pixels) return;
    lengths.set(element, pixels);
    element.style[property] = `${pixels}px`;
};

const place = (list, content) => {
    setPixels(content, 'height', list.getTotalSize());
    for (const { key, start } of list.getVirtualItems()) {
        setPixels(list.elementsCache.get(key), 'top', start);
    }
};

// A row has no height while another screen covers the list.
const measureUnlessCovered = (element, entry, list) =>
    measureElement(element, entry, list) ||
    list.measurementsCache[list.indexFromElement(element)].size;

const hasGap = ({ range, options, elementsCache }) =>
    range !== null &&
    [range.startIndex, range.endIndex].some(
        (index) => !elementsCache.has(options.getItemKey(index))
    );

const isAtEnd = (list) =>
    list.getTotalSize() - list.scrollOffset - list.scrollRect.height <
    list.options.scrollEndThreshold;

/**
 * A browser's virtual list that mounts a row or two in a frame, well ahead of a scroll. It sizes the
 * `content` element and places the rows in it, once `list.measureElement` has been given them.
 * TanStack's own hook mounts all the rows that a scroll has brought near, so that on a slow
 * processor one long frame leads to a longer one.
 */
export const useSmoothList = ({ rows, content, onViewChange, ...given }) => {
    const [, renderAgain] = useReducer((count) => count + 1, 0);
    const [latest] = useState({ batch: null, frame: null, reported: null });

    const reportView = ({ startIndex, endIndex }) => {
        const view = { first: startIndex, last: endIndex, isAtEnd: isAtEnd(list) };
        const reported = { ...view, onViewChange };
        if (!shallowEqual(reported, latest.reported)) onViewChange(view);
        latest.reported = reported;
    };

    const onFrame = useLatest(() => {
        latest.frame = null;
        if (!list.range || !content.current) return;
        reportView(list.range);
        const next = topUp(latest.batch, list.range, rows);
        if (!next) return;
        latest.batch = next;
        renderAgain();
    });

    const follow = () => {
        place(list, content.current);
        latest.frame ??= requestAnimationFrame(onFrame);
    };

    const options = {
        ...given,
        count: rows.length,
        getItemKey: useCallback((index) => rows[index].key, [rows]),
        rangeExtractor: (range) => {
            latest.batch = fillScreen(latest.batch, range, rows);
            return defaultRangeExtractor({ ...range, ...latest.batch.range, overscan: 0 });
        },
        measureElement: measureUnlessCovered,
        scrollToFn: elementScroll,
        observeElementRect,
        observeElementOffset: (watched, report) =>
            observeElementOffset(watched, (offset, isScrolling) => {
                // A covered list reads as scrolled to its top.
                const isCovered = watched.scrollElement.clientHeight === 0;
                report(isCovered ? watched.scrollOffset : offset, isScrolling);
                if (hasGap(watched)) flushSync(renderAgain);
            }),
        onChange: () => {
            follow();
            if (hasGap(list)) renderAgain();
        },
    };
    const [list] = useState(() => new Virtualizer(options));
    list.setOptions(options);

    useLayoutEffect(() => list._didMount(), [list]);
    useLayoutEffect(() => {
        follow();
        list._willUpdate();
    });

    const wasAtEnd = useCallback(() => latest.reported?.isAtEnd, [latest]);
    return { list, wasAtEnd };
};
