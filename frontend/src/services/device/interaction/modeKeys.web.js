import { interceptBrowserBack } from './backButton.web';

export const watchModeKeys = (onLeave) => {
    // An overlay holds the focus, and closes on Escape by itself.
    const onKey = ({ key, target }) =>
        key === 'Escape' && !target.closest('[aria-modal]') && onLeave();
    const releaseHistory = interceptBrowserBack(onLeave);
    // A text field keeps its keys from bubbling.
    window.addEventListener('keydown', onKey, { capture: true });
    return () => {
        window.removeEventListener('keydown', onKey, { capture: true });
        releaseHistory();
    };
};

const SIDES = { ArrowLeft: 'left', ArrowRight: 'right' };

// The overlay itself closes on Escape and on the browser's Back button.
export const watchViewerKeys = ({ onArrow }) => {
    const onKey = ({ key, altKey, metaKey }) => {
        if (SIDES[key] && !altKey && !metaKey) onArrow(SIDES[key]);
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
};
