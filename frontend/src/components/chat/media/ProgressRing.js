import { View } from 'react-native';

import { RING_RADIUS, styles } from '../../../styles/components/chat/media/ProgressRingStyles';

import Spin from './Spin';

const SEGMENT_TURNS = Array.from({ length: 40 }, (_, index) => index / 40);
const SHORTEST_ARC = 0.15;

/** A turning arc inside its round parent. Drawn from strokes, since React Native has no arcs. */
const ProgressRing = ({ progress = 0, color }) => {
    const arc = SEGMENT_TURNS.filter((turn) => turn <= Math.max(progress, SHORTEST_ARC));
    return (
        <Spin style={styles.ring}>
            {arc.map((turn) => {
                const transform = [{ rotate: `${turn * 360}deg` }, { translateY: -RING_RADIUS }];
                return (
                    <View
                        key={turn}
                        style={[styles.segment, { backgroundColor: color, transform }]}
                    />
                );
            })}
        </Spin>
    );
};

export default ProgressRing;
