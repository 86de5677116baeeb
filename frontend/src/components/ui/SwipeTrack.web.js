import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import {
    browserStyles,
    getSlide,
    SWIPE_DISTANCE,
} from '../../styles/components/ui/SwipeTrackStyles';

const SLOP = 10;
const SETTLING = { duration: 150, easing: 'ease-in-out' };

// Swipeable cannot mirror in a browser, and would add its animation engine to the download.
const SwipeTrack = ({ backdrop, onSwiped, children }) => {
    const towardsStart = useDirection() === 'rtl' ? 1 : -1;
    // Null at rest: a transform on every row of a list costs the browser time in each frame.
    const [shift, setShift] = useState(null);
    const isSliding = shift !== null;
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
        setShift(distance * towardsStart);
    };

    const settle = ({ currentTarget }) => {
        const wasHeld = startX.current !== null;
        startX.current = null;
        if (!isSliding || !wasHeld) return;
        currentTarget.animate(getSlide(0), SETTLING).onfinish = () =>
            flushSync(() => setShift(null));
    };

    const release = (event) => {
        const isFarEnough = isSliding && getDistance(event) >= SWIPE_DISTANCE;
        settle(event);
        if (isFarEnough) onSwiped();
    };

    return (
        <div style={isSliding ? browserStyles.track : undefined}>
            {isSliding && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
            <div
                onPointerDown={press}
                onPointerMove={follow}
                onPointerUp={release}
                onPointerCancel={settle}
                onPointerLeave={settle}
                style={{ ...browserStyles.row, ...(isSliding && getSlide(shift)) }}
            >
                {children}
            </div>
        </div>
    );
};

export default SwipeTrack;
