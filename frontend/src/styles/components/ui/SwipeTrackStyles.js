export const SWIPE_DISTANCE = 110;

export const browserStyles = {
    track: { position: 'relative' },
    // The browser keeps vertical drags for scrolling, and a mouse drag selects no text.
    row: { touchAction: 'pan-y', userSelect: 'none', WebkitUserSelect: 'none' },
};

export const getSlide = (shift) => ({ transform: `translateX(${shift}px)` });
