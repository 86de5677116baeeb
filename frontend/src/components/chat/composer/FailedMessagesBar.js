import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { selectFailedCount } from '../../../store/room/outbox/outboxSlice';
import { styles } from '../../../styles/components/chat/composer/FailedMessagesBarStyles';
import AppText from '../../ui/AppText';
import PillButton from '../../ui/buttons/PillButton';

/** Tells of failed messages wherever the list stands. A lone one has its own Retry. */
const FailedMessagesBar = ({ onShow }) => {
    const { t } = useTranslation();
    const count = useSelector(selectFailedCount);
    const { retryAll } = useRoomActions();
    if (count === 0) return null;

    return (
        <View style={styles.bar}>
            <AppText variant="label" tone="error" style={styles.text}>
                {t('chat.notSent', { count })}
            </AppText>
            <PillButton look="plain" label={t('chat.showFailed')} onPress={() => onShow()} />
            {count > 1 && (
                <PillButton look="plain" label={t('chat.resendAll')} onPress={() => retryAll()} />
            )}
        </View>
    );
};

export default FailedMessagesBar;
