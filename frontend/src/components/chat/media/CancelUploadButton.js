import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { selectUploadProgress } from '../../../store/room/roomSelectors';

import TransferButton from './TransferButton';

/** A cross, ringed by the progress of preparing, and then of uploading. */
const CancelUploadButton = ({ clientId, isPreparing, color, backgroundColor, style }) => {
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

export default CancelUploadButton;
