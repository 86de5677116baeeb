import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { selectUnreadCount } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/list/RoomListStyles';
import { describeUnread, shortenCount } from '../../../utils/chat/unreadLabel';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

/** Leads down to the latest message, or first back to the place that a jump left. */
const LatestButton = ({ countsUnread, leadsBack, onPress }) => {
    const { t } = useTranslation();
    const count = useSelector(selectUnreadCount);
    const hasCount = countsUnread && !leadsBack && count > 0;
    const destination = t(leadsBack ? 'chat.goBackToPlace' : 'chat.goToLatest');
    return (
        <Tappable
            aria-label={hasCount ? describeUnread(t, 'newMessages', count) : destination}
            aria-live="polite"
            onPress={onPress}
            style={styles.latest}
        >
            <Glyph name="chevron-down" size={28} color={colors.primary} />
            {hasCount && (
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
};

export default LatestButton;
