import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { styles } from '../../styles/components/common/FocusBoundaryStyles';

/** A tab that was left stays in the page, where a keyboard could otherwise still reach it. */
const FocusBoundary = ({ children }) => (
    <View inert={!useIsFocused()} style={styles.fill}>
        {children}
    </View>
);

export default FocusBoundary;
