import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Stops the screen from locking, which would end a recording or a voice note. Gives the undo. */
export const keepScreenAwake = (tag) => {
    // A browser may refuse, on low battery for one; the sound goes on regardless.
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
};
