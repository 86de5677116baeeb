import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { selectUnreadCount } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/list/RoomListStyles';
import { describeUnread } from '../../../utils/chat/unreadLabel';
import GlyphButton from '../../ui/buttons/GlyphButton';
import PillButton from '../../ui/buttons/PillButton';

/** Leads down to the latest message, or first back to the place that a jump left. */
const LatestButton = ({ countsUnread, leadsBack, onPress }) => {
    const { t } = useTranslation();
    const count = useSelector(selectUnreadCount);
    return countsUnread && !leadsBack && count > 0 ? (
        <PillButton
            icon="arrow-down"
            label={describeUnread(t, 'newMessages', count)}
            aria-live="polite"
            onPress={onPress}
            style={styles.newMessages}
        />
    ) : (
        <GlyphButton
            icon="chevron-down"
            size={28}
            color={colors.primary}
            label={t(leadsBack ? 'chat.goBackToPlace' : 'chat.goToLatest')}
            onPress={onPress}
            style={styles.latest}
        />
    );
};

export default LatestButton;
