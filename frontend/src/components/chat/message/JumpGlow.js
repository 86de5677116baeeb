import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { styles } from '../../../styles/components/chat/message/MessageRowStyles';

const FADE = { toValue: 0, delay: 1500, duration: 1000, useNativeDriver: false };

// A row is mounted anew each time that a scroll returns to it.
const fadedJumps = new WeakSet();

/** Lights up the row that a `jump` has led to, then fades. */
const JumpGlow = ({ jump }) => {
    const [opacity] = useState(() => new Animated.Value(fadedJumps.has(jump) ? 0 : 1));
    useEffect(() => {
        if (fadedJumps.has(jump)) return;
        opacity.setValue(1);
        const fade = Animated.timing(opacity, FADE);
        fade.start(({ finished }) => finished && fadedJumps.add(jump));
        return fade.stop;
    }, [jump, opacity]);
    return <Animated.View style={[styles.glow, { opacity }]} />;
};

export default JumpGlow;
