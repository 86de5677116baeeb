// `visibilitychange` bubbles to the window. An element's `focus` and `blur` do not.
const EVENTS = ['focus', 'blur', 'visibilitychange'];

/** A window that shows beside the one in use is not in front. */
export const isMemberPresent = () => document.visibilityState === 'visible' && document.hasFocus();

/** A hidden page's timers are only slowed. */
export const areTimersStopped = () => false;

export const watchPresence = (onChange) => {
    const report = () => onChange(isMemberPresent());
    EVENTS.forEach((name) => window.addEventListener(name, report));
    return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
};
