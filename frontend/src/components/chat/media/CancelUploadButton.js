import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { selectUploadProgress } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/media/MessageMediaStyles';
import GlyphButton from '../../ui/buttons/GlyphButton';

import ProgressRing from './ProgressRing';

/** A cross, ringed by the upload's progress once that has begun. */
const CancelUploadButton = ({ clientId, color, backgroundColor, style }) => {
    const { t } = useTranslation();
    const { discard } = useRoomActions();
    const progress = useSelector((state) => selectUploadProgress(state, clientId));
    return (
        <View style={[styles.disc, { backgroundColor }, style]}>
            {progress !== null && (
                <View
                    accessible
                    role="progressbar"
                    aria-label={t('attachments.uploading')}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={Math.round(progress * 100)}
                    style={styles.cover}
                >
                    <ProgressRing progress={progress} color={color} />
                </View>
            )}
            <GlyphButton
                icon="close"
                size={20}
                color={color}
                label={t('attachments.cancelUpload')}
                onPress={() => discard(clientId)}
            />
        </View>
    );
};

export default CancelUploadButton;
