import { StyleSheet } from 'react-native';

import { colors, COLUMN_WIDTH, layout, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.black },
    column: { ...layout.column(COLUMN_WIDTH), flex: 1 },
    heading: { ...layout.row, padding: spacing.xs },
    title: { flex: 1, marginHorizontal: spacing.sm },
    foot: { gap: spacing.sm, padding: 12 },
    choices: { ...layout.wrappingRow, justifyContent: 'center', gap: spacing.sm, paddingTop: 12 },
});
