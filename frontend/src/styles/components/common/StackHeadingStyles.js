import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    heading: { backgroundColor: colors.header },
    row: { ...layout.row, minHeight: 56, paddingHorizontal: spacing.xs },
    title: { flex: 1, marginHorizontal: spacing.sm },
});
