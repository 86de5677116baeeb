import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDates } from '../../../hooks/useDates';
import { useNow } from '../../../hooks/useNow';
import { styles } from '../../../styles/components/chat/list/RoomMarkersStyles';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';

export const DayPill = ({ when }) => {
    const dates = useDates();
    // "Today" turns into "Yesterday" at midnight.
    useNow();
    return (
        <View style={styles.dayPill}>
            <AppText variant="caption" tone="muted" style={styles.day}>
                {dates.day(when)}
            </AppText>
        </View>
    );
};

export const UnreadDivider = () => (
    <View style={styles.divider}>
        <AppText variant="label" tone="primary" isCentred>
            {useTranslation().t('chat.unreadDivider')}
        </AppText>
    </View>
);

const FOLDS = {
    blocked: { icon: 'eye-off-outline', words: 'chat.blocked' },
    removed: { icon: 'cancel', words: 'chat.manyRemoved' },
};

export const FoldLine = ({ fold }) => (
    <View style={styles.fold}>
        <Glyph name={FOLDS[fold].icon} size={16} />
        <AppText variant="caption" tone="muted" style={styles.foldText}>
            {useTranslation().t(FOLDS[fold].words)}
        </AppText>
    </View>
);
