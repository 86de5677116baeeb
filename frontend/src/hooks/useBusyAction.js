import { useState } from 'react';

import { useNotices } from './useNotices';

/** `[isBusy, run]` for an async `action` that the member asks for. A failure shows as a notice. */
export const useBusyAction = (action) => {
    const { notifyFailure } = useNotices();
    const [isBusy, setBusy] = useState(false);
    const run = async (...args) => {
        setBusy(true);
        try {
            await action(...args);
        } catch (failure) {
            notifyFailure(failure);
        }
        setBusy(false);
    };
    return [isBusy, run];
};
