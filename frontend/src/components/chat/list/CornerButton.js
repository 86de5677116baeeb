import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/chat/list/RoomListStyles';
import { shortenCount } from '../../../utils/chat/unreadLabel';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

/** A round button over the list's corner, with a `count` on it unless that is 0. */
const CornerButton = ({ icon, iconSize, label, count, onPress, style }) => (
    <Tappable
        aria-label={label}
        aria-live="polite"
        onPress={onPress}
        style={[styles.latest, style]}
    >
        <Glyph name={icon} size={iconSize} color={colors.primary} />
        {count > 0 && (
            <AppText
                variant="caption"
                tone="inverse"
                direction="ltr"
                isCentred
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.count}
            >
                {shortenCount(count)}
            </AppText>
        )}
    </Tappable>
);

export default CornerButton;
