import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { watchForNewVersion } from '../../services/device/appUpdates';
import { noticeDismissed, selectNotice } from '../../store/noticeSlice';

import NoticeBar from './NoticeBar';

const AppNotices = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const notice = useSelector(selectNotice);
    const [newVersion, setNewVersion] = useState(null);

    useEffect(() => watchForNewVersion((take) => setNewVersion({ take })), []);

    if (notice) {
        return (
            <Portal key={notice}>
                <NoticeBar text={notice} onDismiss={() => dispatch(noticeDismissed())} />
            </Portal>
        );
    }
    return (
        newVersion && (
            <NoticeBar
                text={t('common.newVersion')}
                duration={Infinity}
                action={{ label: t('common.update'), onPress: newVersion.take }}
                iconAccessibilityLabel={t('common.close')}
                onIconPress={() => setNewVersion(null)}
                onDismiss={() => setNewVersion(null)}
            />
        )
    );
};

export default AppNotices;
