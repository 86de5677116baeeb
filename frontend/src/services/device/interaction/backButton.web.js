// A browser's back button belongs to its history.
export const TAB_BACK_BEHAVIOUR = 'fullHistory';

export const takeBackButton = () => () => {};

// React Navigation knows each step of the history by its id, and keeps one that it finds there.
const FIRST_STEP = { id: 'first' };
const backHandlers = [];
let overlayStep = null;
let hasSpareStep = false;
let redirect = null;

// Older browsers don't tell, and a move is then taken for one step back.
const getPosition = () => window.navigation?.currentEntry.index;

// From the first step, Back would leave the app without a word to it.
const addSpareStep = () => {
    window.history.replaceState({ isSpare: true }, '');
    window.history.pushState(FIRST_STEP, '');
    hasSpareStep = true;
};

const passSpareStep = () => {
    window.history.replaceState(FIRST_STEP, '');
    window.history.back();
    hasSpareStep = false;
};

const redirectStep = () => {
    const { pathname, search } = window.location;
    const path = redirect?.(pathname + search);
    if (path) window.history.replaceState(window.history.state, '', path);
};

const followMove = (event) => {
    if (backHandlers.length > 0 && overlayStep.id !== event.state?.id) {
        event.stopImmediatePropagation();
        window.history.go(overlayStep.position - getPosition() || 1);
        backHandlers.at(-1)();
    } else if (event.state?.isSpare) {
        passSpareStep();
    } else {
        redirectStep();
    }
};

if (!window.history.state) window.history.replaceState(FIRST_STEP, '');
// Added at import, so that it runs before React Navigation's listener reads the address.
window.addEventListener('popstate', followMove, { capture: true });

/** Until this is stopped, a step that Back or Forward reaches gets the address `findPath(path)`. */
export const redirectHistory = (findPath) => {
    redirect = findPath;
    return () => void (redirect = null);
};

/**
 * Until this is stopped, the browser's Back is undone and calls the latest `onBack`. A step of the
 * overlay's own would have to be left when it closes, in a race with whatever then navigates.
 */
export const interceptBrowserBack = (onBack) => {
    // An overlay that Back itself opens over another would note the step that is being undone.
    if (backHandlers.length === 0) {
        const id = window.history.state?.id;
        if (id === FIRST_STEP.id && !hasSpareStep) addSpareStep();
        overlayStep = { id, position: getPosition() };
    }
    backHandlers.push(onBack);
    // Late, so that the same holds for one that Back puts in another's place.
    return () => queueMicrotask(() => backHandlers.splice(backHandlers.indexOf(onBack), 1));
};
