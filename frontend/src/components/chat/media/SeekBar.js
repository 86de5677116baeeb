import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { WAVEFORM } from '../../../../../common/limits';
import { getSliderProps } from '../../../services/device/sliderProps';
import { styles } from '../../../styles/components/chat/media/SeekBarStyles';
import { countBars } from '../../../styles/components/chat/media/WaveformBarsStyles';
import { formatClock, formatDuration } from '../../../utils/mediaFormats';
import { fitBars } from '../../../utils/waveform';

import WaveformBars from './WaveformBars';

const DRAG_START_DISTANCE = 6;
const STEPS_ACROSS = 10;

/** A waveform that is tapped, dragged or stepped along. `children` sit beneath it. */
const SeekBar = ({ waveform, positionSec, durationSec, inks, onSeek, onLongPress, children }) => {
    const { t } = useTranslation();
    const [width, setWidth] = useState(0);
    const [draggedSec, setDraggedSec] = useState(null);
    const touch = useRef(null);
    const count = countBars(width);
    const heights = useMemo(
        () => fitBars(waveform ?? [], count).map((bar) => bar / WAVEFORM.peak),
        [waveform, count]
    );

    const clamp = (seconds) => Math.min(Math.max(seconds, 0), durationSec);
    const secondsAt = (pageX) => clamp(((pageX - touch.current.edge) / width) * durationSec);
    const stepSec = Math.ceil(durationSec / STEPS_ACROSS);
    const slider = getSliderProps((steps) => onSeek(clamp(positionSec + steps * stepSec)));

    const drag = {
        onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY, locationX } }) => {
            touch.current = { pageX, pageY, edge: pageX - locationX };
            return false;
        },
        onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) =>
            Math.abs(pageX - touch.current?.pageX) >
            Math.max(DRAG_START_DISTANCE, Math.abs(pageY - touch.current?.pageY)),
        onResponderGrant: () => true,
        onResponderTerminationRequest: () => false,
        onResponderMove: ({ nativeEvent }) => setDraggedSec(secondsAt(nativeEvent.pageX)),
        onResponderRelease: ({ nativeEvent }) => {
            onSeek(secondsAt(nativeEvent.pageX));
            touch.current = null;
            setDraggedSec(null);
        },
        onResponderTerminate: () => setDraggedSec(null),
    };
    const tap = () => {
        if (touch.current) onSeek(secondsAt(touch.current.pageX));
        touch.current = null;
    };

    return (
        <View
            {...drag}
            style={styles.track}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            <Pressable
                {...slider}
                aria-label={t('attachments.voice.position')}
                aria-valuemin={0}
                aria-valuemax={Math.round(durationSec)}
                aria-valuenow={Math.floor(clamp(positionSec))}
                aria-valuetext={t('attachments.voice.positionText', {
                    position: formatClock(clamp(positionSec)),
                    duration: formatDuration(durationSec),
                })}
                onPress={tap}
                onLongPress={onLongPress}
                style={[styles.slider, slider.style]}
            >
                <WaveformBars
                    heights={heights}
                    playedCount={Math.ceil(((draggedSec ?? positionSec) / durationSec) * count)}
                    color={inks.strong}
                    restColor={inks.faint}
                />
                <View style={styles.beneath}>{children}</View>
            </Pressable>
        </View>
    );
};

export default SeekBar;
