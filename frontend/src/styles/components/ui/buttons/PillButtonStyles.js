import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    pill: {
        ...layout.row,
        minHeight: 48,
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.navy },
    outlined: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface },
    danger: { backgroundColor: colors.danger },
    onNavy: { borderWidth: 1.5, borderColor: colors.onPrimary },
});

export const inks = {
    filled: colors.onPrimary,
    outlined: colors.primary,
    plain: colors.primary,
    danger: colors.onPrimary,
    plainDanger: colors.error,
    onNavy: colors.onPrimary,
};
