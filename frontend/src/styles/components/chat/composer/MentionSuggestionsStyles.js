import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    list: { paddingBottom: spacing.xs },
    person: {
        ...layout.row,
        gap: spacing.sm,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.md,
    },
    active: { backgroundColor: colors.primarySoft },
    name: { flex: 1 },
});
