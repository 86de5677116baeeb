import { StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    quote: {
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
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
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    words: { flexShrink: 1 },
});
