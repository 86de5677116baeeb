import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    chipBar: { flexGrow: 0 },
    chips: {
        flexDirection: 'row',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingBottom: spacing.xs,
    },
    search: { flex: 1, marginEnd: spacing.md - spacing.sm, marginTop: spacing.sm },
    searchInput: { minHeight: TOUCH_TARGET },
});
