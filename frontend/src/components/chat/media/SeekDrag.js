import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DRAG_START_DISTANCE } from '../../../styles/components/chat/media/SeekBarStyles';

/**
 * A View that tells how far along it a sideways drag is. A card's swipe takes the touch from any
 * of React Native's responders, and gives way only to a gesture that starts sooner.
 */
const SeekDrag = ({ onTouch, onMove, onDrop, onCancel, onResize, ...view }) => {
    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
        .onUpdate(({ x }) => onMove(x))
        .onEnd(({ x }, isWhole) => (isWhole ? onDrop(x) : onCancel()));
    return (
        <GestureDetector gesture={drag}>
            <View
                {...view}
                onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}
                onTouchStart={({ nativeEvent }) => onTouch(nativeEvent.locationX)}
            />
        </GestureDetector>
    );
};

export default SeekDrag;
