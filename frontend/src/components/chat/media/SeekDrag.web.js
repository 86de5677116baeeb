import { useRef } from 'react';
import { View } from 'react-native';

import { DRAG_START_DISTANCE } from '../../../styles/components/chat/media/SeekBarStyles';

const keepFromSwipe = (event) => event.stopPropagation();

const SeekDrag = ({ onTouch, onMove, onDrop, onCancel, ...view }) => {
    const touch = useRef(null);
    return (
        <View
            {...view}
            onPointerDown={keepFromSwipe}
            onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY, locationX } }) => {
                touch.current = { pageX, pageY, edge: pageX - locationX };
                onTouch(locationX);
                return false;
            }}
            onMoveShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) =>
                Math.abs(pageX - touch.current?.pageX) >
                Math.max(DRAG_START_DISTANCE, Math.abs(pageY - touch.current?.pageY))
            }
            onResponderTerminationRequest={() => false}
            onResponderMove={({ nativeEvent }) => onMove(nativeEvent.pageX - touch.current.edge)}
            onResponderRelease={({ nativeEvent }) => {
                onDrop(nativeEvent.pageX - touch.current.edge);
                touch.current = null;
            }}
            onResponderTerminate={onCancel}
        />
    );
};

export default SeekDrag;
