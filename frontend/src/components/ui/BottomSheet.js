import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../styles/components/ui/BottomSheetStyles';

import AppText from './AppText';
import OverlayHost from './OverlayHost';

/** Open while it is mounted. `title` names it; `isTitleHidden` leaves that to screen readers. */
const BottomSheet = ({ title, isTitleHidden, onClose, children }) => {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    return (
        <OverlayHost label={title} onClose={onClose}>
            <Modal
                visible
                onDismiss={onClose}
                overlayAccessibilityLabel={t('common.close')}
                style={styles.wrapper}
                contentContainerStyle={[styles.sheet, { paddingBottom: bottom }]}
            >
                <ScrollView
                    contentContainerStyle={styles.content}
                    keyboardShouldPersistTaps="handled"
                >
                    {!isTitleHidden && (
                        <AppText role="heading" variant="subtitle" style={styles.title}>
                            {title}
                        </AppText>
                    )}
                    {children}
                </ScrollView>
            </Modal>
        </OverlayHost>
    );
};

export default BottomSheet;
