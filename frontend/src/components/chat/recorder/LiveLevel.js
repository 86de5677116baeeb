import { useState } from 'react';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { countBars } from '../../../styles/components/chat/media/WaveformBarsStyles';
import { toLoudness } from '../../../utils/media/waveform';
import WaveformBars from '../media/WaveformBars';

/** The last moments of a recording, the newest at the right. */
const LiveLevel = ({ amplitudes, style }) => {
    const [count, setCount] = useState(1);
    const heights = Array.from({ length: count }, (_, bar) =>
        toLoudness(amplitudes[amplitudes.length - count + bar] ?? 0)
    );
    return (
        <View
            style={style}
            onLayout={({ nativeEvent }) => setCount(countBars(nativeEvent.layout.width))}
        >
            <WaveformBars heights={heights} color={colors.primary} />
        </View>
    );
};

export default LiveLevel;
