import { useRef, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDirection } from '../../hooks/useDirection';
import { getReadingRoom, styles } from '../../styles/components/pictures/PictureViewerStyles';
import { getReadingSize } from '../../utils/media/pictureSizes';

import Picture from './Picture';

const TURNING_DISTANCE = 80;

const toPoint = ({ nativeEvent }) => {
    const [{ pageX, pageY }] = nativeEvent.changedTouches;
    return { pageX, pageY };
};

/** A picture at reading width, which scrolls. The gallery would take a scroll for a pull to close. */
const LongPicture = ({ picture, label, onStep, onTap }) => {
    const forward = useDirection() === 'rtl' ? 1 : -1;
    const insets = useSafeAreaInsets();
    const [stage, setStage] = useState(null);
    const start = useRef(null);

    // Two fingers are zooming.
    const noteStart = (event) => {
        start.current = event.nativeEvent.touches.length === 1 ? toPoint(event) : null;
    };
    const finishSwipe = (event) => {
        if (!start.current) return;
        const end = toPoint(event);
        const across = end.pageX - start.current.pageX;
        const along = Math.abs(end.pageY - start.current.pageY);
        if (Math.abs(across) > Math.max(TURNING_DISTANCE, 2 * along))
            onStep(Math.sign(across) * forward);
    };

    return (
        <ScrollView
            testID="long-picture"
            tabIndex={0}
            indicatorStyle="white"
            onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
            onTouchStart={noteStart}
            onTouchEnd={finishSwipe}
            style={[styles.stage, styles.backdrop]}
            contentContainerStyle={[styles.page, getReadingRoom(insets)]}
        >
            {stage && (
                <Pressable accessible={false} tabIndex={-1} onPress={onTap}>
                    <Picture
                        media={picture}
                        isFull
                        label={label}
                        style={getReadingSize(picture, stage)}
                    />
                </Pressable>
            )}
        </ScrollView>
    );
};

export default LongPicture;
