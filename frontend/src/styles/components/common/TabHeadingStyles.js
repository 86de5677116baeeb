import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    heading: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: spacing.md,
        paddingEnd: spacing.sm,
    },
    title: { flex: 1 },
});
