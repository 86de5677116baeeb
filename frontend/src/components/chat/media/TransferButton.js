import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { selectUploadProgress } from '../../../store/room/outbox/outboxSlice';
import { styles } from '../../../styles/components/chat/media/MessageMediaStyles';
import GlyphButton from '../../ui/buttons/GlyphButton';

import ProgressRing from './ProgressRing';

/** A GlyphButton, ringed by an upload's or a download's `progress` unless that is null. */
const TransferButton = ({ progress, progressLabel, color, style, ...button }) => (
    <View style={[styles.disc, style]}>
        {progress !== null && (
            <View
                accessible
                role="progressbar"
                aria-label={progressLabel}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(progress * 100)}
                style={styles.cover}
            >
                <ProgressRing progress={progress} color={color} />
            </View>
        )}
        <GlyphButton size={20} color={color} {...button} />
    </View>
);

/** A cross, ringed by the progress of preparing, and then of uploading. */
export const CancelUploadButton = ({ clientId, isPreparing, color, backgroundColor, style }) => {
    const { t } = useTranslation();
    const { discard } = useRoomActions();
    const progress = useSelector((state) => selectUploadProgress(state, clientId));
    return (
        <TransferButton
            icon="close"
            label={t('attachments.cancelUpload')}
            progress={progress}
            progressLabel={t(
                isPreparing ? 'attachments.preview.preparing' : 'attachments.uploading'
            )}
            color={color}
            onPress={() => discard(clientId)}
            style={[{ backgroundColor }, style]}
        />
    );
};

export default TransferButton;
