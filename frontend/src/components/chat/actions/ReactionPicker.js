import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REACTIONS } from '../../../../../common/vocabulary';
import { styles } from '../../../styles/components/chat/message/ReactionStyles';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';

// Keeps the line, so that nothing moves at the first reaction.
const NO_COUNT = '\u00A0';

/** Picking the `chosen` reaction again gives null. With `reactions`, each shows its count. */
const ReactionPicker = ({ chosen, reactions, onPick, style }) => {
    const { t } = useTranslation();
    const renderChoice = (emoji) => {
        const isMine = emoji === chosen;
        const count = reactions?.find((each) => each.emoji === emoji)?.count;
        return (
            <Tappable
                key={emoji}
                role="checkbox"
                aria-checked={isMine}
                aria-label={t(count ? 'chat.reactionCount' : 'chat.reactWith', { emoji, count })}
                onPress={() => onPick(isMine ? null : emoji)}
            >
                <View style={[styles.choice, isMine && styles.mine]}>
                    <AppText variant="heading" allowFontScaling={false}>
                        {emoji}
                    </AppText>
                </View>
                {reactions && (
                    <AppText variant="label" tone={isMine ? 'primary' : 'muted'} isCentred>
                        {count ?? NO_COUNT}
                    </AppText>
                )}
            </Tappable>
        );
    };
    return <View style={[styles.picker, style]}>{REACTIONS.map(renderChoice)}</View>;
};

export default ReactionPicker;
