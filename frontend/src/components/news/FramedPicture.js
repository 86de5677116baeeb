import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { styles } from '../../styles/components/news/NewsGalleryStyles';
import Picture from '../common/Picture';

// A sliver of blur at each side looks like a mistake, so such a picture is cropped instead.
const NEARLY_SAME_SHAPE = 1.15;

const nearlyFills = (picture, box) => {
    const ratio = (picture.width / picture.height) * (box.height / box.width);
    return Math.max(ratio, 1 / ratio) <= NEARLY_SAME_SHAPE;
};

/** A whole picture in a box of this `size`. Its own blur fills what it leaves. */
const FramedPicture = ({ media, isFull, size }) =>
    nearlyFills(media, size) ? (
        <Picture media={media} isFull={isFull} style={size} />
    ) : (
        <View style={size}>
            <Image
                accessibilityLabel=""
                placeholder={{ thumbhash: media.placeholder }}
                placeholderContentFit="cover"
                style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
            <Picture media={media} isFull={isFull} fit="contain" style={StyleSheet.absoluteFill} />
        </View>
    );

export default FramedPicture;
