import { StyleSheet } from 'react-native';

import { colors, radii, SOFT_SHADOW, spacing, TOUCH_TARGET } from '../../../constants/theme';

const circle = { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radii.pill };

export const styles = StyleSheet.create({
    target: { ...circle, alignItems: 'center' },
    face: { ...circle, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    disc: { ...circle, position: 'absolute', backgroundColor: colors.primary },
    halo: { backgroundColor: colors.primarySoft },
    blocked: { backgroundColor: colors.border },
    lock: {
        position: 'absolute',
        bottom: TOUCH_TARGET + spacing.xl,
        gap: spacing.xs,
        padding: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
        pointerEvents: 'none',
    },
});
