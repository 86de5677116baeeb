/** Runs `work` in one tab at a time. There are no locks on plain HTTP, or in some WebViews. */
export const withTabLock = (name, work) =>
    navigator.locks ? navigator.locks.request(name, work) : work();

/** Tells when another tab writes or removes (`null`) a stored value whose key has this prefix. */
export const watchOtherTabs = (prefix, onChange) => {
    const listener = ({ key, newValue }) => {
        if (key?.startsWith(prefix)) onChange(JSON.parse(newValue), key);
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
};
