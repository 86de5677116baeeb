import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useIsKeyboardUp } from '../../hooks/useIsKeyboardUp';
import { useHasOverlay } from '../../hooks/useOverlayStack';
import { watchForNewVersion } from '../../services/device/appUpdates';
import { selectNotice } from '../../store/noticeSlice';
import NoticeBar from '../ui/overlays/NoticeBar';
import ShownNotice from '../ui/overlays/ShownNotice';

const AppNotices = () => {
    const { t } = useTranslation();
    const notice = useSelector(selectNotice);
    const hasOverlay = useHasOverlay();
    const canDock = !useIsKeyboardUp();
    const [newVersion, setNewVersion] = useState(null);

    useEffect(() => watchForNewVersion((take) => setNewVersion({ take })), []);

    if (hasOverlay) return null;
    if (notice) return <ShownNotice canDock={canDock} />;
    return (
        newVersion && (
            <NoticeBar
                text={t('common.newVersion')}
                canDock={canDock}
                action={{ label: t('common.update'), onPress: newVersion.take }}
                onDismiss={() => setNewVersion(null)}
            />
        )
    );
};

export default AppNotices;
