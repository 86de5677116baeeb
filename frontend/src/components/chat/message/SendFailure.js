import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { styles } from '../../../styles/components/chat/message/MessageRowStyles';
import { describeFailure } from '../../../utils/failures';
import AppText from '../../ui/AppText';
import PillButton from '../../ui/buttons/PillButton';

const SendFailure = ({ row: { clientId, failure } }) => {
    const { t } = useTranslation();
    const { retry, discard } = useRoomActions();
    return (
        <View style={styles.failure}>
            <AppText role="alert" variant="small" tone="error">
                {describeFailure(t, failure)}
            </AppText>
            <View style={styles.failureButtons}>
                <PillButton
                    look="plainDanger"
                    label={t('common.discard')}
                    onPress={() => discard(clientId)}
                />
                <PillButton
                    look="outlined"
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={() => retry(clientId)}
                />
            </View>
        </View>
    );
};

export default SendFailure;
