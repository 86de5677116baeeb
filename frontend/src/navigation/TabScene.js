import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useBarsSize } from '../hooks/useBarSizes';
import { useSettledValue } from '../hooks/useSettledValue';
import { SECOND_TAP } from '../services/secondTaps';
import { styles } from '../styles/navigation/HomeTabsNavigatorStyles';

/** A tab that was left stays in the page, where a keyboard could otherwise still reach it. */
const TabScene = ({ children }) => {
    const isFocused = useIsFocused();
    const noticeHeight = useBarsSize('notice');
    const strip = (isFocused && noticeHeight) || 0;
    // A list at its end drops as the strip closes, and a tap on its way would press another row.
    const hasJustMoved = useSettledValue(strip, SECOND_TAP.withinMs) > strip;
    return (
        <View inert={!isFocused} style={[styles.fill, { paddingBottom: strip }]}>
            {children}
            {hasJustMoved && <View testID="tap-shield" style={StyleSheet.absoluteFill} />}
        </View>
    );
};

export default TabScene;
