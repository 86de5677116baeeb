import { useRef } from 'react';
import { View } from 'react-native';

import { useElementSize } from '../../../hooks/browser/useElementSize';
import { DRAG_START_DISTANCE } from '../../../styles/components/chat/media/SeekBarStyles';

const keepFromSwipe = (event) => event.stopPropagation();

const SeekDrag = ({ onTouch, onMove, onDrop, onCancel, onResize, ...view }) => {
    const touch = useRef(null);
    const track = useRef(null);
    useElementSize(track, onResize);
    return (
        <View
            {...view}
            ref={track}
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
