import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUnreadCount } from '../../../store/room/roomSelectors';
import { describeUnread } from '../../../utils/chat/unreadLabel';

import CornerButton from './CornerButton';

/** Leads down to the latest message, or first back to the place that a jump left. */
const LatestButton = ({ countsUnread, leadsBack, onPress }) => {
    const { t } = useTranslation();
    const count = useSelector(selectUnreadCount);
    const hasCount = countsUnread && !leadsBack && count > 0;
    const destination = t(leadsBack ? 'chat.goBackToPlace' : 'chat.goToLatest');
    return (
        <CornerButton
            icon="chevron-down"
            iconSize={28}
            label={hasCount ? describeUnread(t, 'newMessages', count) : destination}
            count={hasCount ? count : 0}
            onPress={onPress}
        />
    );
};

export default LatestButton;
