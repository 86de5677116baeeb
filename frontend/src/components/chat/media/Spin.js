import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { TURN_MS } from '../../../styles/components/chat/media/SpinStyles';

const TURN = {
    toValue: 1,
    duration: TURN_MS,
    easing: Easing.linear,
    isInteraction: false,
    useNativeDriver: true,
};

/** A view that turns without end. */
const Spin = ({ style, children }) => {
    const [turns] = useState(() => new Animated.Value(0));
    const rotate = turns.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });

    useEffect(() => {
        const animation = Animated.loop(Animated.timing(turns, TURN));
        animation.start();
        return () => animation.stop();
    }, [turns]);

    return <Animated.View style={[style, { transform: [{ rotate }] }]}>{children}</Animated.View>;
};

export default Spin;
