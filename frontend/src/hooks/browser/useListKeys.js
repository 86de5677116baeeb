import { useLayoutEffect, useRef } from 'react';

const PAGE_SHARE = 0.85;

// The browser's animation of these keys would be cut short as soon as a new row is measured.
const SCROLLS = {
    PageUp: (list) => list.scrollBy(-PAGE_SHARE * list.scrollRect.height),
    PageDown: (list) => list.scrollBy(PAGE_SHARE * list.scrollRect.height),
    Home: (list) => list.scrollToOffset(0),
    End: (list) => list.scrollToEnd(),
};

const FOCUSABLE = 'a, button, [tabindex="0"]';

const findRow = (element) => element?.closest('[role="listitem"]') ?? null;

/**
 * For a virtual list's `onFocus`. Tab enters the list at a spare row, far off the screen. Going
 * there would lose the member's place, and mark the messages on the way as read. Chromium has scrolled
 * by the time of the event, so the screen is the one at the list's `lastOffset`.
 */
const keepFocusOnScreen = (event, lastOffset) => {
    const { target, relatedTarget, currentTarget: scroller } = event;
    if (!scroller.contains(findRow(target)) || !target.matches(':focus-visible')) return;

    const top = scroller.getBoundingClientRect().top + lastOffset - scroller.scrollTop;
    const bottom = top + scroller.clientHeight;
    const isShown = (element) => {
        const box = scroller.contains(element) && element.getBoundingClientRect();
        return box && box.bottom > top && box.top < bottom;
    };
    const isInShownRow = (element) => isShown(findRow(element));
    if (isInShownRow(target) || isInShownRow(relatedTarget)) return;

    const controls = [...scroller.querySelectorAll(FOCUSABLE)];
    const side = target.getBoundingClientRect().top < top ? 0 : -1;
    // A long message can fill the screen and have no control on it.
    const nearest = controls.filter(isShown).at(side) ?? controls.find(isInShownRow);
    if (!nearest) return;
    scroller.scrollTop = lastOffset;
    nearest.focus({ preventScroll: true });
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
