import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REACTIONS } from '../../../../../common/vocabulary';
import { styles } from '../../../styles/components/chat/message/ReactionStyles';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';

/** Picking the `chosen` reaction again gives null. */
const ReactionPicker = ({ chosen, onPick }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.picker}>
            {REACTIONS.map((emoji) => (
                <Tappable
                    key={emoji}
                    role="checkbox"
                    aria-checked={emoji === chosen}
                    aria-label={t('chat.reactWith', { emoji })}
                    onPress={() => onPick(emoji === chosen ? null : emoji)}
                    style={[styles.choice, emoji === chosen && styles.mine]}
                >
                    <AppText variant="heading" allowFontScaling={false}>
                        {emoji}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
};

export default ReactionPicker;
