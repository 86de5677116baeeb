import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const POLL_WIDTH = 340;

export const styles = StyleSheet.create({
    ballot: { maxWidth: '100%', gap: 2 },
    found: { pointerEvents: 'none' },
    choice: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: spacing.sm,
        paddingVertical: 6,
    },
    unavailable: { opacity: 0.3 },
    result: { flex: 1, gap: spacing.xs },
    labels: { ...layout.wrappingRow, alignItems: 'baseline', columnGap: spacing.sm },
    label: { flexShrink: 1 },
    tally: { marginStart: 'auto' },
    track: { height: 6, borderRadius: radii.xs, backgroundColor: colors.border },
    trackOnNavy: { backgroundColor: colors.onPrimaryWash },
    bar: { height: 6, borderRadius: radii.xs },
});
