import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    quote: {
        ...layout.row,
        minHeight: TOUCH_TARGET,
        gap: spacing.sm,
        marginVertical: 2,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.sm,
        borderStartWidth: 3,
        borderColor: colors.secondary,
        backgroundColor: colors.background,
    },
    onNavy: { borderColor: colors.onPrimaryMuted, backgroundColor: colors.onPrimaryWash },
    inMenu: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
    lines: { flexGrow: 1, flexShrink: 1 },
    picture: {
        width: 36,
        height: 36,
        borderRadius: 6,
        overflow: 'hidden',
        backgroundColor: colors.charcoal,
    },
    line: { ...layout.row, gap: spacing.xs },
    words: { flexShrink: 1 },
});
