import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDates } from '../../hooks/useDates';
import { selectHost } from '../../store/hostFeature';
import { formatFileSize } from '../../utils/media/mediaFormats';
import Callout from '../ui/Callout';

const HostWarnings = () => {
    const { t } = useTranslation();
    const { date } = useDates();
    const host = useSelector(selectHost);
    if (!host) return null;

    const { freeBytes, lastBackupAt, isDiskLow, isBackupLate } = host;
    const backup = lastBackupAt
        ? t('more.host.backupLate', { when: date(lastBackupAt) })
        : t('more.host.noBackup');
    return (
        <>
            {isDiskLow && (
                <Callout
                    look="warning"
                    text={t('more.host.diskLow', { free: formatFileSize(t, freeBytes) })}
                />
            )}
            {isBackupLate && (
                <Callout look="warning" text={`${backup} ${t('more.host.backupAdvice')}`} />
            )}
        </>
    );
};

export default HostWarnings;
