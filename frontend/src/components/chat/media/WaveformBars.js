import { memo } from 'react';
import { View } from 'react-native';

import { useDirection } from '../../../hooks/useDirection';
import { getBarHeight, styles } from '../../../styles/components/chat/media/WaveformBarsStyles';

/** `heights` run from 0 to 1. Like every timeline, it runs left to right in both languages. */
const WaveformBars = ({ heights, playedCount = heights.length, color, restColor }) => (
    <View style={[styles.bars, useDirection() === 'rtl' && styles.unmirrored]}>
        {heights.map((height, index) => (
            <View
                key={index}
                style={[
                    styles.bar,
                    {
                        height: getBarHeight(height),
                        backgroundColor: index < playedCount ? color : restColor,
                    },
                ]}
            />
        ))}
    </View>
);

export default memo(WaveformBars);
