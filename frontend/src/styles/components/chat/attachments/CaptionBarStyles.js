import { StyleSheet } from 'react-native';

import { colors, fontSizes, layout, radii, spacing } from '../../../../constants/theme';

const HEIGHT = 48;

export const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    suggestions: {
        marginBottom: spacing.sm,
        padding: spacing.xs,
        paddingBottom: 0,
        borderRadius: radii.lg,
        backgroundColor: colors.surface,
    },
    field: { flex: 1 },
    input: {
        minHeight: HEIGHT,
        maxHeight: 120,
        paddingHorizontal: spacing.md,
        paddingVertical: 12,
        borderRadius: radii.xl,
        fontSize: fontSizes.md,
        lineHeight: 24,
        color: colors.text,
        outlineColor: colors.secondary,
        backgroundColor: colors.surface,
    },
    send: { ...layout.circle(HEIGHT), backgroundColor: colors.secondary },
    count: {
        position: 'absolute',
        top: -spacing.xs,
        end: -spacing.xs,
        minWidth: 18,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        overflow: 'hidden',
        pointerEvents: 'none',
        fontWeight: '700',
        backgroundColor: colors.surface,
    },
});
