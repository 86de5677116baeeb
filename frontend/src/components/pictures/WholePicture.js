import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { styles } from '../../styles/components/pictures/PictureStyles';
import { fitInside, MOST_ENLARGEMENT } from '../../utils/media/pictureSizes';

import Picture from './Picture';

/** All of a picture, in the middle of the room that `style` gives it. */
const WholePicture = ({ style, ...picture }) => {
    const [room, setRoom] = useState(null);
    const isSized = room && picture.media.width;
    return (
        <View
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
            style={[styles.centred, style]}
        >
            <Picture
                {...picture}
                fit={isSized ? 'cover' : 'contain'}
                style={[
                    styles.floating,
                    isSized
                        ? fitInside(picture.media, room, MOST_ENLARGEMENT)
                        : StyleSheet.absoluteFill,
                ]}
            />
        </View>
    );
};

export default WholePicture;
