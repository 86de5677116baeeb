const SIDES = { ArrowLeft: 'left', ArrowRight: 'right' };

// The overlay itself closes on Escape and on the browser's Back button.
export const watchViewerKeys = ({ onArrow }) => {
    const onKey = ({ key, altKey, metaKey }) => {
        if (SIDES[key] && !altKey && !metaKey) onArrow(SIDES[key]);
    };
    window.addEventListener('keydown', onKey);
    // With a step of its own in the history, Back leaves only the viewer and not its page.
    window.history.pushState({ ...window.history.state, isViewer: true }, '');
    return () => {
        window.removeEventListener('keydown', onKey);
        if (window.history.state?.isViewer) window.history.back();
    };
};
