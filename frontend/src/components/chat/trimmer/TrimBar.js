import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, TOUCH_TARGET } from '../../../constants/theme';
import { useDirection } from '../../../hooks/useDirection';
import { getSliderProps } from '../../../services/device/interaction/sliderProps';
import { styles } from '../../../styles/components/chat/trimmer/TrimBarStyles';
import { formatDuration } from '../../../utils/media/mediaFormats';
import { moveEdge, stepEdge } from '../../../utils/media/trimRange';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';

const Handle = ({ edge, clip, range, secondsPerPoint, rowStyle, onChange }) => {
    const { t } = useTranslation();
    const grab = useRef(null);
    const slider = getSliderProps((steps) => onChange(stepEdge(clip, range, edge, steps), edge));

    const take = ({ nativeEvent }) => {
        grab.current = { x: nativeEvent.pageX, range };
    };
    const drag = ({ nativeEvent }) => {
        const { x, range: from } = grab.current;
        const seconds = from[edge] + (nativeEvent.pageX - x) * secondsPerPoint;
        onChange(moveEdge(clip, from, edge, seconds), edge);
    };

    return (
        <View
            {...slider}
            accessible
            tabIndex={0}
            aria-label={t(`attachments.trim.${edge}`)}
            aria-valuemin={0}
            aria-valuemax={Math.round(clip.durationSec)}
            aria-valuenow={Math.round(range[edge])}
            aria-valuetext={formatDuration(range[edge])}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={take}
            onResponderMove={drag}
            style={[styles.handle, rowStyle, styles[`${edge}Handle`], slider.style]}
        >
            <View style={styles.grip}>
                <View style={styles.notch} />
            </View>
        </View>
    );
};

const Stepper = ({ edge, clip, range, rowStyle, onChange }) => {
    const { t } = useTranslation();
    const renderStep = (icon, name, steps) => (
        <GlyphButton
            isRepeatable
            icon={icon}
            label={t(`attachments.trim.${edge}${name}`)}
            color={colors.onPrimary}
            size={20}
            onPress={() => onChange(stepEdge(clip, range, edge, steps), edge)}
        />
    );
    return (
        <View style={[styles.stepper, rowStyle]}>
            {renderStep('minus', 'Earlier', -1)}
            <View accessible aria-live="polite" style={styles.reading}>
                <AppText variant="caption" tone="inverseMuted" isCentred>
                    {t(`attachments.trim.${edge}`)}
                </AppText>
                <AppText variant="strong" tone="inverse" isCentred>
                    {formatDuration(range[edge])}
                </AppText>
            </View>
            {renderStep('plus', 'Later', 1)}
        </View>
    );
};

/**
 * The whole clip, with a handle on each side of the chosen `range`. Like a player's timeline, it
 * runs from left to right in Arabic too. `onChange` gets the new range and the edge that moved.
 */
const TrimBar = ({ clip, range, playedSec, onChange }) => {
    const [width, setWidth] = useState(0);
    const rowStyle = useDirection() === 'rtl' ? styles.unmirrored : styles.row;
    const secondsPerPoint = clip.durationSec / (width - 2 * TOUCH_TARGET);
    const shared = { clip, range, rowStyle, onChange };
    const { start, end } = range;

    return (
        <View>
            <View
                testID="trim-bar"
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={rowStyle}
            >
                <View style={styles.rail} />
                <View style={{ flex: start / clip.durationSec }} />
                <Handle edge="start" secondsPerPoint={secondsPerPoint} {...shared} />
                <View style={[styles.chosen, rowStyle, { flex: (end - start) / clip.durationSec }]}>
                    <View style={[styles.played, { flex: (playedSec - start) / (end - start) }]} />
                    <View style={{ flex: (end - playedSec) / (end - start) }} />
                </View>
                <Handle edge="end" secondsPerPoint={secondsPerPoint} {...shared} />
                <View style={{ flex: 1 - end / clip.durationSec }} />
            </View>
            <View style={[styles.steppers, rowStyle]}>
                <Stepper edge="start" {...shared} />
                <Stepper edge="end" {...shared} />
            </View>
        </View>
    );
};

export default TrimBar;
