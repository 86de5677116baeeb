import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    // The chips overlap the bubble's edge, and their targets are taller than they are.
    tally: {
        ...layout.wrappingRow,
        columnGap: spacing.xs,
        marginTop: -12,
        marginBottom: -6,
        pointerEvents: 'box-none',
    },
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    chip: {
        ...layout.row,
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    picker: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        maxWidth: 420,
        paddingHorizontal: 12,
        paddingVertical: spacing.sm,
    },
    choice: { ...layout.circle(48), borderWidth: 1, borderColor: colors.transparent },
    mine: { borderColor: colors.secondary, backgroundColor: colors.primarySoft },
});
