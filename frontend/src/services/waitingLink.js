// The path that a visitor asked for, which opens once they have signed in.
const listeners = new Set();
let waitingPath = null;

export const getWaitingPath = () => waitingPath;

export const setWaitingPath = (path) => {
    waitingPath = path;
    listeners.forEach((listener) => listener());
};

export const watchWaitingPath = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};
