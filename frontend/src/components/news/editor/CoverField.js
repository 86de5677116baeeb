import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShownPictures } from '../../../hooks/news/useShownPictures';
import { styles } from '../../../styles/components/news/editor/PicturesFieldStyles';
import PillButton from '../../ui/buttons/PillButton';
import CoverPicture from '../CoverPicture';
import PictureTag from '../PictureTag';

import CropChooser, { canChooseCrop } from './CropChooser';

/** A draft's first picture as its card will crop it, and the way to choose what that keeps. */
const CoverField = ({ picture, isLocked, onFocusChange }) => {
    const { t } = useTranslation();
    const [media] = useShownPictures([picture]);
    const [isCropping, setCropping] = useState(false);
    const canCrop = Boolean(media) && canChooseCrop(media);

    return (
        <View style={styles.cover}>
            <View style={styles.preview}>
                {media && (
                    <CoverPicture
                        media={media}
                        focus={picture.focus}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                <PictureTag icon="star" text={t('news.cover')} />
            </View>
            {canCrop && isCropping && !isLocked && (
                <CropChooser media={media} focus={picture.focus} onChange={onFocusChange} />
            )}
            {(canCrop || !media) && (
                <PillButton
                    look="plain"
                    icon={isCropping ? 'check' : 'crop'}
                    label={t(isCropping ? 'newsEditor.crop.done' : 'newsEditor.crop.open')}
                    disabled={isLocked || !media}
                    onPress={() => setCropping(!isCropping)}
                />
            )}
        </View>
    );
};

export default CoverField;
