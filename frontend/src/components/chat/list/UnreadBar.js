import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUnreadCount } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/list/RoomListStyles';
import { describeUnread } from '../../../utils/chat/unreadLabel';
import PillButton from '../../ui/buttons/PillButton';

/** Counts the unread messages that a filter hides or a jump left above, and leads to the first. */
const UnreadBar = ({ isAbove, onPress }) => {
    const { t } = useTranslation();
    const count = useSelector(selectUnreadCount);
    if (count === 0) return null;
    return (
        <PillButton
            look="plain"
            icon={isAbove ? 'arrow-up' : 'chat-outline'}
            label={describeUnread(t, isAbove ? 'unreadAbove' : 'newMessages', count)}
            aria-live="polite"
            onPress={onPress}
            style={styles.unreadBar}
        />
    );
};

export default UnreadBar;
