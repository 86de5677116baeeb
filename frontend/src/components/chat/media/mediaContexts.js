import { createContext } from 'react';

/** Opens the photo or video of the row with a `key` over the whole screen. */
export const OpenMediaContext = createContext(null);

/** `[isFullScreen, setFullScreen]`. A video plays in its row, so the list must hold still for it. */
export const FullScreenContext = createContext([false, () => {}]);
