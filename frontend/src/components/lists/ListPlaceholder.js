import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHasNetwork } from '../../store/connectionSlice';
import { styles } from '../../styles/components/lists/BlankSlateStyles';
import { describeFailure } from '../../utils/failures';
import PillButton from '../ui/buttons/PillButton';
import Spinner from '../ui/Spinner';

import BlankSlate from './BlankSlate';

/** What a `list` with no rows shows: loading, offline, a failure, or else its own BlankSlate props. */
const ListPlaceholder = ({ list: { isLoading, failure, retry }, ...empty }) => {
    const { t } = useTranslation();
    const hasNetwork = useSelector(selectHasNetwork);

    if (!isLoading && !failure) return <BlankSlate {...empty} />;
    if (isLoading && hasNetwork) {
        return (
            <View style={styles.slate}>
                <Spinner size="large" />
            </View>
        );
    }
    return (
        <BlankSlate
            icon={hasNetwork ? 'cloud-alert-outline' : 'wifi-off'}
            title={t(hasNetwork ? 'common.loadFailed' : 'common.offline')}
            help={hasNetwork ? describeFailure(t, failure) : t('common.offlineHelp')}
        >
            {retry && <PillButton look="outlined" label={t('common.tryAgain')} onPress={retry} />}
        </BlankSlate>
    );
};

export default ListPlaceholder;
