import { StyleSheet } from 'react-native';

import { colors, COLUMN_WIDTH, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.xxl },
    sheet: {
        ...layout.column(COLUMN_WIDTH),
        // Not a maxHeight in percent: on iOS Paper would take that of the sheet's own height.
        flexShrink: 1,
        backgroundColor: colors.surface,
        borderTopStartRadius: radii.xl,
        borderTopEndRadius: radii.xl,
    },
    content: { paddingVertical: spacing.md },
    title: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
