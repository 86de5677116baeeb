import { useState } from 'react';

import { useNotices } from '../useNotices';

/** Runs one download at a time for a `{ url, fileName }`, and shows why it failed. */
export const useFileAction = (media) => {
    const { notifyFailure } = useNotices();
    const [isBusy, setBusy] = useState(false);
    const run = async (action) => {
        if (isBusy) return;
        setBusy(true);
        await action(media).catch(notifyFailure);
        setBusy(false);
    };
    return { isBusy, run };
};
