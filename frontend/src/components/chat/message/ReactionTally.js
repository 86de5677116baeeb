import { View } from 'react-native';

import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { styles } from '../../../styles/components/chat/message/ReactionStyles';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';

/** The counts beneath a bubble. Tapping one joins it, or takes one's own reaction back. */
const ReactionTally = ({ row, style }) => {
    const { t } = useRowTranslation();
    const { react } = useRoomActions();
    return (
        <View style={[styles.tally, style]}>
            {row.reactions.map(({ emoji, count }) => {
                const isMine = emoji === row.myReaction;
                return (
                    <Tappable
                        key={emoji}
                        role="checkbox"
                        aria-checked={isMine}
                        aria-label={t('chat.reactionCount', { emoji, count })}
                        onPress={() => react(row.id, isMine ? null : emoji)}
                        style={styles.target}
                    >
                        <View style={[styles.chip, isMine && styles.mine]}>
                            <AppText variant="small">{emoji}</AppText>
                            <AppText variant="label" tone={isMine ? 'primary' : 'muted'}>
                                {count}
                            </AppText>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
};

export default ReactionTally;
