import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../../constants/theme';
import { watchForNewVersion } from '../../services/device/appUpdates';
import { noticeDismissed, selectNotice } from '../../store/noticeSlice';
import GlyphButton from '../ui/GlyphButton';
import PillButton from '../ui/PillButton';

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
                onDismiss={() => setNewVersion(null)}
            >
                <PillButton look="onNavy" label={t('common.update')} onPress={newVersion.take} />
                <GlyphButton
                    icon="close"
                    color={colors.onPrimary}
                    label={t('common.close')}
                    onPress={() => setNewVersion(null)}
                />
            </NoticeBar>
        )
    );
};

export default AppNotices;
