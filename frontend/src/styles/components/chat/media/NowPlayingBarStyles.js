import { StyleSheet } from 'react-native';

import { colors, layout, radii, SOFT_SHADOW, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        ...layout.row,
        position: 'absolute',
        top: spacing.sm,
        start: spacing.sm,
        end: spacing.sm,
        gap: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
    },
    sender: { flex: 1 },
    clock: { fontVariant: ['tabular-nums'] },
});
