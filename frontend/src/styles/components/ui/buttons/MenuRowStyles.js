import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    row: {
        minHeight: 54,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: 12,
    },
    texts: { flex: 1 },
});
