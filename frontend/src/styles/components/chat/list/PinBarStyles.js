import { StyleSheet } from 'react-native';

import { colors, layout, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        ...layout.row,
        paddingEnd: spacing.sm,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    pin: {
        ...layout.row,
        flex: 1,
        minHeight: TOUCH_TARGET,
        gap: spacing.sm,
        paddingStart: spacing.md,
        paddingVertical: 2,
    },
    // Words in the other script stay beside the pin too.
    lines: { flex: 1, alignItems: 'flex-start' },
    words: { maxWidth: '100%' },
});
