import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { CANCEL_DISTANCE } from '../../../hooks/media/useHoldGesture';
import { countBars } from '../../../styles/components/chat/media/WaveformBarsStyles';
import { styles } from '../../../styles/components/chat/recorder/RecordingBarStyles';
import { formatClock } from '../../../utils/media/mediaFormats';
import { toLoudness } from '../../../utils/media/waveform';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Glyph from '../../ui/Glyph';
import VoicePlayer from '../media/VoicePlayer';
import WaveformBars from '../media/WaveformBars';

const Timer = ({ seconds }) => {
    const { t } = useTranslation();
    const clock = formatClock(seconds);
    return (
        <View
            accessible
            role="timer"
            aria-label={`${t('attachments.voice.recording')} ${clock}`}
            style={styles.timer}
        >
            <View style={[styles.dot, seconds % 1 > 0.6 && styles.dotDimmed]} />
            <AppText variant="strong" numberOfLines={1} style={styles.clock}>
                {clock}
            </AppText>
        </View>
    );
};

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

const SlideHint = ({ slide }) => {
    const { t } = useTranslation();
    const following = {
        opacity: 1 - slide.towardsStart / CANCEL_DISTANCE,
        transform: [{ translateX: slide.x / 3 }],
    };
    return (
        <View style={[styles.slideHint, following]}>
            <Glyph name="chevron-left" size={20} />
            <AppText variant="small" tone="muted" numberOfLines={1} style={styles.slideText}>
                {t('attachments.voice.slideToCancel')}
            </AppText>
        </View>
    );
};

/** Covers the composer's row, and leaves room at the end for the microphone. */
const RecordingBar = ({ recording, slide }) => {
    const { t } = useTranslation();
    const { phase, seconds, amplitudes, attachment, discard, keep } = recording;

    if (phase === 'held') {
        return (
            <View style={[styles.bar, styles.held]}>
                <Timer seconds={seconds} />
                <LiveLevel amplitudes={amplitudes} style={styles.level} />
                <SlideHint slide={slide} />
            </View>
        );
    }
    return (
        <View style={styles.bar}>
            <GlyphButton
                icon="trash-can-outline"
                label={t('attachments.voice.discard')}
                onPress={discard}
            />
            {attachment ? (
                <VoicePlayer
                    note={{
                        key: attachment.file.uri,
                        url: attachment.file.uri,
                        durationSec: attachment.file.durationSec,
                        isDraft: true,
                    }}
                    waveform={attachment.waveform}
                    style={styles.field}
                />
            ) : (
                <View style={[styles.field, styles.live]}>
                    <Timer seconds={seconds} />
                    <LiveLevel amplitudes={amplitudes} style={styles.level} />
                    <GlyphButton
                        icon="stop-circle-outline"
                        size={28}
                        color={colors.error}
                        label={t('attachments.voice.stop')}
                        onPress={keep}
                    />
                </View>
            )}
        </View>
    );
};

export default RecordingBar;
