import { createWatchers } from '../utils/watchers';

// The path that a visitor asked for, which opens once they have signed in.
const watchers = createWatchers();
let waitingPath = null;

export const getWaitingPath = () => waitingPath;

export const setWaitingPath = (path) => {
    waitingPath = path;
    watchers.tell();
};

export const watchWaitingPath = watchers.watch;
