import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import i18n from '../locales/i18n';
import { noticeShown, offerUndo } from '../store/noticeSlice';
import { describeFailure } from '../utils/failures';

/** Short messages over whatever is on the screen. */
export const useNotices = () => {
    const dispatch = useDispatch();
    return useMemo(() => {
        const notify = (text) => void dispatch(noticeShown(text));
        const notifyFailure = (failure) => {
            if (failure.code !== 'cancelled') notify(describeFailure(i18n.t, failure));
        };
        /** `onLapse` is called if the notice goes unused. A failure of `onUndo` is shown. */
        const notifyWithUndo = (text, { onUndo, onLapse }) =>
            void dispatch(offerUndo(text))
                .then((isUndone) => (isUndone ? onUndo() : onLapse?.()))
                .catch(notifyFailure);
        /** Dispatches a thunk, and then shows its failure or any `doneText`. It never rejects. */
        const attempt = (thunk, doneText) =>
            dispatch(thunk).then(() => doneText && notify(doneText), notifyFailure);
        return { attempt, notify, notifyFailure, notifyWithUndo };
    }, [dispatch]);
};
