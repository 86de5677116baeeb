import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    search: { padding: spacing.md, paddingBottom: spacing.xs, gap: spacing.xs },
    filters: { ...layout.wrappingRow, columnGap: spacing.sm },
    list: { flexGrow: 1, padding: spacing.md, paddingTop: spacing.sm },
});
