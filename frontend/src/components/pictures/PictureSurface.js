import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const FADE_MS = 150;

/** Fills its parent with the blur of a `thumbhash`, until the `source` of this `url` has loaded. */
const PictureSurface = ({ url, thumbhash, fit, position, ...loading }) => (
    <Image
        {...loading}
        accessibilityLabel=""
        recyclingKey={url}
        placeholder={thumbhash ? { thumbhash } : null}
        contentFit={fit}
        contentPosition={position}
        placeholderContentFit={fit}
        cachePolicy="memory-disk"
        transition={FADE_MS}
        style={StyleSheet.absoluteFill}
    />
);

export default PictureSurface;
