import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/chat/recorder/RecordButtonStyles';
import { toLoudness } from '../../../utils/media/waveform';
import Glyph from '../../ui/Glyph';

import HoldTarget from './HoldTarget';

const HELD_SCALE = 1.35;

/** The microphone. It stays one element as it turns into Send, so a finger or the focus stays on it. */
const RecordButton = ({ phase, isBlocked, amplitude = 0, slide, ...rest }) => {
    const { t } = useTranslation();
    const isHeld = phase === 'held';
    const isSend = phase === 'locked' || phase === 'kept';
    const microphone = isBlocked ? 'microphone-off' : 'microphone';
    const following = { transform: [{ translateX: slide.x }, { translateY: -slide.up }] };
    const pulsing = { transform: [{ scale: HELD_SCALE + toLoudness(amplitude) / 2 }] };

    return (
        <HoldTarget
            label={t(isSend ? 'attachments.voice.send' : 'attachments.voice.record')}
            isDisabled={isBlocked}
            {...rest}
        >
            {isHeld && (
                <View style={styles.lock}>
                    <Glyph name="lock-outline" size={20} color={colors.primary} />
                    <Glyph name="chevron-up" size={20} />
                </View>
            )}
            <View style={[styles.face, isHeld && following]}>
                {isHeld && <View style={[styles.disc, styles.halo, pulsing]} />}
                <View
                    style={[
                        styles.disc,
                        isBlocked && styles.blocked,
                        isHeld && { transform: [{ scale: HELD_SCALE }] },
                    ]}
                />
                <Glyph
                    name={isSend ? 'send' : microphone}
                    size={isSend ? 20 : 24}
                    color={isBlocked ? colors.outline : colors.onPrimary}
                />
            </View>
        </HoldTarget>
    );
};

export default RecordButton;
