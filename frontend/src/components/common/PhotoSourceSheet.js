import { useTranslation } from 'react-i18next';

import { useNotices } from '../../hooks/useNotices';
import { usePickerActions } from '../../hooks/usePickerActions';
import { compressPicture } from '../../services/pictureCompression';
import ActionSheet from '../ui/ActionSheet';

/**
 * Open while it is mounted. After it has closed, `onPicked` gets up to `limit` compressed image
 * attachments. A refused picture, and whatever `onPicked` throws, shows as a notice.
 */
const PhotoSourceSheet = ({ title, limit, otherActions = [], onPicked, onClose }) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();

    // One at a time, since each takes much memory.
    const compressAll = async (picked) => {
        const attachments = [];
        for (const { file } of picked) {
            await compressPicture(file).then((ready) => attachments.push(ready), notifyFailure);
        }
        if (attachments.length > 0) await onPicked(attachments);
    };

    const actions = usePickerActions({ limit, onPicked: compressAll });
    return (
        <ActionSheet
            title={title ?? t('pictures.add')}
            actions={[...actions, ...otherActions]}
            onClose={onClose}
        />
    );
};

export default PhotoSourceSheet;
