import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/inputs/ChoicePillStyles';
import AppText from '../AppText';
import Tappable from '../buttons/Tappable';

/** One chip of a `radiogroup`. Its target is taller than the pill that it draws. */
const ChoicePill = ({ label, isChosen, onPress }) => (
    <Tappable role="radio" aria-checked={isChosen} onPress={onPress} style={styles.target}>
        <View style={[styles.pill, isChosen && styles.chosen]}>
            <AppText variant={isChosen ? 'label' : 'small'} tone={isChosen ? 'inverse' : 'normal'}>
                {label}
            </AppText>
        </View>
    </Tappable>
);

export default ChoicePill;
