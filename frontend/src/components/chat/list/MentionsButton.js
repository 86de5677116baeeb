import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { loadOlderToMe, selectToMeGap, selectUnreadToMe } from '../../../store/room/mentions';
import { selectIsCaughtUp } from '../../../store/room/roomSlice';
import { styles } from '../../../styles/components/chat/list/RoomListStyles';

import CornerButton from './CornerButton';

/** Leads to the first unread mention of the member, or reply to them, after `afterSeq`. */
const MentionsButton = ({ afterSeq, onJump }) => {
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

export default MentionsButton;
