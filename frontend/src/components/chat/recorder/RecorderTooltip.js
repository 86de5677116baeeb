import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { styles } from '../../../styles/components/chat/recorder/RecorderTooltipStyles';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';

// After these the member need only press again.
const HINTS = {
    too_short: 'attachments.voice.holdHint',
    microphone_not_allowed: 'attachments.voice.notAllowed',
};

/** Points at the microphone. `problem` is 'too_short' or a failure's code. */
const RecorderTooltip = ({ problem, onHandsFree }) => {
    const { t } = useTranslation();
    const action = {
        too_short: { label: t('attachments.voice.handsFree'), onPress: onHandsFree },
        microphone_denied: {
            label: t('common.openSettings'),
            onPress: () => Linking.openSettings(),
        },
    }[problem];
    const text = t(HINTS[problem] ?? [`failures.${problem}`, 'failures.microphone_busy']);

    return (
        <View style={styles.tooltip}>
            <AppText
                role="tooltip"
                aria-live="polite"
                variant="small"
                tone="inverse"
                style={styles.reason}
            >
                {text}
            </AppText>
            {action && (
                <Tappable onPress={action.onPress} style={styles.action}>
                    <AppText variant="label" tone="inverseMuted">
                        {action.label}
                    </AppText>
                </Tappable>
            )}
            <View style={styles.arrow} />
        </View>
    );
};

export default RecorderTooltip;
