import { StyleSheet } from 'react-native';

import {
    colors,
    layout,
    radii,
    SOFT_SHADOW,
    spacing,
    TOUCH_TARGET,
} from '../../../../constants/theme';

const circle = { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radii.pill };

export const BROWSER_BUTTON_STYLE = {
    ...circle,
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
    touchAction: 'none',
    userSelect: 'none',
    WebkitUserSelect: 'none',
    WebkitTapHighlightColor: colors.transparent,
};

export const styles = StyleSheet.create({
    face: { ...circle, ...layout.centred, pointerEvents: 'none' },
    disc: { ...circle, position: 'absolute', backgroundColor: colors.navy },
    halo: { backgroundColor: colors.primarySoft },
    blocked: { backgroundColor: colors.border },
    lock: {
        position: 'absolute',
        start: spacing.xs,
        bottom: TOUCH_TARGET + spacing.xl,
        gap: spacing.xs,
        padding: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
        pointerEvents: 'none',
    },
});
