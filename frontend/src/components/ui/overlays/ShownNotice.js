import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { noticeDismissed, selectShownNotice, undoPressed } from '../../../store/noticeSlice';

import NoticeBar from './NoticeBar';

const READING_TIME_MS = 5000;
const UNDOING_TIME_MS = 10_000;

const TimedNotice = ({ notice, canDock }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [hasFocus, setFocus] = useState(false);

    useEffect(() => {
        if (hasFocus || notice.isLasting) return;
        const time = notice.hasUndo ? UNDOING_TIME_MS : READING_TIME_MS;
        const timer = setTimeout(() => dispatch(noticeDismissed()), time);
        return () => clearTimeout(timer);
    }, [dispatch, hasFocus, notice]);

    const undo = { label: t('common.undo'), onPress: () => dispatch(undoPressed()) };
    return (
        <NoticeBar
            text={notice.text}
            canDock={canDock}
            action={notice.hasUndo && undo}
            onDismiss={() => dispatch(noticeDismissed())}
            onFocus={() => setFocus(true)}
            onBlur={() => setFocus(false)}
        />
    );
};

/** The store's notice. The top layer draws it, since focus and screen readers stay in that layer. */
const ShownNotice = ({ canDock }) => {
    const notice = useSelector(selectShownNotice);
    return notice && <TimedNotice key={notice.text} notice={notice} canDock={canDock} />;
};

export default ShownNotice;
