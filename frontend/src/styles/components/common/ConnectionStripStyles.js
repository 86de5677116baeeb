import { StyleSheet } from 'react-native';

import { colors, fontSizes, layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    strip: {
        ...layout.row,
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        backgroundColor: colors.warning,
    },
    text: { flexShrink: 1, fontSize: fontSizes.xs, color: colors.onWarning },
});
