import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { noticeShown } from '../store/noticeSlice';
import { describeFailure } from '../utils/failures';

/** Short messages at the foot of the screen. */
export const useNotices = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    return useMemo(() => {
        const notify = (text) => void dispatch(noticeShown(text));
        const notifyFailure = (failure) => {
            if (failure.code !== 'cancelled') notify(describeFailure(t, failure));
        };
        return { notify, notifyFailure };
    }, [dispatch, t]);
};
