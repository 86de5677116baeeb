/**
 * Turns a scroller's `x` into its distance from the start, and back. `range` is how far it scrolls.
 * Both phones measure `x` from the left, also in a mirrored layout.
 */
export const convertScrollOffset = (offset, { range, direction }) =>
    direction === 'rtl' ? range - offset : offset;

/** Makes a page stop a swipe, however fast. A phone's pager does that by itself. */
export const PAGE_STOP = null;
