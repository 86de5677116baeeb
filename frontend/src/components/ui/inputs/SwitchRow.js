import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/inputs/SwitchRowStyles';
import MenuRow from '../buttons/MenuRow';

// The switch is drawn here because the web's own slides the wrong way in Arabic.
const SwitchRow = ({ isOn, onChange, ...rest }) => (
    <MenuRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rest}>
        <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
        </View>
    </MenuRow>
);

export default SwitchRow;
