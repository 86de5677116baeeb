import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { styles, SWIPE_DISTANCE } from '../../styles/components/ui/SwipeTrackStyles';

const SLOP = 10;

// Swipeable cannot mirror in a browser, and would add its animation engine to the download.
const SwipeTrack = ({ backdrop, onSwiped, children }) => {
    const towardsStart = useDirection() === 'rtl' ? 1 : -1;
    const [shift] = useState(() => new Animated.Value(0));
    const [isSliding, setSliding] = useState(false);
    const startX = useRef(null);

    const getDistance = ({ clientX }) =>
        startX.current === null ? 0 : Math.max(0, (clientX - startX.current) * towardsStart);

    const press = (event) => {
        // Events also bubble up from overlays that the row has opened.
        if (event.currentTarget.contains(event.target)) startX.current = event.clientX;
    };

    const follow = (event) => {
        const distance = getDistance(event);
        if (!event.buttons || (!isSliding && distance < SLOP)) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        setSliding(true);
        shift.setValue(distance * towardsStart);
    };

    const settle = () => {
        startX.current = null;
        if (!isSliding) return;
        Animated.timing(shift, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
            setSliding(false)
        );
    };

    const release = (event) => {
        const isFarEnough = isSliding && getDistance(event) >= SWIPE_DISTANCE;
        settle();
        if (isFarEnough) onSwiped();
    };

    return (
        <View>
            {isSliding && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
            <Animated.View
                onPointerDown={press}
                onPointerMove={follow}
                onPointerUp={release}
                onPointerCancel={settle}
                onPointerLeave={settle}
                style={[styles.browserRow, { transform: [{ translateX: shift }] }]}
            >
                {children}
            </Animated.View>
        </View>
    );
};

export default SwipeTrack;
