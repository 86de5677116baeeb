import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNoticeOffset } from '../../../hooks/useNoticeOffset';
import { useHasOverlay } from '../../../hooks/useOverlayStack';
import { styles } from '../../../styles/components/ui/overlays/NoticeBarStyles';
import AppText from '../AppText';
import GlyphButton from '../buttons/GlyphButton';
import PillButton from '../buttons/PillButton';

/**
 * Floats beneath the header: Back is above it, and main buttons and the newest message are at the
 * foot of the screen. `action` is `{ label, onPress }`.
 */
const NoticeBar = ({ text, action, onDismiss, ...rest }) => {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const offset = useNoticeOffset();
    const hasOverlay = useHasOverlay();
    useAnnouncement(action ? `${text} ${action.label}` : text);

    return (
        <View style={[styles.layer, { top: hasOverlay ? top : top + offset }]}>
            <View style={styles.bar} {...rest}>
                <AppText role="status" variant="small" tone="inverse" style={styles.text}>
                    {text}
                </AppText>
                {action && <PillButton look="onNavy" style={styles.action} {...action} />}
                <GlyphButton
                    icon="close"
                    size={20}
                    color={colors.onPrimary}
                    label={t('common.hideNotice')}
                    onPress={onDismiss}
                />
            </View>
        </View>
    );
};

export default NoticeBar;
