import { View } from 'react-native';

import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useVoicePlayback } from '../../../hooks/media/useVoicePlayback';
import { useDirection } from '../../../hooks/useDirection';
import { getInks } from '../../../styles/components/chat/media/MessageMediaStyles';
import { getSeekWidth, styles } from '../../../styles/components/chat/media/VoicePlayerStyles';
import { formatClock, formatDuration } from '../../../utils/media/mediaFormats';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

import ProgressRing from './ProgressRing';
import SeekBar from './SeekBar';

const SpeedButton = ({ rate, inks, ...rest }) => {
    const { t } = useRowTranslation();
    return (
        <Tappable aria-label={t('attachments.voice.speed', { rate })} style={styles.side} {...rest}>
            <View style={[styles.speed, { backgroundColor: inks.wash }]}>
                <AppText
                    variant="caption"
                    direction="ltr"
                    isCentred
                    maxFontSizeMultiplier={1.3}
                    style={[styles.speedText, { color: inks.strong }]}
                >
                    {`${rate}×`}
                </AppText>
            </View>
        </Tappable>
    );
};

/** `children` take the place of the speed button. A note that `isDraft` is shown on one line. */
const VoicePlayer = ({ note, waveform, isOwn, isUnheard, onLongPress, style, children }) => {
    const { t } = useRowTranslation();
    const isMirrored = useDirection() === 'rtl';
    const { isPlaying, isWaiting, positionSec, rate, toggle, seek, cycleRate } =
        useVoicePlayback(note);
    const { isDraft } = note;
    const inks = getInks(isOwn);
    const clock = (
        <AppText variant="caption" direction="ltr" style={[styles.clock, { color: inks.muted }]}>
            {isPlaying || positionSec > 0
                ? formatClock(positionSec)
                : formatDuration(note.durationSec)}
        </AppText>
    );
    const speed = (
        <SpeedButton
            isRepeatable
            rate={rate}
            inks={inks}
            onPress={cycleRate}
            onLongPress={onLongPress}
        />
    );

    return (
        <View style={[styles.player, isMirrored && styles.unmirrored, style]}>
            <Tappable
                aria-label={t(isPlaying ? 'attachments.pause' : 'attachments.play')}
                aria-busy={isWaiting}
                onPress={toggle}
                onLongPress={onLongPress}
                style={[styles.side, !isDraft && { backgroundColor: inks.strong }]}
            >
                <Glyph
                    name={isPlaying ? 'pause' : 'play'}
                    size={26}
                    color={isDraft ? inks.strong : inks.onStrong}
                />
                {isWaiting && !isDraft && <ProgressRing color={inks.onStrong} />}
            </Tappable>
            {isUnheard && (
                <View
                    accessible
                    role="img"
                    aria-label={t('attachments.voice.unheard')}
                    style={styles.unheard}
                />
            )}
            <SeekBar
                waveform={waveform}
                expectedWidth={getSeekWidth(style)}
                positionSec={positionSec}
                durationSec={Math.max(note.durationSec, 1)}
                inks={inks}
                onSeek={seek}
                onLongPress={onLongPress}
            >
                {!isDraft && clock}
            </SeekBar>
            {isDraft ? <View style={styles.side}>{clock}</View> : children || speed}
        </View>
    );
};

export default VoicePlayer;
