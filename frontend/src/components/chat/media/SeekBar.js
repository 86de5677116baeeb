import { useMemo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { WAVEFORM } from '../../../../../common/limits';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { getSliderProps } from '../../../services/device/interaction/sliderProps';
import { styles } from '../../../styles/components/chat/media/SeekBarStyles';
import { countBars } from '../../../styles/components/chat/media/WaveformBarsStyles';
import { formatClock, formatDuration } from '../../../utils/media/mediaFormats';
import { fitBars } from '../../../utils/media/waveform';

import SeekDrag from './SeekDrag';
import WaveformBars from './WaveformBars';

const STEPS_ACROSS = 10;

/**
 * A waveform that is tapped, dragged or stepped along. `children` sit beneath it. With the right
 * `expectedWidth` it is drawn once, and not again when it has been measured.
 */
const SeekBar = ({
    waveform,
    expectedWidth,
    positionSec,
    durationSec,
    inks,
    onSeek,
    onLongPress,
    children,
}) => {
    const { t } = useRowTranslation();
    const [width, setWidth] = useState(expectedWidth);
    const [draggedSec, setDraggedSec] = useState(null);
    const touchedX = useRef(null);
    const count = countBars(width);
    const heights = useMemo(
        () => fitBars(waveform ?? [], count).map((bar) => bar / WAVEFORM.peak),
        [waveform, count]
    );

    const clamp = (seconds) => Math.min(Math.max(seconds, 0), durationSec);
    const secondsAt = (x) => clamp((x / width) * durationSec);
    const stepSec = Math.ceil(durationSec / STEPS_ACROSS);
    const slider = getSliderProps((steps) => onSeek(clamp(positionSec + steps * stepSec)));

    const endTouch = (x) => {
        if (x !== null) onSeek(secondsAt(x));
        touchedX.current = null;
        setDraggedSec(null);
    };

    return (
        <SeekDrag
            onTouch={(x) => (touchedX.current = x)}
            onMove={(x) => setDraggedSec(secondsAt(x))}
            onDrop={endTouch}
            onCancel={() => endTouch(null)}
            style={styles.track}
            onResize={(size) => setWidth(size.width || width)}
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
                onPress={() => endTouch(touchedX.current)}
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
        </SeekDrag>
    );
};

export default SeekBar;
