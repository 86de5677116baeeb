const SIDES = { ArrowLeft: 'left', ArrowRight: 'right' };

// The overlay itself closes on Escape.
export const watchViewerKeys = ({ onArrow, onClose }) => {
    const onKey = ({ key, altKey, metaKey }) => {
        if (SIDES[key] && !altKey && !metaKey) onArrow(SIDES[key]);
    };
    window.addEventListener('keydown', onKey);
    window.addEventListener('popstate', onClose);
    return () => {
        window.removeEventListener('keydown', onKey);
        window.removeEventListener('popstate', onClose);
    };
};
