import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE, SOFT_SHADOW, spacing, TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1 },
    hidden: { display: 'none' },
    content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.md },
    clearOfButton: { paddingBottom: ADD_BUTTON_CLEARANCE - spacing.md },
    offer: { marginBottom: spacing.md },
    latest: {
        position: 'absolute',
        top: 12,
        alignSelf: 'center',
        minHeight: TOUCH_TARGET,
        boxShadow: SOFT_SHADOW,
    },
});
