import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { colors } from '../../constants/theme';
import { useNotices } from '../../hooks/useNotices';
import { selectIsEditor } from '../../store/account/accountSlice';
import { removeCoveragePhoto } from '../../store/gatherings/gatheringThunks';
import PictureViewer from '../pictures/PictureViewer';
import GlyphButton from '../ui/buttons/GlyphButton';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';

/** The full-screen viewer, in which an editor can also remove a photo. */
const CoverageViewer = ({ photos, startIndex, onClose }) => {
    const { t } = useTranslation();
    const { attempt } = useNotices();
    const isEditor = useSelector(selectIsEditor);
    const [unwanted, setUnwanted] = useState(null);

    const remove = () => {
        onClose();
        attempt(removeCoveragePhoto(unwanted));
    };
    const renderRemoval = (photo) => (
        <GlyphButton
            icon="trash-can-outline"
            color={colors.onPrimary}
            label={t('gatherings.removePhoto')}
            onPress={() => setUnwanted(photo)}
        />
    );

    return (
        <>
            <PictureViewer
                pictures={photos}
                startIndex={startIndex}
                renderActions={isEditor ? renderRemoval : undefined}
                onClose={onClose}
            />
            {unwanted && (
                <ConfirmDialog
                    title={t('gatherings.removePhotoQuestion')}
                    confirmLabel={t('common.delete')}
                    isDestructive
                    onConfirm={remove}
                    onClose={() => setUnwanted(null)}
                />
            )}
        </>
    );
};

export default CoverageViewer;
