import { Pressable, View } from 'react-native';

import { getVotePercentage } from '../../../../../common/polls';
import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { styles } from '../../../styles/components/chat/polls/PollStyles';
import LinkedText from '../../common/LinkedText';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

const ICONS = {
    radio: ['circle-outline', 'check-circle'],
    checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** One option with its share of the voters. Without `onVote` it only shows the result. */
const PollChoice = ({ poll, option, highlight, isPending, isOnNavy, onVote, onLongPress }) => {
    const { t } = useRowTranslation();
    const role = poll.multiple ? 'checkbox' : 'radio';
    const isChosen = poll.myOptionIds.includes(option.id);
    const percentage = getVotePercentage(option.votes, poll.voterCount);
    const votes = t('chat.poll.votes', { count: option.votes });
    const ink = isOnNavy ? colors.onPrimary : colors.primary;
    // A disabled Tappable fades, and a final result must stay readable.
    const Control = onVote ? Tappable : Pressable;

    return (
        <Control
            role={role}
            aria-checked={isChosen}
            disabled={!onVote}
            onPress={onVote}
            onLongPress={onLongPress}
            style={styles.choice}
        >
            <Glyph
                name={isChosen && isPending ? 'clock-outline' : ICONS[role][Number(isChosen)]}
                color={ink}
                style={!onVote && !isChosen && styles.unavailable}
            />
            <View style={styles.result}>
                <View style={styles.labels}>
                    <LinkedText
                        text={option.label}
                        highlight={highlight}
                        hasLinks={false}
                        tone={isOnNavy ? 'inverse' : 'normal'}
                        style={styles.label}
                    />
                    <AppText
                        variant="caption"
                        tone={isOnNavy ? 'inverseMuted' : 'muted'}
                        style={styles.tally}
                    >
                        {t('chat.poll.result', { votes, percentage })}
                    </AppText>
                </View>
                <View style={[styles.track, isOnNavy && styles.trackOnNavy]}>
                    <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: ink }]} />
                </View>
            </View>
        </Control>
    );
};

export default PollChoice;
