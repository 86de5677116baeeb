import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    box: {
        alignItems: 'center',
        gap: spacing.xs,
        padding: spacing.md,
        borderRadius: radii.sm,
        backgroundColor: colors.primarySoft,
    },
});
