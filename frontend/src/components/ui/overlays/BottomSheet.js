import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../../styles/components/ui/overlays/BottomSheetStyles';
import AppText from '../AppText';

import OverlayCard from './OverlayCard';

/** Open while it is mounted. `title` names it; `isTitleHidden` leaves that to screen readers. */
const BottomSheet = ({ title, isTitleHidden, onClose, children }) => {
    const { bottom } = useSafeAreaInsets();
    return (
        <OverlayCard
            label={title}
            placement={styles.wrapper}
            style={[styles.sheet, { paddingBottom: bottom }]}
            contentContainerStyle={styles.content}
            onClose={onClose}
        >
            {!isTitleHidden && (
                <AppText role="heading" variant="subtitle" style={styles.title}>
                    {title}
                </AppText>
            )}
            {children}
        </OverlayCard>
    );
};

export default BottomSheet;
