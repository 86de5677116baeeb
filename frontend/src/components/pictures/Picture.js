import { useState } from 'react';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import { rememberSeenPicture } from '../../services/device/media/mediaCache';
import { styles } from '../../styles/components/pictures/PictureStyles';
import { isOnServer } from '../../utils/media/mediaUrls';
import { findGround } from '../../utils/media/pictureGround';
import { isLongPicture } from '../../utils/media/pictureSizes';
import Glyph from '../ui/Glyph';

import PictureSurface from './PictureSurface';

const TOP = { left: '50%', top: '0%' };
const CENTRE = { left: '50%', top: '50%' };

const Layer = ({ url, isLastResort, onShown, ...surface }) => {
    const { source, attempt, hasFailed, onError, onLoad } = useMediaSource(url);
    const handleLoad = () => {
        onLoad();
        onShown?.();
        if (isOnServer(url)) rememberSeenPicture(url);
    };
    return (
        <>
            <PictureSurface
                key={attempt}
                url={url}
                source={hasFailed ? null : source}
                {...surface}
                onLoad={handleLoad}
                onError={onError}
            />
            {hasFailed && isLastResort && (
                <View style={styles.missing}>
                    <Glyph name="image-off-outline" size={20} color={colors.onPrimary} />
                </View>
            )}
        </>
    );
};

/**
 * Fills the box that `style` gives it, so nothing shifts as it loads. `media` is a Media, or
 * `{ url }` with a local file's `uri`. It shows the placeholder, then the preview, and with
 * `isFull` then the whole picture. Without a `label` it is decoration. `position` is
 * `{ left, top }` in percentages, which place a crop as CSS does.
 */
const Picture = ({ media, isFull, fit = 'cover', position, label, style }) => {
    const { url, previewUrl, placeholder } = media;
    const [shownUrl, setShownUrl] = useState(null);
    const addsFull = isFull && previewUrl && previewUrl !== url;
    // Only a JPEG is sure to hide the preview beneath it.
    const dropsPreview = addsFull && shownUrl === url && !url.endsWith('.jpg');
    const isCover = fit === 'cover';
    const crop = { fit, position: position ?? (isCover && isLongPicture(media) ? TOP : CENTRE) };
    const backgroundColor = isCover && findGround(media);
    const access = label ? { role: 'img', 'aria-label': label, accessible: true } : {};
    return (
        <View {...access} style={[styles.frame, style, backgroundColor && { backgroundColor }]}>
            {!dropsPreview && (
                <Layer
                    url={previewUrl ?? url}
                    thumbhash={placeholder}
                    {...crop}
                    isLastResort={shownUrl !== url}
                />
            )}
            {addsFull && <Layer url={url} {...crop} onShown={() => setShownUrl(url)} />}
        </View>
    );
};

export default Picture;
