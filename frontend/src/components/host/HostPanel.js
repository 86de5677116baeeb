import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useDates } from '../../hooks/useDates';
import { refreshHost, selectHost } from '../../store/hostFeature';
import { formatFileSize } from '../../utils/media/mediaFormats';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import SectionTitle from '../ui/SectionTitle';

const Fact = ({ label, value, isBad }) => (
    <View>
        <AppText>{label}</AppText>
        <AppText variant="small" tone={isBad ? 'error' : 'muted'}>
            {value}
        </AppText>
    </View>
);

/** The server's free space and last backup, once an editor's device has heard of them. */
const HostPanel = () => {
    const { t } = useTranslation();
    const { dayAndTime } = useDates();
    const dispatch = useDispatch();
    const host = useSelector(selectHost);
    useFocusEffect(useCallback(() => void dispatch(refreshHost()), [dispatch]));
    if (!host) return null;

    const { lastBackupAt } = host;
    const [free, total] = [host.freeBytes, host.totalBytes].map((bytes) =>
        formatFileSize(t, bytes)
    );
    return (
        <>
            <SectionTitle text={t('more.host.title')} />
            <Panel isPadded>
                <Fact
                    label={t('more.host.freeSpace')}
                    value={t('more.host.freeOfTotal', { free, total })}
                    isBad={host.isDiskLow}
                />
                <Fact
                    label={t('more.host.lastBackup')}
                    value={lastBackupAt ? dayAndTime(lastBackupAt) : t('more.host.noneYet')}
                    isBad={host.isBackupLate || !lastBackupAt}
                />
            </Panel>
        </>
    );
};

export default HostPanel;
