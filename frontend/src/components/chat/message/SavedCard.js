import { memo } from 'react';
import { View } from 'react-native';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useDates } from '../../../hooks/useDates';
import { AVATAR_SIZE } from '../../../styles/components/chat/message/MessageRowStyles';
import { styles } from '../../../styles/components/chat/message/SavedCardStyles';
import PersonAvatar from '../../accounts/PersonAvatar';
import PersonName from '../../accounts/PersonName';
import SwipeToRemove from '../../lists/SwipeToRemove';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Tappable from '../../ui/buttons/Tappable';
import { FoldLine } from '../list/RoomMarkers';

import MessageContent from './MessageContent';

const SavedCard = ({ row, contentWidth, handlers }) => {
    const { t } = useRowTranslation();
    const dates = useDates();
    const { setSaved } = useRoomActions();

    return (
        <SwipeToRemove
            icon="bookmark-off-outline"
            label={t('chat.unsave')}
            onRemove={() => setSaved(row.id, false)}
        >
            {row.isBlocked ? (
                <View style={styles.fold}>
                    <FoldLine fold="blocked" />
                </View>
            ) : (
                <View style={styles.card}>
                    <View style={styles.byline}>
                        <PersonAvatar person={row.sender} size={AVATAR_SIZE} />
                        <View style={styles.names}>
                            <PersonName person={row.sender} />
                            <AppText variant="caption" tone="muted">
                                {dates.dayAndTime(row.createdAt)}
                            </AppText>
                        </View>
                        <GlyphButton
                            icon="dots-horizontal"
                            label={t('chat.actions')}
                            onPress={() => handlers.openActions(row)}
                        />
                    </View>
                    <MessageContent row={row} width={contentWidth} handlers={handlers} />
                    <Tappable onPress={() => handlers.jumpTo(row.seq)} style={styles.jump}>
                        <AppText variant="label" tone="primary">
                            {t('chat.showInChat')}
                        </AppText>
                    </Tappable>
                </View>
            )}
        </SwipeToRemove>
    );
};

export default memo(SavedCard);
