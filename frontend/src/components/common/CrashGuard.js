import { reloadAppAsync } from 'expo';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { reportCrash } from '../../services/device/crashReports';
import BlankSlate from '../lists/BlankSlate';
import PillButton from '../ui/buttons/PillButton';

const CrashGuard = ({ children }) => {
    const { t } = useTranslation();
    const apology = (
        <BlankSlate
            icon="emoticon-sad-outline"
            title={t('common.crashed')}
            help={t('common.crashedHelp')}
        >
            <PillButton label={t('common.restart')} onPress={() => reloadAppAsync()} />
        </BlankSlate>
    );
    return (
        <ErrorBoundary fallback={apology} onError={reportCrash}>
            {children}
        </ErrorBoundary>
    );
};

export default CrashGuard;
