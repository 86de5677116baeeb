import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    heading: { backgroundColor: colors.header },
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.xs,
    },
    title: { flex: 1, marginHorizontal: spacing.sm },
});
