import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    headerButton: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
    },
});
