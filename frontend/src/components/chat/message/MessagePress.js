import { Pressable } from 'react-native';

/** Catches a tap and a long press. `children(isActive)`: a phone has no pointer to make a message active. */
const MessagePress = ({ onPress, onLongPress, style, children }) => (
    // Not one accessible element, or the links and buttons inside could not be reached.
    <Pressable
        accessible={false}
        delayLongPress={350}
        onPress={onPress}
        onLongPress={onLongPress}
        style={style}
    >
        {children(false)}
    </Pressable>
);

export default MessagePress;
