import { useState } from 'react';

import { useNotices } from './useNotices';

/** A refresh that the member asked for: it shows while `onRefresh` runs, and says if it failed. */
export const useRefresh = (onRefresh) => {
    const { notifyFailure } = useNotices();
    const [isRefreshing, setRefreshing] = useState(false);
    const refresh = async () => {
        setRefreshing(true);
        try {
            await onRefresh();
        } catch (failure) {
            notifyFailure(failure);
        }
        setRefreshing(false);
    };
    return { isRefreshing, refresh };
};
