import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { selectFailedCount } from '../../../store/room/outbox/outboxSlice';
import { styles } from '../../../styles/components/chat/composer/FailedMessagesBarStyles';
import AppText from '../../ui/AppText';
import PillButton from '../../ui/buttons/PillButton';

/** One tap for all that an outage left unsent. A lone message has its own Retry. */
const FailedMessagesBar = () => {
    const { t } = useTranslation();
    const count = useSelector(selectFailedCount);
    const { retryAll } = useRoomActions();
    if (count < 2) return null;

    return (
        <View style={styles.bar}>
            <AppText variant="label" tone="error" style={styles.text}>
                {t('chat.notSent', { count })}
            </AppText>
            <PillButton look="plain" label={t('chat.resendAll')} onPress={() => retryAll()} />
        </View>
    );
};

export default FailedMessagesBar;
