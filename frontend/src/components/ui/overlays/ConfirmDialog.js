import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/overlays/ConfirmDialogStyles';
import AppText from '../AppText';
import PillButton from '../buttons/PillButton';

import OverlayCard from './OverlayCard';

/** Open while it is mounted. Either answer calls `onClose`. `children` go above the buttons. */
const ConfirmDialog = ({
    title,
    text,
    confirmLabel,
    cancelLabel,
    isDestructive,
    onConfirm,
    onClose,
    children,
}) => {
    const { t } = useTranslation();
    const confirm = () => {
        onClose();
        onConfirm();
    };
    return (
        <OverlayCard
            label={title}
            placement={styles.wrapper}
            style={styles.dialog}
            contentContainerStyle={styles.content}
            onClose={onClose}
        >
            <AppText role="heading" variant="title">
                {title}
            </AppText>
            {text ? <AppText tone="muted">{text}</AppText> : null}
            {children}
            <View style={styles.buttons}>
                <PillButton
                    look="plain"
                    label={cancelLabel ?? t('common.cancel')}
                    onPress={onClose}
                    style={styles.cancel}
                />
                <PillButton
                    look={isDestructive ? 'danger' : 'filled'}
                    label={confirmLabel}
                    onPress={confirm}
                />
            </View>
        </OverlayCard>
    );
};

export default ConfirmDialog;
