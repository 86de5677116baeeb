import { StyleSheet } from 'react-native';

import { colors, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingEnd: spacing.sm,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    pin: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingStart: spacing.md,
        paddingVertical: 2,
    },
    // Words in the other script stay beside the pin too.
    lines: { flex: 1, alignItems: 'flex-start' },
    words: { maxWidth: '100%' },
});
