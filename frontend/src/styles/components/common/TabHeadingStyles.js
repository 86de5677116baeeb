import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    heading: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
    row: { ...layout.row, minHeight: 56, paddingStart: spacing.md, paddingEnd: spacing.sm },
    title: { flex: 1 },
});
