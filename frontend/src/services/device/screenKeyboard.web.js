import { isTouchFirst } from './interaction/pointer';

// More than a browser's own toolbars take as they come and go.
const LEAST_HEIGHT = 150;

const measure = () => {
    const { width, height, scale } = window.visualViewport;
    return { width: width * scale, height: height * scale };
};

// A browser does not report its keyboard. It shows as height that is lost while a field has the focus.
export const watchScreenKeyboard = (tell) => {
    if (!window.visualViewport) return undefined;
    let full = measure();
    const compare = () => {
        const now = measure();
        const isTyping = isTouchFirst() && document.activeElement.matches('input, textarea');
        const isTurned = Math.abs(now.width - full.width) > LEAST_HEIGHT;
        if (!isTyping || isTurned || now.height > full.height) full = now;
        tell(full.height - now.height > LEAST_HEIGHT);
    };
    window.visualViewport.addEventListener('resize', compare);
    return () => window.visualViewport.removeEventListener('resize', compare);
};
