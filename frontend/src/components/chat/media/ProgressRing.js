import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';

import { RING_RADIUS, styles } from '../../../styles/components/chat/media/ProgressRingStyles';

const SEGMENT_TURNS = Array.from({ length: 40 }, (_, index) => index / 40);
const SHORTEST_ARC = 0.15;
const SPIN = {
    toValue: 1,
    duration: 1600,
    easing: Easing.linear,
    isInteraction: false,
    useNativeDriver: Platform.OS !== 'web',
};

/** A turning arc inside its round parent. Drawn from strokes, since React Native has no arcs. */
const ProgressRing = ({ progress = 0, color }) => {
    const [spin] = useState(() => new Animated.Value(0));
    const rotate = spin.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });

    useEffect(() => {
        const animation = Animated.loop(Animated.timing(spin, SPIN));
        animation.start();
        return () => animation.stop();
    }, [spin]);

    const arc = SEGMENT_TURNS.filter((turn) => turn <= Math.max(progress, SHORTEST_ARC));
    return (
        <Animated.View style={[styles.ring, { transform: [{ rotate }] }]}>
            {arc.map((turn) => {
                const transform = [{ rotate: `${turn * 360}deg` }, { translateY: -RING_RADIUS }];
                return (
                    <View
                        key={turn}
                        style={[styles.segment, { backgroundColor: color, transform }]}
                    />
                );
            })}
        </Animated.View>
    );
};

export default ProgressRing;
