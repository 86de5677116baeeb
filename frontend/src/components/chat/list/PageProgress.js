import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHasNetwork } from '../../../store/connectionSlice';
import { styles } from '../../../styles/components/chat/list/RoomListStyles';
import PillButton from '../../ui/buttons/PillButton';
import Spinner from '../../ui/Spinner';

/** Shows that a further page is loading, or offers to ask for it again. */
const PageProgress = ({ hasFailed, onRetry, style }) => {
    const { t } = useTranslation();
    if (!useSelector(selectHasNetwork)) return null;
    return (
        <View style={[styles.progress, style]}>
            {hasFailed ? (
                <PillButton
                    look="outlined"
                    icon="refresh"
                    label={t('common.tryAgain')}
                    onPress={onRetry}
                />
            ) : (
                <Spinner style={styles.spinner} />
            )}
        </View>
    );
};

export default PageProgress;
