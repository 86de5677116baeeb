// NetInfo listens only to navigator.connection in Chromium, and misses these events.
const EVENTS = ['online', 'offline'];

export const watchNetwork = (onChange) => {
    const report = () => onChange(navigator.onLine);
    EVENTS.forEach((event) => window.addEventListener(event, report));
    report();
    return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
};
