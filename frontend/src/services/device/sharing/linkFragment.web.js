// The part of the address after `#`, which React Navigation does not read.
export const watchFragment = (listener) => {
    window.addEventListener('hashchange', listener);
    return () => window.removeEventListener('hashchange', listener);
};

export const readFragment = () => window.location.hash;

export const dropFragment = () =>
    window.history.replaceState(window.history.state, '', window.location.pathname);
