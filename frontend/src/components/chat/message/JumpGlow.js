import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { styles } from '../../../styles/components/chat/message/MessageRowStyles';

const FADE = { toValue: 0, delay: 1500, duration: 1000, useNativeDriver: false };

/** Lights up the row that a `jump` has led to, then fades. */
const JumpGlow = ({ jump }) => {
    const [opacity] = useState(() => new Animated.Value(1));
    useEffect(() => {
        opacity.setValue(1);
        const fade = Animated.timing(opacity, FADE);
        fade.start();
        return fade.stop;
    }, [jump, opacity]);
    return <Animated.View style={[styles.glow, { opacity }]} />;
};

export default JumpGlow;
