import { useLayoutEffect, useRef } from 'react';

const PAGE_SHARE = 0.85;
const FOCUSABLE = 'a, button, [tabindex="0"]';

// The browser's animation of these keys would be cut short as soon as a new row is measured.
const SCROLLS = {
    PageUp: (list) => list.scrollBy(-PAGE_SHARE * list.scrollRect.height),
    PageDown: (list) => list.scrollBy(PAGE_SHARE * list.scrollRect.height),
    Home: (list) => list.scrollToOffset(0),
    End: (list) => list.scrollToEnd(),
};

// The first row in the page is a spare one, above the screen.
const findFirstOnScreen = ({ range, options, elementsCache }) =>
    elementsCache.get(options.getItemKey(range.startIndex))?.querySelector(FOCUSABLE);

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
        const { key, shiftKey, target, currentTarget } = event;
        if (!currentTarget.contains(target)) return;
        const entersRows = key === 'Tab' && !shiftKey && target === currentTarget;
        const first = entersRows && findFirstOnScreen(list);
        if (first) first.focus();
        else if (SCROLLS[key]) SCROLLS[key](list);
        else return;
        event.preventDefault();
    };

    return {
        tabIndex: 0,
        onKeyDown,
        onFocus: () => (hasFocus.current = true),
        onBlur: () => (hasFocus.current = false),
    };
};
