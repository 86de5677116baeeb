import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useDates } from '../../../hooks/useDates';
import { styles } from '../../../styles/components/chat/message/MessageBubbleStyles';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';

const STATUS_ICONS = { pending: 'clock-outline', sent: 'check', failed: 'alert-circle' };

const Mark = ({ icon, labelKey, color }) => (
    <View accessible role="img" aria-label={useRowTranslation().t(labelKey)}>
        <Glyph name={icon} size={15} color={color} />
    </View>
);

/** A bubble's last line: whether it is pinned, saved or edited, its time and, on one's own, its status. */
const MessageStamp = ({ row, isOnNavy, hasDay, style }) => {
    const { t } = useRowTranslation();
    const dates = useDates();
    const color = isOnNavy ? colors.onPrimaryMuted : colors.textMuted;
    const status = row.hasPendingEdit ? 'pending' : row.localStatus;
    const time = hasDay ? dates.dayAndTime(row.createdAt) : dates.time(row.createdAt);

    return (
        <View style={[styles.stamp, style]}>
            {row.pinnedAt && <Mark icon="pin" labelKey="chat.pins.mark" color={color} />}
            {row.saved && <Mark icon="bookmark" labelKey="chat.savedMark" color={color} />}
            <AppText
                variant="caption"
                tone={isOnNavy ? 'inverseMuted' : 'muted'}
                style={styles.time}
            >
                {row.editedAt ? t('chat.edit.stamp', { time }) : time}
            </AppText>
            {isOnNavy && (
                <Mark
                    icon={STATUS_ICONS[status]}
                    labelKey={`chat.status.${status}`}
                    color={color}
                />
            )}
        </View>
    );
};

export default MessageStamp;
