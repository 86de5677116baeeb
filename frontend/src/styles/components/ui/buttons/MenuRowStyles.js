import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    row: {
        ...layout.row,
        minHeight: 54,
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: 12,
    },
    texts: { flex: 1 },
});
