import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    head: {
        ...layout.wrappingRow,
        alignItems: 'center',
        columnGap: spacing.sm,
        marginVertical: -spacing.sm,
    },
    grow: { flexGrow: 1 },
    title: { fontWeight: '600' },
    body: { minHeight: 200 },
    inset: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
    sheet: { paddingHorizontal: spacing.md, gap: spacing.md },
});
