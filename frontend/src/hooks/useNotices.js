import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import i18n from '../locales/i18n';
import { noticeShown } from '../store/noticeSlice';
import { describeFailure } from '../utils/failures';

/** Short messages over whatever is on the screen. For one with Undo, dispatch `offerUndo`. */
export const useNotices = () => {
    const dispatch = useDispatch();
    return useMemo(() => {
        const notify = (text) => void dispatch(noticeShown(text));
        const notifyFailure = (failure) => {
            if (failure.code !== 'cancelled') notify(describeFailure(i18n.t, failure));
        };
        return { notify, notifyFailure };
    }, [dispatch]);
};
