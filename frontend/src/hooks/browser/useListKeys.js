import { useLayoutEffect, useRef } from 'react';

import { keepFocusOnScreen } from './listFocus';

const PAGE_SHARE = 0.85;

// The browser's animation of these keys would be cut short as soon as a new row is measured.
const SCROLLS = {
    PageUp: (list) => list.scrollBy(-PAGE_SHARE * list.scrollRect.height),
    PageDown: (list) => list.scrollBy(PAGE_SHARE * list.scrollRect.height),
    Home: (list) => list.scrollToOffset(0),
    End: (list) => list.scrollToEnd(),
};

/**
 * The props that let a keyboard work a virtual `list`'s `scroller`. It takes the focus from a row
 * that is unmounted, and from a list that it replaces if it `inheritsFocus`.
 */
export const useListKeys = ({ list, scroller, inheritsFocus }) => {
    const hasFocus = useRef(inheritsFocus);

    useLayoutEffect(() => {
        if (hasFocus.current && document.activeElement === document.body) {
            scroller.current.focus({ preventScroll: true });
        }
        hasFocus.current &&= scroller.current.contains(document.activeElement);
    });

    const onKeyDown = (event) => {
        const { key, target, currentTarget } = event;
        if (!currentTarget.contains(target) || !SCROLLS[key]) return;
        SCROLLS[key](list);
        event.preventDefault();
    };

    const onFocus = (event) => {
        hasFocus.current = true;
        keepFocusOnScreen(event, list.scrollOffset);
    };

    return {
        tabIndex: 0,
        onKeyDown,
        onFocus,
        onBlur: () => (hasFocus.current = false),
    };
};
