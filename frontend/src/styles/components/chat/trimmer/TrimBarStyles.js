import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

const GRIP_WIDTH = 16;
const RAIL_INSET = 6;

export const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    unmirrored: { flexDirection: 'row-reverse' },
    rail: {
        position: 'absolute',
        top: RAIL_INSET,
        bottom: RAIL_INSET,
        start: TOUCH_TARGET - GRIP_WIDTH,
        end: TOUCH_TARGET - GRIP_WIDTH,
        borderRadius: radii.sm,
        backgroundColor: colors.charcoal,
    },
    // Each lies outside the chosen part, so that they never cover one another.
    handle: { width: TOUCH_TARGET, height: 52 },
    startHandle: { justifyContent: 'flex-end' },
    endHandle: { justifyContent: 'flex-start' },
    grip: {
        ...layout.centred,
        width: GRIP_WIDTH,
        borderRadius: radii.xs,
        backgroundColor: colors.onPrimary,
    },
    notch: { width: 3, height: 20, borderRadius: radii.xs, backgroundColor: colors.navy },
    chosen: { marginVertical: RAIL_INSET, backgroundColor: colors.secondary },
    played: { backgroundColor: colors.onPrimaryMuted },
    steppers: { justifyContent: 'space-between', padding: spacing.xs },
    stepper: { flexShrink: 1, alignItems: 'center' },
    reading: { flexShrink: 1, minWidth: TOUCH_TARGET },
});
