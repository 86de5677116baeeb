import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { canGoAsFile, isOutage } from '../../../store/room/outbox/outboxItems';
import { styles } from '../../../styles/components/chat/message/MessageRowStyles';
import { describeFailure } from '../../../utils/failures';
import AppText from '../../ui/AppText';
import PillButton from '../../ui/buttons/PillButton';
import TrimButton from '../attachments/TrimButton';
import { TrimUnsentContext } from '../attachments/UnsentVideoTrimming';

const needsTrimming = ({ type, failure }) =>
    type === 'video' && ['too_long', 'too_large'].includes(failure.code);

const SendFailure = ({ row }) => {
    const { clientId, failure } = row;
    const { t } = useTranslation();
    const { retry, discard, sendAsFile } = useRoomActions();
    const trim = useContext(TrimUnsentContext);
    return (
        <View style={styles.failure}>
            <AppText role="alert" variant="small" tone="error">
                {isOutage(failure) ? t('chat.goesWhenBack') : describeFailure(t, failure)}
            </AppText>
            <View style={styles.failureButtons}>
                <PillButton
                    look="plainDanger"
                    label={t('common.discard')}
                    onPress={() => discard(clientId)}
                />
                {needsTrimming(row) && (
                    <TrimButton look="outlined" onLoaded={(Trimmer) => trim(Trimmer, clientId)} />
                )}
                {canGoAsFile(row) && (
                    <PillButton
                        look="outlined"
                        icon="file-outline"
                        label={t('chat.sendAsFile')}
                        onPress={() => sendAsFile(clientId)}
                    />
                )}
                {!needsTrimming(row) && !canGoAsFile(row) && (
                    <PillButton
                        look="outlined"
                        icon="refresh"
                        label={t('common.retry')}
                        onPress={() => retry(clientId)}
                    />
                )}
            </View>
        </View>
    );
};

export default SendFailure;
