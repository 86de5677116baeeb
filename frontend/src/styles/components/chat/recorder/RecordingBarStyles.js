import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        ...StyleSheet.absoluteFill,
        ...layout.row,
        paddingEnd: TOUCH_TARGET + spacing.sm,
        backgroundColor: colors.surface,
    },
    held: { gap: spacing.sm, paddingStart: spacing.sm, paddingEnd: TOUCH_TARGET + spacing.lg },
    field: { flex: 1, borderRadius: radii.xl, backgroundColor: colors.background },
    live: { ...layout.row, gap: spacing.sm, paddingStart: spacing.md },
    timer: { ...layout.row, gap: spacing.sm },
    dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.danger },
    dotDimmed: { opacity: 0.3 },
    clock: { fontVariant: ['tabular-nums'] },
    level: { flex: 1, minWidth: spacing.lg, overflow: 'hidden' },
    slideHint: { ...layout.row, flexShrink: 1 },
    slideText: { flexShrink: 1 },
});
