import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useDates } from '../../../hooks/useDates';
import { MARK_SIZE, styles } from '../../../styles/components/chat/message/MessageBubbleStyles';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';

const STATUS_ICONS = { pending: 'clock-outline', sent: 'check', failed: 'alert-circle' };
const PINNED = { icon: 'pin', labelKey: 'chat.pins.mark' };
const SAVED = { icon: 'bookmark', labelKey: 'chat.savedMark' };
const CONCERNS = {
    mention: { icon: 'at', labelKey: 'chat.mentions.mention' },
    reply: { icon: 'reply', labelKey: 'chat.mentions.reply' },
};

const INKS = {
    surface: { tone: 'muted', color: colors.textMuted },
    navy: { tone: 'inverseMuted', color: colors.onPrimaryMuted },
    photo: { tone: 'inverse', color: colors.onPrimary },
};

/** What a stamp tells: whether its message concerns the member, is pinned, saved or edited, its time and its status. */
export const useStamp = (row, { hasStatus, hasDay }) => {
    const { t } = useRowTranslation();
    const dates = useDates();
    const time = hasDay ? dates.dayAndTime(row.createdAt) : dates.time(row.createdAt);
    return {
        marks: [CONCERNS[row.concern], row.pinnedAt && PINNED, row.saved && SAVED].filter(Boolean),
        words: row.editedAt ? t('chat.edit.stamp', { time }) : time,
        status: hasStatus && (row.hasPendingEdit ? 'pending' : row.localStatus),
    };
};

const Mark = ({ icon, labelKey, color }) => (
    <View accessible role="img" aria-label={useRowTranslation().t(labelKey)}>
        <Glyph name={icon} size={MARK_SIZE} color={color} />
    </View>
);

const MessageStamp = ({ marks, words, status, ground, style }) => {
    const { tone, color } = INKS[ground];
    return (
        <View style={[styles.stamp, style]}>
            {marks.map((mark) => (
                <Mark key={mark.icon} color={color} {...mark} />
            ))}
            <AppText variant="caption" tone={tone} style={styles.time}>
                {words}
            </AppText>
            {status && (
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
