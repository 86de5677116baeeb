import { useEffect, useState } from 'react';

import { watchScreenKeyboard } from '../services/device/screenKeyboard';

/** True while a keyboard takes part of the screen, which a focused field alone does not mean. */
export const useIsKeyboardUp = () => {
    const [isUp, setUp] = useState(false);
    useEffect(() => watchScreenKeyboard(setUp), []);
    return isUp;
};
