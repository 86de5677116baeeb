import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    filters: {
        paddingTop: spacing.xs,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    list: { flexGrow: 1, padding: spacing.md },
});
