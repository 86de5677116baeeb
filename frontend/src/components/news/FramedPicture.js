import { StyleSheet, View } from 'react-native';

import { styles } from '../../styles/components/news/NewsGalleryStyles';
import { fitInside, isLongPicture, MOST_ENLARGEMENT } from '../../utils/media/pictureSizes';
import Picture from '../pictures/Picture';
import PictureSurface from '../pictures/PictureSurface';

// A sliver of blur at each side looks like a mistake, so such a picture is cropped instead.
const NEARLY_SAME_SHAPE = 1.15;

const nearlyFills = (shown, box) =>
    Math.max(box.width / shown.width, box.height / shown.height) <= NEARLY_SAME_SHAPE;

/** A whole picture, or the top of a long one, in a box of this `size`. Its blur fills what it leaves. */
const FramedPicture = ({ media, isFull, size }) => {
    const shown = fitInside(media, size, MOST_ENLARGEMENT);
    if (!media.width || isLongPicture(media) || nearlyFills(shown, size)) {
        return <Picture media={media} isFull={isFull} style={size} />;
    }
    return (
        <View style={[styles.frame, size]}>
            <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
                <PictureSurface thumbhash={media.placeholder} fit="cover" />
            </View>
            <Picture media={media} isFull={isFull} style={shown} />
        </View>
    );
};

export default FramedPicture;
