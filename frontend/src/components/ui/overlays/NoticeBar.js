import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBarsSize, useCountedBar } from '../../../hooks/useBarSizes';
import { useHasOverlay } from '../../../hooks/useOverlayStack';
import { styles } from '../../../styles/components/ui/overlays/NoticeBarStyles';
import AppText from '../AppText';
import GlyphButton from '../buttons/GlyphButton';
import PillButton from '../buttons/PillButton';

/**
 * If it `canDock` it has a strip of its own at the foot of the screen, and covers nothing. Otherwise,
 * and in the room, it floats beneath the header. `action` is `{ label, onPress }`.
 */
const NoticeBar = ({ text, action, onDismiss, canDock, ...rest }) => {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const [height, setHeight] = useState(0);
    const offset = useBarsSize('header');
    const tabsHeight = useBarsSize('tabs');
    const railWidth = useBarsSize('rail');
    const hasOverlay = useHasOverlay();
    const isDocked = canDock && offset === null;
    useCountedBar('notice', isDocked ? height : null);
    useAnnouncement(action ? `${text} ${action.label}` : text);

    // Tabs make room for it above their bar. Any other screen is simply shortened by it.
    const docked =
        tabsHeight === null ? { marginBottom: bottom } : [styles.over, { bottom: tabsHeight }];
    const floating = [styles.over, styles.floating, { top: hasOverlay ? top : top + offset }];
    return (
        <View
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            style={[
                styles.layer,
                isDocked ? docked : floating,
                !hasOverlay && { marginStart: railWidth },
            ]}
        >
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
