import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/inputs/ChoicePillStyles';
import AppText from '../AppText';
import Tappable from '../buttons/Tappable';

// Its target is taller than the pill that it draws.
const ChoicePill = ({ label, isChosen, onPress }) => (
    <Tappable role="radio" aria-checked={isChosen} onPress={onPress} style={styles.target}>
        <View style={[styles.pill, isChosen && styles.chosen]}>
            <AppText variant={isChosen ? 'label' : 'small'} tone={isChosen ? 'inverse' : 'normal'}>
                {label}
            </AppText>
        </View>
    </Tappable>
);

/** A radio group of chips, after any `children`. Each choice is named by the text `<texts>.<choice>`. */
const ChoicePills = ({ label, texts, choices, chosen, onChoose, style, children }) => {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" aria-label={label} style={style}>
            {children}
            {choices.map((choice) => (
                <ChoicePill
                    key={choice}
                    label={t(`${texts}.${choice}`)}
                    isChosen={choice === chosen}
                    onPress={() => onChoose(choice)}
                />
            ))}
        </View>
    );
};

export default ChoicePills;
