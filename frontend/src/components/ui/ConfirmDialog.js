import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { styles } from '../../styles/components/ui/ConfirmDialogStyles';

import AppText from './AppText';
import OverlayHost from './OverlayHost';
import PillButton from './PillButton';

/** Open while it is mounted. Either answer calls `onClose`. */
const ConfirmDialog = ({
    title,
    text,
    confirmLabel,
    cancelLabel,
    isDestructive,
    onConfirm,
    onClose,
}) => {
    const { t } = useTranslation();
    const confirm = () => {
        onClose();
        onConfirm();
    };
    return (
        <OverlayHost label={title} onClose={onClose}>
            <Modal
                visible
                onDismiss={onClose}
                overlayAccessibilityLabel={t('common.close')}
                style={styles.wrapper}
                contentContainerStyle={styles.dialog}
            >
                <ScrollView contentContainerStyle={styles.content}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {text ? <AppText tone="muted">{text}</AppText> : null}
                    <View style={styles.buttons}>
                        <PillButton
                            look="plain"
                            label={cancelLabel ?? t('common.cancel')}
                            onPress={onClose}
                        />
                        <PillButton
                            look={isDestructive ? 'danger' : 'filled'}
                            label={confirmLabel}
                            onPress={confirm}
                        />
                    </View>
                </ScrollView>
            </Modal>
        </OverlayHost>
    );
};

export default ConfirmDialog;
