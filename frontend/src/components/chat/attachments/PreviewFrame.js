import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../constants/theme';
import { useLatest } from '../../../hooks/useLatest';
import { takeBackButton } from '../../../services/device/interaction/backButton';
import { styles } from '../../../styles/components/chat/attachments/AttachmentPreviewStyles';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import OverlayHost from '../../ui/overlays/OverlayHost';

/** A black page over the whole screen. `actions` follow its title, and `overlay` opens above it. */
const PreviewFrame = ({ label, title = label, actions, foot, overlay, onClose, children }) => {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const close = useLatest(onClose);

    // Taken once, so that whatever opens later has the button first.
    useEffect(() => takeBackButton(close), [close]);

    return (
        <OverlayHost label={label} onClose={close}>
            <View accessibilityViewIsModal onAccessibilityEscape={close} style={styles.backdrop}>
                <StatusBar style="light" />
                <View style={[styles.column, { marginTop: top }]}>
                    <View style={styles.heading}>
                        <GlyphButton
                            icon="close"
                            label={t('common.close')}
                            color={colors.onPrimary}
                            onPress={close}
                        />
                        <AppText
                            role="heading"
                            variant="strong"
                            tone="inverse"
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                        {actions}
                    </View>
                    {children}
                    <View style={[styles.foot, { marginBottom: bottom }]}>{foot}</View>
                </View>
            </View>
            {overlay}
        </OverlayHost>
    );
};

export default PreviewFrame;
