import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';

import OverlayHost from './OverlayHost';

/** A card that scrolls, over the dimmed screen. `placement` lays it out there, and `style` draws it. */
const OverlayCard = ({ label, placement, style, onClose, ...scroller }) => {
    const { t } = useTranslation();
    return (
        <OverlayHost label={label} onClose={onClose}>
            <Modal
                visible
                onDismiss={onClose}
                overlayAccessibilityLabel={t('common.close')}
                style={placement}
                contentContainerStyle={style}
            >
                <ScrollView keyboardShouldPersistTaps="handled" {...scroller} />
            </Modal>
        </OverlayHost>
    );
};

export default OverlayCard;
