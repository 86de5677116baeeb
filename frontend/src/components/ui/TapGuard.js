import { useRef } from 'react';
import { View } from 'react-native';

import { beginTouch, endTouch, isNear, SECOND_TAP } from '../../services/secondTaps';
import { styles } from '../../styles/components/ui/TapGuardStyles';

const toTouch = ({ nativeEvent: { pageX, pageY, timestamp } }) => ({
    x: pageX,
    y: pageY,
    at: timestamp,
});

/**
 * Takes a second tap for itself, before any control inside is asked. Text fields and the picture
 * viewer's gestures get their touches from the system, so a double tap still selects and zooms.
 */
const TapGuard = ({ children }) => {
    const lastTap = useRef(null);

    const isSecondTap = (event) => {
        const touch = toTouch(event);
        const tap = lastTap.current;
        if (tap && isNear(tap, touch) && touch.at - tap.at <= SECOND_TAP.withinMs) return true;
        beginTouch(touch);
        return false;
    };

    const noteEnd = (event) => {
        const touch = toTouch(event);
        if (endTouch(touch)) lastTap.current = touch;
    };

    return (
        <View
            testID="tap-guard"
            onStartShouldSetResponderCapture={isSecondTap}
            onTouchEnd={noteEnd}
            style={styles.fill}
        >
            {children}
        </View>
    );
};

export default TapGuard;
