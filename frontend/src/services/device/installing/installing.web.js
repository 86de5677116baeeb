import InAppSpy from 'inapp-spy';

import { installation, noteInstallation } from './installPrompt.web';

export { watchInstallation } from './installPrompt.web';

const { isInApp } = InAppSpy();

// An iPad calls itself a Mac.
const isApplePhone =
    /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;

/** `installed`, or how to install: `prompt`, `inApp`, `iphone`, or else by the browser's `menu`. */
export const findInstallWay = () => {
    if (installation.isDone || matchMedia('(display-mode: standalone)').matches) return 'installed';
    if (installation.prompt) return 'prompt';
    if (isInApp) return 'inApp';
    return isApplePhone ? 'iphone' : 'menu';
};

/** A browser's prompt can be shown only once. */
export const showInstallPrompt = async () => {
    const { prompt } = installation;
    noteInstallation({ prompt: null });
    await prompt?.prompt();
};
