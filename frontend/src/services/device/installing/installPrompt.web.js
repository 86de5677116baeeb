import { createWatchers } from '../../../utils/watchers';

// Loaded with the first screen, since a browser makes its offer once, soon after the page loads.
const watchers = createWatchers();

/** `prompt` is the browser's offer while it can be used. */
export const installation = { prompt: null, isDone: false };

export const noteInstallation = (changes) => {
    Object.assign(installation, changes);
    watchers.tell();
};

export const watchInstallation = watchers.watch;

window.addEventListener('beforeinstallprompt', (prompt) => {
    // The browser's own bar would cover the form that a visitor is filling in.
    prompt.preventDefault();
    noteInstallation({ prompt, isDone: false });
});
window.addEventListener('appinstalled', () => noteInstallation({ prompt: null, isDone: true }));
