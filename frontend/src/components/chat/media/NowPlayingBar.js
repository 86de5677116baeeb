import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useVoicePlayback } from '../../../hooks/media/useVoicePlayback';
import { keepScreenAwake } from '../../../services/device/screenWake';
import { stopVoice } from '../../../services/voicePlayback';
import { styles } from '../../../styles/components/chat/media/NowPlayingBarStyles';
import { formatClock, formatDuration } from '../../../utils/media/mediaFormats';
import PersonName from '../../accounts/PersonName';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';

/** Keeps a voice note's controls in reach wherever its `row` is. Without that row, it stops. */
const NowPlayingBar = ({ note, row }) => {
    const { t } = useTranslation();
    const { isPlaying, positionSec, toggle } = useVoicePlayback(note);
    const isGone = !row;

    useEffect(() => void (isGone && stopVoice()), [isGone]);
    useEffect(() => (isPlaying ? keepScreenAwake('voice') : undefined), [isPlaying]);

    if (isGone) return null;
    return (
        <View role="group" aria-label={t('attachments.voice.nowPlaying')} style={styles.bar}>
            <GlyphButton
                icon={isPlaying ? 'pause' : 'play'}
                color={colors.primary}
                label={t(isPlaying ? 'attachments.voice.pause' : 'attachments.voice.resume')}
                onPress={toggle}
            />
            <PersonName person={row.sender} style={styles.sender} />
            <AppText variant="caption" tone="muted" direction="ltr" style={styles.clock}>
                {`${formatClock(positionSec)} / ${formatDuration(note.durationSec)}`}
            </AppText>
            <GlyphButton
                icon="close"
                size={20}
                label={t('attachments.voice.stopPlaying')}
                onPress={stopVoice}
            />
        </View>
    );
};

export default NowPlayingBar;
