import { useRef, useState } from 'react';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { getPulledStyle, styles } from '../../styles/components/lists/PullToRefreshStyles';
import Glyph from '../ui/Glyph';
import Spinner from '../ui/Spinner';

const FULL_PULL_PX = 120;

// react-native-web's RefreshControl does nothing. Like it, this is wrapped around the scroller.
const PullToRefresh = ({ refreshing, onRefresh, children }) => {
    const startY = useRef(null);
    const [pull, setPull] = useState(0);

    const start = ({ currentTarget, touches }) => {
        const isAtTop = currentTarget.firstChild.scrollTop <= 0;
        startY.current = isAtTop && touches.length === 1 && !refreshing ? touches[0].clientY : null;
    };
    const move = ({ touches }) => {
        if (startY.current === null) return;
        const distance = touches[0].clientY - startY.current;
        if (distance < 0) startY.current = null;
        setPull(Math.min(1, Math.max(0, distance) / FULL_PULL_PX));
    };
    const release = () => {
        setPull(0);
        if (pull === 1) onRefresh();
    };

    return (
        <View
            onTouchStart={start}
            onTouchMove={move}
            onTouchEnd={release}
            onTouchCancel={() => setPull(0)}
            style={styles.area}
        >
            {children}
            {(refreshing || pull > 0) && (
                <View style={[styles.disc, getPulledStyle(refreshing ? 1 : pull)]}>
                    {refreshing ? <Spinner /> : <Glyph name="refresh" color={colors.primary} />}
                </View>
            )}
        </View>
    );
};

export default PullToRefresh;
