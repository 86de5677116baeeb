import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    dayPill: {
        alignSelf: 'center',
        marginTop: 12,
        marginBottom: spacing.xs,
        paddingHorizontal: 12,
        paddingVertical: 3,
        borderRadius: radii.md,
        backgroundColor: colors.surface,
    },
    day: { fontWeight: '600' },
    divider: {
        marginTop: spacing.sm,
        paddingVertical: spacing.xs,
        backgroundColor: colors.primarySoft,
    },
    fold: {
        ...layout.row,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
    },
    foldText: { flexShrink: 1 },
});
