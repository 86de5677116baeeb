import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { styles } from '../../styles/components/news/NewsGalleryStyles';
import Picture from '../common/Picture';

/** The whole picture, uncropped. Its own blur fills what it leaves of the box that `style` gives. */
const FramedPicture = ({ media, isFull, style }) => (
    <View style={style}>
        <Image
            accessibilityLabel=""
            placeholder={media.placeholder ? { thumbhash: media.placeholder } : null}
            placeholderContentFit="cover"
            style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Picture media={media} isFull={isFull} fit="contain" style={StyleSheet.absoluteFill} />
    </View>
);

export default FramedPicture;
