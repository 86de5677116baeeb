import { StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        ...StyleSheet.absoluteFill,
        flexDirection: 'row',
        alignItems: 'center',
        paddingEnd: TOUCH_TARGET + spacing.sm,
        backgroundColor: colors.surface,
    },
    held: { gap: spacing.sm, paddingStart: spacing.sm, paddingEnd: TOUCH_TARGET + spacing.lg },
    field: { flex: 1, borderRadius: radii.xl, backgroundColor: colors.background },
    live: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingStart: spacing.md },
    timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.danger },
    dotDimmed: { opacity: 0.3 },
    clock: { fontVariant: ['tabular-nums'] },
    level: { flex: 1, minWidth: spacing.lg, overflow: 'hidden' },
    slideHint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
    slideText: { flexShrink: 1 },
});
