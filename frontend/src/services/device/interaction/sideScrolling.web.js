// A mirrored scroller starts at 0 and counts down.
export const convertScrollOffset = (offset, { direction }) =>
    direction === 'rtl' ? -offset : offset;

export const PAGE_STOP = { scrollSnapAlign: 'start', scrollSnapStop: 'always' };
