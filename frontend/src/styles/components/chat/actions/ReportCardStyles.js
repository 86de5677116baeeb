import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    note: { marginTop: spacing.sm },
    copy: {
        padding: 12,
        gap: spacing.sm,
        borderRadius: radii.md,
        backgroundColor: colors.background,
    },
    sender: { ...layout.row, gap: spacing.sm },
    name: { flex: 1, alignItems: 'flex-start' },
    option: { flexDirection: 'row', gap: spacing.sm },
    optionLabel: { flexShrink: 1 },
    buttons: { ...layout.wrappingRow, gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: 12 },
});
