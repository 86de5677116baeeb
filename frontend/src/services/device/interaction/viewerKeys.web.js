const SIDES = { ArrowLeft: 'left', ArrowRight: 'right' };

// The overlay itself closes on Escape and on the browser's Back button.
export const watchViewerKeys = ({ onArrow }) => {
    const onKey = ({ key, altKey, metaKey }) => {
        if (SIDES[key] && !altKey && !metaKey) onArrow(SIDES[key]);
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
};
