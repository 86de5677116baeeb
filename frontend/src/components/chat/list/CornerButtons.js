import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { loadOlderToMe, selectToMeGap, selectUnreadToMe } from '../../../store/room/mentions';
import { selectUnreadCount } from '../../../store/room/roomSelectors';
import { selectIsCaughtUp } from '../../../store/room/roomSlice';
import { styles } from '../../../styles/components/chat/list/RoomListStyles';
import { describeUnread, shortenCount } from '../../../utils/chat/unreadLabel';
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

/** Leads down to the latest message, or first back to the place that a jump left. */
export const LatestButton = ({ countsUnread, leadsBack, onPress }) => {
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

/** Leads to the first unread mention of the member, or reply to them, after `afterSeq`. */
export const MentionsButton = ({ afterSeq, onJump }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const seqs = useSelector(selectUnreadToMe).filter((seq) => seq > afterSeq);
    const gap = useSelector(selectToMeGap);
    const isCaughtUp = useSelector(selectIsCaughtUp);

    // After a failure it counts those that are loaded, until the next connection.
    useEffect(() => {
        if (gap && isCaughtUp) dispatch(loadOlderToMe()).catch(() => {});
    }, [dispatch, gap, isCaughtUp]);

    if (seqs.length === 0) return null;
    return (
        <CornerButton
            icon="at"
            iconSize={24}
            label={t('chat.mentions.unread', { count: seqs.length })}
            count={seqs.length}
            onPress={() => onJump(seqs[0])}
            style={styles.mentions}
        />
    );
};
