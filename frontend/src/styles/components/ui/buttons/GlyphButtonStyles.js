import { StyleSheet } from 'react-native';

import { radii, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
